import type { ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { SectionHeader } from '@/components/SectionHeader'
import type { BrowserController } from '@/features/browser/BrowserController'
import { PAGE_SCRIPT } from '@/features/browser/injectedScripts'
import { isNavigationAllowed } from '@/features/browser/isNavigationAllowed'
import { RecentPageList } from '@/features/browser/RecentPageList'
import { useRecentPages } from '@/features/browser/useRecentPages'
import { useIsOnline } from '@/features/runtime/useIsOnline'
import { t } from '@/i18n'
import { useServices } from '@/services/ServicesContext'

type PageAreaProps = { browser: BrowserController }

/** Shows the start page, the web view, or the reason that the page is not there. */
export function PageArea({ browser }: PageAreaProps): ReactNode {
  const { WebView } = useServices()
  const isOnline = useIsOnline()
  const view = useStore(browser.store, (state) => state.view)
  const failure = useStore(browser.store, (state) => state.failure)
  const hasPage = useStore(browser.store, (state) => state.page !== null)
  const { viewEvents } = browser
  const { attachView } = browser.bridge

  if (!view) return <StartPage browser={browser} />
  if (!isOnline && !hasPage) {
    return (
      <EmptyState
        icon="wifi-off"
        title={t('common.noConnection')}
        message={t('browser.offline')}
      />
    )
  }
  if (failure) {
    return (
      <EmptyState
        icon={failure === 'insecure' ? 'shield-alert' : 'circle-alert'}
        title={
          failure === 'rendererTerminated'
            ? t('browser.stopped')
            : t('browser.loadFailed')
        }
        message={t(`browser.failures.${failure}`)}
      >
        <Button label={t('common.retry')} onPress={() => browser.reload()} />
      </EmptyState>
    )
  }
  return (
    <WebView
      key={view.id}
      ref={attachView}
      initialUrl={view.initialUrl}
      documentScript={PAGE_SCRIPT}
      isNavigationAllowed={isNavigationAllowed}
      {...viewEvents}
    />
  )
}

function StartPage({ browser }: PageAreaProps): ReactNode {
  function openPage(url: string): void {
    Keyboard.dismiss()
    browser.openUrl(url)
  }

  const isOnline = useIsOnline()
  const query = useRecentPages()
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
