import { addSeconds, sub, subSeconds } from 'date-fns'
import { openRepository, type Repository } from '@/services/database/repository'
import type { SqlDatabase } from '@/services/storage'
import type { ProjectInput, VoiceNote } from '@/types/models'
import { createId } from '@/utils/createId'
import type { FileStore } from '../fakes/fileStore'
import { createMemoryStorage, type PreviewStorage } from '../fakes/storage'
import { VOICE_NOTE, type Sample } from '../samples'
import type { DemoProject } from './demoProjects'
import { DEMO_RECENT_PAGES, type DemoRecentPage } from './demoRecentPages'
import { VOICE_NOTE_LEVELS } from './voiceNoteLevels'

type SeedContext = {
  database: SqlDatabase
  repository: Repository
  fileStore: FileStore
  voiceNoteBlob: Blob
}

async function fetchSample(sample: Sample): Promise<Blob> {
  const response = await fetch(sample.url)
  return response.blob()
}

async function seedVoiceNote({
  fileStore,
  voiceNoteBlob,
}: SeedContext): Promise<VoiceNote> {
  const audioPath = `recordings/${createId()}.m4a`
  await fileStore.writeFile(audioPath, voiceNoteBlob)
  return {
    audioPath,
    audioDurationSec: VOICE_NOTE.durationSec,
    audioLevels: VOICE_NOTE_LEVELS,
  }
}

async function seedImportedFile(
  { database, fileStore }: SeedContext,
  { title, sourceKey, sample }: DemoProject,
  importedAt: string
): Promise<void> {
  const blob = await fetchSample(sample)
  const extension = sourceKey.slice(sourceKey.lastIndexOf('.'))
  await fileStore.writeFile(sourceKey, blob)
  await database.execute(
    `INSERT INTO importedFiles (id, originalName, localPath, mimeType, sizeBytes, importedAt)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [createId(), title + extension, sourceKey, blob.type, blob.size, importedAt]
  )
}

async function seedProject(
  context: SeedContext,
  project: DemoProject
): Promise<void> {
  const { database, repository } = context
  const { title, sourceType, sourceKey, page, sample, lastPositionSec } =
    project
  // The dates describe one uninterrupted playback, from `createdAt` to `updatedAt`.
  const updatedAt = sub(new Date(), project.timeSinceUpdate).toISOString()
  const createdAt = subSeconds(updatedAt, sample.durationSec).toISOString()
  const input: ProjectInput = {
    title,
    sourceType,
    sourceKey,
    sourceUrl: sourceType === 'file' ? null : (page?.url ?? sourceKey),
    mediaKind: sample.mediaKind,
    durationSec: sample.durationSec,
  }

  if (sourceType === 'file') await seedImportedFile(context, project, createdAt)
  const { id } = await repository.projects.upsert(input)
  for (const { timeSec, text = '', hasVoiceNote } of project.snaps) {
    await repository.snaps.insert(input, {
      id: createId(),
      timeSec,
      text,
      voiceNote: hasVoiceNote ? await seedVoiceNote(context) : null,
      pageUrl: page?.url ?? null,
      pageTitle: page?.title ?? null,
      createdAt: addSeconds(createdAt, timeSec).toISOString(),
    })
  }

  // Each repository write sets `updatedAt` to the current time, so this statement comes last.
  await database.execute(
    'UPDATE projects SET lastPositionSec = ?, createdAt = ?, updatedAt = ? WHERE id = ?',
    [lastPositionSec, createdAt, updatedAt, id]
  )
}

async function seedRecentPage(
  { database, repository }: SeedContext,
  { url, title, timeSinceVisit }: DemoRecentPage
): Promise<void> {
  await repository.recentPages.recordVisit({ url, title })
  await database.execute('UPDATE recentPages SET visitedAt = ? WHERE url = ?', [
    sub(new Date(), timeSinceVisit).toISOString(),
    url,
  ])
}

export async function createDemoStorage(
  projects: DemoProject[]
): Promise<PreviewStorage> {
  const storage = createMemoryStorage()
  const database = storage.openNotesDatabase()
  const context: SeedContext = {
    database,
    repository: await openRepository(database),
    fileStore: storage.fileStore,
    voiceNoteBlob: await fetchSample(VOICE_NOTE),
  }
  for (const project of projects) await seedProject(context, project)
  for (const page of DEMO_RECENT_PAGES) await seedRecentPage(context, page)
  return storage
}
