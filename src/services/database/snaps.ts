import type {
  Note,
  NoteMatch,
  ProjectInput,
  Snap,
  SnapInput,
  TimelineEntry,
} from '@/types/models'
import { getDistinctWords } from '@/utils/normalizeSearchText'
import type { SqlValue } from '../storage'
import type { Connection, Execute } from './connection'
import { matchAllTerms } from './matchAllTerms'
import { upsertProject } from './projects'

export interface SnapRepository {
  findById(id: string): Promise<Snap | null>
  /** Orders by `timeSec`, then by `createdAt`. */
  listTimeline(projectId: string): Promise<TimelineEntry[]>
  /** Lists whole snaps in the order of the timeline. */
  listByProject(projectId: string): Promise<Snap[]>
  /** Lists the newest snaps whose normalized text contains every term. */
  search(terms: string[], limit: number): Promise<NoteMatch[]>
  listAudioPaths(): Promise<string[]>
  /** Inserts `snap` and, in the same transaction, creates or updates its project. */
  insert(project: ProjectInput, snap: SnapInput): Promise<void>
  /** Rejects when the snap does not exist. */
  updateNote(id: string, note: Note): Promise<void>
  deleteById(id: string): Promise<void>
}

type SnapRow = Omit<Snap, 'voiceNote'> &
  (
    | { audioPath: string; audioDurationSec: number; audioLevels: string }
    | { audioPath: null; audioDurationSec: null; audioLevels: null }
  )

const SELECT_SNAPS = `SELECT id, projectId, timeSec, text, audioPath, audioDurationSec,
  audioLevels, pageUrl, pageTitle, createdAt, updatedAt FROM snaps`
const TEXT_PREFIX_LENGTH = 160
const TIMELINE_ORDER = 'ORDER BY timeSec, createdAt, rowid'
const NOTE_COLUMNS =
  'text, searchText, audioPath, audioDurationSec, audioLevels'

/** Returns the values of `NOTE_COLUMNS`. */
function getNoteValues({ text, voiceNote }: Note): SqlValue[] {
  return [
    text,
    // A search term is one word, so a repeated word would only lengthen the scan.
    getDistinctWords(text).join(' '),
    voiceNote && voiceNote.audioPath,
    voiceNote && voiceNote.audioDurationSec,
    voiceNote && JSON.stringify(voiceNote.audioLevels),
  ]
}

function parseSnapRow(row: SnapRow): Snap {
  const { audioPath, audioDurationSec, audioLevels, ...snap } = row
  const voiceNote =
    audioPath === null
      ? null
      : { audioPath, audioDurationSec, audioLevels: JSON.parse(audioLevels) }
  return { ...snap, voiceNote }
}

async function touchProjectOfSnap(
  execute: Execute,
  snapId: string
): Promise<void> {
  await execute(
    'UPDATE projects SET updatedAt = ? WHERE id = (SELECT projectId FROM snaps WHERE id = ?)',
    [new Date().toISOString(), snapId]
  )
}

export function createSnapRepository(connection: Connection): SnapRepository {
  return {
    async findById(id) {
      const row = await connection.readRow<SnapRow>(
        `${SELECT_SNAPS} WHERE id = ?`,
        [id]
      )
      return row && parseSnapRow(row)
    },

    listTimeline: (projectId) =>
      connection.readRows(
        `SELECT id, timeSec, pageUrl, audioPath,
           substr(ltrim(text, char(9, 10, 13, 32)), 1, ${TEXT_PREFIX_LENGTH}) AS textPrefix
         FROM snaps WHERE projectId = ? ${TIMELINE_ORDER}`,
        [projectId]
      ),

    async listByProject(projectId) {
      const rows = await connection.readRows<SnapRow>(
        `${SELECT_SNAPS} WHERE projectId = ? ${TIMELINE_ORDER}`,
        [projectId]
      )
      return rows.map(parseSnapRow)
    },

    search: (terms, limit) =>
      connection.readRows(
        `SELECT id, timeSec, text, (SELECT title FROM projects WHERE id = projectId) AS projectTitle
         FROM snaps WHERE ${matchAllTerms('searchText', terms)} ORDER BY rowid DESC LIMIT ?`,
        [...terms, limit]
      ),

    listAudioPaths: () =>
      connection.readValues(
        'SELECT audioPath AS value FROM snaps WHERE audioPath IS NOT NULL'
      ),

    insert: (projectInput, snap) =>
      connection.runTransaction(['projects', 'snaps'], async (execute) => {
        const project = await upsertProject(execute, projectInput)
        await execute(
          `INSERT INTO snaps (id, projectId, timeSec, pageUrl, pageTitle,
             createdAt, updatedAt, ${NOTE_COLUMNS})
           VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
          [
            snap.id,
            project.id,
            snap.timeSec,
            snap.pageUrl,
            snap.pageTitle,
            snap.createdAt,
            snap.createdAt,
            ...getNoteValues(snap),
          ]
        )
      }),

    updateNote: (id, note) =>
      connection.runTransaction(['projects', 'snaps'], async (execute) => {
        const updatedRows = await execute(
          `UPDATE snaps SET (${NOTE_COLUMNS}, updatedAt) = (?, ?, ?, ?, ?, ?)
           WHERE id = ? RETURNING id`,
          [...getNoteValues(note), new Date().toISOString(), id]
        )
        if (updatedRows.length === 0) throw new Error(`No snap has id ${id}`)
        await touchProjectOfSnap(execute, id)
      }),

    deleteById: (id) =>
      connection.runTransaction(['projects', 'snaps'], async (execute) => {
        await touchProjectOfSnap(execute, id)
        await execute('DELETE FROM snaps WHERE id = ?', [id])
      }),
  }
}
