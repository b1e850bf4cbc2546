import {
  getPositionAt,
  isShowingAd,
  type MediaPosition,
} from './positionHistory'

export type MediaQuery = {
  /** `playing` takes the playing element, or else the first. Both skip muted loops when there is another element. */
  selection: 'playing' | 'first'
  /** The time to which `positionSec` refers. */
  timeMs: number
}

export type MediaState = MediaPosition & {
  mediaKind: 'audio' | 'video'
  playbackRate: number
  isPlaying: boolean
  isMuted: boolean
  isMutedLoop: boolean
  isShowingAd: boolean
  hasMetadata: boolean
  isBuffering: boolean
}

const RANKS = {
  mutedLoop: 0,
  playingMutedLoop: 1,
  paused: 2,
  playingMuted: 3,
  ideal: 4,
}

function readMediaState(element: HTMLMediaElement, timeMs: number): MediaState {
  const { positionSec, durationSec } = getPositionAt(element, timeMs)
  return {
    positionSec,
    durationSec,
    mediaKind: element.localName === 'video' ? 'video' : 'audio',
    playbackRate: element.playbackRate,
    isPlaying: !element.paused && !element.error,
    isMuted: element.muted,
    isMutedLoop: element.muted && element.loop,
    isShowingAd: isShowingAd(element),
    hasMetadata: element.readyState >= element.HAVE_METADATA,
    isBuffering:
      element.seeking || element.readyState < element.HAVE_CURRENT_DATA,
  }
}

function getRank(state: MediaState, { selection }: MediaQuery): number {
  if (selection === 'first')
    return state.isMutedLoop ? RANKS.mutedLoop : RANKS.ideal
  if (state.isMutedLoop)
    return state.isPlaying ? RANKS.playingMutedLoop : RANKS.mutedLoop
  if (!state.isPlaying) return RANKS.paused
  return state.isMuted ? RANKS.playingMuted : RANKS.ideal
}

/** True when no later candidate can take precedence. */
export function isIdealMatch(state: MediaState, query: MediaQuery): boolean {
  return getRank(state, query) === RANKS.ideal
}

/** Returns the first candidate with the highest rank. */
export function selectCandidate<Candidate extends { state: MediaState }>(
  candidates: Candidate[],
  query: MediaQuery
): Candidate | undefined {
  const ranks = candidates.map(({ state }) => getRank(state, query))
  return candidates[ranks.indexOf(Math.max(...ranks))]
}

export function selectMedia(
  elements: HTMLMediaElement[],
  query: MediaQuery
): { element: HTMLMediaElement; state: MediaState } | undefined {
  const candidates = elements.map((element) => ({
    element,
    state: readMediaState(element, query.timeMs),
  }))
  return selectCandidate(candidates, query)
}
