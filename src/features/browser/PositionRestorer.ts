import { showToast } from '@/components/Toast'
import type { Diagnostics } from '@/features/diagnostics/diagnostics'
import { t } from '@/i18n'
import { getPageKey } from './getPageKey'
import type { PageBridge } from './PageBridge'
import { RESTORE_TIMEOUT_MS } from './pageProtocol'

/** The page script has its own timeout, which it suspends during ads. */
const MAX_SEEK_DURATION_MS = 600_000

/** One stalled subresource delays the load event, so the seek also starts this long after the commit. */
const LOAD_TIMEOUT_MS = 3000

/** Seeks a page's media to a snap's time, and shows a toast when that fails. */
export class PositionRestorer {
  /** `pageKey` is null until the page has committed, because its URL can redirect. */
  private target: { timeSec: number; pageKey: string | null } | null = null
  private attemptCount = 0
  private loadTimer: ReturnType<typeof setTimeout> | undefined

  constructor(
    private readonly bridge: PageBridge,
    private readonly diagnostics: Diagnostics,
    private readonly onRestored: () => void
  ) {}

  /** The time that is still to be restored. */
  get pendingSec(): number | undefined {
    return this.target?.timeSec
  }

  /** Sets the time for the next `seekToTarget`. */
  setTarget(timeSec: number): void {
    clearTimeout(this.loadTimer)
    this.attemptCount++
    this.target = { timeSec, pageKey: null }
  }

  /** The first `url` after `setTarget` is the page to restore. Any other page cancels the restore. */
  handlePageChange(url: string): void {
    if (!this.target) return
    const pageKey = getPageKey(url)
    if (this.target.pageKey === null) {
      this.target.pageKey = pageKey
      this.loadTimer = setTimeout(() => this.seekToTarget(), LOAD_TIMEOUT_MS)
    } else if (this.target.pageKey !== pageKey) {
      this.cancel()
    }
  }

  /** Call when the document has loaded. A later call replaces the attempt, because a new document has lost it. */
  async seekToTarget(): Promise<void> {
    if (!this.target) return
    clearTimeout(this.loadTimer)
    const { timeSec } = this.target
    const attempt = ++this.attemptCount
    const seekResult = this.bridge.sendRequest(
      (requestId) => ({ type: 'seek', requestId, timeSec }),
      'seekResult',
      MAX_SEEK_DURATION_MS
    )
    // A document that runs no scripts, such as a PDF, would never report the failure.
    const isResponsive =
      (await this.bridge.readTitle(RESTORE_TIMEOUT_MS)) !== null
    const isRestored = isResponsive && (await seekResult)?.isRestored === true
    if (attempt !== this.attemptCount) return

    this.cancel()
    this.diagnostics.track('page_position_restored', {
      isSuccessful: isRestored,
    })
    if (isRestored) this.onRestored()
    else showToast(t('browser.restoreFailed'), 'danger')
  }

  cancel(): void {
    if (!this.target) return
    clearTimeout(this.loadTimer)
    this.attemptCount++
    this.target = null
    this.bridge.sendCommand({ type: 'cancelSeek' })
  }
}
