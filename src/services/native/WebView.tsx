import { useImperativeHandle, useRef, useState, type ReactElement } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import LibraryWebView, { type WebViewNavigation } from 'react-native-webview'
import { parseHttpUrl } from '@/utils/url'
import type { WebViewProps } from '../webView'
import { isSameOrigin } from './isSameOrigin'
import { useLoadEvents } from './useLoadEvents'
import {
  COMMIT_SCRIPT,
  DARK_CANVAS_SCRIPT,
  joinScripts,
} from './webViewScripts'

/** The library passes a URL outside this list to `Linking`, which launches other apps. */
const ORIGIN_WHITELIST = ['*']

/** Android accepts only an array, and iOS warns when its identity changes. */
const DATA_DETECTOR_TYPES: ['none'] = ['none']

/** The load progress by which a page has usually painted its own background. */
const PAINTED_LOAD_FRACTION = 0.6

/** Android omits `isTopFrame`. */
type NavigationRequest = WebViewNavigation & { isTopFrame?: boolean }

export function WebView({
  ref,
  initialUrl,
  documentScript,
  isNavigationAllowed,
  ...events
}: WebViewProps): ReactElement {
  const isIos = Platform.OS === 'ios'
  const webViewRef = useRef<LibraryWebView>(null)
  const [request, setRequest] = useState({ url: initialUrl, id: 0 })
  const [hasPainted, setHasPainted] = useState(false)
  const [pullDistancePx, setPullDistancePx] = useState(0)
  const { eventProps, getCommittedUrl, recordRequest } = useLoadEvents({
    ...events,
    onLoadProgress(fraction) {
      if (fraction >= PAINTED_LOAD_FRACTION) setHasPainted(true)
      events.onLoadProgress(fraction)
    },
  })

  function loadUrl(url: string): void {
    // Both platforms ignore a `source` with the current URL.
    if (url === getCommittedUrl()) webViewRef.current?.reload()
    else setRequest(({ id }) => ({ url, id: id + 1 }))
  }

  useImperativeHandle(ref, () => ({
    loadUrl,
    goBack: () => webViewRef.current?.goBack(),
    goForward: () => webViewRef.current?.goForward(),
    reload: () => webViewRef.current?.reload(),
    evaluateScript: (script) =>
      webViewRef.current?.injectJavaScript(joinScripts(script)),
  }))

  function loadLinkUrl(url: string): void {
    // iOS loads a `source` without a host as a file, and Android evaluates a `javascript:` one.
    if (parseHttpUrl(url)) loadUrl(url)
  }

  // Android allows a request that has no response after 250 ms. It launches no app then either:
  // an unknown scheme fails to load.
  function handleRequest({
    url,
    isTopFrame,
    navigationType,
  }: NavigationRequest): boolean {
    if (!isNavigationAllowed(url, isTopFrame ?? null)) return false
    if (isTopFrame === false) return true
    // iOS opens a tapped universal link to another site in that site's app, but never a `source`.
    if (
      isIos &&
      navigationType === 'click' &&
      !isSameOrigin(url, getCommittedUrl())
    ) {
      loadLinkUrl(url)
      return false
    }
    recordRequest(url)
    return true
  }

  return (
    <View style={styles.container}>
      {hasPainted && (
        <View
          testID="page-canvas"
          style={[styles.canvas, { top: pullDistancePx }]}
        />
      )}
      <LibraryWebView
        ref={webViewRef}
        // Only a changed `source` navigates. The library reads `baseUrl` only together with `html`.
        source={{ uri: request.url, baseUrl: String(request.id) }}
        style={styles.webView}
        renderLoading={() => <></>}
        renderError={() => <></>}
        injectedJavaScriptBeforeContentLoaded={
          isIos ? joinScripts(COMMIT_SCRIPT, documentScript) : documentScript
        }
        injectedJavaScriptBeforeContentLoadedForMainFrameOnly={false}
        injectedJavaScript={joinScripts(documentScript, DARK_CANVAS_SCRIPT)}
        injectedJavaScriptForMainFrameOnly={false}
        allowsBackForwardNavigationGestures
        allowsInlineMediaPlayback
        allowsFullscreenVideo
        allowsProtectedMedia
        mediaPlaybackRequiresUserAction={false}
        // Android has no such prop: see patches/.
        mediaCapturePermissionGrantType="deny"
        allowFileAccess={false}
        originWhitelist={ORIGIN_WHITELIST}
        // A link preview and a detected phone number open other apps without a navigation request.
        allowsLinkPreview={false}
        dataDetectorTypes={DATA_DETECTOR_TYPES}
        pullToRefreshEnabled
        refreshControlLightMode
        onScroll={
          isIos
            ? ({ nativeEvent }) =>
                setPullDistancePx(Math.max(0, -nativeEvent.contentOffset.y))
            : undefined
        }
        onShouldStartLoadWithRequest={handleRequest}
        onOpenWindow={({ nativeEvent: { targetUrl } }) => {
          if (isNavigationAllowed(targetUrl, true)) loadLinkUrl(targetUrl)
        }}
        {...eventProps}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // The native view is transparent, and a page without a background assumes white. The canvas
  // follows a pull, so that iOS draws its white spinner on the app's dark background.
  canvas: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: 'white',
  },
  webView: { backgroundColor: 'transparent' },
})
