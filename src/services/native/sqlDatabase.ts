import { open } from '@op-engineering/op-sqlite'
import type { SqlDatabase, SqlValue } from '../storage'

/** `location` is a directory or `:memory:`. It defaults to the platform's database directory. */
export function openSqlDatabase(name: string, location?: string): SqlDatabase {
  // op-sqlite throws when the `location` key is present and undefined.
  const connection = open(
    location === undefined ? { name } : { name, location }
  )

  return {
    async execute<Row>(sql: string, params?: SqlValue[]) {
      const { rows } = await connection.execute(sql, params)
      return rows as Row[]
    },
    executeSync<Row>(sql: string, params?: SqlValue[]) {
      return connection.executeSync(sql, params).rows as Row[]
    },
    close: () => connection.close(),
  }
}
