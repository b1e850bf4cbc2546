import { createStore } from 'zustand'
import type { EventName } from '@/features/diagnostics/eventRegistry'
import type {
  CapturedMoment,
  SnapTarget,
} from '@/features/snaps/SnapPanelController'
import type { ProjectInput, SnapInput, VoiceNote } from '@/types/models'
import { createId } from '@/utils/createId'
import { createTestDevice, type TestDevice } from './createTestDevice'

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

export function buildSnapTarget(moment: CapturedMoment): SnapTarget {
  return {
    store: createStore(() => ({})),
    isPlaying: true,
    togglePlaying: jest.fn(),
    captureMoment: async () => moment,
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

/** Creates a device whose user has allowed diagnostics. */
export async function createDeviceWithConsent() {
  const device = await createTestDevice()
  const prefs = { diagnosticsEnabled: true, hasAnsweredConsent: true }
  device.storage.keyValues.set('prefs', JSON.stringify(prefs))
  return device
}

/** Reads the props of each stored diagnostics event named `name`, oldest first. */
export function readEventProps(
  { storage }: TestDevice,
  name: EventName | 'error'
) {
  return storage
    .diagnosticsDatabase!.executeSync<{ props: string }>(
      'SELECT props FROM events WHERE name = ? ORDER BY sequence',
      [name]
    )
    .map(({ props }): unknown => JSON.parse(props))
}

export function readInstallId({ storage }: TestDevice) {
  const [install] = storage.diagnosticsDatabase!.executeSync<{ id: string }>(
    'SELECT id FROM install'
  )
  return install!.id
}
