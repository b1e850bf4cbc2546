import type { SqlDatabase } from './storage'

export type AppInfo = {
  version: string
  build: string
  platform: string
  osMajorVersion: number
  /** When the process started, as a Unix time. */
  launchTimeMs: number
}

export type UncaughtErrorListener = (
  error: unknown,
  origin: 'handled' | 'rejection' | 'fatal'
) => void

export type DiagnosticsServices = {
  appInfo: AppInfo
  /** Null turns uploading off. */
  diagnosticsEndpoint: string | null
  /** A database that is separate from the notes and excluded from backups. */
  diagnosticsStorage: {
    openDatabase(): Promise<SqlDatabase>
    /** The database must be closed. A missing one is not an error. */
    deleteDatabase(): Promise<void>
  }
  /** After a `fatal` error the process ends as soon as `listener` returns. */
  addUncaughtErrorListener: (listener: UncaughtErrorListener) => void
}
