import { useIsFocused } from '@react-navigation/native'
import { useLayoutEffect, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { BottomSheet } from '@/components/BottomSheet'
import { Screen } from '@/components/Screen'
import { SheetBackground } from '@/components/SheetBackground'
import { useBackHandler } from '@/components/useBackHandler'
import { useIsLandscape } from '@/components/useIsLandscape'
import { getWebSourceKey } from '@/features/browser/getWebSourceKey'
import { useBrowser } from '@/features/browser/useBrowser'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useTimeline } from '@/features/snaps/queries'
import type { ScreenProps } from '@/navigation/routes'
import { AddressBar } from './browser/components/AddressBar'
import { BrowserToolbar } from './browser/components/BrowserToolbar'
import { FloatingSnapButton } from './browser/components/FloatingSnapButton'
import { NotesDrawer } from './browser/components/NotesDrawer'
import { PageArea } from './browser/components/PageArea'
import { useNotesDrawer } from './browser/useNotesDrawer'

export function BrowserScreen({
  route: { params },
}: ScreenProps<'Browser'>): ReactNode {
  const { snapPanel } = useRuntime()
  const browser = useBrowser()
  const isLandscape = useIsLandscape()
  const address = useStore(browser.store, (state) => state.address)
  const hasPage = useStore(browser.store, (state) => state.page !== null)
  const canGoBack = useStore(browser.store, () => browser.canGoBack)
  const isPanelOpen = useStore(snapPanel.store, ({ editor }) => editor !== null)
  const { isDrawerOpen, editorRef, openDrawer, closeDrawer } = useNotesDrawer()
  const timelineQuery = useTimeline({
    sourceType: 'web',
    sourceKey: address === null ? '' : getWebSourceKey(address),
  })

  // Each navigation to this screen passes a new `params` object, also for the same URL.
  useLayoutEffect(() => {
    if (params) browser.openUrl(params.url, params.startSec)
  }, [browser, params])

  useBackHandler(
    useIsFocused() && canGoBack && !isDrawerOpen && !isPanelOpen,
    () => browser.goBack()
  )

  function showNotes(): void {
    browser.bridge.sendCommand({ type: 'blur' })
    openDrawer()
  }

  const toolbar = address !== null && (
    <BrowserToolbar
      browser={browser}
      snapCount={timelineQuery.data?.length ?? 0}
      onOpenNotes={showNotes}
    />
  )

  return (
    <>
      <SheetBackground isCovered={isDrawerOpen}>
        <Screen isFullWidth>
          <AddressBar browser={browser}>{isLandscape && toolbar}</AddressBar>
          <View style={styles.pageArea}>
            <PageArea browser={browser} />
            {hasPage && !isDrawerOpen && (
              <FloatingSnapButton media={browser.media} />
            )}
          </View>
          {!isLandscape && toolbar}
        </Screen>
      </SheetBackground>
      <BottomSheet hasClearBackdrop onRequestClose={closeDrawer}>
        {isDrawerOpen && (
          <NotesDrawer
            browser={browser}
            query={timelineQuery}
            editorRef={editorRef}
            onClose={closeDrawer}
          />
        )}
      </BottomSheet>
    </>
  )
}

const styles = StyleSheet.create({
  pageArea: { flex: 1 },
})
