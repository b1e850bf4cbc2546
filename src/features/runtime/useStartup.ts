import { useEffect, useLayoutEffect } from 'react'
import { createStore, useStore } from 'zustand'
import { DiagnosticsController } from '@/features/diagnostics/DiagnosticsController'
import type { Services } from '@/services/services'
import { createRuntime, type Runtime } from './runtime'

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; error: unknown }

/** Creates the runtime. Diagnostics come first, so that they can record a failed start. */
class Startup {
  readonly store = createStore<StartupState>(() => ({ status: 'loading' }))
  readonly diagnostics: DiagnosticsController

  constructor(private readonly services: Services) {
    this.diagnostics = new DiagnosticsController(services)
    void this.loadRuntime()
  }

  readonly loadRuntime = async (): Promise<void> => {
    this.store.setState({ status: 'loading' })
    try {
      this.store.setState({
        status: 'ready',
        runtime: await createRuntime(this.services, this.diagnostics),
      })
    } catch (error) {
      this.diagnostics.recordError(error)
      this.store.setState({ status: 'failed', error })
    }
  }
}

/** Android mounts the app again when it recreates the activity, and the process must keep one runtime. */
const startups = new WeakMap<Services, Startup>()

function getStartup(services: Services): Startup {
  const startup = startups.get(services) ?? new Startup(services)
  startups.set(services, startup)
  return startup
}

/** Starts the app, and hides the splash when it is ready or has failed. */
export function useStartup(
  services: Services
): Pick<Startup, 'diagnostics' | 'loadRuntime'> & { state: StartupState } {
  const { store, diagnostics, loadRuntime } = getStartup(services)
  const state = useStore(store)
  const isLoading = state.status === 'loading'

  // It also runs after a failed start or a render error, so an app that never reaches Home still uploads.
  // As a layout effect, it records the launch before the first screen view.
  useLayoutEffect(() => {
    if (!isLoading) void diagnostics.handleFirstRender()
  }, [diagnostics, isLoading])

  useEffect(() => {
    if (!isLoading) services.hideSplash().catch(diagnostics.recordError)
  }, [diagnostics, isLoading, services])

  return { state, diagnostics, loadRuntime }
}
