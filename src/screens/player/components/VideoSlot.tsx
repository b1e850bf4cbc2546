import { useIsFocused } from '@react-navigation/native'
import { useEffect, useRef, type ReactNode, type RefObject } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors } from '@/components/theme'
import { useLayoutSize } from '@/components/useLayoutSize'
import { PlaybackStatusBadge } from '@/features/playback/PlaybackStatusBadge'
import { useVideoFrameStore } from '@/features/playback/videoFrame'
import { useIsMediaReady } from '../useIsMediaReady'

type VideoSlotProps = {
  /** A view with the same origin as the parent of `PlaybackHost`. */
  rootRef: RefObject<View | null>
}

/** Reserves the area in which `PlaybackHost` shows the video. */
export function VideoSlot({ rootRef }: VideoSlotProps): ReactNode {
  const slotRef = useRef<View>(null)
  const { width, height, onLayout } = useLayoutSize()
  // A rotation by 180 degrees changes the insets, which moves the slot without resizing it.
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const isReady = useIsMediaReady()

  useEffect(() => {
    if (!isFocused || !isReady || !rootRef.current) return
    slotRef.current?.measureLayout(rootRef.current, (left, top) =>
      useVideoFrameStore.setState({ frame: { left, top, width, height } })
    )
    return () => useVideoFrameStore.setState({ frame: null })
  }, [isFocused, isReady, rootRef, width, height, insets])

  return (
    <View ref={slotRef} onLayout={onLayout} style={styles.slot}>
      {!isReady && <PlaybackStatusBadge />}
    </View>
  )
}

const styles = StyleSheet.create({
  slot: { flex: 1, backgroundColor: colors.videoBackground },
})
