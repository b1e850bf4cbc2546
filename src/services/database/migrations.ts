import type { Connection } from './connection'

/** The statements at index N upgrade the schema from version N to N + 1. A released entry never changes. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE projects (
      id TEXT PRIMARY KEY,
      sourceType TEXT NOT NULL CHECK (sourceType IN ('url', 'file', 'web')),
      sourceKey TEXT NOT NULL,
      sourceUrl TEXT,
      title TEXT NOT NULL,
      searchTitle TEXT NOT NULL,
      hasCustomTitle INTEGER NOT NULL DEFAULT 0,
      mediaKind TEXT NOT NULL CHECK (mediaKind IN ('audio', 'video', 'unknown')),
      durationSec REAL,
      lastPositionSec REAL NOT NULL DEFAULT 0,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      UNIQUE (sourceKey, sourceType)
    ) STRICT`,
    'CREATE INDEX projectsByUpdatedAt ON projects (updatedAt)',
    `CREATE INDEX projectsBySourceType ON projects (
      CASE sourceType WHEN 'url' THEN 0 WHEN 'file' THEN 1 ELSE 2 END, updatedAt DESC
    )`,
    `CREATE TABLE snaps (
      id TEXT PRIMARY KEY,
      projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
      timeSec INTEGER NOT NULL CHECK (timeSec >= 0),
      text TEXT NOT NULL CHECK (length(text) <= 5000),
      searchText TEXT NOT NULL,
      audioPath TEXT,
      audioDurationSec REAL,
      audioLevels TEXT,
      pageUrl TEXT,
      pageTitle TEXT,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      CHECK ((audioPath IS NULL) = (audioDurationSec IS NULL)),
      CHECK ((audioPath IS NULL) = (audioLevels IS NULL))
    ) STRICT`,
    'CREATE INDEX snapsByTime ON snaps (projectId, timeSec, createdAt)',
    // Every launch lists the audio paths. Without this index, it would read the whole table.
    'CREATE INDEX snapsByAudioPath ON snaps (audioPath) WHERE audioPath IS NOT NULL',
    `CREATE TABLE importedFiles (
      id TEXT PRIMARY KEY,
      originalName TEXT NOT NULL,
      localPath TEXT NOT NULL UNIQUE,
      mimeType TEXT NOT NULL,
      sizeBytes INTEGER NOT NULL,
      importedAt TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE recentPages (
      id TEXT PRIMARY KEY,
      url TEXT NOT NULL UNIQUE,
      title TEXT NOT NULL,
      visitedAt TEXT NOT NULL
    ) STRICT`,
  ],
]

/** A newer release wrote the database. */
export class SchemaVersionError extends Error {
  name = 'SchemaVersionError'
}

export async function migrateDatabase(connection: Connection): Promise<void> {
  const row = await connection.readRow<{ user_version: number }>(
    'PRAGMA user_version'
  )
  const storedVersion = row?.user_version ?? 0
  if (storedVersion > MIGRATIONS.length) {
    throw new SchemaVersionError(
      `user_version must be at most ${MIGRATIONS.length}, received ${storedVersion}`
    )
  }

  for (const [version, statements] of MIGRATIONS.entries()) {
    if (version < storedVersion) continue
    await connection.runTransaction([], async (execute) => {
      for (const statement of statements) await execute(statement)
      await execute(`PRAGMA user_version = ${version + 1}`)
    })
  }
}
