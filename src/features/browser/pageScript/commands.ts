import { MAX_MESSAGE_FIELD_LENGTH, type PageCommand } from '../pageProtocol'
import { postToApp } from './bridge'
import { findPlayer, type Player } from './findPlayer'
import { cancelRestore, restorePosition } from './restorePosition'
import { waitForMs } from './waitForMs'

/** Longer than the 250 ms between two `timeupdate` events. */
const DISCOVERY_DURATION_MS = 300

const installTimeMs = Date.now()
let pausedPlayer: Player | undefined
/** Finding a player is asynchronous, so this keeps `pause` and `play` in order. */
let playbackQueue = Promise.resolve()

function truncateField(text: string): string {
  return text.slice(0, MAX_MESSAGE_FIELD_LENGTH)
}

async function captureTime(
  requestId: number,
  tapTimeMs: number
): Promise<void> {
  let player = await findPlayer('playing', tapTimeMs)
  // After a late injection, a detached element is unknown until the page next reads its position.
  if (!player && Date.now() - installTimeMs < DISCOVERY_DURATION_MS) {
    await waitForMs(DISCOVERY_DURATION_MS)
    player = await findPlayer('playing', tapTimeMs)
  }
  postToApp({
    type: 'time',
    requestId,
    currentTime: player?.state.positionSec ?? 0,
    duration: player?.state.durationSec ?? 0,
    title: truncateField(document.title),
    url: truncateField(location.href),
    mediaKind: player?.state.mediaKind ?? 'unknown',
    isPlaying: player?.state.isPlaying ?? false,
  })
}

async function pausePlayback(): Promise<void> {
  const player = await findPlayer('playing')
  if (!player?.state.isPlaying) return
  player.sendAction({ type: 'pause' })
  pausedPlayer = player
}

async function resumePlayback(): Promise<void> {
  const player = pausedPlayer ?? (await findPlayer('playing'))
  pausedPlayer = undefined
  player?.sendAction({ type: 'play' })
}

/** Runs in the main frame only. */
export function runCommand(command: PageCommand): void {
  switch (command.type) {
    case 'capture':
      void captureTime(command.requestId, command.tapTimeMs)
      break
    case 'seek':
      void restorePosition(command.requestId, command.timeSec)
      break
    case 'cancelSeek':
      cancelRestore()
      break
    case 'readTitle':
      postToApp({
        type: 'title',
        requestId: command.requestId,
        title: truncateField(document.title),
      })
      break
    case 'blur':
      if (document.activeElement instanceof HTMLElement)
        document.activeElement.blur()
      break
    case 'pause':
      playbackQueue = playbackQueue.then(pausePlayback)
      break
    case 'play':
      playbackQueue = playbackQueue.then(resumePlayback)
      break
  }
}
