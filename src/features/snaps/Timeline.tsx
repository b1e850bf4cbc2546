import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { Notice } from '@/components/Notice'
import { QueryFallback } from '@/components/QueryFallback'
import { SectionHeader } from '@/components/SectionHeader'
import { spacing } from '@/components/theme'
import { t } from '@/i18n'
import type { TimelineEntry } from '@/types/models'
import { TimelineRow, type TimelineActions } from './TimelineRow'

type TimelineProps = {
  query: UseQueryResult<TimelineEntry[]>
  actions: TimelineActions
  emptyMessage: string
  activeSnapId?: string
  /** Scrolls with the list, above its heading. */
  header?: ReactElement
}

export function Timeline({
  query,
  actions,
  emptyMessage,
  activeSnapId,
  header,
}: TimelineProps): ReactNode {
  const entries = query.data
  const maxTimeSec = entries?.at(-1)?.timeSec ?? 0

  return (
    <FlatList
      data={entries}
      windowSize={5}
      renderItem={({ item }) => (
        <TimelineRow
          entry={item}
          maxTimeSec={maxTimeSec}
          isActive={item.id === activeSnapId}
          actions={actions}
        />
      )}
      ListHeaderComponent={
        <>
          {header}
          <SectionHeader
            title={t('timeline.title')}
            detail={
              entries?.length
                ? t('common.number', { value: entries.length })
                : undefined
            }
          />
        </>
      }
      ListEmptyComponent={
        entries ? (
          <Notice
            tone="neutral"
            icon="bookmark-plus"
            title={t('timeline.empty')}
            message={emptyMessage}
            style={styles.emptyNotice}
          />
        ) : (
          <QueryFallback query={query} />
        )
      }
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.screen },
  emptyNotice: { marginHorizontal: spacing.screen },
})
