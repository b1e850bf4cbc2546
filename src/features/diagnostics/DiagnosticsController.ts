import { Mutex } from 'async-mutex'
import { createStore } from 'zustand'
import type { DiagnosticsServices } from '@/services/diagnostics'
import { createErrorEvent, type ErrorOrigin } from './createErrorEvent'
import { createUsageEvent } from './createUsageEvent'
import type { Diagnostics } from './diagnostics'
import { DiagnosticsSession, type QueueSnapshot } from './DiagnosticsSession'

/** A diagnostics fault must not affect the app, and recording it would fail in the same way. */
function ignoreFault(): void {}

/** Applies the user's consent to every diagnostics call. It starts disabled. */
export class DiagnosticsController implements Diagnostics {
  /** `revision` changes whenever the queue may have changed. */
  readonly store = createStore(() => ({ revision: 0 }))
  private readonly mutex = new Mutex()
  private session: DiagnosticsSession | null = null
  private isFlushScheduled = false
  private hasRendered = false

  constructor(private readonly services: DiagnosticsServices) {
    services.addUncaughtErrorListener((error, origin) =>
      this.recordErrorWithOrigin(error, origin)
    )
  }

  readonly track: Diagnostics['track'] = (name, props) => {
    if (!this.session) return
    try {
      const event = createUsageEvent(name, props)
      if (event) this.session.addEvent(event)
      this.scheduleFlush()
    } catch {
      ignoreFault()
    }
  }

  readonly recordError = (error: unknown): void =>
    this.recordErrorWithOrigin(error, 'handled')

  recordErrorWithOrigin(error: unknown, origin: ErrorOrigin): void {
    if (!this.session) return
    try {
      this.session.addEvent(createErrorEvent(error, origin))
      if (origin === 'fatal') this.session.flushEventsSync()
      this.scheduleFlush()
    } catch {
      ignoreFault()
    }
  }

  /** Starts recording, and resolves when the queue is open. It continues a stored queue, or creates one with a new id. */
  async enable(): Promise<void> {
    this.session ??= new DiagnosticsSession(this.services, this.mutex)
    await this.flushEvents()
  }

  /** Stops recording and uploading at once, then deletes the queue and the id. Rejects when they cannot be deleted. */
  async disable(): Promise<void> {
    this.session?.close().catch(ignoreFault)
    this.session = null
    this.notifyChange()
    await this.mutex.runExclusive(() =>
      this.services.diagnosticsStorage.deleteDatabase()
    )
  }

  /** Records the launch, then uploads. Only the first call of a process has an effect. */
  async handleFirstRender(): Promise<void> {
    if (this.hasRendered) return
    this.hasRendered = true
    const { appInfo, diagnosticsEndpoint } = this.services
    this.track('app_launched', { startupMs: Date.now() - appInfo.launchTimeMs })

    if (diagnosticsEndpoint === null) return
    await this.flushEvents()
    await this.session?.uploadEvents(diagnosticsEndpoint).catch(ignoreFault)
    this.notifyChange()
  }

  /** Resolves with null while disabled. */
  async readSnapshot(): Promise<QueueSnapshot | null> {
    return this.session && this.session.readSnapshot()
  }

  /** At most one flush waits for the storage, however long the storage takes. */
  private scheduleFlush(): void {
    if (this.isFlushScheduled) return
    this.isFlushScheduled = true
    void this.mutex.waitForUnlock().then(() => {
      this.isFlushScheduled = false
      return this.flushEvents()
    })
  }

  private async flushEvents(): Promise<void> {
    await this.session?.flushEvents().catch(ignoreFault)
    this.notifyChange()
  }

  private notifyChange(): void {
    this.store.setState(({ revision }) => ({ revision: revision + 1 }))
  }
}
