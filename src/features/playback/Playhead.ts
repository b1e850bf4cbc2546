import { createStore } from 'zustand'
import type { VideoViewHandle } from '@/services/video'
import { withTimeout } from '@/utils/withTimeout'

/** Short enough for the Recording panel to appear within 50 ms of the tap. */
const POSITION_TIMEOUT_MS = 30
const SEEK_TOLERANCE_SEC = 1.5
/** About two seconds of playback. After that, the seek is assumed to have ended elsewhere. */
const MAX_STALE_EVENT_COUNT = 8

/** The playback position. It has its own store, so a progress event re-renders only its subscribers. */
export class Playhead {
  readonly store = createStore(() => ({ positionSec: 0 }))
  private view: VideoViewHandle | null = null
  /** Positive while a seek is pending: the number of stale progress events still to ignore. */
  private staleEventBudget = 0

  readonly attachView = (view: VideoViewHandle | null): void => {
    this.view = view
  }

  /** The last reported position, up to 250 ms old. */
  get positionSec(): number {
    return this.store.getState().positionSec
  }

  /** Sets the position of media that has not loaded yet. */
  reset(positionSec: number): void {
    this.staleEventBudget = 0
    this.store.setState({ positionSec })
  }

  seek(positionSec: number): void {
    this.staleEventBudget = MAX_STALE_EVENT_COUNT
    this.store.setState({ positionSec })
    this.view?.seek(positionSec)
  }

  /** The player keeps reporting its previous position until a seek completes. */
  handleProgress(positionSec: number): void {
    const distanceSec = Math.abs(positionSec - this.positionSec)
    if (this.staleEventBudget === 0) this.reset(positionSec)
    else if (distanceSec > SEEK_TOLERANCE_SEC) this.staleEventBudget--
    // A seek to 83 can report 82.99, which would display as the previous second.
    else this.reset(Math.max(positionSec, this.positionSec))
  }

  /** Asks the player, and falls back to the last reported position when it fails or times out. */
  async queryPositionSec(): Promise<number> {
    const fallbackSec = this.positionSec
    if (!this.view || this.staleEventBudget > 0) return fallbackSec
    return withTimeout(this.view.getPositionSec(), POSITION_TIMEOUT_MS).catch(
      () => fallbackSec
    )
  }
}
