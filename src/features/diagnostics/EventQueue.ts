import type { AppInfo } from '@/services/diagnostics'
import type { SqlDatabase, SqlValue } from '@/services/storage'
import type { ErrorEvent } from './createErrorEvent'
import type { UsageEvent } from './createUsageEvent'

export const MAX_QUEUE_LENGTH = 200
const HOUR_MS = 3_600_000

export type DiagnosticsEvent = UsageEvent | ErrorEvent

export type PendingEvent = {
  event: DiagnosticsEvent
  timeMs: number
  repeatCount: number
}

export type QueuedEvent = DiagnosticsEvent & {
  sequence: number
  /** An ISO time, rounded down to the hour. */
  hour: string
  version: string
  build: string
  repeatCount: number
}

type EventRow = Omit<QueuedEvent, 'props'> & { props: string }

const IS_REPEATED_ERROR = `name = 'error' AND wasSent = 0
  AND props = NEW.props AND version = NEW.version AND build = NEW.build`

const SETUP_STATEMENTS = [
  'PRAGMA journal_mode = WAL',
  'CREATE TABLE IF NOT EXISTS install (id TEXT NOT NULL)',
  'INSERT INTO install SELECT lower(hex(randomblob(16))) WHERE NOT EXISTS (SELECT * FROM install)',
  `CREATE TABLE IF NOT EXISTS events (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    name TEXT NOT NULL,
    props TEXT NOT NULL,
    hour TEXT NOT NULL,
    version TEXT NOT NULL,
    build TEXT NOT NULL,
    repeatCount INTEGER NOT NULL,
    wasSent INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE INDEX IF NOT EXISTS unsentErrors ON events (props) WHERE name = 'error' AND wasSent = 0`,
  // A repeated error increments its never-sent row, so an error loop cannot evict other events.
  // An upsert would consume a sequence number on each repeat, which `trimEvents` counts as a row.
  `CREATE TRIGGER IF NOT EXISTS countRepeatedError BEFORE INSERT ON events WHEN NEW.name = 'error' BEGIN
    UPDATE events SET repeatCount = repeatCount + NEW.repeatCount WHERE ${IS_REPEATED_ERROR};
    SELECT RAISE(IGNORE) FROM events WHERE ${IS_REPEATED_ERROR};
  END`,
  `CREATE TRIGGER IF NOT EXISTS trimEvents AFTER INSERT ON events BEGIN
    DELETE FROM events WHERE sequence <= NEW.sequence - ${MAX_QUEUE_LENGTH};
  END`,
]

const INSERT_EVENT = `INSERT INTO events (name, props, hour, version, build, repeatCount) VALUES (?, ?, ?, ?, ?, ?)`
const EVENT_COLUMNS = 'sequence, name, props, hour, version, build, repeatCount'

function parseRows(rows: EventRow[]): QueuedEvent[] {
  return rows
    .map((row) => ({ ...row, props: JSON.parse(row.props) }))
    .sort((first, second) => first.sequence - second.sequence)
}

/** The stored events. Every write is one statement, so a fatal error's write never joins an open transaction. */
export class EventQueue {
  private constructor(
    private readonly database: SqlDatabase,
    private readonly appInfo: AppInfo,
    readonly installId: string
  ) {}

  /** On failure it closes `database`. */
  static async open(
    database: SqlDatabase,
    appInfo: AppInfo
  ): Promise<EventQueue> {
    try {
      for (const statement of SETUP_STATEMENTS)
        await database.execute(statement)
      const [check] = await database.execute('PRAGMA quick_check')
      const [install] = await database.execute<{ id: string }>(
        'SELECT id FROM install'
      )
      if (check?.quick_check !== 'ok' || !install)
        throw new Error('The diagnostics database is malformed')
      return new EventQueue(database, appInfo, install.id)
    } catch (error) {
      database.close()
      throw error
    }
  }

  async append(pendingEvent: PendingEvent): Promise<void> {
    await this.database.execute(
      INSERT_EVENT,
      this.getInsertParams(pendingEvent)
    )
  }

  appendSync(pendingEvent: PendingEvent): void {
    this.database.executeSync(INSERT_EVENT, this.getInsertParams(pendingEvent))
  }

  async listEvents(): Promise<QueuedEvent[]> {
    return parseRows(
      await this.database.execute(`SELECT ${EVENT_COLUMNS} FROM events`)
    )
  }

  /** Returns the oldest events and marks them as sent, so a resent event is identical. */
  async claimBatch(limit: number): Promise<QueuedEvent[]> {
    const rows = await this.database.execute<EventRow>(
      `UPDATE events SET wasSent = 1
       WHERE sequence IN (SELECT sequence FROM events ORDER BY sequence LIMIT ?)
       RETURNING ${EVENT_COLUMNS}`,
      [limit]
    )
    return parseRows(rows)
  }

  async deleteThrough(sequence: number): Promise<void> {
    await this.database.execute('DELETE FROM events WHERE sequence <= ?', [
      sequence,
    ])
  }

  close(): void {
    this.database.close()
  }

  private getInsertParams({
    event,
    timeMs,
    repeatCount,
  }: PendingEvent): SqlValue[] {
    const hour = new Date(timeMs - (timeMs % HOUR_MS))
      .toISOString()
      .replace('.000', '')
    const { version, build } = this.appInfo
    return [
      event.name,
      JSON.stringify(event.props),
      hour,
      version,
      build,
      repeatCount,
    ]
  }
}
