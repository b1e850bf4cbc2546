import initSqlite, { type Sqlite3Static } from '@sqlite.org/sqlite-wasm'

export function loadSqlite(): Promise<Sqlite3Static> {
  // On the main thread, sqlite-wasm always warns that OPFS, which the preview does not use, is unavailable.
  Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } })
  return initSqlite()
}
