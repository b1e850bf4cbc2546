import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { colors } from '@/components/theme'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useServices } from '@/services/ServicesContext'
import { useAppStateChange } from '@/utils/useAppStateChange'
import { PlaybackStatusBadge } from './PlaybackStatusBadge'
import { useVideoFrameStore } from './videoFrame'

/** The recorder has no echo cancellation, so the media is quiet while the user speaks. */
const RECORDING_VOLUME = 0.2

/** Mounts the video view above the navigator, because Android stops background playback when a screen detaches it. */
export function PlaybackHost(): ReactNode {
  const { VideoView, fileSystem } = useServices()
  const { playback, voiceRecorder } = useRuntime()
  const { media, loadId, loadStatus, transport, rate } = useStore(
    playback.store
  )
  const isRecording = useStore(
    voiceRecorder.store,
    (state) => state.isMicrophoneOpen
  )
  const frame = useVideoFrameStore((state) =>
    state.isTransitioning ? null : state.frame
  )
  const { viewEvents } = playback
  const { attachView } = playback.playhead

  useAppStateChange((isActive) => isActive || playback.savePosition())

  if (!media || loadStatus === 'failed') return null
  return (
    <View
      collapsable={false}
      aria-hidden={!frame}
      style={[styles.host, frame ?? styles.offscreen]}
    >
      <VideoView
        key={loadId}
        ref={attachView}
        uri={media.sourceUrl ?? fileSystem.getUri(media.sourceKey)}
        title={media.title}
        isPlaying={transport === 'playing'}
        rate={rate}
        volume={isRecording ? RECORDING_VOLUME : 1}
        keepsScreenAwake={frame !== null}
        {...viewEvents}
      />
      {frame && <PlaybackStatusBadge />}
    </View>
  )
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    backgroundColor: colors.videoBackground,
    pointerEvents: 'none',
  },
  // `display: 'none'` would unmount the native view and destroy the iOS player.
  offscreen: { left: -1000, top: 0, width: 320, height: 180 },
})
