import { RESTORE_TIMEOUT_MS } from '../pageProtocol'
import { postToApp } from './bridge'
import { findPlayer } from './findPlayer'
import { SeekVerifier, type SeekStatus } from './SeekVerifier'
import { waitForMs } from './waitForMs'

/** Polling covers shadow roots, frames and detached elements, which no single observer does. */
const POLL_INTERVAL_MS = 100

let activeRequestId: number | null = null

/** A cancelled restore posts no result. */
export function cancelRestore(): void {
  activeRequestId = null
}

/** Waits for the page's first media element, seeks it to `timeSec` and plays it. Cancels the previous restore. */
export async function restorePosition(
  requestId: number,
  timeSec: number
): Promise<void> {
  activeRequestId = requestId
  // The back-forward cache would resume this loop when the user returns.
  window.addEventListener('pagehide', cancelRestore)

  const verifier = new SeekVerifier(timeSec)
  let status: SeekStatus | null = null
  let pollTimeMs = Date.now()
  let deadlineMs = pollTimeMs + RESTORE_TIMEOUT_MS

  while (pollTimeMs < deadlineMs) {
    const player = await findPlayer('first')
    if (activeRequestId !== requestId) return
    const elapsedMs = Date.now() - pollTimeMs
    pollTimeMs += elapsedMs

    const isRestoredLoop = status === 'verified' && player?.state.isMutedLoop
    if (player?.state.isShowingAd) {
      deadlineMs += elapsedMs
    } else if (player && !isRestoredLoop) {
      // Media that appears late gets the whole timeout to load.
      if (status === null) deadlineMs = pollTimeMs + RESTORE_TIMEOUT_MS
      status = verifier.enforcePosition(player)
      // A muted loop is often decoration that loads before the player, so the search continues.
      if (status === 'verified' && !player.state.isMutedLoop) break
    }
    await waitForMs(POLL_INTERVAL_MS)
  }

  if (activeRequestId !== requestId) return
  const isRestored = status === 'verified' || status === 'accepted'
  postToApp({ type: 'seekResult', requestId, isRestored })
}
