import type { ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { EmptyState } from '@/components/EmptyState'
import { SectionHeader } from '@/components/SectionHeader'
import type { BrowserController } from '@/features/browser/BrowserController'
import { RecentPageList } from '@/features/browser/RecentPageList'
import { useRecentPages } from '@/features/browser/useRecentPages'
import { useIsOnline } from '@/features/runtime/useIsOnline'
import { t } from '@/i18n'

type StartPageProps = { browser: BrowserController }

export function StartPage({ browser }: StartPageProps): ReactNode {
  const isOnline = useIsOnline()
  const query = useRecentPages()

  function openPage(url: string): void {
    Keyboard.dismiss()
    browser.openUrl(url)
  }

  if (!isOnline && query.data?.length === 0) {
    return (
      <EmptyState
        icon="wifi-off"
        title={t('common.noConnection')}
        message={t('browser.offlineStart')}
      />
    )
  }
  return (
    <RecentPageList
      query={query}
      header={
        <SectionHeader
          title={t('recentPages.title')}
          detail={isOnline ? undefined : t('common.noConnection')}
        />
      }
      emptyState={
        <EmptyState
          icon="globe"
          title={t('browser.start.title')}
          message={t('browser.start.message')}
        />
      }
      onOpen={openPage}
    />
  )
}
