import type { SkipStepSec } from '@/features/prefs/prefs'
import type { MediaFailure } from '@/services/video'
import type { ProjectInput } from '@/types/models'

export type PlaybackState = {
  /** Null while nothing is open. */
  media: ProjectInput | null
  /** Changes on every load, which remounts the video view. */
  loadId: number
  loadStatus: 'loading' | 'ready' | 'failed'
  failure: MediaFailure | null
  /** `starting` waits for the media to load or for audio focus. */
  transport: 'paused' | 'starting' | 'playing' | 'interrupted' | 'ended'
  isBuffering: boolean
  /** Null while the default from the prefs applies. */
  skipStepSec: SkipStepSec | null
}

export const CLOSED_STATE: Omit<PlaybackState, 'loadId'> = {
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
