import type { ImportedFile, Project, ProjectInput } from '@/types/models'
import type { Connection } from './connection'
import { upsertProject } from './projects'

export interface ImportedFileRepository {
  listPaths(): Promise<string[]>
  /** Inserts `file` and its project in one transaction. */
  insert(file: ImportedFile, project: ProjectInput): Promise<Project>
}

export function createImportedFileRepository(
  connection: Connection
): ImportedFileRepository {
  return {
    listPaths: () =>
      connection.readValues('SELECT localPath AS value FROM importedFiles'),

    insert: (file, project) =>
      connection.runTransaction(['projects'], async (execute) => {
        await execute(
          `INSERT INTO importedFiles (id, originalName, localPath, mimeType, sizeBytes, importedAt)
           VALUES (?, ?, ?, ?, ?, ?)`,
          [
            file.id,
            file.originalName,
            file.localPath,
            file.mimeType,
            file.sizeBytes,
            file.importedAt,
          ]
        )
        return upsertProject(execute, project)
      }),
  }
}
