import { createExcerpt } from './createExcerpt'
import { getSearchTerms } from './getSearchTerms'

/** Returns the excerpt with each match in brackets. */
function formatExcerpt(text: string, query: string) {
  return createExcerpt(text, getSearchTerms(query))
    .map((part) => (part.isMatch ? `[${part.text}]` : part.text))
    .join('')
}

it.each([
  ['cafe', 'Le Café noir', 'Le [Café] noir'],
  ['cafe', 'Cafe\u0301 noir', '[Cafe\u0301] noir'],
  ['ПРИВЕТ', 'привет, мир', '[привет], мир'],
  ['历史', '爵士乐历史', '爵士乐[历史]'],
  ['ende', '🎷 Straße Ende.', '🎷 Straße [Ende].'],
  [
    'day review',
    'Review\n\ndaily, review Friday',
    '[Review] daily, [review] Fri[day]',
  ],
])('marks %j in %j', (query, text, expected) => {
  expect(formatExcerpt(text, query)).toBe(expected)
})

it('starts at a word shortly before a match in a long note', () => {
  const text = `${'before '.repeat(300)}review${' after'.repeat(300)}`

  expect(formatExcerpt(text, 'review')).toBe(
    `…${'before '.repeat(4)}[review]${' after'.repeat(11)}…`
  )
})

it('shows a match at the end of a long note without spaces', () => {
  expect(formatExcerpt(`${'乐'.repeat(500)}历史`, '历史')).toBe(
    `…${'乐'.repeat(98)}[历史]`
  )
})
