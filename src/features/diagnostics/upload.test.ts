import { once } from 'node:events'
import {
  acknowledgeBatch,
  CORRUPTION_ERROR,
  createDiagnostics,
  createEnabledDiagnostics,
  flushPromises,
  getSequences,
  parseEvents,
} from '../../../test/diagnostics'
import { startHttpServer, type RequestHandler } from '../../../test/httpServer'

const fetchSpy = jest.spyOn(globalThis, 'fetch')
beforeEach(() => fetchSpy.mockClear())

/** Uploads a queue of `eventCount` events, of which the last is the launch. */
async function uploadEvents(handleRequest: RequestHandler, eventCount = 2) {
  const server = await startHttpServer(handleRequest)
  const harness = await createEnabledDiagnostics({ endpoint: server.url })
  harness.trackEvents(eventCount - 1)
  await harness.diagnostics.handleFirstRender()
  return { ...harness, server }
}

/** Like `uploadEvents`, but resolves while the first request is in flight. Later requests fail. */
async function startUpload(eventCount = 2) {
  const server = await startHttpServer((_request, response) => {
    if (server.requests.length > 1) response.writeHead(503).end()
  })
  const harness = await createEnabledDiagnostics({ endpoint: server.url })
  harness.trackEvents(eventCount - 1)
  const upload = harness.diagnostics.handleFirstRender()
  return { ...harness, upload, ...(await server.waitForRequest()) }
}

function createHandler(status: number, body: string): RequestHandler {
  return (_request, response) => response.writeHead(status).end(body)
}

const redirectToPortal: RequestHandler = (request, response) => {
  if (request.url === '/login') response.end('<html>Sign in to Wi-Fi</html>')
  else response.writeHead(302, { Location: '/login' }).end()
}

describe('request', () => {
  it('starts no request and no timer without an endpoint', async () => {
    const { diagnostics, trackEvents } = await createEnabledDiagnostics()
    trackEvents(60)

    await diagnostics.handleFirstRender()
    await flushPromises()

    expect(fetchSpy).not.toHaveBeenCalled()
    expect(jest.getTimerCount()).toBe(0)
  })

  it('sends nothing without consent', async () => {
    const server = await startHttpServer(acknowledgeBatch)
    const { diagnostics } = createDiagnostics({ endpoint: server.url })

    await diagnostics.handleFirstRender()

    expect(fetchSpy).not.toHaveBeenCalled()
  })

  it('sends nothing before the first render', async () => {
    const server = await startHttpServer(acknowledgeBatch)
    const harness = await createEnabledDiagnostics({ endpoint: server.url })

    harness.trackEvents(60)
    await flushPromises()

    expect(fetchSpy).not.toHaveBeenCalled()
  })

  it('posts the batch as JSON', async () => {
    jest.setSystemTime(new Date('2026-03-04T09:41:00Z'))

    const { server } = await uploadEvents(acknowledgeBatch, 1)

    expect(server.requests).toMatchObject([
      { method: 'POST', headers: { 'content-type': 'application/json' } },
    ])
    expect(JSON.parse(server.requests[0]!.body)).toEqual({
      schemaVersion: 1,
      installId: expect.stringMatching(/^[0-9a-f]{32}$/),
      platform: 'ios',
      osMajorVersion: 26,
      events: [
        {
          sequence: 1,
          name: 'app_launched',
          hour: '2026-03-04T09:00:00Z',
          version: '1.0.0',
          build: '1',
          props: { startupMs: 0 },
        },
      ],
    })
  })

  it('sends no cookies', async () => {
    const { server } = await uploadEvents((request, response) => {
      response.setHeader('Set-Cookie', 'visitor=1')
      acknowledgeBatch(request, response)
    }, 51)

    expect(server.requests[1]!.headers).not.toHaveProperty('cookie')
    // Node has no cookie store. On a phone, this option is what excludes cookies.
    expect(fetchSpy.mock.lastCall?.[1]?.credentials).toBe('omit')
  })

  it('sends batches of 50, oldest first', async () => {
    const { server } = await uploadEvents(acknowledgeBatch, 120)

    const batches = server.requests.map(parseEvents)
    expect(batches.map((batch) => batch.length)).toEqual([50, 50, 20])
    expect(getSequences(batches.flat())).toEqual(
      Array.from({ length: 120 }, (_, index) => index + 1)
    )
  })

  it('sends one request at a time', async () => {
    const { upload, request, response } = await startUpload(100)
    expect(fetchSpy).toHaveBeenCalledTimes(1)

    acknowledgeBatch(request, response)
    await upload

    expect(fetchSpy).toHaveBeenCalledTimes(2)
  })
})

