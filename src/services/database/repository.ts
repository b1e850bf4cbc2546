import type { SqlDatabase } from '../storage'
import { Connection, type ChangeListener } from './connection'
import {
  createImportedFileRepository,
  type ImportedFileRepository,
} from './importedFiles'
import { migrateDatabase } from './migrations'
import { createProjectRepository, type ProjectRepository } from './projects'
import {
  createRecentPageRepository,
  type RecentPageRepository,
} from './recentPages'
import { createSnapRepository, type SnapRepository } from './snaps'

export interface Repository {
  projects: ProjectRepository
  snaps: SnapRepository
  importedFiles: ImportedFileRepository
  recentPages: RecentPageRepository
  /** `listener` is called after each committed write. */
  addChangeListener(listener: ChangeListener): void
}

/** Configures and migrates `database`. On failure it closes the database and leaves its contents unchanged. */
export async function openRepository(
  database: SqlDatabase
): Promise<Repository> {
  const connection = new Connection(database)
  try {
    await database.execute('PRAGMA foreign_keys = ON')
    await database.execute('PRAGMA journal_mode = WAL')
    await migrateDatabase(connection)
  } catch (error) {
    database.close()
    throw error
  }

  return {
    projects: createProjectRepository(connection),
    snaps: createSnapRepository(connection),
    importedFiles: createImportedFileRepository(connection),
    recentPages: createRecentPageRepository(connection),
    addChangeListener: (listener) => connection.addChangeListener(listener),
  }
}
