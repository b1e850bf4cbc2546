import type { PrefsController } from '@/features/prefs/prefs'
import type { DiagnosticsController } from './DiagnosticsController'

/** Synchronizes diagnostics with the stored consent. They are enabled only while `diagnosticsEnabled` is true. */
export class ConsentController {
  /** The latest answer, which overrides a call that is still waiting for storage. */
  private hasRefused = false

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
  async setIsEnabled(isEnabled: boolean): Promise<void> {
    this.hasRefused = !isEnabled
    const deletion = this.diagnostics.disable()
    // A refusal is stored even when the deletion fails or never settles. The next launch then retries it.
    if (isEnabled) await deletion
    await Promise.all([
      deletion,
      this.prefs.update({
        diagnosticsEnabled: !this.hasRefused,
        hasAnsweredConsent: true,
      }),
    ])
    this.enableIfAllowed()
  }

  /** Deletes every event and replaces the install id. */
  deleteEvents(): Promise<void> {
    return this.diagnostics.disable().finally(() => this.enableIfAllowed())
  }

  private enableIfAllowed(): void {
    const { diagnosticsEnabled } = this.prefs.store.getState()
    if (diagnosticsEnabled && !this.hasRefused) void this.diagnostics.enable()
  }
}
