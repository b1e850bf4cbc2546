import type { DiagnosticsServices } from '@/services/diagnostics'
import { version } from '../../package.json'
import { openMemoryDatabase } from './sqlite'

/** Keeps events in memory, so they last until the next reload. */
export const diagnosticsServices: DiagnosticsServices = {
  appInfo: {
    version,
    build: '1',
    platform: 'preview',
    osMajorVersion: 0,
    launchTimeMs: performance.timeOrigin,
  },
  diagnosticsEndpoint: null,
  diagnosticsStorage: {
    openDatabase: async () => openMemoryDatabase(),
    // Closing an in-memory database has already deleted it.
    deleteDatabase: async () => {},
  },
  addUncaughtErrorListener(listener) {
    addEventListener('error', (event) => listener(event.error, 'fatal'))
    addEventListener('unhandledrejection', (event) =>
      listener(event.reason, 'rejection')
    )
  },
}
