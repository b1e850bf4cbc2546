import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler'
import { sizes } from '@/components/theme'
import { useLayoutSize } from '@/components/useLayoutSize'
import { BAR_PITCH, WaveformBars } from '@/components/WaveformBars'
import { resampleLevels } from '@/features/recording/levels'
import { clamp } from '@/utils/clamp'

/** A recovered note has no levels. Its bars are uniform, because zeros would look like silence. */
const UNIFORM_LEVELS = [0.35]

type VoiceNoteWaveformProps = {
  levels: number[]
  playedFraction: number
  onSeek: (fraction: number) => void
}

export function VoiceNoteWaveform({
  levels,
  playedFraction,
  onSeek,
}: VoiceNoteWaveformProps): ReactNode {
  const { width, onLayout } = useLayoutSize()
  const bars = resampleLevels(
    levels.length > 0 ? levels : UNIFORM_LEVELS,
    Math.floor(width / BAR_PITCH)
  )
  const playedCount = Math.round(playedFraction * bars.length)
  const tapGesture = useTapGesture({
    runOnJS: true,
    onActivate: (event) => onSeek(clamp(event.x / width, 0, 1)),
  })

  return (
    <GestureDetector gesture={tapGesture}>
      <View style={styles.waveform} onLayout={onLayout}>
        <WaveformBars
          levels={bars.slice(0, playedCount)}
          height={sizes.touchTarget}
          color="accent"
        />
        <WaveformBars
          levels={bars.slice(playedCount)}
          height={sizes.touchTarget}
          color="waveform"
        />
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  waveform: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    overflow: 'hidden',
  },
})
