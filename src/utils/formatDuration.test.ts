import { formatDuration } from './formatDuration'

it.each([
  [5, '1 min'],
  [2890, '48 min'],
  [3599, '1 h'],
  [4320, '1 h 12 min'],
])('formats %i seconds as "%s"', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected)
})
