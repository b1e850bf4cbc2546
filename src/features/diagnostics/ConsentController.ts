import { Mutex } from 'async-mutex'
import type { PrefsController } from '@/features/prefs/prefs'
import type { DiagnosticsController } from './DiagnosticsController'

/** Keeps diagnostics in step with the stored consent. They are never enabled unless the prefs say so. */
export class ConsentController {
  private readonly mutex = new Mutex()

  constructor(
    private readonly diagnostics: DiagnosticsController,
    private readonly prefs: PrefsController
  ) {}

  /** Without consent, this removes a queue that an interrupted deletion left. */
  applyStoredConsent(): Promise<void> {
    const { diagnosticsEnabled } = this.prefs.store.getState()
    return diagnosticsEnabled
      ? this.diagnostics.enable()
      : this.diagnostics.disable()
  }

  /** Either answer starts by deleting the queue, so an install id never outlasts the consent that created it. */
  setIsEnabled(diagnosticsEnabled: boolean): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const deletion = this.diagnostics.disable()
      // A refusal is stored even when the deletion fails. The next launch then retries it.
      if (diagnosticsEnabled) await deletion
      await Promise.all([
        deletion,
        this.prefs.update({ diagnosticsEnabled, hasAnsweredConsent: true }),
      ])
      if (diagnosticsEnabled) void this.diagnostics.enable()
    })
  }

  /** Deletes every event and replaces the install id. */
  deleteEvents(): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.diagnostics.disable().finally(() => this.applyStoredConsent())
    )
  }
}
