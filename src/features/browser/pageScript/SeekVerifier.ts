import { clampSeekTarget } from '@/features/playback/clampSeekTarget'
import type { Player } from './findPlayer'
import type { MediaState } from './mediaSelection'

/** Players reset an early seek while they start, so the position must hold for this long. */
const STABLE_DURATION_MS = 1000
const TOLERANCE_SEC = 1

/** `accepted` means that the player is at the target, but has not yet held it for `STABLE_DURATION_MS`. */
export type SeekStatus = 'requested' | 'accepted' | 'verified'

/** Repeats a seek until the player keeps the position. */
export class SeekVerifier {
  private seekTimeMs: number | null = null
  private stableSinceMs = 0

  constructor(private readonly timeSec: number) {}

  enforcePosition({ state, sendAction }: Player): SeekStatus {
    const nowMs = Date.now()
    const targetSec = clampSeekTarget(this.timeSec, state.durationSec)
    if (!this.isAtTarget(state, targetSec)) {
      sendAction({ type: 'seek', timeSec: targetSec })
      this.seekTimeMs = state.hasMetadata ? nowMs : null
      this.stableSinceMs = nowMs
      return 'requested'
    }
    if (state.isBuffering) this.stableSinceMs = nowMs
    return nowMs - this.stableSinceMs >= STABLE_DURATION_MS
      ? 'verified'
      : 'accepted'
  }

  private isAtTarget(state: MediaState, targetSec: number): boolean {
    if (this.seekTimeMs === null || !state.hasMetadata) return false
    const maxPlayedSec =
      ((Date.now() - this.seekTimeMs) / 1000) * state.playbackRate
    const offsetSec = state.positionSec - targetSec
    return (
      offsetSec > -TOLERANCE_SEC && offsetSec < maxPlayedSec + TOLERANCE_SEC
    )
  }
}
