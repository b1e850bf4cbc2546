import type initSqlite from '@sqlite.org/sqlite-wasm'
import { openRepository } from '@/services/database/repository'
import type { SqlDatabase, SqlValue } from '@/services/storage'
import { wrapWasmDatabase } from '../../dev/sqliteWasm'

// Jest cannot evaluate the package, so Node's own loader imports it.
const nodeRequire = process.getBuiltinModule('module').createRequire(__filename)
const sqlitePromise: ReturnType<typeof initSqlite> = nodeRequire(
  '@sqlite.org/sqlite-wasm'
).default()

export const DISK_FULL_ERROR = new Error(
  '[op-sqlite] statement execution error: database or disk is full'
)

export type FakeDatabase = SqlDatabase & {
  /** Makes each statement that matches `pattern` throw `error`, until `clearFailure`. */
  failStatements(pattern: RegExp, error?: Error): void
  clearFailure(): void
}

/** Real SQLite in memory. Its data survives `close`, as a file's does. */
export async function createFakeDatabase(): Promise<FakeDatabase> {
  const database = wrapWasmDatabase(
    new (await sqlitePromise).oo1.DB(':memory:')
  )
  let failure: { pattern: RegExp; error: Error } | null = null

  function executeSync<Row>(sql: string, params?: SqlValue[]) {
    if (failure?.pattern.test(sql)) throw failure.error
    return database.executeSync<Row>(sql, params)
  }

  return {
    executeSync,
    execute: async (sql, params) => executeSync(sql, params),
    close() {},
    failStatements(pattern, error = DISK_FULL_ERROR) {
      failure = { pattern, error }
    },
    clearFailure() {
      failure = null
    },
  }
}

export async function createMemoryRepository() {
  return openRepository(await createFakeDatabase())
}
