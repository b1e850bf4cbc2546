import {
  CORRUPTION_ERROR,
  createDiagnostics,
  createEnabledDiagnostics,
  flushPromises,
  getSequences,
} from '../../../test/diagnostics'
import { DISK_FULL_ERROR } from '../../../test/fakes/database'

const EVERY_STATEMENT = /./

async function createStoredQueue(eventCount: number) {
  const harness = await createEnabledDiagnostics()
  harness.trackEvents(eventCount)
  await flushPromises()
  return { ...harness, database: harness.getDatabase() }
}

describe('full disk', () => {
  it('writes the buffered events in order once there is space', async () => {
    const { diagnostics, database, trackEvents, readEvents } =
      await createStoredQueue(0)
    database.failStatements(/^INSERT/, DISK_FULL_ERROR)
    diagnostics.recordError('failed')
    await flushPromises()

    database.clearFailure()
    trackEvents(1)

    expect(await readEvents()).toMatchObject([
      { name: 'error' },
      { name: 'screen_viewed' },
    ])
  })

  it('does not throw from the write of a fatal error', async () => {
    const { database, reportUncaughtError } = await createStoredQueue(0)
    database.failStatements(/^INSERT/, DISK_FULL_ERROR)

    expect(() => reportUncaughtError(new Error(), 'fatal')).not.toThrow()
  })

  it('keeps the stored events when the queue cannot be opened', async () => {
    const { database, storage } = await createStoredQueue(2)
    database.failStatements(EVERY_STATEMENT, DISK_FULL_ERROR)

    const nextLaunch = await createEnabledDiagnostics({ storage })
    database.clearFailure()

    expect(await nextLaunch.readEvents()).toHaveLength(2)
  })

  it('closes the connection when the queue cannot be opened', async () => {
    const { database, storage } = await createStoredQueue(0)
    const closeDatabase = jest.spyOn(database, 'close')
    database.failStatements(EVERY_STATEMENT, DISK_FULL_ERROR)

    await createEnabledDiagnostics({ storage })

    expect(closeDatabase).toHaveBeenCalledTimes(1)
  })
})

describe('corrupt queue', () => {
  it.each([
    'database disk image is malformed',
    'file is not a database',
    'unsupported file format',
  ])('is replaced at launch after "%s"', async (message) => {
    const { database, storage } = await createStoredQueue(2)
    database.failStatements(EVERY_STATEMENT, new Error(message))

    const nextLaunch = await createEnabledDiagnostics({ storage })
    nextLaunch.trackEvents(1)

    expect(await nextLaunch.readEvents()).toHaveLength(1)
  })

  it('is replaced at launch when quick_check fails', async () => {
    const { database, storage } = await createStoredQueue(2)
    database.executeSync('CREATE TABLE invalid (value CHECK (value > 0))')
    database.executeSync('PRAGMA ignore_check_constraints = ON')
    database.executeSync('INSERT INTO invalid VALUES (0)')
    database.executeSync('PRAGMA ignore_check_constraints = OFF')

    const nextLaunch = await createEnabledDiagnostics({ storage })

    expect(await nextLaunch.readEvents()).toEqual([])
  })

  it('is replaced after launch, and the failed write is retried', async () => {
    const { diagnostics, database, readEvents } = await createStoredQueue(2)
    database.failStatements(EVERY_STATEMENT, CORRUPTION_ERROR)

    diagnostics.recordError('failed')

    expect(await readEvents()).toMatchObject([{ name: 'error' }])
  })

  it('loses only the row whose properties are invalid JSON', async () => {
    const { database, storage } = await createStoredQueue(3)
    database.executeSync(`UPDATE events SET props = '{"scr' WHERE sequence = 2`)

    const nextLaunch = await createEnabledDiagnostics({ storage })

    expect(getSequences(await nextLaunch.readEvents())).toEqual([1, 3])
  })

  it('is reopened only once when its deletion has no effect', async () => {
    const { database, storage } = await createStoredQueue(0)
    database.failStatements(EVERY_STATEMENT, CORRUPTION_ERROR)
    const nextLaunch = createDiagnostics({ storage })
    nextLaunch.deleteDatabase.mockResolvedValue()

    await nextLaunch.diagnostics.enable()

    expect(nextLaunch.openDatabase).toHaveBeenCalledTimes(2)
  })
})

describe('blocked storage', () => {
  async function createBlockedQueue() {
    const harness = await createEnabledDiagnostics()
    const resumeStatement = harness.pauseNextStatement()
    void harness.diagnostics.readSnapshot()
    return { ...harness, resumeStatement }
  }

  it('buffers at most 200 events', async () => {
    const { trackEvents, resumeStatement, readEvents } =
      await createBlockedQueue()

    trackEvents(250)
    resumeStatement()

    expect(getSequences(await readEvents()).at(-1)).toBe(200)
  })

  it('schedules one flush for all the events tracked meanwhile', async () => {
    const { diagnostics, trackEvents, resumeStatement } =
      await createBlockedQueue()
    const handleChange = jest.fn()
    diagnostics.store.subscribe(handleChange)

    for (let index = 0; index < 3; index++) {
      trackEvents(1)
      await flushPromises()
    }
    resumeStatement()
    await flushPromises()

    expect(handleChange).toHaveBeenCalledTimes(1)
  })
})