describe('outcome', () => {
  it('deletes a full queue once it is acknowledged', async () => {
    const { readEvents } = await uploadEvents(acknowledgeBatch, 200)

    expect(await readEvents()).toEqual([])
  })

  it('does not reuse acknowledged sequence numbers', async () => {
    const { trackEvents, readEvents } = await uploadEvents(acknowledgeBatch)

    trackEvents(1)

    expect(getSequences(await readEvents())).toEqual([3])
  })

  it.each([
    ['a 4xx status', createHandler(400, '{"acknowledgedSequence":2}')],
    ['a 5xx status', createHandler(503, '{"acknowledgedSequence":2}')],
    ['a captive portal redirects to a 200 page', redirectToPortal],
    ['an empty reply', createHandler(204, '')],
    ['a malformed reply', createHandler(200, '{"acknowledgedSeq')],
    ['a reply without a sequence', createHandler(200, '{"ok":true}')],
    ['a lower sequence', createHandler(200, '{"acknowledgedSequence":1}')],
    ['a higher sequence', createHandler(200, '{"acknowledgedSequence":3}')],
  ])('keeps the events after %s', async (_outcome, handleRequest) => {
    const { server, readEvents } = await uploadEvents(handleRequest)

    expect(server.requests).not.toEqual([])
    expect(getSequences(await readEvents())).toEqual([1, 2])
  })

  it('keeps the events after a refused connection', async () => {
    const server = await startHttpServer()
    const harness = await createEnabledDiagnostics({ endpoint: server.url })
    await server.close()

    await harness.diagnostics.handleFirstRender()

    await expect(fetchSpy.mock.results[0]?.value).rejects.toMatchObject({
      cause: { code: 'ECONNREFUSED' },
    })
    expect(await harness.readEvents()).toHaveLength(1)
  })

  it('keeps the events after a timeout of 10 s', async () => {
    const { upload, readEvents } = await startUpload()
    jest.advanceTimersByTime(9_999)
    expect(fetchSpy.mock.lastCall?.[1]?.signal?.aborted).toBe(false)

    jest.advanceTimersByTime(1)
    await upload

    expect(getSequences(await readEvents())).toEqual([1, 2])
  })

  it('neither continues nor schedules a retry after a failure', async () => {
    const { server } = await uploadEvents(createHandler(503, ''), 100)

    expect(server.requests).toHaveLength(1)
    expect(jest.getTimerCount()).toBe(0)
  })

  it('resends the same batch, with the same sequence numbers, on the next launch', async () => {
    const { server, storage } = await uploadEvents(createHandler(503, ''), 50)
    const nextLaunch = await createEnabledDiagnostics({
      endpoint: server.url,
      storage,
    })

    await nextLaunch.diagnostics.handleFirstRender()

    expect(server.requests[1]!.body).toBe(server.requests[0]!.body)
  })

  it('does not add a repeat to an error that was already sent', async () => {
    const server = await startHttpServer(createHandler(503, ''))
    const { diagnostics, readEvents } = await createEnabledDiagnostics({
      endpoint: server.url,
    })
    diagnostics.recordError('failed')
    await diagnostics.handleFirstRender()

    diagnostics.recordError('failed')

    expect(await readEvents()).toMatchObject([
      { name: 'error', repeatCount: 1 },
      { name: 'app_launched' },
      { name: 'error', repeatCount: 1 },
    ])
  })
})

describe('during a request', () => {
  it('keeps a newly recorded event', async () => {
    const { upload, request, response, ...harness } = await startUpload()
    harness.trackEvents(1)
    await flushPromises()

    acknowledgeBatch(request, response)
    await upload

    expect(getSequences(await harness.readEvents())).toEqual([3])
  })

  it('keeps the events of a queue that replaced a corrupt one', async () => {
    const { upload, request, response, ...harness } = await startUpload()
    harness.getDatabase().failStatements(/^INSERT/, CORRUPTION_ERROR)
    harness.trackEvents(1)
    await flushPromises()

    acknowledgeBatch(request, response)
    await upload

    expect(getSequences(await harness.readEvents())).toEqual([1])
  })

  it('aborts the upload when diagnostics are disabled', async () => {
    const { diagnostics, storage, upload, response } = await startUpload(100)
    const disconnection = once(response, 'close')

    await diagnostics.disable()
    await Promise.all([upload, disconnection])

    expect(fetchSpy).toHaveBeenCalledTimes(1)
    expect(storage.diagnosticsDatabase).toBeNull()
  })
})
