import { useEffect, useRef } from 'react'
import { Platform } from 'react-native'
import type { WebViewProps as LibraryProps } from 'react-native-webview'
import { hasHttpScheme } from '@/utils/url'
import type { PageFailure, PageState, WebViewEvents } from '../webView'
import { isSameOrigin } from './isSameOrigin'
import { getPageFailure } from './pageFailure'
import { COMMIT_MESSAGE } from './webViewScripts'

/** Android emits `onLoad` directly before `onError`, so `onLoad` waits this long for an error. */
export const LOAD_ERROR_TIMEOUT_MS = 50

type LoadEvents = {
  eventProps: LibraryProps
  getCommittedUrl: () => string | null
  /** Call for each navigation that is allowed and can target the main frame. */
  recordRequest: (url: string) => void
}

/** Translates the library's load events, which also carry URLs that have not committed. */
export function useLoadEvents(events: WebViewEvents): LoadEvents {
  const requestedUrlRef = useRef<string | null>(null)
  const committedUrlRef = useRef<string | null>(null)
  // Android follows a failure with the events of its own error page.
  const hasFailedRef = useRef(false)
  const loadTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined)

  useEffect(() => () => clearTimeout(loadTimerRef.current), [])

  function reportPage({
    url,
    title,
    canGoBack,
    canGoForward,
  }: PageState): void {
    if (hasFailedRef.current || !hasHttpScheme(url)) return
    committedUrlRef.current = url
    events.onPageChange({ url, title, canGoBack, canGoForward })
  }

  function reportFailure(failure: PageFailure, url: string | null): void {
    hasFailedRef.current = true
    clearTimeout(loadTimerRef.current)
    events.onLoadProgress(1)
    events.onFailure(failure, url !== null && hasHttpScheme(url) ? url : null)
  }

  // A page can emit this event at any time through `pushState`. While `loading`, its URL can be
  // that of a pending request.
  function handleIosLoad(page: PageState & { loading: boolean }): void {
    if (!page.loading) {
      requestedUrlRef.current = null
      reportPage(page)
      events.onLoad()
    } else if (
      page.url !== requestedUrlRef.current &&
      isSameOrigin(page.url, committedUrlRef.current)
    ) {
      reportPage(page)
    }
  }

  // A cancelled or failed request emits this event too, with the URL that did not commit.
  function handleAndroidLoad(page: PageState): void {
    if (page.url !== committedUrlRef.current) return
    reportPage(page)
    clearTimeout(loadTimerRef.current)
    loadTimerRef.current = setTimeout(events.onLoad, LOAD_ERROR_TIMEOUT_MS)
  }

  // WebKit supplies the URL of the sending frame. An iframe of another origin can send the message too.
  function handleCommitMessage(sender: PageState): void {
    if (!isSameOrigin(sender.url, requestedUrlRef.current)) return
    requestedUrlRef.current = null
    reportPage(sender)
  }

  const isIos = Platform.OS === 'ios'
  const eventProps: LibraryProps = {
    onLoadStart({ nativeEvent }) {
      // Android emits it after each commit, `pushState` included. iOS emits it before the request.
      if (!isIos) reportPage(nativeEvent)
    },
    onLoad({ nativeEvent }) {
      if (hasFailedRef.current || !hasHttpScheme(nativeEvent.url)) return
      if (isIos) handleIosLoad(nativeEvent)
      else handleAndroidLoad(nativeEvent)
    },
    onLoadProgress({ nativeEvent }) {
      if (!hasFailedRef.current) events.onLoadProgress(nativeEvent.progress)
    },
    onMessage({ nativeEvent }) {
      if (isIos && nativeEvent.data === COMMIT_MESSAGE) {
        handleCommitMessage(nativeEvent)
      } else {
        events.onMessage(nativeEvent.data)
      }
    },
    onError({ nativeEvent: { code, description, url } }) {
      // On iOS, `url` is the previous page's.
      reportFailure(
        getPageFailure(code, description),
        isIos ? requestedUrlRef.current : url
      )
    },
    onLoadSubResourceError({ nativeEvent: { url } }) {
      // Android reports the certificate error of a link or a redirect as that of a subresource.
      if (url === requestedUrlRef.current) reportFailure('insecure', url)
    },
    onFileDownload({ nativeEvent: { downloadUrl } }) {
      // Nothing is saved, and the current page stays, if there is one. For Android, see patches/.
      if (committedUrlRef.current === null)
        reportFailure('unknown', downloadUrl)
    },
    onContentProcessDidTerminate: () =>
      reportFailure('rendererTerminated', committedUrlRef.current),
    onRenderProcessGone: () =>
      reportFailure('rendererTerminated', committedUrlRef.current),
  }

  return {
    eventProps,
    getCommittedUrl: () => committedUrlRef.current,
    recordRequest(url) {
      requestedUrlRef.current = url
    },
  }
}
