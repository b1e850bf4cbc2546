import { Mutex } from 'async-mutex'
import type { Diagnostics } from '@/features/diagnostics/diagnostics'
import type { AudioSession } from '@/services/audio'

type AudioClient = 'media' | 'recording' | 'voiceNote'
export type FocusLossReason = 'interrupted' | 'preempted'
type FocusLossListener = (reason: FocusLossReason) => void

/** The clients that lose focus when the key acquires it. Media and recording share it. */
const PREEMPTED_CLIENTS: Record<AudioClient, AudioClient[]> = {
  media: ['voiceNote'],
  recording: ['voiceNote'],
  voiceNote: ['media', 'voiceNote'],
}

/** Decides which clients may use audio concurrently, and applies the matching profile to the session. */
export class AudioFocus {
  private readonly holders = new Map<AudioClient, FocusLossListener>()
  private readonly mutex = new Mutex()
  private onResume: (() => void) | null = null
  private pausePage: (() => void) | null = null

  constructor(
    private readonly session: AudioSession,
    private readonly diagnostics: Diagnostics
  ) {
    session.addInterruptionListener((interruption) => {
      // The session is not deactivated on `began`, because neither platform would then emit `ended`.
      if (interruption.phase === 'began')
        this.revoke([...this.holders.keys()], 'interrupted')
      else this.handleInterruptionEnd(interruption.shouldResume)
    })
  }

  /** Resolves when `client` may start. Rejects when the system refuses, as it does during a call. */
  async acquire(client: AudioClient, onLoss: FocusLossListener): Promise<void> {
    this.onResume = null
    if (client !== 'recording') this.pausePage?.()
    this.revoke(PREEMPTED_CLIENTS[client], 'preempted')
    this.holders.set(client, onLoss)
    try {
      await this.updateSession()
    } catch (error) {
      await this.release(client)
      throw error
    }
  }

  /** Does nothing for a client that has lost focus, so an interrupted session is not reactivated. */
  async release(client: AudioClient): Promise<void> {
    if (!this.holders.delete(client)) return
    await this.updateSession().catch(this.diagnostics.recordError)
  }

  /**
   * Leaves audio focus to Browser's page until the returned function is called.
   * A recording mixes with the page, and any other client calls `pausePage`.
   */
  attachPage(pausePage: () => void): () => void {
    this.pausePage = pausePage
    void this.release('media')
    return () => {
      if (this.pausePage === pausePage) this.pausePage = null
    }
  }

  isHeldBy(client: AudioClient): boolean {
    return this.holders.has(client)
  }

  /**
   * Calls `onResume` when the current interruption ends and the system allows playback to resume.
   * `acquire` cancels it, because an interruption by another media app never ends.
   */
  scheduleResume(onResume: () => void): void {
    this.onResume = onResume
  }

  private handleInterruptionEnd(shouldResume: boolean): void {
    if (shouldResume) this.onResume?.()
    this.onResume = null
    // Android has returned audio focus to the app, even when no client needs it.
    if (this.holders.size === 0)
      this.updateSession().catch(this.diagnostics.recordError)
  }

  private revoke(clients: AudioClient[], reason: FocusLossReason): void {
    for (const client of clients) {
      const onLoss = this.holders.get(client)
      this.holders.delete(client)
      onLoss?.(reason)
    }
  }

  private updateSession(): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.holders.size === 0
        ? this.session.deactivate()
        : this.session.activate({
            isRecording: this.holders.has('recording'),
            mixesWithPage:
              this.pausePage !== null && !this.holders.has('media'),
          })
    )
  }
}
