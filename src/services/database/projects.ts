import type {
  Project,
  ProjectInput,
  ProjectSummary,
  SourceId,
} from '@/types/models'
import { createId } from '@/utils/createId'
import { normalizeSearchText } from '@/utils/normalizeSearchText'
import type { Connection, Execute } from './connection'

export interface ProjectRepository {
  findById(id: string): Promise<Project | null>
  findBySource(source: SourceId): Promise<Project | null>
  /** Lists the most recently used projects first. */
  listRecent(limit: number): Promise<ProjectSummary[]>
  /** Creates the project of `input`'s source, or updates it and marks it as used. */
  upsert(input: ProjectInput): Promise<Project>
  saveLastPosition(source: SourceId, positionSec: number): Promise<void>
}

const PROJECT_COLUMNS = `id, sourceType, sourceKey, sourceUrl, title, mediaKind,
  durationSec, lastPositionSec, createdAt, updatedAt`

const SELECT_SUMMARIES = `SELECT ${PROJECT_COLUMNS},
  (SELECT count(*) FROM snaps WHERE projectId = projects.id) AS snapCount
  FROM projects`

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
      connection.readRows(
        `${SELECT_SUMMARIES} ORDER BY updatedAt DESC, rowid DESC LIMIT ?`,
        [limit]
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
  }
}
