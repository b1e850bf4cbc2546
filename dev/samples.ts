import type { MediaKind } from '@/types/models'

export type Sample = { url: string; mediaKind: MediaKind; durationSec: number }

const SAMPLES_URL = `${location.origin}/samples`

export const EPISODE: Sample = {
  url: `${SAMPLES_URL}/episode.mp3`,
  mediaKind: 'audio',
  durationSec: 198.9,
}

export const LECTURE: Sample = {
  url: `${SAMPLES_URL}/lecture.mp4`,
  mediaKind: 'video',
  durationSec: 188.2,
}

export const VOICE_NOTE: Sample = {
  url: `${SAMPLES_URL}/voice-note.m4a`,
  mediaKind: 'audio',
  durationSec: 14,
}
