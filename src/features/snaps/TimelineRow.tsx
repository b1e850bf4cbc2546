import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, type IconName } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { colors, radii, spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { Touchable } from '@/components/Touchable'
import { t } from '@/i18n'
import type { TimelineEntry } from '@/types/models'
import { formatTime } from '@/utils/formatTime'
import { truncateText } from '@/utils/truncateText'
import { TimeChip } from './TimeChip'

const PREVIEW_LENGTH = 60

/** Keep this object's identity stable, or every row re-renders with its list. */
export type TimelineActions = {
  onPress: (entry: TimelineEntry) => void
  /** Makes the mic icon a button of its own. */
  onPressVoiceNote?: (entry: TimelineEntry) => void
  /** The button at the end of the row. A long press on the row does the same. */
  secondary: {
    icon: IconName
    label: string
    onPress: (entry: TimelineEntry) => void
  }
}

type TimelineRowProps = {
  entry: TimelineEntry
  maxTimeSec: number
  isActive: boolean
  actions: TimelineActions
  /** Shown below the row, inside its highlight. */
  children?: ReactNode
}

export const TimelineRow = memo(function TimelineRow({
  entry,
  maxTimeSec,
  isActive,
  actions: { onPress, onPressVoiceNote, secondary },
  children,
}: TimelineRowProps): ReactNode {
  const preview = truncateText(entry.textPrefix, PREVIEW_LENGTH)
  const hasVoiceNote = entry.audioPath !== null
  const placeholder = hasVoiceNote ? t('note.voiceNote') : t('timeline.noNote')
  const labelParts = [formatTime(entry.timeSec), preview || placeholder]
  if (preview && hasVoiceNote) labelParts.push(t('note.voiceNote'))

  return (
    // Android drops the corner radius of a flattened view that later gains a background.
    <View
      collapsable={false}
      style={[styles.container, isActive && styles.activeContainer]}
    >
      <View style={styles.row}>
        <Touchable
          label={labelParts.join(', ')}
          aria-selected={isActive}
          accessibilityActions={[{ name: 'secondary', label: secondary.label }]}
          onAccessibilityAction={() => secondary.onPress(entry)}
          onPress={() => onPress(entry)}
          onLongPress={() => secondary.onPress(entry)}
          style={styles.content}
        >
          <TimeChip
            timeSec={entry.timeSec}
            maxTimeSec={maxTimeSec}
            isActive={isActive}
          />
          <ThemedText
            variant="row"
            color={preview ? 'foreground' : 'foregroundSubtle'}
            style={styles.preview}
          >
            {preview || placeholder}
          </ThemedText>
          {hasVoiceNote && !onPressVoiceNote && (
            <View testID="mic-icon">
              <Icon name="mic" size={18} color="foregroundMuted" />
            </View>
          )}
        </Touchable>
        {hasVoiceNote && onPressVoiceNote && (
          <IconButton
            icon="mic"
            iconSize={18}
            color="foregroundMuted"
            label={t('timeline.showVoiceNote')}
            onPress={() => onPressVoiceNote(entry)}
          />
        )}
        <IconButton
          icon={secondary.icon}
          iconSize={18}
          color="foregroundSubtle"
          label={secondary.label}
          onPress={() => secondary.onPress(entry)}
        />
      </View>
      {children}
    </View>
  )
})

const styles = StyleSheet.create({
  container: { marginHorizontal: spacing.sm, borderRadius: radii.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
  },
  activeContainer: { backgroundColor: colors.highlight },
  content: {
    flex: 1,
    minHeight: 58,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  preview: { flex: 1, minWidth: 0 },
})
