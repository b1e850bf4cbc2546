export type StorageFailure = 'diskFull' | 'writeFailed'

/** SQLite, POSIX and Foundation each report a full disk with a different message, and the native libraries expose only the message. */
const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space/i

export function getStorageFailure(error: unknown): StorageFailure {
  return DISK_FULL_PATTERN.test(String(error)) ? 'diskFull' : 'writeFailed'
}
