import { IMPORTS_DIRECTORY } from '@/features/imports/importRules'
import { RECORDINGS_DIRECTORY } from '@/features/recording/recordingFiles'
import { recoverRecordings } from '@/features/recording/recoverRecordings'
import type { CoreDependencies, Runtime } from './runtime'

/**
 * Removes the files of `directory` that no row references, and resolves with the referenced paths that it lacks.
 * Removes nothing when the database read fails, and never a directory of segments.
 */
async function reconcileDirectory(
  { services: { fileSystem }, diagnostics }: CoreDependencies,
  directory: string,
  listReferencedPaths: () => Promise<string[]>
): Promise<string[]> {
  const referencedPaths = new Set(await listReferencedPaths())
  const entries = await fileSystem.listDirectory(directory)
  const filePaths = new Set(
    entries
      .filter((entry) => !entry.isDirectory)
      .map((entry) => `${directory}/${entry.name}`)
  )

  for (const path of filePaths) {
    if (!referencedPaths.has(path))
      await fileSystem.remove(path).catch(diagnostics.recordError)
  }
  return [...referencedPaths].filter(
    (path) => path.startsWith(`${directory}/`) && !filePaths.has(path)
  )
}

/** Recovers interrupted recordings and removes unreferenced files. It must finish before anything creates a file, and never rejects. */
export async function repairStorage(
  core: CoreDependencies
): Promise<Pick<Runtime, 'recoveries' | 'missingAudioPaths'>> {
  const { recordError } = core.diagnostics
  const { snaps, importedFiles } = core.repository
  const recoveries = await recoverRecordings(core).catch(recordError)
  const missingPaths = await reconcileDirectory(
    core,
    RECORDINGS_DIRECTORY,
    snaps.listAudioPaths
  ).catch(recordError)
  await reconcileDirectory(
    core,
    IMPORTS_DIRECTORY,
    importedFiles.listPaths
  ).catch(recordError)
  return {
    recoveries: recoveries ?? [],
    missingAudioPaths: new Set(missingPaths ?? []),
  }
}
