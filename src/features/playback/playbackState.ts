import type { SkipStepSec } from '@/features/prefs/prefs'
import type { MediaFailure } from '@/services/video'
import type { ProjectInput } from '@/types/models'

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 2] as const
export type PlaybackRate = (typeof PLAYBACK_RATES)[number]

export type PlaybackState = {
  /** Null while nothing is open. */
  media: ProjectInput | null
  /** Changes on every load, which remounts the video view. */
  loadId: number
  loadStatus: 'loading' | 'ready' | 'failed'
  failure: MediaFailure | null
  /** `starting` waits for the media to load or for audio focus. `interrupted` resumes when a call ends or the connection returns. */
  transport: 'paused' | 'starting' | 'playing' | 'interrupted' | 'ended'
  isBuffering: boolean
  rate: PlaybackRate
  /** Null while the default from the prefs applies. */
  skipStepSec: SkipStepSec | null
}

export const CLOSED_STATE: Omit<PlaybackState, 'loadId' | 'rate'> = {
  media: null,
  loadStatus: 'loading',
  failure: null,
  transport: 'paused',
  isBuffering: false,
  skipStepSec: null,
}

/** True from the moment that the user asks for playback, so the button responds at once. */
export function isPlayRequested({ transport }: PlaybackState): boolean {
  return transport === 'starting' || transport === 'playing'
}
