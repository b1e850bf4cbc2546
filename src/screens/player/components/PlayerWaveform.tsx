import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated'
import { colors, radii, spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useLayoutSize } from '@/components/useLayoutSize'
import { BAR_PITCH, WaveformBars } from '@/components/WaveformBars'
import { getWaveformLevel } from '@/features/playback/getWaveformLevel'
import { useAnimatedPositionSec, usePosition } from '@/features/playback/hooks'
import { PlaybackStatusBadge } from '@/features/playback/PlaybackStatusBadge'
import { getArtworkColors } from '@/features/projects/getArtworkColors'
import type { ProjectInput, TimelineEntry } from '@/types/models'
import { formatTime } from '@/utils/formatTime'
import { WaveformEdgeFade } from './WaveformEdgeFade'

const BARS_PER_SEC = 2
const POINTS_PER_SEC = BARS_PER_SEC * BAR_PITCH
/** Only the tiles near the position are mounted, so the cost does not depend on the duration. */
const TILE_SEC = 20
const MARKER_WIDTH = 96
const MARKER_LABEL_HEIGHT = 26
/** Labels of closer snaps would overlap. */
const MIN_LABEL_GAP_SEC = 6

type PlayerWaveformProps = { media: ProjectInput; entries: TimelineEntry[] }

export function PlayerWaveform({
  media,
  entries,
}: PlayerWaveformProps): ReactNode {
  const { width, height, onLayout } = useLayoutSize()
  const isMotionReduced = useReducedMotion()
  const positionSec = useAnimatedPositionSec()
  const currentTileSec = usePosition(
    (timeSec) => Math.floor(timeSec / TILE_SEC) * TILE_SEC
  )

  const marginSec = Math.ceil(width / 2 / POINTS_PER_SEC / TILE_SEC) * TILE_SEC
  const startSec = currentTileSec - marginSec
  const endSec = currentTileSec + TILE_SEC + marginSec
  const barCount = (media.durationSec ?? Infinity) * BARS_PER_SEC
  const tileCount = (endSec - startSec) / TILE_SEC
  const markerTimesSec = new Set(
    entries
      .map((entry) => entry.timeSec)
      .filter((timeSec) => timeSec >= startSec && timeSec <= endSec)
  )

  const scrollStyle = useAnimatedStyle(() => {
    const centerSec = isMotionReduced ? currentTileSec : positionSec.get()
    return {
      transform: [{ translateX: width / 2 - centerSec * POINTS_PER_SEC }],
    }
  })

  const tiles = Array.from({ length: tileCount }, (_, tileIndex) => {
    const tileSec = startSec + tileIndex * TILE_SEC
    const levels = Array.from(
      { length: TILE_SEC * BARS_PER_SEC },
      (_, offset) => {
        const barIndex = tileSec * BARS_PER_SEC + offset
        return barIndex >= 0 && barIndex < barCount
          ? getWaveformLevel(media.sourceKey, barIndex)
          : 0
      }
    )
    return (
      <View
        key={tileSec}
        style={[styles.tile, { left: tileSec * POINTS_PER_SEC }]}
      >
        <WaveformBars
          levels={levels}
          height={Math.max(0, height - MARKER_LABEL_HEIGHT)}
          color="foreground"
        />
      </View>
    )
  })

  return (
    <View style={styles.container} onLayout={onLayout}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <View style={styles.unplayed}>
          <Animated.View
            testID="waveform"
            style={[StyleSheet.absoluteFill, scrollStyle]}
          >
            {tiles}
          </Animated.View>
        </View>
        <View style={styles.played}>
          <Animated.View style={[StyleSheet.absoluteFill, scrollStyle]}>
            {tiles}
          </Animated.View>
        </View>
        <View style={styles.playhead} />
        {!isMotionReduced && (
          <Animated.View style={[StyleSheet.absoluteFill, scrollStyle]}>
            {[...markerTimesSec].map((timeSec, index, timesSec) => (
              <SnapMarker
                key={timeSec}
                timeSec={timeSec}
                hasLabel={
                  (timesSec[index + 1] ?? Infinity) - timeSec >=
                  MIN_LABEL_GAP_SEC
                }
              />
            ))}
          </Animated.View>
        )}
        <WaveformEdgeFade
          tintColor={getArtworkColors(media.sourceKey).dark}
          width={width}
          height={height}
        />
      </View>
      <View style={styles.barArea}>
        <PlaybackStatusBadge />
      </View>
    </View>
  )
}

type SnapMarkerProps = { timeSec: number; hasLabel: boolean }

const SnapMarker = memo(function SnapMarker({
  timeSec,
  hasLabel,
}: SnapMarkerProps): ReactNode {
  return (
    <View
      style={[
        styles.marker,
        { left: timeSec * POINTS_PER_SEC - MARKER_WIDTH / 2 },
      ]}
    >
      <View style={[styles.markerLabel, !hasLabel && styles.hiddenLabel]}>
        <ThemedText
          variant="label"
          color="onAccent"
          isTabular
          allowFontScaling={false}
        >
          {formatTime(timeSec)}
        </ThemedText>
      </View>
      <View style={styles.markerLine} />
    </View>
  )
})

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  unplayed: { ...StyleSheet.absoluteFill, opacity: 0.24 },
  played: { ...StyleSheet.absoluteFill, right: '50%', overflow: 'hidden' },
  barArea: { flex: 1, marginTop: MARKER_LABEL_HEIGHT },
  tile: { position: 'absolute', top: MARKER_LABEL_HEIGHT },
  playhead: {
    position: 'absolute',
    top: MARKER_LABEL_HEIGHT,
    bottom: 0,
    left: '50%',
    width: 2,
    marginLeft: -1,
    borderRadius: radii.round,
    backgroundColor: colors.foreground,
  },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MARKER_WIDTH,
    alignItems: 'center',
  },
  markerLabel: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.chip,
    backgroundColor: colors.accent,
  },
  hiddenLabel: { opacity: 0 },
  markerLine: { flex: 1, width: 2, backgroundColor: colors.accent },
})
