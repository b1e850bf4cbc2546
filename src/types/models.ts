export const SOURCE_TYPES = ['url', 'file', 'web'] as const
export type SourceType = (typeof SOURCE_TYPES)[number]

export const MEDIA_KINDS = ['audio', 'video', 'unknown'] as const
export type MediaKind = (typeof MEDIA_KINDS)[number]

export const MAX_TEXT_LENGTH = 5000
export const MAX_TITLE_LENGTH = 300

/** Identifies a project, also before it is stored. */
export type SourceId = {
  sourceType: SourceType
  /** The normalized URL, or the imported file's path relative to the document directory. */
  sourceKey: string
}

export function isSameSource(
  first: SourceId | null,
  second: SourceId
): boolean {
  return (
    first?.sourceType === second.sourceType &&
    first.sourceKey === second.sourceKey
  )
}

export type ProjectSource = SourceId & {
  /** The address to load, without normalization. Null for an imported file. */
  sourceUrl: string | null
  title: string
}

/** A source together with what loading it revealed. */
export type ProjectInput = ProjectSource & {
  mediaKind: MediaKind
  /** Null for a live stream and for a page without media. */
  durationSec: number | null
}

export type Project = ProjectInput & {
  id: string
  lastPositionSec: number
  createdAt: string
  /** The last time that the project was opened or its notes changed. */
  updatedAt: string
}

export type ProjectSummary = Project & { snapCount: number }

export type VoiceNote = {
  /** Relative to the document directory. */
  audioPath: string
  audioDurationSec: number
  /** The waveform, as values in [0, 1]. Empty for a recovered recording. */
  audioLevels: number[]
}

/** The part of a snap that the user edits. */
export type Note = {
  text: string
  voiceNote: VoiceNote | null
}

export type Snap = Note & {
  id: string
  projectId: string
  timeSec: number
  pageUrl: string | null
  pageTitle: string | null
  createdAt: string
  updatedAt: string
}

export type SnapInput = Omit<Snap, 'projectId' | 'updatedAt'>

export type TimelineEntry = Pick<Snap, 'id' | 'timeSec' | 'pageUrl'> & {
  /** The start of the text, long enough for a preview. */
  textPrefix: string
  audioPath: string | null
}

export type NoteMatch = Pick<Snap, 'id' | 'timeSec' | 'text'> & {
  projectTitle: string
}

export type ImportedFile = {
  id: string
  originalName: string
  /** Relative to the document directory. */
  localPath: string
  mimeType: string
  sizeBytes: number
  importedAt: string
}

export type RecentPage = {
  id: string
  url: string
  title: string
  visitedAt: string
}
