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

/** Decides which parts of the app may use audio together, and keeps the session's profile in step. */
export class AudioFocus {
  private readonly holders = new Map<AudioClient, FocusLossListener>()
  private readonly mutex = new Mutex()

  constructor(
    private readonly session: AudioSession,
    private readonly diagnostics: Diagnostics
  ) {
    session.addInterruptionListener(({ phase }) => {
      if (phase === 'began')
        this.revoke([...this.holders.keys()], 'interrupted')
    })
  }

  /** Resolves when `client` may start. Rejects when the system refuses, as it does during a call. */
  async acquire(client: AudioClient, onLoss: FocusLossListener): Promise<void> {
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

  isHeldBy(client: AudioClient): boolean {
    return this.holders.has(client)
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
            mixesWithPage: false,
          })
    )
  }
}
