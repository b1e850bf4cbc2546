export type SqlValue = string | number | null
export type SqlRow = Record<string, SqlValue>

/** One SQLite connection. Each call runs one statement. */
export interface SqlDatabase {
  execute<Row = SqlRow>(sql: string, params?: SqlValue[]): Promise<Row[]>
  /** Blocks JavaScript and bypasses the queue of pending `execute` calls. */
  executeSync<Row = SqlRow>(sql: string, params?: SqlValue[]): Row[]
  close(): void
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
}

export type DirectoryEntry = { name: string; isDirectory: boolean }

/** Every path is relative to the document directory, whose location changes across iOS updates. */
export interface FileSystem {
  /** Returns a URI that the media players can load. */
  getUri(path: string): string
  /** Resolves with null when the file is missing. */
  getSizeBytes(path: string): Promise<number | null>
  getFreeBytes(): Promise<number>
  /** Resolves with an empty list when the directory is missing. */
  listDirectory(path: string): Promise<DirectoryEntry[]>
  /** Removes a file, or a directory recursively. A missing path is not an error. */
  remove(path: string): Promise<void>
}
