import type {
  Project,
  ProjectInput,
  ProjectSummary,
  SourceId,
} from '@/types/models'
import { createId } from '@/utils/createId'
import { normalizeSearchText } from '@/utils/normalizeSearchText'
import type { Connection, Execute } from './connection'
import { matchAllTerms } from './matchAllTerms'

export const LIBRARY_PAGE_SIZE = 200

export interface ProjectRepository {
  findById(id: string): Promise<Project | null>
  findBySource(source: SourceId): Promise<Project | null>
  /** Lists the most recently used projects first. */
  listRecent(limit: number): Promise<ProjectSummary[]>
  /** Lists projects in the order of `SOURCE_TYPES`, with the most recently used of each type first. */
  listLibraryPage(offset: number): Promise<ProjectSummary[]>
  /** Lists the most recent projects whose normalized title contains every term. */
  search(terms: string[], limit: number): Promise<ProjectSummary[]>
  /** Creates the project of `input`'s source, or updates it and marks it as used. */
  upsert(input: ProjectInput): Promise<Project>
  saveLastPosition(source: SourceId, positionSec: number): Promise<void>
  /** `upsert` never overwrites this title. */
  rename(id: string, title: string): Promise<void>
  /** Deletes the project, its snaps and its imported file's row. Resolves with the paths that no row references any more. */
  deleteById(id: string): Promise<string[]>
  /** Deletes the project of `source` unless it has a snap or a title that the user chose. */
  deleteIfEmpty(source: SourceId): Promise<void>
}

const PROJECT_COLUMNS = `id, sourceType, sourceKey, sourceUrl, title, mediaKind,
  durationSec, lastPositionSec, createdAt, updatedAt`

const SELECT_SUMMARIES = `SELECT ${PROJECT_COLUMNS},
  (SELECT count(*) FROM snaps WHERE projectId = projects.id) AS snapCount
  FROM projects`

const RECENT_FIRST = 'ORDER BY updatedAt DESC, rowid DESC'

export async function upsertProject(
  execute: Execute,
  input: ProjectInput
): Promise<Project> {
  const now = new Date().toISOString()
  const [project] = await execute<Project>(
    `INSERT INTO projects (id, sourceType, sourceKey, sourceUrl, title, searchTitle,
       mediaKind, durationSec, createdAt, updatedAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (sourceKey, sourceType) DO UPDATE SET
       sourceUrl = excluded.sourceUrl,
       title = iif(hasCustomTitle, title, excluded.title),
       searchTitle = iif(hasCustomTitle, searchTitle, excluded.searchTitle),
       mediaKind = iif(excluded.mediaKind = 'unknown', mediaKind, excluded.mediaKind),
       durationSec = coalesce(excluded.durationSec, durationSec),
       updatedAt = excluded.updatedAt
     RETURNING ${PROJECT_COLUMNS}`,
    [
      createId(),
      input.sourceType,
      input.sourceKey,
      input.sourceUrl,
      input.title,
      normalizeSearchText(input.title),
      input.mediaKind,
      input.durationSec,
      now,
      now,
    ]
  )
  if (!project) throw new Error('The project upsert returned no row')
  return project
}

export function createProjectRepository(
  connection: Connection
): ProjectRepository {
  return {
    findById: (id) =>
      connection.readRow(
        `SELECT ${PROJECT_COLUMNS} FROM projects WHERE id = ?`,
        [id]
      ),

    findBySource: ({ sourceKey, sourceType }) =>
      connection.readRow(
        `SELECT ${PROJECT_COLUMNS} FROM projects WHERE sourceKey = ? AND sourceType = ?`,
        [sourceKey, sourceType]
      ),

    listRecent: (limit) =>
      connection.readRows(`${SELECT_SUMMARIES} ${RECENT_FIRST} LIMIT ?`, [
        limit,
      ]),

    listLibraryPage: (offset) =>
      connection.readRows(
        `${SELECT_SUMMARIES}
         ORDER BY CASE sourceType WHEN 'url' THEN 0 WHEN 'file' THEN 1 ELSE 2 END, updatedAt DESC
         LIMIT ? OFFSET ?`,
        [LIBRARY_PAGE_SIZE, offset]
      ),

    search: (terms, limit) =>
      connection.readRows(
        `${SELECT_SUMMARIES} WHERE ${matchAllTerms('searchTitle', terms)} ${RECENT_FIRST} LIMIT ?`,
        [...terms, limit]
      ),

    upsert: (input) =>
      connection.runTransaction(['projects'], (execute) =>
        upsertProject(execute, input)
      ),

    saveLastPosition: ({ sourceKey, sourceType }, positionSec) =>
      connection.runStatement(
        ['positions'],
        'UPDATE projects SET lastPositionSec = ? WHERE sourceKey = ? AND sourceType = ?',
        [positionSec, sourceKey, sourceType]
      ),

    rename: (id, title) =>
      connection.runStatement(
        ['projects'],
        'UPDATE projects SET title = ?, searchTitle = ?, hasCustomTitle = 1 WHERE id = ?',
        [title, normalizeSearchText(title), id]
      ),

    deleteIfEmpty: ({ sourceKey, sourceType }) =>
      connection.runStatement(
        ['projects'],
        `DELETE FROM projects WHERE sourceKey = ? AND sourceType = ? AND NOT hasCustomTitle
         AND NOT EXISTS (SELECT * FROM snaps WHERE projectId = projects.id)`,
        [sourceKey, sourceType]
      ),

    deleteById: (id) =>
      connection.runTransaction(['projects', 'snaps'], async (execute) => {
        const voiceNotes = await execute<{ path: string }>(
          'SELECT audioPath AS path FROM snaps WHERE projectId = ? AND audioPath IS NOT NULL',
          [id]
        )
        await execute('DELETE FROM projects WHERE id = ?', [id])
        const importedFiles = await execute<{ path: string }>(
          `DELETE FROM importedFiles
           WHERE NOT EXISTS (SELECT * FROM projects WHERE sourceKey = localPath)
           RETURNING localPath AS path`
        )
        return [...voiceNotes, ...importedFiles].map(({ path }) => path)
      }),
  }
}
