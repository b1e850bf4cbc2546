import { buildProject } from '../../../test/factories'
import { createMemoryRepository } from '../../../test/fakes/database'

it('reuses the project of a sourceKey, with its position', async () => {
  const { projects } = await createMemoryRepository()
  const project = await projects.upsert(buildProject())
  await projects.saveLastPosition(project, 83.7)

  expect(await projects.upsert(buildProject())).toMatchObject({
    id: project.id,
    lastPositionSec: 83.7,
  })
})

it('keeps the known duration and media kind when an update has neither', async () => {
  const { projects } = await createMemoryRepository()
  await projects.upsert(buildProject({ mediaKind: 'video', durationSec: 600 }))

  const project = await projects.upsert(
    buildProject({ mediaKind: 'unknown', durationSec: null })
  )

  expect(project).toMatchObject({ mediaKind: 'video', durationSec: 600 })
})

it('keeps a custom title searchable after an update', async () => {
  const { projects } = await createMemoryRepository()
  const { id } = await projects.upsert(buildProject({ title: 'default' }))
  await projects.rename(id, 'Week 1')

  await projects.upsert(buildProject({ title: 'default' }))

  expect(await projects.search(['week'], 5)).toMatchObject([
    { title: 'Week 1' },
  ])
})

it('lists a reused project first', async () => {
  const { projects } = await createMemoryRepository()
  for (const sourceKey of ['first', 'second', 'first']) {
    jest.advanceTimersByTime(1000)
    await projects.upsert(buildProject({ sourceKey }))
  }

  expect(await projects.listRecent(5)).toMatchObject([
    { sourceKey: 'first' },
    { sourceKey: 'second' },
  ])
})
