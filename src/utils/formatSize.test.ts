import { formatSize, formatSizeProgress } from './formatSize'

it.each([
  [1, '0.1 MB'],
  [212.4 * 1024 ** 2, '212 MB'],
  [1.5 * 1024 ** 3, '1.5 GB'],
])('formats %i bytes as "%s"', (sizeBytes, expected) => {
  expect(formatSize(sizeBytes)).toBe(expected)
})

it.each([
  [131 * 1024 ** 2, 212 * 1024 ** 2, '131 of 212 MB'],
  [512 * 1024 ** 2, 1.5 * 1024 ** 3, '0.5 of 1.5 GB'],
])('formats %i of %i bytes as "%s"', (copiedBytes, totalBytes, expected) => {
  expect(formatSizeProgress(copiedBytes, totalBytes)).toBe(expected)
})
