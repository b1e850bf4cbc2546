// Every release must open this data whole. Change the migrations, never the fixture or the expected values.
import fs from 'node:fs'
import path from 'node:path'
import { getWebSourceKey } from '@/features/browser/getWebSourceKey'
import { getSearchTerms } from '@/features/search/getSearchTerms'
import { normalizeSourceUrl } from '@/utils/url'
import { createStorage } from './createTestDevice'
import { createTestRuntime } from './createTestRuntime'
import storedPrefs from './fixtures/version1/prefs.json'

const getId = (suffix: number) =>
  `00000000-0000-4000-8000-${String(suffix).padStart(12, '0')}`

const LINK_URL = 'https://podcasts.example.org/default.mp3'
const PAGE_URL = 'https://m.youtube.com/watch?v=A&list=L'
const AUDIO_PATH = `recordings/${getId(21)}.m4a`
const IMPORT_PATH = `imports/${getId(31)}.mp4`

async function launchWithFixture() {
  const storage = await createStorage()
  const dump = fs.readFileSync(
    path.join(__dirname, 'fixtures/version1/notes.sql'),
    'utf8'
  )
  for (const statement of dump.trim().split(';\n'))
    storage.database.executeSync(statement)
  storage.keyValues.set('prefs', JSON.stringify(storedPrefs))
  storage.files
    .set(AUDIO_PATH, { sizeBytes: 1 })
    .set(IMPORT_PATH, { sizeBytes: 1 })
  return createTestRuntime(storage)
}

it('reads every pref', async () => {
  const { prefs } = await launchWithFixture()

  expect(prefs.store.getState()).toMatchObject(storedPrefs)
})

it('reads every project', async () => {
  const { repository } = await launchWithFixture()

  expect(await repository.projects.listLibraryPage(0)).toMatchObject([
    {
      id: getId(1),
      sourceType: 'url',
      sourceKey: LINK_URL,
      sourceUrl: LINK_URL,
      title: 'How memory works',
      mediaKind: 'audio',
      durationSec: 2890.5,
      lastPositionSec: 1098.25,
      createdAt: '2027-01-04T09:00:00.000Z',
      updatedAt: '2027-01-04T10:00:00.000Z',
      snapCount: 2,
    },
    {
      sourceType: 'file',
      sourceKey: IMPORT_PATH,
      sourceUrl: null,
      title: 'Café #1 [50%]',
      mediaKind: 'video',
      snapCount: 1,
    },
    {
      sourceType: 'web',
      sourceUrl: PAGE_URL,
      title: '爵士乐历史',
      durationSec: null,
      snapCount: 1,
    },
  ])
})

it.each([
  {
    id: getId(11),
    projectId: getId(1),
    timeSec: 83,
    text: 'Recall beats rereading 🎧\nПРИВЕТ, it’s a "café"',
    voiceNote: {
      audioPath: AUDIO_PATH,
      audioDurationSec: 19.5,
      audioLevels: [0, 0.42, 1],
    },
    createdAt: '2027-01-04T09:12:00.000Z',
    updatedAt: '2027-01-04T09:12:00.000Z',
  },
  {
    id: getId(12),
    projectId: getId(1),
    timeSec: 83,
    text: '',
    voiceNote: null,
  },
  {
    id: getId(13),
    projectId: getId(2),
    timeSec: 3776,
    text: 'Determinant as area',
  },
  {
    id: getId(14),
    projectId: getId(3),
    timeSec: 130,
    text: 'Ragtime plus blues',
    pageUrl: PAGE_URL,
    pageTitle: '爵士乐历史',
  },
])('reads snap $id', async (expectedSnap) => {
  const { repository } = await launchWithFixture()

  expect(await repository.snaps.findById(expectedSnap.id)).toMatchObject(
    expectedSnap
  )
})

it('reads the imported file', async () => {
  const { device } = await launchWithFixture()

  expect(
    device.storage.database.executeSync('SELECT * FROM importedFiles')
  ).toMatchObject([
    {
      originalName: 'Café #1 [50%].MP4',
      localPath: IMPORT_PATH,
      mimeType: 'video/mp4',
      sizeBytes: 2 * 1024 ** 3,
    },
  ])
})

it('reads the recent page', async () => {
  const { repository } = await launchWithFixture()

  expect(await repository.recentPages.listAll()).toMatchObject([
    {
      url: PAGE_URL,
      title: '爵士乐历史',
      visitedAt: '2027-01-06T09:00:00.000Z',
    },
  ])
})

it('keeps every referenced file', async () => {
  const { device } = await launchWithFixture()

  expect([...device.storage.files.keys()]).toEqual([AUDIO_PATH, IMPORT_PATH])
})

it('matches stored search text with the current normalization', async () => {
  const { repository } = await launchWithFixture()

  const matches = await repository.snaps.search(
    getSearchTerms('привет IT’S Café'),
    10
  )

  expect(matches).toMatchObject([{ id: getId(11) }])
})

it.each([
  ['url', normalizeSourceUrl(LINK_URL), getId(1)],
  ['web', getWebSourceKey(PAGE_URL), getId(3)],
] as const)(
  'finds the %s project by its current source key',
  async (sourceType, sourceKey, id) => {
    const { repository } = await launchWithFixture()

    expect(
      await repository.projects.findBySource({ sourceType, sourceKey })
    ).toMatchObject({ id })
  }
)
