import {
  createDiagnostics,
  createEnabledDiagnostics,
  flushPromises,
  getSequences,
} from '../../../test/diagnostics'

describe('events', () => {
  it('stores an event with its sequence, hour, version and build', async () => {
    jest.setSystemTime(new Date('2026-03-04T09:59:59.999Z'))
    const { diagnostics, readEvents } = await createEnabledDiagnostics()

    diagnostics.track('screen_viewed', { screen: 'Player' })

    expect(await readEvents()).toEqual([
      {
        sequence: 1,
        name: 'screen_viewed',
        props: { screen: 'Player' },
        hour: '2026-03-04T09:00:00Z',
        version: '1.0.0',
        build: '1',
        repeatCount: 1,
      },
    ])
  })

  it('returns from track before it writes', async () => {
    const { trackEvents, readRowsSync } = await createEnabledDiagnostics()

    trackEvents(1)

    expect(readRowsSync()).toEqual([])
  })

  it('stores an event that is tracked during a write', async () => {
    const harness = await createEnabledDiagnostics()
    const resumeStatement = harness.pauseNextStatement()
    harness.trackEvents(1)
    await flushPromises()

    harness.trackEvents(1)
    resumeStatement()

    expect(await harness.readEvents()).toHaveLength(2)
  })

  it('keeps the events and the install id across launches', async () => {
    const firstLaunch = await createEnabledDiagnostics()
    firstLaunch.trackEvents(2)
    const snapshot = await firstLaunch.readSnapshot()

    const nextLaunch = await createEnabledDiagnostics({
      storage: firstLaunch.storage,
    })

    expect(await nextLaunch.readSnapshot()).toEqual(snapshot)
  })

  it('drops the oldest events beyond 200', async () => {
    const { trackEvents, readRowsSync } = await createEnabledDiagnostics()
    trackEvents(200)
    await flushPromises()

    trackEvents(5)
    await flushPromises()

    expect(readRowsSync()).toHaveLength(200)
    expect(readRowsSync()[0]).toMatchObject({ sequence: 6 })
  })

  it('records one launch per process, with its start-up time', async () => {
    const { diagnostics, readEvents } = await createEnabledDiagnostics()
    jest.advanceTimersByTime(1200)

    await diagnostics.handleFirstRender()
    await diagnostics.handleFirstRender()

    expect(await readEvents()).toMatchObject([
      { name: 'app_launched', props: { startupMs: 1000 } },
    ])
  })
})

describe('repeated errors', () => {
  it('counts a synchronous loop without evicting buffered events', async () => {
    const { diagnostics, trackEvents, readEvents } =
      await createEnabledDiagnostics()
    trackEvents(1)

    for (let index = 0; index < 300; index++) diagnostics.recordError('failed')

    expect(await readEvents()).toMatchObject([
      { name: 'screen_viewed' },
      { name: 'error', repeatCount: 300 },
    ])
  })

  it('counts repeats of a stored error without consuming sequence numbers', async () => {
    const { diagnostics, trackEvents, readEvents } =
      await createEnabledDiagnostics()

    for (let index = 0; index < 3; index++) {
      diagnostics.recordError('failed')
      await flushPromises()
    }
    trackEvents(1)

    expect(await readEvents()).toMatchObject([
      { sequence: 1, repeatCount: 3 },
      { sequence: 2, name: 'screen_viewed' },
    ])
  })

  it('stores errors of different types separately', async () => {
    const { diagnostics, readEvents } = await createEnabledDiagnostics()

    diagnostics.recordError(new TypeError())
    diagnostics.recordError(new RangeError())

    expect(getSequences(await readEvents())).toEqual([1, 2])
  })

  it('stores the same error separately for each build', async () => {
    const { diagnostics, storage } = await createEnabledDiagnostics()
    diagnostics.recordError('failed')
    await flushPromises()
    const nextLaunch = await createEnabledDiagnostics({ storage })
    nextLaunch.appInfo.build = '2'

    nextLaunch.diagnostics.recordError('failed')

    expect(await nextLaunch.readEvents()).toMatchObject([
      { build: '1' },
      { build: '2' },
    ])
  })
})

describe('fatal errors', () => {
  const FATAL_ROW = { props: expect.stringContaining('"origin":"fatal"') }

  it('writes the buffered events and the error before returning', async () => {
    const harness = await createEnabledDiagnostics()
    harness.trackEvents(1)

    harness.reportUncaughtError(new TypeError(), 'fatal')

    expect(harness.readRowsSync()).toMatchObject([
      { name: 'screen_viewed' },
      FATAL_ROW,
    ])
  })

  it('writes the error while another write is in flight', async () => {
    const harness = await createEnabledDiagnostics()
    harness.pauseNextStatement()
    harness.trackEvents(1)
    await flushPromises()

    harness.reportUncaughtError(new TypeError(), 'fatal')

    expect(harness.readRowsSync()).toMatchObject([FATAL_ROW])
  })

  it('does not duplicate the events of a flush in flight', async () => {
    const harness = await createEnabledDiagnostics()
    const resumeStatement = harness.pauseNextStatement()
    harness.trackEvents(2)
    await flushPromises()

    harness.reportUncaughtError(new TypeError(), 'fatal')
    resumeStatement()

    expect(await harness.readEvents()).toHaveLength(3)
  })

  it('writes the error while the launch is still initializing the queue', async () => {
    const { storage } = await createEnabledDiagnostics()
    const nextLaunch = createDiagnostics({ storage })
    nextLaunch.pauseNextStatement()
    void nextLaunch.diagnostics.enable()
    await flushPromises()

    nextLaunch.reportUncaughtError(new TypeError(), 'fatal')

    expect(nextLaunch.readRowsSync()).toMatchObject([FATAL_ROW])
  })
})
