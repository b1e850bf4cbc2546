import type { KeyValueStorage, SqlDatabase } from '@/services/storage'
import {
  createMemoryFileStore,
  openCacheFileStore,
  type FileStore,
} from './fileStore'
import {
  createMemoryKeyValueStorage,
  localKeyValueStorage,
} from './keyValueStorage'
import { openLocalStorageDatabase, openMemoryDatabase } from './sqlite'

export type PreviewStorage = {
  openNotesDatabase: () => SqlDatabase
  keyValueStorage: KeyValueStorage
  fileStore: FileStore
}

export async function openPersistentStorage(): Promise<PreviewStorage> {
  return {
    openNotesDatabase: openLocalStorageDatabase,
    keyValueStorage: localKeyValueStorage,
    fileStore: await openCacheFileStore(),
  }
}

export function createMemoryStorage(): PreviewStorage {
  // Each `:memory:` connection is a separate database, so all callers share one.
  const database = openMemoryDatabase()
  return {
    openNotesDatabase: () => database,
    keyValueStorage: createMemoryKeyValueStorage(),
    fileStore: createMemoryFileStore(),
  }
}
