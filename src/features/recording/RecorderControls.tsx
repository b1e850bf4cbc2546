import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { colors, radii, spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { Touchable } from '@/components/Touchable'
import { useLayoutSize } from '@/components/useLayoutSize'
import { BAR_PITCH, WaveformBars } from '@/components/WaveformBars'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { t } from '@/i18n'
import { formatTime } from '@/utils/formatTime'
import { MAX_RECORDING_SEC } from './VoiceRecorder'

const WAVEFORM_HEIGHT = 48

type RecorderControlsProps = {
  isRecording: boolean
  /** True while the recorder starts or stops. */
  isBusy: boolean
  onRecord: () => void
  onStop: () => void
}

export function RecorderControls({
  isRecording,
  isBusy,
  onRecord,
  onStop,
}: RecorderControlsProps): ReactNode {
  const { elapsedSec, levels } = useStore(useRuntime().voiceRecorder.store)
  const { width, onLayout } = useLayoutSize()
  const barCount = Math.floor(width / BAR_PITCH)
  const latestLevels = Array.from({ length: barCount }, (_, index) =>
    isRecording ? (levels.at(index - barCount) ?? 0) : 0
  )

  return (
    <View style={styles.row}>
      <Touchable
        label={isRecording ? t('recording.stop') : t('recording.record')}
        disabled={isBusy}
        onPress={isRecording ? onStop : onRecord}
        style={styles.button}
      >
        {isBusy ? (
          <ActivityIndicator color={colors.danger} />
        ) : (
          <View style={isRecording ? styles.stopSymbol : styles.recordSymbol} />
        )}
      </Touchable>
      <View style={styles.meter} onLayout={onLayout}>
        <WaveformBars
          levels={latestLevels}
          height={WAVEFORM_HEIGHT}
          color={isRecording ? 'danger' : 'track'}
        />
        <View style={styles.labels}>
          <ThemedText variant="bodyStrong" isTabular isCompact>
            {isRecording ? formatTime(elapsedSec) : t('recording.prompt')}
          </ThemedText>
          <ThemedText variant="caption" color="foregroundSubtle" isCompact>
            {t('recording.limit', { time: formatTime(MAX_RECORDING_SEC) })}
          </ThemedText>
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  button: {
    width: 72,
    height: 72,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.danger,
    backgroundColor: colors.dangerSurface,
    alignItems: 'center',
    justifyContent: 'center',
  },
  recordSymbol: {
    width: 54,
    height: 54,
    borderRadius: radii.round,
    backgroundColor: colors.danger,
  },
  stopSymbol: {
    width: 26,
    height: 26,
    borderRadius: radii.chip,
    backgroundColor: colors.danger,
  },
  meter: { flex: 1, gap: spacing.sm, overflow: 'hidden' },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
})
