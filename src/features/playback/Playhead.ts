import { createStore } from 'zustand'
import type { VideoViewHandle } from '@/services/video'
import { withTimeout } from '@/utils/withTimeout'

/** Short enough for the Recording panel to appear within 50 ms of the tap. */
const POSITION_TIMEOUT_MS = 30
const SEEK_TOLERANCE_SEC = 1.5
const SEEK_ROUNDING_ERROR_SEC = 0.1
/** About two seconds of playback. After that, the seek is assumed to have ended at another position. */
const MAX_STALE_EVENT_COUNT = 8

/** The playback position. It has its own store, so a progress event re-renders only its subscribers. */
export class Playhead {
  readonly store = createStore(() => ({ positionSec: 0 }))
  private view: VideoViewHandle | null = null
  /** Positive while a seek is pending: the number of stale progress events still to ignore. */
  private remainingStaleEventCount = 0
  private seekTargetSec = 0

  readonly attachView = (view: VideoViewHandle | null): void => {
    this.view = view
  }

  /** The last reported position, up to 250 ms old. */
  get positionSec(): number {
    return this.store.getState().positionSec
  }

  /** Sets the position without a seek: before the media has loaded, or at its end. */
  reset(positionSec: number): void {
    this.remainingStaleEventCount = 0
    this.seekTargetSec = 0
    this.store.setState({ positionSec })
  }

  seek(positionSec: number): void {
    this.remainingStaleEventCount = MAX_STALE_EVENT_COUNT
    this.seekTargetSec = positionSec
    this.store.setState({ positionSec })
    this.view?.seek(positionSec)
  }

  /** The player keeps reporting its previous position until a seek completes. */
  handleProgress(positionSec: number): void {
    const distanceSec = Math.abs(positionSec - this.seekTargetSec)
    if (this.remainingStaleEventCount > 0 && distanceSec > SEEK_TOLERANCE_SEC) {
      this.remainingStaleEventCount--
      return
    }
    this.remainingStaleEventCount = 0
    this.store.setState({ positionSec: this.roundToSeekTarget(positionSec) })
  }

  /** Queries the player, and falls back to the last reported position when it fails or times out. */
  async queryPositionSec(): Promise<number> {
    const fallbackSec = this.positionSec
    if (!this.view || this.remainingStaleEventCount > 0) return fallbackSec
    return withTimeout(this.view.getPositionSec(), POSITION_TIMEOUT_MS).then(
      (positionSec) => this.roundToSeekTarget(positionSec),
      () => fallbackSec
    )
  }

  /** A seek to 83 can end at 82.99, which would be displayed and saved as the previous second. */
  private roundToSeekTarget(positionSec: number): number {
    const errorSec = Math.abs(positionSec - this.seekTargetSec)
    return errorSec < SEEK_ROUNDING_ERROR_SEC ? this.seekTargetSec : positionSec
  }
}
