import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import type { BrowserController } from '@/features/browser/BrowserController'
import { PAGE_SCRIPT } from '@/features/browser/injectedScripts'
import { isNavigationAllowed } from '@/features/browser/isNavigationAllowed'
import { useIsOnline } from '@/features/runtime/useIsOnline'
import { t } from '@/i18n'
import { useServices } from '@/services/ServicesContext'
import { StartPage } from './StartPage'

type PageAreaProps = { browser: BrowserController }

/** Shows the start page, the web view, or the offline or failure state. */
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
