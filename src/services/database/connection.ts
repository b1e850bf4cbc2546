import { Mutex } from 'async-mutex'
import type { SqlDatabase, SqlValue } from '../storage'

/** The kind of data that a write changed. Positions are separate because playback writes them every few seconds. */
export type ChangeTopic = 'projects' | 'positions' | 'snaps' | 'recentPages'
export type ChangeListener = (topics: ChangeTopic[]) => void

export type Execute = SqlDatabase['execute']

/** Serializes operations, because op-sqlite lets a plain statement join whichever transaction is open. */
export class Connection {
  private readonly mutex = new Mutex()
  private readonly listeners = new Set<ChangeListener>()

  constructor(private readonly database: SqlDatabase) {}

  addChangeListener(listener: ChangeListener): void {
    this.listeners.add(listener)
  }

  readRows<Row>(sql: string, params?: SqlValue[]): Promise<Row[]> {
    return this.mutex.runExclusive(() => this.execute<Row>(sql, params))
  }

  async readRow<Row>(sql: string, params?: SqlValue[]): Promise<Row | null> {
    const [row] = await this.readRows<Row>(sql, params)
    return row ?? null
  }

  /** Returns the one column that `sql` selects, which must be named `value`. */
  async readValues<Value>(sql: string): Promise<Value[]> {
    const rows = await this.readRows<{ value: Value }>(sql)
    return rows.map(({ value }) => value)
  }

  /** Runs `operation` in a transaction, then notifies the listeners of `topics`. */
  async runTransaction<Result>(
    topics: ChangeTopic[],
    operation: (execute: Execute) => Promise<Result>
  ): Promise<Result> {
    const result = await this.mutex.runExclusive(async () => {
      await this.execute('BEGIN IMMEDIATE')
      try {
        const operationResult = await operation(this.execute)
        await this.execute('COMMIT')
        return operationResult
      } catch (error) {
        // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK fails.
        await Promise.allSettled([this.execute('ROLLBACK')])
        throw error
      }
    })
    this.listeners.forEach((listener) => listener(topics))
    return result
  }

  async runStatement(
    topics: ChangeTopic[],
    sql: string,
    params?: SqlValue[]
  ): Promise<void> {
    await this.runTransaction(topics, (execute) => execute(sql, params))
  }

  private readonly execute: Execute = (sql, params) =>
    this.database.execute(sql, params)
}
