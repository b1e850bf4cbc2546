import { RECORDINGS_DIRECTORY } from '@/features/recording/recordingFiles'
import {
  recoverRecordings,
  type Recovery,
} from '@/features/recording/recoverRecordings'
import type { CoreDependencies } from './runtime'

/** Removes nothing when the database read fails, and never a directory of segments. */
async function removeUnreferencedFiles({
  services: { fileSystem },
  repository,
}: CoreDependencies): Promise<void> {
  const referencedPaths = new Set(await repository.listReferencedPaths())

  for (const directory of [RECORDINGS_DIRECTORY]) {
    for (const { name, isDirectory } of await fileSystem.listDirectory(
      directory
    )) {
      const path = `${directory}/${name}`
      if (!isDirectory && !referencedPaths.has(path))
        await fileSystem.remove(path)
    }
  }
}

/** Completes what a terminated process left. It must finish before anything creates a file, and never rejects. */
export async function repairStorage(
  core: CoreDependencies
): Promise<Recovery[]> {
  const recoveries = await recoverRecordings(core).catch(
    core.diagnostics.recordError
  )
  await removeUnreferencedFiles(core).catch(core.diagnostics.recordError)
  return recoveries ?? []
}
