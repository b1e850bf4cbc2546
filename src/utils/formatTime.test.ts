import { formatTime } from './formatTime'

it.each([
  [0, '0:00'],
  [59.99, '0:59'],
  [83.7, '1:23'],
  [3599.9, '59:59'],
  [3600, '1:00:00'],
  [36_065, '10:01:05'],
])('formats %d seconds as %s', (timeSec, expected) => {
  expect(formatTime(timeSec)).toBe(expected)
})
