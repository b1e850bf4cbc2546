import { createMemoryRepository } from '../../../test/fakes/database'

function buildPage(index: number) {
  return { url: `https://example.com/${index}`, title: `Page ${index}` }
}

it('keeps one row for each URL, with the latest visit first', async () => {
  const { recentPages } = await createMemoryRepository()

  for (const index of [1, 2, 1]) await recentPages.recordVisit(buildPage(index))

  expect(await recentPages.listAll()).toMatchObject([
    buildPage(1),
    buildPage(2),
  ])
})

it('drops the oldest page above 500', async () => {
  const { recentPages } = await createMemoryRepository()

  for (let index = 1; index <= 501; index++)
    await recentPages.recordVisit(buildPage(index))

  const pages = await recentPages.listAll()
  expect(pages).toHaveLength(500)
  expect(pages.at(-1)).toMatchObject(buildPage(2))
})

it('does not restore a removed page when its title arrives', async () => {
  const { recentPages } = await createMemoryRepository()
  await recentPages.recordVisit(buildPage(1))
  await recentPages.deleteAll()

  await recentPages.updateTitle(buildPage(1))

  expect(await recentPages.listAll()).toEqual([])
})
