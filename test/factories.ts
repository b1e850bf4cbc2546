import type { ProjectInput, SnapInput, VoiceNote } from '@/types/models'
import { createId } from '@/utils/createId'
import type { TestDevice } from './createTestDevice'

export const EPISODE_URL = 'https://podcasts.example.org/episode.mp3'

export function buildProject(
  overrides: Partial<ProjectInput> = {}
): ProjectInput {
  const sourceKey = overrides.sourceKey ?? EPISODE_URL
  return {
    sourceType: 'url',
    sourceKey,
    sourceUrl: overrides.sourceType === 'file' ? null : sourceKey,
    title: 'episode',
    mediaKind: 'audio',
    durationSec: 600,
    ...overrides,
  }
}

export function buildSnap(overrides: Partial<SnapInput> = {}): SnapInput {
  return {
    id: createId(),
    timeSec: 83,
    text: '',
    voiceNote: null,
    pageUrl: null,
    pageTitle: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  }
}

export function seedVoiceNote(
  device: TestDevice,
  audioDurationSec = 5
): VoiceNote {
  const audioPath = `recordings/${createId()}.m4a`
  device.storage.files.set(audioPath, {
    sizeBytes: 80_000,
    durationSec: audioDurationSec,
  })
  return { audioPath, audioDurationSec, audioLevels: [0.2, 0.9, 0.5] }
}

type ProjectSeed = Partial<ProjectInput> & {
  lastPositionSec?: number
  snaps?: Partial<SnapInput>[]
}

export async function seedProject(
  { repository }: Pick<TestDevice, 'repository'>,
  { lastPositionSec = 0, snaps = [], ...overrides }: ProjectSeed = {}
) {
  const input = buildProject(overrides)
  for (const snap of snaps)
    await repository.snaps.insert(input, buildSnap(snap))
  const project = await repository.projects.upsert(input)
  await repository.projects.saveLastPosition(project, lastPositionSec)
  return { ...project, lastPositionSec }
}

/** Reads every stored snap, in order of creation. */
export async function readSnaps({ storage, repository }: TestDevice) {
  const rows = storage.database.executeSync<{ id: string }>(
    'SELECT id FROM snaps ORDER BY rowid'
  )
  return Promise.all(
    rows.map(async ({ id }) => (await repository.snaps.findById(id))!)
  )
}
