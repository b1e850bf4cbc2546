import type { Runtime } from '@/features/runtime/runtime'
import { isSameSource, type Project } from '@/types/models'

/** Deletes the rows, then their files. The next launch removes any file whose removal failed. */
export async function deleteProject(
  { repository, services, playback, diagnostics }: Runtime,
  project: Project
): Promise<void> {
  // Playback closes first, because media that loads during the deletion would write its project again.
  if (isSameSource(playback.store.getState().media, project)) playback.close()
  const unreferencedPaths = await repository.projects.deleteById(project.id)
  diagnostics.track('project_deleted', { sourceType: project.sourceType })

  for (const path of unreferencedPaths) {
    await services.fileSystem.remove(path).catch(diagnostics.recordError)
  }
}
