import type { Runtime } from '@/features/runtime/runtime'
import { isSameSource, type Project } from '@/types/models'

/** Deletes the rows, then their files. The next launch removes a file that is left. */
export async function deleteProject(
  { repository, services, playback, diagnostics }: Runtime,
  project: Project
): Promise<void> {
  const unreferencedPaths = await repository.projects.deleteById(project.id)
  if (isSameSource(playback.store.getState().media, project)) playback.close()
  diagnostics.track('project_deleted', { sourceType: project.sourceType })

  for (const path of unreferencedPaths) {
    await services.fileSystem.remove(path).catch(diagnostics.recordError)
  }
}
