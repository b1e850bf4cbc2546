import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'
import { scheduleOnRN } from 'react-native-worklets'
import { colors, radii, sizes } from '@/components/theme'
import { useLayoutSize } from '@/components/useLayoutSize'
import { useAnimatedPositionSec } from '@/features/playback/hooks'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { TimelineEntry } from '@/types/models'
import { clamp } from '@/utils/clamp'

const RAIL_TOP = 25
const RAIL_HEIGHT = 4
const THUMB_SIZE = 14
const MARKER_SIZE = 5
const MIN_MARKER_PITCH = MARKER_SIZE + 2

/** Omits a marker that is within `MIN_MARKER_PITCH` of the previous one, so that many snaps do not merge into a line. */
function getMarkerOffsets(
  entries: TimelineEntry[],
  durationSec: number,
  width: number
): number[] {
  const offsets: number[] = []
  for (const { timeSec } of entries) {
    const offset = clamp(
      (timeSec / durationSec) * width,
      MARKER_SIZE / 2,
      width - MARKER_SIZE
    )
    const previousOffset = offsets.at(-1) ?? -Infinity
    if (offset - previousOffset >= MIN_MARKER_PITCH) offsets.push(offset)
  }
  return offsets
}

type ScrubberTrackProps = {
  /** `Infinity` when the duration is unknown. */
  durationSec: number
  entries: TimelineEntry[]
  isEnabled: boolean
  isLive: boolean
  /** Receives the time at the drag position, and null on release. */
  onDrag: (timeSec: number | null) => void
}

export const ScrubberTrack = memo(function ScrubberTrack({
  durationSec,
  entries,
  isEnabled,
  isLive,
  onDrag,
}: ScrubberTrackProps): ReactNode {
  const { playback } = useRuntime()
  const { width, onLayout } = useLayoutSize()
  const positionSec = useAnimatedPositionSec()
  const draggedSec = useSharedValue<number | null>(null)

  function getTimeSec(x: number): number {
    'worklet'
    return clamp(x / width, 0, 1) * durationSec
  }

  function finishDrag(targetSec: number | null): void {
    if (targetSec !== null) playback.seek(targetSec)
    draggedSec.set(null)
    onDrag(null)
  }

  const panGesture = usePanGesture({
    enabled: isEnabled,
    minDistance: 2,
    onUpdate: ({ x }) => {
      draggedSec.set(getTimeSec(x))
      scheduleOnRN(onDrag, getTimeSec(x))
    },
    onDeactivate: ({ x, canceled }) => {
      scheduleOnRN(finishDrag, canceled ? null : getTimeSec(x))
    },
  })
  const tapGesture = useTapGesture({
    enabled: isEnabled,
    onActivate: ({ x }) => {
      scheduleOnRN(finishDrag, getTimeSec(x))
    },
  })
  const gesture = useCompetingGestures(panGesture, tapGesture)

  const progressStyle = useAnimatedStyle(() => {
    const fraction = isLive
      ? 1
      : (draggedSec.get() ?? positionSec.get()) / durationSec
    return { transform: [{ translateX: clamp(fraction, 0, 1) * width }] }
  })

  const markerOffsets = getMarkerOffsets(entries, durationSec, width)
  const progressColorStyle = {
    backgroundColor: isEnabled ? colors.foreground : colors.foregroundSubtle,
  }

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.track} onLayout={onLayout}>
        {Number.isFinite(durationSec) && (
          <Svg width={width} height={RAIL_TOP}>
            <Path
              d={markerOffsets.map((x) => `M${x} 13h0.1`).join('')}
              stroke={colors.accent}
              strokeWidth={MARKER_SIZE}
              strokeLinecap="round"
            />
          </Svg>
        )}
        <View style={styles.rail}>
          <Animated.View
            style={[styles.fill, progressColorStyle, progressStyle]}
          />
        </View>
        {!isLive && (
          <Animated.View
            style={[styles.thumb, progressColorStyle, progressStyle]}
          />
        )}
      </View>
    </GestureDetector>
  )
})

const styles = StyleSheet.create({
  track: { height: sizes.touchTarget },
  rail: {
    position: 'absolute',
    top: RAIL_TOP,
    width: '100%',
    height: RAIL_HEIGHT,
    borderRadius: radii.round,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  fill: { flex: 1, width: '100%', left: '-100%' },
  thumb: {
    position: 'absolute',
    top: RAIL_TOP + (RAIL_HEIGHT - THUMB_SIZE) / 2,
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
  },
})
