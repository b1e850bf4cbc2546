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
  // `PRAGMA quick_check` does not detect a corrupt value, which would make every read fail.
  'DELETE FROM events WHERE NOT json_valid(props)',
]

const INSERT_EVENT = `INSERT INTO events (name, props, hour, version, build, repeatCount) VALUES (?, ?, ?, ?, ?, ?)`
const SELECT_EVENTS = `SELECT sequence, name, props, hour, version, build, repeatCount FROM events ORDER BY sequence LIMIT ?`

/** The stored events. Every write is one statement, so a fatal error's write never joins an open transaction. */
export class EventQueue {
  constructor(
    private readonly database: SqlDatabase,
    private readonly appInfo: AppInfo
  ) {}

  /** Creates the schema and the install id unless they exist. Rejects when the database is corrupt. */
  async initializeDatabase(): Promise<void> {
    for (const statement of SETUP_STATEMENTS)
      await this.database.execute(statement)
    const [checkRow] = await this.database.execute('PRAGMA quick_check')
    if (checkRow?.quick_check !== 'ok')
      throw new Error('The database is malformed: quick_check failed')
  }

  async readInstallId(): Promise<string> {
    const [install] = await this.database.execute<{ id: string }>(
      'SELECT id FROM install'
    )
    if (!install) throw new Error('The database is malformed: install is empty')
    return install.id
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

  /** Returns the oldest events first. */
  async listEvents(limit = MAX_QUEUE_LENGTH): Promise<QueuedEvent[]> {
    const rows = await this.database.execute<EventRow>(SELECT_EVENTS, [limit])
    return rows.map(
      (row) => ({ ...row, props: JSON.parse(row.props) }) as QueuedEvent
    )
  }

  /** Returns the oldest events and marks them as sent, so a resent event is identical. */
  async claimBatch(limit: number): Promise<QueuedEvent[]> {
    // RETURNING would keep the transaction open between rows, where `appendSync` could join it.
    await this.database.execute(
      `UPDATE events SET wasSent = 1
       WHERE sequence IN (SELECT sequence FROM events ORDER BY sequence LIMIT ?)`,
      [limit]
    )
    return this.listEvents(limit)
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
