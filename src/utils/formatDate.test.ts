import { formatAge, formatDay } from './formatDate'

// Dates without an offset are local, so the cases hold in every time zone.
beforeEach(() => jest.setSystemTime(new Date('2025-03-14T15:00:00')))

it.each([
  ['2025-03-14T15:05:00', 'Just now'],
  ['2025-03-14T14:59:01', 'Just now'],
  ['2025-03-14T14:59:00', '1 min ago'],
  ['2025-03-14T14:00:01', '59 min ago'],
  ['2025-03-14T14:00:00', '1 h ago'],
  ['2025-03-13T23:59:00', 'Yesterday'],
])('formats the age of %s as "%s"', (isoDate, expected) => {
  expect(formatAge(isoDate)).toBe(expected)
})

it.each([
  ['2025-03-14T00:00:00', 'Today'],
  ['2025-03-13T00:00:00', 'Yesterday'],
  ['2025-03-08T12:00:00', 'Saturday'],
  ['2025-03-07T12:00:00', '7 Mar'],
  ['2024-12-31T12:00:00', '31 Dec 2024'],
])('formats the day of %s as "%s"', (isoDate, expected) => {
  expect(formatDay(isoDate)).toBe(expected)
})
