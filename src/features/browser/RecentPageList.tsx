import type { UseQueryResult } from '@tanstack/react-query'
import { isToday } from 'date-fns/isToday'
import type { ReactElement, ReactNode } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { QueryFallback } from '@/components/QueryFallback'
import { SwipeActionRow } from '@/components/SwipeActionRow'
import { spacing } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { Touchable } from '@/components/Touchable'
import { useIsNarrow } from '@/components/useIsNarrow'
import { ProjectArtwork } from '@/features/projects/ProjectArtwork'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useStorageErrorHandler } from '@/features/runtime/useStorageErrorHandler'
import { t } from '@/i18n'
import type { RecentPage } from '@/types/models'
import { formatClockTime, formatDay } from '@/utils/formatDate'
import { getDisplayUrl } from '@/utils/url'
import { getWebSourceKey } from './getWebSourceKey'

type RecentPageListProps = {
  query: UseQueryResult<RecentPage[]>
  header?: ReactElement
  emptyState: ReactNode
  onOpen: (url: string) => void
}

export function RecentPageList({
  query,
  header,
  emptyState,
  onOpen,
}: RecentPageListProps): ReactNode {
  if (!query.data) return <QueryFallback query={query} />
  if (query.data.length === 0) return emptyState
  return (
    <FlatList
      data={query.data}
      initialNumToRender={12}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <RecentPageRow page={item} onPress={() => onOpen(item.url)} />
      )}
    />
  )
}

type RecentPageRowProps = { page: RecentPage; onPress: () => void }

function RecentPageRow({
  page: { id, url, title, visitedAt },
  onPress,
}: RecentPageRowProps): ReactNode {
  const { repository, diagnostics } = useRuntime()
  const handleStorageError = useStorageErrorHandler()
  const isNarrow = useIsNarrow()
  const visitTime = isToday(visitedAt)
    ? formatClockTime(visitedAt)
    : formatDay(visitedAt)

  function removePage(): void {
    diagnostics.track('recent_pages_removed', { isWholeList: false })
    repository.recentPages.deleteById(id).catch(handleStorageError)
  }

  return (
    <SwipeActionRow
      actionLabel={t('common.remove')}
      onAction={removePage}
      onPress={onPress}
    >
      {(rowProps) => (
        <Touchable
          label={`${title}, ${visitTime}`}
          style={styles.row}
          {...rowProps}
        >
          <ProjectArtwork
            project={{
              sourceType: 'web',
              sourceKey: getWebSourceKey(url),
              mediaKind: 'unknown',
            }}
            size={40}
          />
          <View style={styles.body}>
            <ThemedText variant="bodyStrong" numberOfLines={isNarrow ? 2 : 1}>
              {title}
            </ThemedText>
            <ThemedText
              variant="caption"
              color="foregroundSubtle"
              numberOfLines={1}
            >
              {getDisplayUrl(url)}
            </ThemedText>
          </View>
          <ThemedText variant="caption" color="foregroundSubtle" isCompact>
            {visitTime}
          </ThemedText>
        </Touchable>
      )}
    </SwipeActionRow>
  )
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.screen,
    paddingVertical: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  body: { flex: 1 },
})
