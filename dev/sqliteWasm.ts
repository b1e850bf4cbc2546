import type { Database } from '@sqlite.org/sqlite-wasm'
import type { SqlDatabase, SqlValue } from '@/services/storage'

export function wrapWasmDatabase(database: Database): SqlDatabase {
  function executeSync<Row>(sql: string, params: SqlValue[] = []): Row[] {
    const bind = params.length > 0 ? params : undefined
    // The copy gives each row the caller's Object prototype, which Jest compares.
    return database.selectObjects(sql, bind).map((row) => ({ ...row }) as Row)
  }

  return {
    executeSync,
    execute: async (sql, params) => executeSync(sql, params),
    close: () => database.close(),
  }
}
