import { open } from '@op-engineering/op-sqlite'
import { openSqlDatabase } from './sqlDatabase'

const mockConnection = {
  execute: jest.fn(),
  executeSync: jest.fn(),
  close: jest.fn(),
}
jest.mock('@op-engineering/op-sqlite', () => ({
  open: jest.fn(() => mockConnection),
}))

const SQL = 'SELECT id FROM snaps WHERE timeSec = ?'
const QUERY_RESULT = { rowsAffected: 0, rows: [{ id: 'a' }] }

beforeEach(() => jest.clearAllMocks())

it('omits the location key when there is no location', () => {
  openSqlDatabase('notes.sqlite')

  expect(jest.mocked(open).mock.lastCall).toStrictEqual([
    { name: 'notes.sqlite' },
  ])
})

it('opens the database in the given location', () => {
  openSqlDatabase('notes.sqlite', ':memory:')

  expect(open).toHaveBeenCalledWith({
    name: 'notes.sqlite',
    location: ':memory:',
  })
})

it('resolves execute with the rows of the bound statement', async () => {
  mockConnection.execute.mockResolvedValue(QUERY_RESULT)

  const rows = await openSqlDatabase('notes.sqlite').execute(SQL, [83])

  expect(mockConnection.execute).toHaveBeenCalledWith(SQL, [83])
  expect(rows).toEqual([{ id: 'a' }])
})

it('returns the rows of the bound statement from executeSync', () => {
  mockConnection.executeSync.mockReturnValue(QUERY_RESULT)

  const rows = openSqlDatabase('notes.sqlite').executeSync(SQL, [83])

  expect(mockConnection.executeSync).toHaveBeenCalledWith(SQL, [83])
  expect(rows).toEqual([{ id: 'a' }])
})

it("rejects with SQLite's error", async () => {
  mockConnection.execute.mockRejectedValue(
    new Error('database or disk is full')
  )

  await expect(openSqlDatabase('notes.sqlite').execute(SQL)).rejects.toThrow(
    'disk is full'
  )
})

it('closes the connection', () => {
  openSqlDatabase('notes.sqlite').close()

  expect(mockConnection.close).toHaveBeenCalledTimes(1)
})
