import { getWebSourceKey } from './getWebSourceKey'

it.each([
  ['https://Example.COM/Ep', 'https://example.com/Ep'],
  ['https://example.com/#/lesson/2', 'https://example.com/'],
  [
    'https://example.com/ep?utm_source=a&id=1&utm_medium=b',
    'https://example.com/ep?id=1',
  ],
  ['https://example.com/ep?fbclid=a&gclid=b', 'https://example.com/ep'],
  ['https://youtu.be/A?si=x', 'https://www.youtube.com/watch?v=A'],
  [
    'https://m.youtube.com/watch?v=A&list=L&t=9',
    'https://www.youtube.com/watch?v=A',
  ],
])('reduces %s to %s', (url, expectedKey) => {
  expect(getWebSourceKey(url)).toBe(expectedKey)
})

it.each([
  'https://example.com/ep?id=1',
  'https://example.com/ep?id=2',
  'https://example.com/ep?q=utm_source',
  'https://www.youtube.com/playlist?list=L',
  'https://notyoutube.com/watch?v=A&t=9',
])('keeps %s', (url) => {
  expect(getWebSourceKey(url)).toBe(url)
})
