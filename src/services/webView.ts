import type { Ref } from 'react'

export type PageState = {
  /** An http(s) URL that the web view reports. A page cannot set it to another origin. */
  url: string
  /** Can be empty, or the previous page's title after `pushState`. */
  title: string
  canGoBack: boolean
  canGoForward: boolean
}

export const PAGE_FAILURES = [
  'hostNotFound',
  'network',
  'insecure',
  'rendererTerminated',
  'unknown',
] as const
export type PageFailure = (typeof PAGE_FAILURES)[number]

export type WebViewHandle = {
  /** Navigates to the http(s) `url`, also when it was requested before. */
  loadUrl(url: string): void
  goBack(): void
  goForward(): void
  reload(): void
  /** Evaluates `script` in the main frame. */
  evaluateScript(script: string): void
}

export type WebViewEvents = {
  /** The main frame shows a page: after a load, `pushState` or a fragment change. Never for a URL that has not committed. */
  onPageChange: (page: PageState) => void
  /** In [0, 1]. Every load ends with 1, whatever its outcome. */
  onLoadProgress: (fraction: number) => void
  /** A document has loaded, and `onPageChange` has reported it. It can repeat for one document. */
  onLoad: () => void
  /** The main frame failed. `url` is null when the platform does not report it. To recover, remount the view. */
  onFailure: (failure: PageFailure, url: string | null) => void
  /** Untrusted: any script in any frame can send one. */
  onMessage: (data: string) => void
}

/** Props of the web view, which fills its parent. */
export type WebViewProps = WebViewEvents & {
  ref?: Ref<WebViewHandle>
  /** Read once, on mount. */
  initialUrl: string
  /** Evaluated as early as possible in every frame, possibly more than once. */
  documentScript: string
  /** `isMainFrame` is null when the platform does not report it. */
  isNavigationAllowed: (url: string, isMainFrame: boolean | null) => boolean
}
