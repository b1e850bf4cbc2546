import { postToFrame, readFrameState } from './frameRelay'
import { runMediaAction, type MediaAction } from './mediaActions'
import {
  isIdealMatch,
  selectCandidate,
  selectMedia,
  type MediaQuery,
  type MediaState,
} from './mediaSelection'
import { scanDocument } from './scanDocument'

/** A media element in any frame. */
export type Player = {
  state: MediaState
  sendAction(action: MediaAction): void
}

/** Resolves in frame order. A playing element ends the wait for the other frames. */
function listFramePlayers(
  frames: Window[],
  query: MediaQuery
): Promise<Player[]> {
  return new Promise((resolve) => {
    const playersByIndex: Player[] = []
    const resolvePlayers = (): void => resolve(playersByIndex.filter(Boolean))
    const requests = frames.map(async (frame, index) => {
      const state = await readFrameState(frame, query)
      if (!state) return
      playersByIndex[index] = {
        state,
        sendAction: (action) => postToFrame(frame, action),
      }
      if (query.selection === 'playing' && isIdealMatch(state, query))
        resolvePlayers()
    })
    void Promise.all(requests).then(resolvePlayers)
  })
}

export async function findPlayer(
  selection: MediaQuery['selection'],
  timeMs = Date.now()
): Promise<Player | undefined> {
  const query = { selection, timeMs }
  const { elements, frames } = scanDocument()
  const state = selectMedia(elements, query)?.state
  const players: Player[] = state ? [{ state, sendAction: runMediaAction }] : []
  if (!state || !isIdealMatch(state, query)) {
    players.push(...(await listFramePlayers(frames, query)))
  }
  return selectCandidate(players, query)
}
