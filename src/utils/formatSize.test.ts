import { formatSize } from './formatSize'

it.each([
  [1, '0.1 MB'],
  [212.4 * 1024 ** 2, '212 MB'],
  [1.5 * 1024 ** 3, '1.5 GB'],
])('formats %i bytes as "%s"', (sizeBytes, expected) => {
  expect(formatSize(sizeBytes)).toBe(expected)
})
