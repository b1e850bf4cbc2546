import {
  createFakeDatabase,
  DISK_FULL_ERROR,
} from '../../../test/fakes/database'
import { Connection } from './connection'

const INSERT_ITEM = 'INSERT INTO items VALUES (?)'
const SELECT_ITEMS = 'SELECT id FROM items'

async function createConnection() {
  const database = await createFakeDatabase()
  database.executeSync('CREATE TABLE items (id INTEGER)')
  const connection = new Connection(database)
  const onChange = jest.fn()
  connection.addChangeListener(onChange)
  return { database, connection, onChange }
}

it('rolls back a transaction whose operation throws', async () => {
  const { connection } = await createConnection()

  const transaction = connection.runTransaction([], async (execute) => {
    await execute(INSERT_ITEM, [1])
    throw DISK_FULL_ERROR
  })

  await expect(transaction).rejects.toBe(DISK_FULL_ERROR)
  expect(await connection.readRows(SELECT_ITEMS)).toEqual([])
})

it('rejects with the original error when SQLite has already rolled back', async () => {
  const { connection } = await createConnection()

  const transaction = connection.runTransaction([], async (execute) => {
    await execute('ROLLBACK')
    throw DISK_FULL_ERROR
  })

  await expect(transaction).rejects.toBe(DISK_FULL_ERROR)
})

it('runs concurrent transactions in call order', async () => {
  const { connection } = await createConnection()

  await Promise.all([
    connection.runStatement([], INSERT_ITEM, [2]),
    connection.runStatement([], INSERT_ITEM, [1]),
  ])

  expect(await connection.readRows(SELECT_ITEMS)).toEqual([
    { id: 2 },
    { id: 1 },
  ])
})

it('hides uncommitted rows from a concurrent read', async () => {
  const { connection } = await createConnection()
  let rowsPromise: Promise<unknown[]> | undefined

  const transaction = connection.runTransaction([], async (execute) => {
    await execute(INSERT_ITEM, [1])
    rowsPromise = connection.readRows(SELECT_ITEMS)
    throw DISK_FULL_ERROR
  })

  await expect(transaction).rejects.toBe(DISK_FULL_ERROR)
  expect(await rowsPromise).toEqual([])
})

it('notifies listeners of the topics of a committed write', async () => {
  const { connection, onChange } = await createConnection()

  await connection.runStatement(['snaps'], INSERT_ITEM, [1])

  expect(onChange).toHaveBeenCalledWith(['snaps'])
})

it('notifies no listener when the commit fails', async () => {
  const { database, connection, onChange } = await createConnection()
  database.failStatements(/COMMIT/)

  const write = connection.runStatement(['snaps'], INSERT_ITEM, [1])

  await expect(write).rejects.toBe(DISK_FULL_ERROR)
  expect(onChange).not.toHaveBeenCalled()
})
