import { getWebSourceKey } from '@/features/browser/getWebSourceKey'
import { openRepository, type Repository } from '@/services/database/repository'
import type { ProjectInput } from '@/types/models'
import type { FileStore } from '../fakes/fileStore'
import { createMemoryStorage, type PreviewStorage } from '../fakes/storage'
import {
  EPISODE,
  LECTURE,
  VIDEO_PAGE,
  VOICE_NOTE,
  type Sample,
} from '../samples'
import { ContentGenerator } from './largeLibraryContent'
import { seedLibrary } from './largeLibrarySeed'

/** Unlike the generated links and pages, these two play. */
const SAMPLE_PROJECTS: ProjectInput[] = [
  {
    title: VIDEO_PAGE.title,
    sourceType: 'web',
    sourceKey: getWebSourceKey(VIDEO_PAGE.url),
    sourceUrl: VIDEO_PAGE.url,
    mediaKind: LECTURE.mediaKind,
    durationSec: LECTURE.durationSec,
  },
  {
    title: 'How memory really works',
    sourceType: 'url',
    sourceKey: EPISODE.url,
    sourceUrl: EPISODE.url,
    mediaKind: EPISODE.mediaKind,
    durationSec: EPISODE.durationSec,
  },
]

async function seedSampleProjects(
  repository: Repository,
  generator: ContentGenerator,
  snapCount: number
): Promise<void> {
  for (const project of SAMPLE_PROJECTS) {
    for (let index = 0; index < snapCount; index++)
      await repository.snaps.insert(project, generator.createSnap(project))
  }
}

async function copySample(
  fileStore: FileStore,
  sample: Sample,
  paths: string[]
): Promise<void> {
  const response = await fetch(sample.url)
  const blob = await response.blob()
  for (const path of paths) await fileStore.writeFile(path, blob)
}

/** Generates `projectCount` projects, then two sample projects with `snapCount` snaps each, which Home lists first. */
export async function createLargeLibraryStorage(
  projectCount: number,
  snapCount: number
): Promise<PreviewStorage> {
  const storage = createMemoryStorage()
  const repository = await openRepository(storage.openNotesDatabase())
  const generator = new ContentGenerator()
  if (projectCount > 0) await seedLibrary(repository, generator, projectCount)
  await seedSampleProjects(repository, generator, snapCount)

  const { snaps, importedFiles } = repository
  await copySample(storage.fileStore, VOICE_NOTE, await snaps.listAudioPaths())
  await copySample(storage.fileStore, EPISODE, await importedFiles.listPaths())
  return storage
}
