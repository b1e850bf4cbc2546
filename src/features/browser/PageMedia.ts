import { createStore } from 'zustand'
import { showToast } from '@/components/Toast'
import type { Diagnostics } from '@/features/diagnostics/diagnostics'
import type {
  CapturedMoment,
  SnapTarget,
} from '@/features/snaps/SnapPanelController'
import { t } from '@/i18n'
import type { PageState } from '@/services/webView'
import { getPageTitle } from './getPageTitle'
import { getWebSourceKey } from './getWebSourceKey'
import type { PageBridge } from './PageBridge'

const CAPTURE_TIMEOUT_MS = 3000

/** The media of the current page, as SNAP and the Recording panel use it. */
export class PageMedia implements SnapTarget {
  /** A page cannot send updates, so `isPlaying` is the state at the last capture or command. */
  readonly store = createStore(() => ({ isPlaying: false, isCapturing: false }))

  constructor(
    private readonly bridge: PageBridge,
    private readonly diagnostics: Diagnostics,
    private readonly getPage: () => PageState | null
  ) {}

  get isPlaying(): boolean {
    return this.store.getState().isPlaying
  }

  setIsPlaying(isPlaying: boolean): void {
    this.store.setState({ isPlaying })
    this.bridge.sendCommand({ type: isPlaying ? 'play' : 'pause' })
  }

  togglePlaying(): void {
    this.setIsPlaying(!this.isPlaying)
  }

  /** Makes a pending `captureMoment` resolve with null. */
  cancelCapture(): void {
    this.store.setState({ isCapturing: false })
  }

  async captureMoment(): Promise<CapturedMoment | null> {
    const pageAtTap = this.getPage()
    if (!pageAtTap) throw new Error('captureMoment requires a loaded page')

    this.store.setState({ isCapturing: true })
    this.bridge.sendCommand({ type: 'blur' })
    const reply = await this.bridge.sendRequest(
      (requestId) => ({ type: 'capture', requestId, tapTimeMs: Date.now() }),
      'time',
      CAPTURE_TIMEOUT_MS
    )
    if (!this.store.getState().isCapturing) return null
    this.store.setState({
      isCapturing: false,
      isPlaying: reply?.isPlaying ?? false,
    })

    const mediaKind = reply?.mediaKind ?? 'unknown'
    this.diagnostics.track('page_captured', {
      mediaKind,
      hasAnswered: reply !== null,
    })
    if (mediaKind === 'unknown') showToast(t('browser.noMedia'))

    // The URL always comes from the web view. The reply only shows whether the page navigated before it replied.
    const currentPage = this.getPage()
    const { url, title: knownTitle } =
      currentPage && currentPage.url === reply?.url ? currentPage : pageAtTap
    return {
      positionSec: reply?.currentTime ?? 0,
      project: {
        sourceType: 'web',
        sourceKey: getWebSourceKey(url),
        sourceUrl: url,
        title: getPageTitle(reply?.title ?? knownTitle, url),
        mediaKind,
        durationSec: reply?.duration || null,
      },
    }
  }
}
