import { buildProject, buildSnap, seedProject } from '../../../test/factories'
import { createMemoryRepository } from '../../../test/fakes/database'

const NOTE = {
  text: 'idea',
  voiceNote: {
    audioPath: 'recordings/idea.m4a',
    audioDurationSec: 5,
    audioLevels: [0.2, 0.9],
  },
}

it('orders the timeline by timeSec, then by createdAt', async () => {
  const repository = await createMemoryRepository()
  const snaps = [
    { id: 'third', timeSec: 83, createdAt: '2025-03-14T15:00:00.900Z' },
    { id: 'second', timeSec: 83, createdAt: '2025-03-14T15:00:00.100Z' },
    { id: 'first', timeSec: 9, createdAt: '2025-03-14T16:00:00.000Z' },
  ]
  const project = await seedProject({ repository }, { snaps })

  const entries = await repository.snaps.listTimeline(project.id)

  expect(entries.map(({ id }) => id)).toEqual(['first', 'second', 'third'])
})

it("excludes another project's snaps from the timeline", async () => {
  const repository = await createMemoryRepository()
  const project = await seedProject({ repository })
  await repository.snaps.insert(
    buildProject({ sourceKey: 'other' }),
    buildSnap()
  )

  expect(await repository.snaps.listTimeline(project.id)).toEqual([])
})

it.each([
  ['SQL', "'); DROP TABLE snaps; --"],
  ['a number', '007'],
  ['outer white space', '  idea\n'],
  ['emoji and right-to-left script', '🎧 فكرة'],
  ['5,000 characters', 'é'.repeat(5000)],
])('stores text with %s unchanged', async (_title, text) => {
  const { snaps } = await createMemoryRepository()

  await snaps.insert(buildProject(), buildSnap({ id: 'snap', text }))

  expect(await snaps.findById('snap')).toMatchObject({ text })
})

it.each([
  ['a negative timeSec', { timeSec: -1 }],
  ['a fractional timeSec', { timeSec: 83.7 }],
  ['5,001 characters', { text: 'a'.repeat(5001) }],
])(
  'rejects a snap with %s and creates no project',
  async (_title, overrides) => {
    const { projects, snaps } = await createMemoryRepository()

    await expect(
      snaps.insert(buildProject(), buildSnap(overrides))
    ).rejects.toThrow('SQLITE_CONSTRAINT')

    expect(await projects.listRecent(5)).toEqual([])
  }
)

it('updates the text and the voice note', async () => {
  const { snaps } = await createMemoryRepository()
  await snaps.insert(buildProject(), buildSnap({ id: 'snap' }))

  await snaps.updateNote('snap', NOTE)

  expect(await snaps.findById('snap')).toMatchObject(NOTE)
})

it("sets the project's updatedAt when a note changes", async () => {
  const { projects, snaps } = await createMemoryRepository()
  await snaps.insert(buildProject(), buildSnap({ id: 'snap' }))
  jest.advanceTimersByTime(1000)

  await snaps.updateNote('snap', NOTE)

  expect(await projects.findBySource(buildProject())).toMatchObject({
    updatedAt: new Date().toISOString(),
  })
})

it('rejects the update of a missing snap', async () => {
  const { snaps } = await createMemoryRepository()

  await expect(snaps.updateNote('missing', NOTE)).rejects.toThrow(
    'No snap has id missing'
  )
})

it('deletes only the given snap', async () => {
  const repository = await createMemoryRepository()
  const snaps = [{ id: 'deleted' }, { id: 'kept' }]
  const project = await seedProject({ repository }, { snaps })

  await repository.snaps.deleteById('deleted')

  expect(await repository.snaps.listTimeline(project.id)).toMatchObject([
    { id: 'kept' },
  ])
})
