export type StorageFailure = 'diskFull' | 'writeFailed'

/** SQLite, POSIX and Foundation each word a full disk differently, and the native libraries pass on only the message. */
const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space/i

export function getStorageFailure(error: unknown): StorageFailure {
  return DISK_FULL_PATTERN.test(String(error)) ? 'diskFull' : 'writeFailed'
}
