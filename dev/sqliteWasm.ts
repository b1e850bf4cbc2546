import type { Database, PreparedStatement } from '@sqlite.org/sqlite-wasm'
import type { SqlDatabase, SqlValue } from '@/services/storage'

/** Unlike `selectObjects`, gives each row the caller's Object prototype, which Jest compares. */
function readRows(statement: PreparedStatement): unknown[] {
  const rows: unknown[] = []
  let columnNames: string[] | undefined
  while (statement.step()) {
    // `getColumnNames` throws for a statement that has no result columns.
    columnNames ??= statement.getColumnNames()
    const row: Record<string, unknown> = {}
    for (const [index, name] of columnNames.entries())
      row[name] = statement.get(index)
    rows.push(row)
  }
  return rows
}

export function wrapWasmDatabase(database: Database): SqlDatabase {
  function executeSync<Row>(sql: string, params: SqlValue[] = []): Row[] {
    const statement = database.prepare(sql)
    try {
      if (params.length > 0) statement.bind(params)
      return readRows(statement) as Row[]
    } finally {
      statement.finalize()
    }
  }

  return {
    executeSync,
    execute: async (sql, params) => executeSync(sql, params),
    close: () => database.close(),
  }
}
