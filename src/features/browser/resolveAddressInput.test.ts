import { resolveAddressInput } from './resolveAddressInput'

it.each([
  ['example.com', 'https://example.com/'],
  ['Example.com/a?b=1', 'https://example.com/a?b=1'],
  ['localhost:8080', 'http://localhost:8080/'],
  ['192.0.2.1', 'http://192.0.2.1/'],
  ['HTTP://example.com/#/lesson/2', 'http://example.com/#/lesson/2'],
  [' \u200bexample.com\n', 'https://example.com/'],
])('loads %j as %s', (input, url) => {
  expect(resolveAddressInput(input)).toEqual({ url, isSearch: false })
})

it.each([
  ['jazz history', 'jazz%20history'],
  ['what is node.js', 'what%20is%20node.js'],
  ['3.14', '3.14'],
  ['c++ & rust', 'c%2B%2B%20%26%20rust'],
  ['javascript:alert(1)', 'javascript%3Aalert(1)'],
  ['file:///notes.txt', 'file%3A%2F%2F%2Fnotes.txt'],
  ['https://', 'https%3A%2F%2F'],
  ['jazz\ud83c', 'jazz'],
])('searches for %j', (input, query) => {
  expect(resolveAddressInput(input)).toEqual({
    url: `https://duckduckgo.com/?q=${query}`,
    isSearch: true,
  })
})

it('returns null for blank input', () => {
  expect(resolveAddressInput('  ')).toBeNull()
})
