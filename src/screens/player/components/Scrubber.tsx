import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { usePosition, useSkipStepSec } from '@/features/playback/hooks'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { t } from '@/i18n'
import type { TimelineEntry } from '@/types/models'
import { formatTime } from '@/utils/formatTime'
import { useIsMediaReady } from '../useIsMediaReady'
import { ScrubberTrack } from './ScrubberTrack'

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

type ScrubberProps = { durationSec: number | null; entries: TimelineEntry[] }

export function Scrubber({ durationSec, entries }: ScrubberProps): ReactNode {
  const { playback } = useRuntime()
  const isReady = useIsMediaReady()
  const skipStepSec = useSkipStepSec()
  const positionSec = usePosition(Math.floor)
  const [draggedSec, setDraggedSec] = useState<number | null>(null)

  const isLive = isReady && durationSec === null
  const isEnabled = isReady && !isLive
  const elapsed = formatTime(draggedSec ?? positionSec)
  const unknownTotal = isLive
    ? t('playback.live')
    : t('playback.unknownDuration')
  const total = durationSec === null ? unknownTotal : formatTime(durationSec)

  return (
    <View
      accessible
      // iOS maps `role="slider"` to no trait, so VoiceOver could not adjust it.
      accessibilityRole="adjustable"
      aria-label={t('playback.position')}
      aria-valuetext={t('playback.positionValue', { elapsed, total })}
      aria-disabled={!isEnabled}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1
        if (isEnabled) playback.skip(direction * skipStepSec)
      }}
      style={styles.scrubber}
    >
      <ScrubberTrack
        durationSec={durationSec ?? Infinity}
        entries={entries}
        isEnabled={isEnabled}
        isLive={isLive}
        onDrag={setDraggedSec}
      />
      <View style={styles.times}>
        <ThemedText
          variant="caption"
          color={draggedSec === null ? 'foregroundSubtle' : 'foreground'}
          isTabular
          isCompact
        >
          {elapsed}
        </ThemedText>
        <ThemedText
          variant="caption"
          color={isLive ? 'accent' : 'foregroundSubtle'}
          isTabular
          isCompact
        >
          {total}
        </ThemedText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  scrubber: { paddingHorizontal: spacing.screen },
  times: {
    marginTop: -spacing.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
})
