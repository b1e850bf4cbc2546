import { DiagnosticsController } from '@/features/diagnostics/DiagnosticsController'
import type { QueuedEvent } from '@/features/diagnostics/EventQueue'
import type { FakeDatabase } from './fakes/database'
import { createFakeDiagnosticsServices } from './fakes/diagnostics'
import type { RequestHandler } from './httpServer'

export const CORRUPTION_ERROR = new Error(
  '[op-sqlite] statement execution error: database disk image is malformed'
)

type HarnessOptions = {
  endpoint?: string | null
  /** Passing another harness's `storage` simulates the next launch. */
  storage?: { diagnosticsDatabase: FakeDatabase | null }
}

export const flushPromises = () => jest.advanceTimersByTimeAsync(0)

export const createPendingPromise = () => new Promise<never>(() => {})

/** Creates a disabled controller over real in-memory SQLite. */
export function createDiagnostics({
  endpoint = null,
  storage = { diagnosticsDatabase: null },
}: HarnessOptions = {}) {
  const services = {
    ...createFakeDiagnosticsServices(storage),
    diagnosticsEndpoint: endpoint,
  }
  const diagnostics = new DiagnosticsController(services)
  const [reportUncaughtError] = services.addUncaughtErrorListener.mock.lastCall!
  const getDatabase = () => storage.diagnosticsDatabase!

  async function readSnapshot() {
    await flushPromises()
    return (await diagnostics.readSnapshot())!
  }

  return {
    ...services.diagnosticsStorage,
    appInfo: services.appInfo,
    diagnostics,
    storage,
    reportUncaughtError,
    getDatabase,
    readSnapshot,
    readEvents: async () => (await readSnapshot()).events,
    /** Reads what would survive if the process ended now. */
    readRowsSync: () => getDatabase().executeSync('SELECT * FROM events'),

    trackEvents(eventCount: number) {
      for (let index = 0; index < eventCount; index++)
        diagnostics.track('screen_viewed', { screen: 'Home' })
    },

    /** Keeps the next asynchronous statement in flight until the returned function is called. */
    pauseNextStatement() {
      const database = getDatabase()
      let resumeStatement!: () => void
      const resumption = new Promise<void>((resolve) => {
        resumeStatement = resolve
      })
      jest
        .spyOn(database, 'execute')
        .mockImplementationOnce((sql, params) =>
          resumption.then(() => database.executeSync(sql, params))
        )
      return resumeStatement
    },
  }
}

export async function createEnabledDiagnostics(options?: HarnessOptions) {
  const harness = createDiagnostics(options)
  await harness.diagnostics.enable()
  return harness
}

export function parseEvents(request: { body: string }): QueuedEvent[] {
  return JSON.parse(request.body).events
}

export function getSequences(events: QueuedEvent[]) {
  return events.map((event) => event.sequence)
}

export const acknowledgeBatch: RequestHandler = (request, response) => {
  const acknowledgedSequence = parseEvents(request).at(-1)?.sequence
  response.end(JSON.stringify({ acknowledgedSequence }))
}
