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
