import initSqlite from '@sqlite.org/sqlite-wasm'
import type { SqlDatabase } from '@/services/storage'
import { wrapWasmDatabase } from '../sqliteWasm'

// On the main thread, sqlite-wasm always warns that OPFS, which the preview does not use, is unavailable.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } })
const sqlite = await initSqlite()

export function openMemoryDatabase(): SqlDatabase {
  return wrapWasmDatabase(new sqlite.oo1.DB(':memory:'))
}

export function openLocalStorageDatabase(): SqlDatabase {
  return wrapWasmDatabase(new sqlite.oo1.JsStorageDb('local'))
}
