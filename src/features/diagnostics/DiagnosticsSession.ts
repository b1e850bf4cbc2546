import type { Mutex } from 'async-mutex'
import type { DiagnosticsServices } from '@/services/diagnostics'
import {
  EventQueue,
  MAX_QUEUE_LENGTH,
  type DiagnosticsEvent,
  type PendingEvent,
  type QueuedEvent,
} from './EventQueue'
import { postBatch } from './postBatch'
import { serializeBatch } from './serializeBatch'

const MAX_BATCH_LENGTH = 50
const CORRUPTION_PATTERN = /malformed|not a database|unsupported file format/

export type QueueSnapshot = { installId: string; events: QueuedEvent[] }

/** Everything that exists only with consent: one install id, its queue, its pending writes and its upload. */
export class DiagnosticsSession {
  private readonly pendingEvents: PendingEvent[] = []
  private readonly abortController = new AbortController()
  private queue: EventQueue | null = null

  /** `mutex` orders the storage access of consecutive sessions. */
  constructor(
    private readonly services: DiagnosticsServices,
    private readonly mutex: Mutex
  ) {}

  /** Buffers `event` in memory until the next flush. */
  addEvent(event: DiagnosticsEvent): void {
    const repeatedError = event.name === 'error' && this.findPendingEvent(event)
    if (repeatedError) repeatedError.repeatCount++
    else this.pendingEvents.push({ event, timeMs: Date.now(), repeatCount: 1 })
    if (this.pendingEvents.length > MAX_QUEUE_LENGTH) this.pendingEvents.shift()
  }

  /** Writes the buffered events. After a failure they stay buffered for the next flush. */
  flushEvents(): Promise<void> {
    return this.withQueue(async (queue) => {
      let pendingEvent: PendingEvent | undefined
      // An event leaves the buffer before its write, so `flushEventsSync` cannot write it twice.
      while ((pendingEvent = this.pendingEvents.shift())) {
        try {
          await queue.append(pendingEvent)
        } catch (error) {
          this.pendingEvents.unshift(pendingEvent)
          throw error
        }
      }
    })
  }

  /** For a fatal error, after which no promise settles. */
  flushEventsSync(): void {
    const { queue } = this
    if (queue)
      this.pendingEvents
        .splice(0)
        .forEach((pendingEvent) => queue.appendSync(pendingEvent))
  }

  readSnapshot(): Promise<QueueSnapshot> {
    return this.withQueue(async (queue) => ({
      installId: await queue.readInstallId(),
      events: await queue.listEvents(),
    }))
  }

  /** Posts one batch at a time. It rejects at the first batch that is not acknowledged, whose rows stay. */
  async uploadEvents(endpoint: string): Promise<void> {
    const { signal } = this.abortController
    const { appInfo } = this.services

    // The bound keeps an error loop from causing endless requests.
    for (
      let batchIndex = 0;
      batchIndex < MAX_QUEUE_LENGTH / MAX_BATCH_LENGTH;
      batchIndex++
    ) {
      const batch = await this.withQueue(async (queue) => ({
        appInfo,
        installId: await queue.readInstallId(),
        events: await queue.claimBatch(MAX_BATCH_LENGTH),
      }))
      const lastSequence = batch.events.at(-1)?.sequence
      if (lastSequence === undefined || signal.aborted) return

      const acknowledgedSequence = await postBatch(
        endpoint,
        serializeBatch(batch),
        signal
      )
      if (acknowledgedSequence !== lastSequence) {
        throw new Error(
          `acknowledgedSequence must be ${lastSequence}, received ${acknowledgedSequence}`
        )
      }
      await this.withQueue(async (queue) => {
        // A queue that replaced a corrupt one during the request has reused the sequence numbers.
        if ((await queue.readInstallId()) === batch.installId)
          await queue.deleteThrough(lastSequence)
      })
    }
  }

  /** Aborts the upload and drops the buffered events at once, then closes the queue. */
  close(): Promise<void> {
    this.abortController.abort()
    this.pendingEvents.length = 0
    return this.mutex.runExclusive(() => this.closeQueue())
  }

  private findPendingEvent({
    name,
    props,
  }: DiagnosticsEvent): PendingEvent | undefined {
    const propsJson = JSON.stringify(props)
    return this.pendingEvents.find(
      ({ event }) =>
        event.name === name && JSON.stringify(event.props) === propsJson
    )
  }

  /** Replaces a corrupt queue and retries `operation` once. Any other failure, such as a full disk, keeps the stored events. */
  private withQueue<Result>(
    operation: (queue: EventQueue) => Promise<Result>
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      if (this.abortController.signal.aborted)
        throw new Error('The diagnostics session is closed')
      try {
        return await operation(this.queue ?? (await this.openQueue()))
      } catch (error) {
        if (!CORRUPTION_PATTERN.test(String(error))) throw error
        this.closeQueue()
        await this.services.diagnosticsStorage.deleteDatabase()
        return operation(await this.openQueue())
      }
    })
  }

  private async openQueue(): Promise<EventQueue> {
    const { diagnosticsStorage, appInfo } = this.services
    const queue = new EventQueue(
      await diagnosticsStorage.openDatabase(),
      appInfo
    )
    // Assigned before initialization, so a fatal error during launch reaches the tables of the previous launch.
    this.queue = queue
    try {
      await queue.initializeDatabase()
      return queue
    } catch (error) {
      this.closeQueue()
      throw error
    }
  }

  private closeQueue(): void {
    this.queue?.close()
    this.queue = null
  }
}
