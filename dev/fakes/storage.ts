import type { KeyValueStorage, SqlDatabase } from '@/services/storage'
import { wrapWasmDatabase } from '../sqliteWasm'
import {
  createMemoryFileStore,
  openCacheFileStore,
  type FileStore,
} from './fileStore'
import {
  createMemoryKeyValueStorage,
  localKeyValueStorage,
} from './keyValueStorage'
import { loadSqlite } from './sqlite'

export type PreviewStorage = {
  openNotesDatabase: () => SqlDatabase
  keyValueStorage: KeyValueStorage
  fileStore: FileStore
}

export async function openPersistentStorage(): Promise<PreviewStorage> {
  const sqlite = await loadSqlite()
  return {
    openNotesDatabase: () =>
      wrapWasmDatabase(new sqlite.oo1.JsStorageDb('local')),
    keyValueStorage: localKeyValueStorage,
    fileStore: await openCacheFileStore(),
  }
}

export async function createMemoryStorage(): Promise<PreviewStorage> {
  const sqlite = await loadSqlite()
  // Each `:memory:` connection is a separate database, so all callers share one.
  const database = wrapWasmDatabase(new sqlite.oo1.DB(':memory:'))
  return {
    openNotesDatabase: () => database,
    keyValueStorage: createMemoryKeyValueStorage(),
    fileStore: createMemoryFileStore(),
  }
}
