import type { Diagnostics } from '@/features/diagnostics/diagnostics'
import type {
  DiagnosticsServices,
  UncaughtErrorListener,
} from '@/services/diagnostics'
import { createFakeDatabase, type FakeDatabase } from './database'

/** `diagnosticsDatabase` is null while no queue file exists. */
export function createFakeDiagnosticsServices(
  storage: { diagnosticsDatabase: FakeDatabase | null } = {
    diagnosticsDatabase: null,
  }
) {
  return {
    appInfo: {
      version: '1.0.0',
      build: '1',
      platform: 'ios',
      osMajorVersion: 26,
      launchTimeMs: Date.now(),
    },
    diagnosticsEndpoint: null as string | null,
    diagnosticsStorage: {
      openDatabase: jest.fn(
        async () => (storage.diagnosticsDatabase ??= await createFakeDatabase())
      ),
      deleteDatabase: jest.fn(async () => {
        storage.diagnosticsDatabase = null
      }),
    },
    addUncaughtErrorListener: jest.fn<void, [UncaughtErrorListener]>(),
  } satisfies DiagnosticsServices
}

export function createFakeDiagnostics() {
  return { track: jest.fn(), recordError: jest.fn() } satisfies Diagnostics
}

/** Replaces `fetch` with an endpoint that answers 503 until `acknowledgeBatches`, so the queue keeps its rows. */
export function createFakeEndpoint() {
  const requestBodies: string[] = []
  let isAcknowledging = false
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (_url, request) => {
    const body = String(request?.body)
    requestBodies.push(body)
    if (!isAcknowledging) return new Response(null, { status: 503 })
    const acknowledgedSequence = JSON.parse(body).events.at(-1).sequence
    return new Response(JSON.stringify({ acknowledgedSequence }))
  })
  return {
    url: 'https://diagnostics.invalid/events',
    requestBodies,
    acknowledgeBatches() {
      isAcknowledging = true
    },
  }
}
