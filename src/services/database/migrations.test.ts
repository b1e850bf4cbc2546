import { seedProject } from '../../../test/factories'
import {
  createFakeDatabase,
  DISK_FULL_ERROR,
} from '../../../test/fakes/database'
import type { SqlDatabase } from '../storage'
import { openRepository } from './repository'

function readSchema(database: SqlDatabase) {
  return database
    .executeSync('SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL')
    .map((row) => row.sql)
    .join('\n')
}

function readVersion(database: SqlDatabase) {
  return database.executeSync('PRAGMA user_version')[0]?.user_version
}

// Installed apps have this schema. Update the snapshot only together with a new migration and version.
it('creates schema version 1', async () => {
  const database = await createFakeDatabase()

  await openRepository(database)

  expect(readVersion(database)).toBe(1)
  expect(readSchema(database)).toMatchSnapshot()
})

it('keeps the data of a database that is up to date', async () => {
  const database = await createFakeDatabase()
  const project = await seedProject({
    repository: await openRepository(database),
  })

  const { projects } = await openRepository(database)

  expect(await projects.findById(project.id)).toEqual(project)
})

it('rolls back a migration whose last statement fails', async () => {
  const database = await createFakeDatabase()
  database.failStatements(/CREATE TABLE recentPages/)

  await expect(openRepository(database)).rejects.toBe(DISK_FULL_ERROR)

  expect(readVersion(database)).toBe(0)
  expect(readSchema(database)).toBe('')
})

it('cascades the deletion of a project to its snaps', async () => {
  const database = await createFakeDatabase()
  const repository = await openRepository(database)
  await seedProject({ repository }, { snaps: [{ timeSec: 83 }] })

  database.executeSync('DELETE FROM projects')

  expect(database.executeSync('SELECT id FROM snaps')).toEqual([])
})
