export const SOURCE_TYPES = ['url', 'file', 'web'] as const
export type SourceType = (typeof SOURCE_TYPES)[number]

export const MEDIA_KINDS = ['audio', 'video', 'unknown'] as const
export type MediaKind = (typeof MEDIA_KINDS)[number]

export const MAX_TEXT_LENGTH = 5000

/** Identifies a project before it is stored. */
export type ProjectSource = {
  sourceType: SourceType
  /** The normalized URL, or the imported file's path relative to the document directory. */
  sourceKey: string
  /** The address to load, without normalization. Null for an imported file. */
  sourceUrl: string | null
  title: string
}

export type Project = ProjectSource & {
  id: string
  mediaKind: MediaKind
  /** Null for a live stream and for a page without media. */
  durationSec: number | null
  lastPositionSec: number
  createdAt: string
  updatedAt: string
}

export type ProjectSummary = Project & { snapCount: number }

export type Snap = {
  id: string
  projectId: string
  timeSec: number
  text: string
  /** Relative to the document directory. */
  audioPath: string | null
  audioDurationSec: number | null
  /** The voice note's waveform, as values in [0, 1]. Empty when it is not known. */
  audioLevels: number[]
  pageUrl: string | null
  pageTitle: string | null
  createdAt: string
  updatedAt: string
}

export type VoiceNote = {
  /** Relative to the document directory. */
  path: string
  durationSec: number
  levels: number[]
}
