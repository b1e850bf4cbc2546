import { useState, type ReactNode } from 'react'
import { Platform, ScrollView, StyleSheet, View } from 'react-native'
import { CardRow } from '@/components/CardRow'
import { Icon } from '@/components/Icon'
import { TextButton } from '@/components/TextButton'
import { colors, radii, spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { Touchable } from '@/components/Touchable'
import type { EventDescription } from '@/features/diagnostics/describeEvent'
import { t } from '@/i18n'
import { formatDay } from '@/utils/formatDate'

/** `hour` and `exactData` are absent for a kind of event that has not occurred. */
export type EventItem = {
  key: string
  description: EventDescription
  hour?: string
  exactData?: string
}

type EventRowProps = { item: EventItem; isFirst: boolean; isLast: boolean }

export function EventRow({ item, isFirst, isLast }: EventRowProps): ReactNode {
  const { icon, title, details } = item.description
  const day = item.hour && formatDay(item.hour)
  const [isExpanded, setIsExpanded] = useState(false)
  const [showsExactData, setShowsExactData] = useState(false)

  return (
    <View
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      <Touchable
        label={day ? `${title}, ${day}` : title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <CardRow
          icon={icon}
          iconColor={icon === 'triangle-alert' ? 'danger' : undefined}
          title={title}
          hasTopDivider={!isFirst}
        >
          {day !== undefined && (
            <ThemedText variant="caption" color="foregroundSubtle" isCompact>
              {day}
            </ThemedText>
          )}
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color="foregroundSubtle"
          />
        </CardRow>
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          {details.length === 0 && (
            <ThemedText variant="caption" color="foregroundMuted">
              {t('diagnostics.noDetails')}
            </ThemedText>
          )}
          {details.map(({ label, value }) => (
            <View key={label} style={styles.detail}>
              <ThemedText
                variant="caption"
                color="foregroundMuted"
                style={styles.label}
              >
                {label}
              </ThemedText>
              <ThemedText variant="caption" style={styles.value}>
                {value}
              </ThemedText>
            </View>
          ))}
          {item.exactData !== undefined && (
            <TextButton
              label={
                showsExactData
                  ? t('diagnostics.hideExactData')
                  : t('diagnostics.showExactData')
              }
              onPress={() => setShowsExactData(!showsExactData)}
            />
          )}
          {showsExactData && (
            <ScrollView horizontal>
              <ThemedText
                selectable
                variant="caption"
                color="foregroundMuted"
                style={styles.exactData}
              >
                {item.exactData}
              </ThemedText>
            </ScrollView>
          )}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.screen, backgroundColor: colors.surface },
  firstRow: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  details: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.lg,
    padding: 14,
    borderRadius: 12,
    backgroundColor: colors.background,
    gap: spacing.sm,
  },
  detail: { flexDirection: 'row', gap: spacing.lg },
  label: { maxWidth: '55%' },
  value: { flex: 1, textAlign: 'right' },
  exactData: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 12,
  },
})
