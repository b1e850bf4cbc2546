import { seedProject } from '../../../test/factories'
import { createMemoryRepository } from '../../../test/fakes/database'
import { getSearchTerms } from './getSearchTerms'

/** Stores `text` as a title and as a note, then searches both for `query`. */
async function countMatches(query: string, text: string) {
  const repository = await createMemoryRepository()
  await seedProject({ repository }, { title: text, snaps: [{ text }] })
  const terms = getSearchTerms(query)
  return {
    titleCount: (await repository.projects.search(terms, 10)).length,
    noteCount: (await repository.snaps.search(terms, 10)).length,
  }
}

it.each([
  ['cafe', 'Café'],
  ['CAFÉ', 'cafe'],
  ['ПРИВЕТ', 'привет'],
  ['历史', '爵士乐历史'],
  [' history  jazz ', 'Jazz has a history'],
  ['50%', 'Up 50% today'],
  ['a_b', 'a_b'],
  ["don't", 'Don’t stop'],
  ['"jazz"', 'He said "jazz"'],
])('%j finds %j', async (query, text) => {
  expect(await countMatches(query, text)).toEqual({
    titleCount: 1,
    noteCount: 1,
  })
})

it.each([
  ['50%', '500'],
  ['a_b', 'axb'],
  ["'", 'jazz'],
  ['"jazz"', 'jazz'],
  ['jazz piano', 'jazz history'],
])('%j does not find %j', async (query, text) => {
  expect(await countMatches(query, text)).toEqual({
    titleCount: 0,
    noteCount: 0,
  })
})

it('accepts a query of 2,000 distinct words', async () => {
  const query = Array.from({ length: 2000 }, (_, index) => index).join(' ')

  expect(await countMatches(query, 'jazz')).toEqual({
    titleCount: 0,
    noteCount: 0,
  })
})

it('returns no terms for white space', () => {
  expect(getSearchTerms(' \u3000\n')).toEqual([])
})
