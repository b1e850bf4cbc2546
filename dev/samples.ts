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

/** The demo's podcasts have URLs at this origin. The preview plays `EPISODE` for them and never requests it. */
export const PODCAST_ORIGIN = 'https://podcasts.example.org'

export type SamplePage = { url: string; title: string }

export const VIDEO_PAGE: SamplePage = {
  url: `${SAMPLES_URL}/video.html`,
  title: 'Matrices, drawn step by step',
}

export const AUDIO_PAGE: SamplePage = {
  url: `${SAMPLES_URL}/audio.html`,
  title: 'Why we forget what we read',
}

export const ARTICLE_PAGE: SamplePage = {
  url: `${SAMPLES_URL}/article.html`,
  title: 'A short history of jazz',
}
