import type { UncaughtErrorListener } from '../diagnostics'

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean
    onUnhandled: (rejectionId: number, error: unknown) => void
  }): void
}

export function addUncaughtErrorListener(
  listener: UncaughtErrorListener
): void {
  const previousHandler = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error, isFatal ? 'fatal' : 'handled')
    previousHandler(error, isFatal)
  })

  // Hermes has one tracker. In development React Native uses it for LogBox.
  if (__DEV__) return
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => listener(error, 'rejection'),
  })
}
