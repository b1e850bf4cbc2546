import type { Repository } from '@/services/database/repository'
import { SOURCE_TYPES, type Project, type ProjectInput } from '@/types/models'
import { createId } from '@/utils/createId'
import type { ContentGenerator } from './largeLibraryContent'

export const SNAPS_PER_PROJECT = 10
export const LONG_TIMELINE_LENGTH = 1000
/** `ContentGenerator` never produces it. */
export const RARE_TERM = 'theremin'
export const RARE_MATCH_COUNT = 5

export function insertProject(
  repository: Repository,
  project: ProjectInput
): Promise<Project> {
  if (project.sourceType !== 'file') return repository.projects.upsert(project)
  return repository.importedFiles.insert(
    {
      id: createId(),
      originalName: `${project.title}.mp3`,
      localPath: project.sourceKey,
      mimeType: 'audio/mpeg',
      sizeBytes: 50_000_000,
      importedAt: new Date().toISOString(),
    },
    project
  )
}

/** Inserts an average of `SNAPS_PER_PROJECT` snaps for each project. Resolves with the project that has up to `LONG_TIMELINE_LENGTH` of them. */
export async function seedLibrary(
  repository: Repository,
  generator: ContentGenerator,
  projectCount: number
): Promise<Project> {
  const projects: Project[] = []
  for (let index = 0; index < projectCount; index++) {
    const sourceType = SOURCE_TYPES[index % SOURCE_TYPES.length]!
    projects.push(
      await insertProject(repository, generator.createProject(sourceType))
    )
  }

  // The snaps of a project are spread over the table, which is the slowest layout to read.
  const snapCount = projectCount * SNAPS_PER_PROJECT
  for (let index = 0; index < snapCount; index++) {
    const isInLongTimeline =
      index % Math.ceil(snapCount / LONG_TIMELINE_LENGTH) === 0
    const projectIndex = isInLongTimeline
      ? 0
      : generator.getInteger(1, projectCount - 1)
    const project = projects[projectIndex]!
    const snap = generator.createSnap(project)
    if (index % (snapCount / RARE_MATCH_COUNT) === 0) snap.text = RARE_TERM
    await repository.snaps.insert(project, snap)
  }
  return projects[0]!
}
