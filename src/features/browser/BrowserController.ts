import { createStore } from 'zustand'
import type { Runtime } from '@/features/runtime/runtime'
import type { PageFailure, PageState, WebViewEvents } from '@/services/webView'
import { getHashRoute, parseHttpUrl } from '@/utils/url'
import { getPageKey } from './getPageKey'
import { getPageTitle } from './getPageTitle'
import { PageBridge } from './PageBridge'
import { PageMedia } from './PageMedia'
import { PositionRestorer } from './PositionRestorer'

/** A single-page app sets its title some time after `pushState`, and no event reports that. */
const TITLE_POLL_DELAYS_MS = [300, 2000, 6000]
const TITLE_TIMEOUT_MS = 3000

type BrowserState = {
  /** The web view to mount. Null shows the start page, and a new `id` remounts it. */
  view: { id: number; initialUrl: string } | null
  /** The URL in the address bar: the page's, or the one that is loading or has failed. */
  address: string | null
  /** Null until the web view shows a page. */
  page: PageState | null
  loadFraction: number
  failure: PageFailure | null
  /** The last page that loaded. A failure unmounts the web view and its history, so Back reloads this one. */
  lastLoadedUrl: string | null
}

function getFragment(url: string): string {
  return url.split('#')[1] ?? ''
}

/** An anchor within a page is not another recent page. */
function removeAnchor(url: string): string {
  return url.replace(/#.*/, '') + getHashRoute(url)
}

/** The navigation state of one Browser screen. */
export class BrowserController {
  readonly store = createStore<BrowserState>(() => ({
    view: null,
    address: null,
    page: null,
    loadFraction: 1,
    failure: null,
    lastLoadedUrl: null,
  }))
  readonly bridge = new PageBridge()
  readonly media: PageMedia
  private readonly restorer: PositionRestorer
  private titleTimers: ReturnType<typeof setTimeout>[] = []

  readonly viewEvents: WebViewEvents = {
    onPageChange: (page) => this.handlePageChange(page),
    onLoadProgress: (fraction) => this.handleLoadProgress(fraction),
    onLoad: () => this.restorer.seekToTarget(),
    onFailure: (failure, url) => this.handleFailure(failure, url),
    onMessage: (data) => this.bridge.handleMessage(data),
  }

  constructor(private readonly runtime: Runtime) {
    this.restorer = new PositionRestorer(
      this.bridge,
      runtime.diagnostics,
      () => {
        // A restore plays the page, also when a voice note has started in the meantime.
        if (runtime.audioFocus.isHeldBy('voiceNote'))
          this.media.setIsPlaying(false)
      }
    )
    this.media = new PageMedia(
      this.bridge,
      runtime.diagnostics,
      () => this.state.page
    )
  }

  private get state(): BrowserState {
    return this.store.getState()
  }

  get canGoBack(): boolean {
    const { page, address, lastLoadedUrl } = this.state
    return page
      ? page.canGoBack
      : lastLoadedUrl !== null && lastLoadedUrl !== address
  }

  goBack(): void {
    const { page, lastLoadedUrl } = this.state
    if (page) this.bridge.view?.goBack()
    else if (lastLoadedUrl !== null) this.openUrl(lastLoadedUrl)
  }

  /** Loads `url`, then seeks its media to `startSec`. */
  openUrl(url: string, startSec?: number): void {
    this.restorer.cancel()
    if (startSec !== undefined) this.restorer.setTarget(startSec)
    this.store.setState({ address: url, loadFraction: 0, failure: null })

    // A restore needs a new document, and a URL that differs only by its fragment would load none.
    const { view, page } = this.state
    if (page && startSec === undefined) this.bridge.view?.loadUrl(url)
    else
      this.store.setState({
        view: { id: (view?.id ?? 0) + 1, initialUrl: url },
        page: null,
      })
  }

  /** Seeks within the current page, or else loads `pageUrl` first. */
  seekToMoment(pageUrl: string, timeSec: number): void {
    const url = this.state.page?.url
    const isCurrentPage =
      url !== undefined &&
      getPageKey(url) === getPageKey(pageUrl) &&
      url.endsWith(getFragment(pageUrl))
    if (!isCurrentPage) return this.openUrl(pageUrl, timeSec)

    this.restorer.setTarget(timeSec)
    this.restorer.handlePageChange(url)
    void this.restorer.seekToTarget()
  }

  reload(): void {
    const { page, address } = this.state
    if (page) this.bridge.view?.reload()
    else if (address !== null) this.openUrl(address, this.restorer.pendingSec)
  }

  /** Cancels every timer and request. */
  dispose(): void {
    this.restorer.cancel()
    this.titleTimers.forEach(clearTimeout)
    this.media.cancelCapture()
    this.bridge.cancelRequests()
  }

  private handleLoadProgress(loadFraction: number): void {
    this.store.setState({ loadFraction })
    // A load can end without a commit, as a download does, and the previous page then stays.
    const { page } = this.state
    if (loadFraction === 1 && page) this.store.setState({ address: page.url })
  }

  private handlePageChange(reportedPage: PageState): void {
    const { url } = reportedPage
    if (!parseHttpUrl(url)) return
    const previousPage = this.state.page
    const isNewUrl = url !== previousPage?.url
    const isStaleTitle = isNewUrl && reportedPage.title === previousPage?.title
    const page = {
      ...reportedPage,
      title: getPageTitle(isStaleTitle ? '' : reportedPage.title, url),
    }

    this.restorer.handlePageChange(url)
    if (!isNewUrl) {
      this.store.setState({
        address: url,
        page: { ...page, title: previousPage.title },
      })
      return this.updateTitle(url, reportedPage.title || null)
    }

    this.store.setState({ address: url, lastLoadedUrl: url, page })
    this.runtime.repository.recentPages
      .recordVisit({ url: removeAnchor(url), title: page.title })
      .catch(this.runtime.diagnostics.recordError)
    this.titleTimers.forEach(clearTimeout)
    this.titleTimers = TITLE_POLL_DELAYS_MS.map((delayMs) =>
      setTimeout(() => this.pollTitle(url), delayMs)
    )
  }

  private async pollTitle(url: string): Promise<void> {
    const title = await this.bridge.readTitle(TITLE_TIMEOUT_MS)
    // During a load, the reply can come from the next document before the web view reports its URL.
    if (this.state.loadFraction === 1) this.updateTitle(url, title)
  }

  /** `reportedTitle` is null when it is unknown, and empty when the page has no title. */
  private updateTitle(url: string, reportedTitle: string | null): void {
    const { page } = this.state
    if (page?.url !== url || reportedTitle === null) return
    const title = getPageTitle(reportedTitle, url)
    if (title === page.title) return
    this.store.setState({ page: { ...page, title } })
    this.runtime.repository.recentPages
      .updateTitle({ url: removeAnchor(url), title })
      .catch(this.runtime.diagnostics.recordError)
  }

  private handleFailure(failure: PageFailure, url: string | null): void {
    this.runtime.diagnostics.track('page_failed', { cause: failure })
    // Android reports a broken link with a host that `URL` rejects, such as `exa%20mple.com`.
    const failedUrl = url !== null && parseHttpUrl(url) ? url : null
    if (failedUrl !== null) this.restorer.handlePageChange(failedUrl)
    // The restore waits for the retry, and its current attempt must not report a failure.
    const { pendingSec } = this.restorer
    if (pendingSec !== undefined) this.restorer.setTarget(pendingSec)
    this.store.setState({
      failure,
      page: null,
      loadFraction: 1,
      address: failedUrl ?? this.state.address,
    })
  }
}
