import { getStorageFailure } from './storageFailure'

it.each([
  ['database or disk is full', 'diskFull'],
  ['write failed: ENOSPC', 'diskFull'],
  ['No space left on device', 'diskFull'],
  ['The file couldn’t be saved because there isn’t enough space.', 'diskFull'],
  ['disk I/O error', 'writeFailed'],
])('classifies "%s" as %s', (message, expected) => {
  expect(getStorageFailure(new Error(message))).toBe(expected)
})
