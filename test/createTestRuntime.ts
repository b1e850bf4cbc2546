import { DiagnosticsController } from '@/features/diagnostics/DiagnosticsController'
import { createRuntime } from '@/features/runtime/runtime'
import { createTestDevice, type TestStorage } from './createTestDevice'

/** Creates the app's controllers over fake services, without React. */
export async function createTestRuntime(storage?: TestStorage) {
  const device = await createTestDevice(storage)
  const diagnostics = new DiagnosticsController(device.services)
  return { ...(await createRuntime(device.services, diagnostics)), device }
}
