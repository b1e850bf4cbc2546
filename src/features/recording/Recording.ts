import { Mutex } from 'async-mutex'
import { createStore } from 'zustand'
import type { EventProps } from '@/features/diagnostics/eventRegistry'
import type { CoreDependencies } from '@/features/runtime/runtime'
import type { VoiceNote } from '@/types/models'
import {
  getSegmentDirectory,
  joinRecording,
  listPlayableSegments,
} from './recordingFiles'
import type { StopReason, VoiceRecorder } from './VoiceRecorder'

/** A shorter recording can end before the encoder writes its first frame. */
const MIN_ENCODED_SEC = 1

type RecordingNotice = Exclude<StopReason, 'user'> | 'tooShort'

type RecordingOutcome = EventProps<'recording_ended'>['outcome']

type RecordingState = {
  /** In `unjoined`, the segments are the only copy of the audio, and `stop` tries to join them again. */
  status:
    | 'idle'
    | 'starting'
    | 'recording'
    | 'stopping'
    | 'unjoined'
    | 'saved'
    | 'discarded'
  /** Why the last recording did not end as the user intended. */
  notice: RecordingNotice | null
}

function isFailure(notice: RecordingNotice | null): boolean {
  return notice === 'diskFull' || notice === 'recorderFailed'
}

/** True from the request to record until the audio is stored or has failed. */
export function isRecordingActive({ status }: RecordingState): boolean {
  return (
    status === 'starting' || status === 'recording' || status === 'stopping'
  )
}

/** The recording state machine of one snap: idle → recording → saved | discarded. Its methods never reject. */
export class Recording {
  readonly store = createStore<RecordingState>(() => ({
    status: 'idle',
    notice: null,
  }))
  private readonly mutex = new Mutex()
  private levels: number[] = []
  /** True when the recorder closed a segment with audio, so finding none is a read failure. */
  private expectsAudio = false

  constructor(
    private readonly core: CoreDependencies,
    private readonly voiceRecorder: VoiceRecorder,
    private readonly snapId: string,
    /** Resolves with true when a row references the voice note. */
    private readonly onRecorded: (voiceNote: VoiceNote) => Promise<boolean>
  ) {}

  get status(): RecordingState['status'] {
    return this.store.getState().status
  }

  get hasFailed(): boolean {
    return isFailure(this.store.getState().notice)
  }

  start(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const previousStatus = this.status
      if (previousStatus !== 'idle' && previousStatus !== 'saved') return
      this.store.setState({ status: 'starting', notice: null })
      try {
        if (!(await this.voiceRecorder.requestPermission())) {
          return this.store.setState({ status: previousStatus })
        }
        // Segments that an earlier editor could not join stay, and are joined with this recording.
        if (previousStatus === 'saved') await this.removeSegments()
        const hasStarted = await this.voiceRecorder.start(
          this.snapId,
          (reason) => this.stop(reason)
        )
        this.store.setState(
          hasStarted
            ? { status: 'recording' }
            : { status: previousStatus, notice: 'interrupted' }
        )
      } catch (error) {
        const notice = await this.voiceRecorder.classifyError(error)
        await this.removeEmptyRecording().catch(
          this.core.diagnostics.recordError
        )
        this.store.setState({ status: previousStatus, notice })
        this.trackEnd('failed', notice, 0)
      }
    })
  }

  /** Ends the recording and passes its audio to `onRecorded`. A repeated call does nothing. */
  stop(reason: StopReason = 'user'): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.status === 'unjoined') await this.joinSegments(null)
      if (this.status !== 'recording') return

      this.store.setState({ status: 'stopping' })
      const { levels, failure } = await this.voiceRecorder.stop()
      this.levels = levels
      const notice =
        reason === 'user' || failure === 'diskFull' ? failure : reason
      const { elapsedSec } = this.voiceRecorder.store.getState()
      this.expectsAudio =
        !failure && !isFailure(notice) && elapsedSec >= MIN_ENCODED_SEC
      this.trackEnd(await this.joinSegments(notice), notice ?? 'user')
    })
  }

  /** Ends the recording and removes its segments. */
  discard(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.status === 'recording') {
        await this.voiceRecorder.stop()
        this.trackEnd('discarded', 'user')
      }
      this.store.setState({ status: 'discarded', notice: null })
      await this.tryRemoveSegments()
    })
  }

  /**
   * Runs `writeNote`, then removes the segments that a failed `onRecorded` left.
   * It holds the mutex throughout, so no join can produce an unwritten voice note in between.
   */
  commitNote(writeNote: () => Promise<boolean>): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      const isWritten = await writeNote()
      if (isWritten && this.status === 'saved') await this.tryRemoveSegments()
      return isWritten
    })
  }

  private async joinSegments(
    notice: RecordingNotice | null
  ): Promise<RecordingOutcome> {
    this.store.setState({ status: 'stopping' })
    try {
      const voiceNote = await joinRecording(
        this.core.services,
        this.snapId,
        this.levels
      )
      if (!voiceNote) {
        if (this.expectsAudio)
          throw new Error(`Cannot read the segment of snap ${this.snapId}`)
        await this.tryRemoveSegments()
        this.store.setState({ status: 'idle', notice: notice ?? 'tooShort' })
        return this.hasFailed ? 'failed' : 'tooShort'
      }
      if (await this.onRecorded(voiceNote)) {
        await this.tryRemoveSegments()
      }
      this.store.setState({ status: 'saved', notice })
      return 'saved'
    } catch (error) {
      const failure = await this.voiceRecorder.classifyError(error)
      this.store.setState({ status: 'unjoined', notice: failure })
      return 'failed'
    }
  }

  private trackEnd(
    outcome: RecordingOutcome,
    stopReason: StopReason,
    durationSec = this.voiceRecorder.store.getState().elapsedSec
  ): void {
    this.core.diagnostics.track('recording_ended', {
      outcome,
      stopReason,
      durationSec,
    })
  }

  /** A failed start leaves an empty segment, which the next launch would report as a recovery. */
  private async removeEmptyRecording(): Promise<void> {
    const paths = await listPlayableSegments(this.core.services, this.snapId)
    if (paths.length === 0) await this.removeSegments()
  }

  /** Records a failure instead of rejecting. `recoverRecordings` handles the remaining segments at the next launch. */
  private tryRemoveSegments(): Promise<void> {
    return this.removeSegments().catch(this.core.diagnostics.recordError)
  }

  private removeSegments(): Promise<void> {
    return this.core.services.fileSystem.remove(
      getSegmentDirectory(this.snapId)
    )
  }
}
