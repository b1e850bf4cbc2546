import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { ConfirmationSheet } from '@/components/ConfirmationSheet'
import { EmptyState } from '@/components/EmptyState'
import { IconBadge } from '@/components/IconBadge'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { useSheet } from '@/components/SheetHost'
import { TextButton } from '@/components/TextButton'
import { spacing } from '@/components/theme'
import { RecentPageList } from '@/features/browser/RecentPageList'
import { useRecentPages } from '@/features/browser/useRecentPages'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useStorageErrorHandler } from '@/features/runtime/useStorageErrorHandler'
import { t } from '@/i18n'
import type { ScreenProps } from '@/navigation/routes'

export function RecentPagesScreen({
  navigation,
}: ScreenProps<'RecentPages'>): ReactNode {
  const { repository, diagnostics } = useRuntime()
  const { openSheet } = useSheet()
  const handleStorageError = useStorageErrorHandler()
  const query = useRecentPages()

  function clearPages(): void {
    diagnostics.track('recent_pages_removed', { isWholeList: true })
    repository.recentPages.deleteAll().catch(handleStorageError)
  }

  function confirmClearing(): void {
    openSheet(
      <ConfirmationSheet
        illustration={<IconBadge icon="history" isDanger />}
        title={t('recentPages.clear.title')}
        message={t('recentPages.clear.message')}
        confirmLabel={t('recentPages.clear.button')}
        onConfirm={clearPages}
      />
    )
  }

  const clearButton = (
    <TextButton
      variant="bodyStrong"
      color="danger"
      label={t('recentPages.clear.button')}
      onPress={confirmClearing}
      style={styles.clearButton}
    />
  )

  return (
    <Screen>
      <ScreenHeader
        largeTitle={t('recentPages.title')}
        actions={query.data?.length ? clearButton : null}
      />
      <RecentPageList
        query={query}
        emptyState={
          <EmptyState
            icon="history"
            title={t('recentPages.empty.title')}
            message={t('recentPages.empty.message')}
          />
        }
        onOpen={(url) => navigation.popTo('Browser', { url })}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  clearButton: { paddingHorizontal: spacing.md },
})
