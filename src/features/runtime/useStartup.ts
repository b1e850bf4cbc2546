import { useEffect, useState } from 'react'
import { consoleDiagnostics } from '@/features/diagnostics/diagnostics'
import type { Services } from '@/services/services'
import { createRuntime, type Runtime } from './runtime'

type StartupResult = { runtime: Runtime } | { error: unknown }

/** Creates the runtime, then hides the splash. `result` is null until then. */
export function useStartup(services: Services): {
  result: StartupResult | null
  retry: () => void
} {
  const [result, setResult] = useState<StartupResult | null>(null)

  useEffect(() => {
    if (result) {
      services.hideSplash().catch(consoleDiagnostics.recordError)
      return
    }
    createRuntime(services, consoleDiagnostics).then(
      (runtime) => setResult({ runtime }),
      (error) => setResult({ error })
    )
  }, [result, services])

  return { result, retry: () => setResult(null) }
}
