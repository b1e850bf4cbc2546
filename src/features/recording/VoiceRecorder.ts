import { Mutex } from 'async-mutex'
import { createStore } from 'zustand'
import type { AudioFocus } from '@/features/audioFocus/AudioFocus'
import type { CoreDependencies } from '@/features/runtime/runtime'
import type { MicrophoneStatus, RecorderProgress } from '@/services/audio'
import { convertAmplitudeToLevel, resampleLevels } from './levels'
import { getSegmentDirectory, isDiskFull } from './recordingFiles'

export const MAX_RECORDING_SEC = 600
const STORED_LEVEL_COUNT = 64
const SILENCE_WARNING_SEC = 3

export type RecorderFailure = 'diskFull' | 'recorderFailed'
export type StopReason = 'user' | 'timeLimit' | 'interrupted' | RecorderFailure

type VoiceRecorderState = {
  microphoneStatus: MicrophoneStatus
  /** True from before the recording profile applies until after it is removed. */
  isMicrophoneOpen: boolean
  elapsedSec: number
  /** One value for each progress event of the current recording. */
  levels: number[]
  /** False while every sample of the current recording is zero. */
  hasSignal: boolean
}

/** Android delivers zeros while the microphone is toggled off or another app holds it. */
export function isInputSilenced(state: VoiceRecorderState): boolean {
  return !state.hasSignal && state.elapsedSec >= SILENCE_WARNING_SEC
}

/** Owns the microphone: its permission, its audio focus and the order of its native calls. */
export class VoiceRecorder {
  readonly store = createStore<VoiceRecorderState>(() => ({
    microphoneStatus: 'undetermined',
    isMicrophoneOpen: false,
    elapsedSec: 0,
    levels: [],
    hasSignal: false,
  }))
  private readonly mutex = new Mutex()
  /** Android reports a denial only in reply to a request. */
  private wasRequestDenied = false

  constructor(
    private readonly core: CoreDependencies,
    private readonly audioFocus: AudioFocus
  ) {}

  async refreshPermission(): Promise<void> {
    try {
      const status = await this.core.services.microphonePermission.getStatus()
      const isDenied = status === 'undetermined' && this.wasRequestDenied
      this.store.setState({ microphoneStatus: isDenied ? 'denied' : status })
    } catch (error) {
      this.core.diagnostics.recordError(error)
    }
  }

  async requestPermission(): Promise<boolean> {
    const previousStatus = this.store.getState().microphoneStatus
    const microphoneStatus =
      await this.core.services.microphonePermission.request()
    const isGranted = microphoneStatus === 'granted'
    if (microphoneStatus !== previousStatus) {
      this.core.diagnostics.track('microphone_permission_answered', {
        isGranted,
      })
    }
    this.wasRequestDenied = !isGranted
    this.store.setState({ microphoneStatus })
    return isGranted
  }

  openSystemSettings(): void {
    // The user may choose "Ask every time", which also reads as `undetermined`.
    this.wasRequestDenied = false
    this.core.services.microphonePermission
      .openSystemSettings()
      .catch(this.core.diagnostics.recordError)
  }

  /**
   * `onStopRequest` reports each reason to end the recording. The caller then calls `stop`.
   * Resolves with false when an interruption arrives before the microphone opens.
   */
  start(
    snapId: string,
    onStopRequest: (reason: StopReason) => void
  ): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      if (this.store.getState().isMicrophoneOpen) {
        throw new Error(`Cannot record snap ${snapId} during another recording`)
      }
      this.store.setState({
        isMicrophoneOpen: true,
        elapsedSec: 0,
        levels: [],
        hasSignal: false,
      })
      try {
        await this.audioFocus.acquire('recording', () =>
          onStopRequest('interrupted')
        )
        if (!this.audioFocus.isHeldBy('recording')) {
          await this.releaseMicrophone()
          return false
        }
        await this.core.services.recorder.start({
          segmentDirectory: getSegmentDirectory(snapId),
          onProgress: (progress) => {
            this.handleProgress(progress)
            // Android runs no timers while the screen is locked, but audio callbacks continue.
            if (progress.elapsedSec >= MAX_RECORDING_SEC)
              onStopRequest('timeLimit')
          },
          onError: (error) => this.classifyError(error).then(onStopRequest),
          onStopRequest: () => onStopRequest('user'),
        })
        return true
      } catch (error) {
        await this.releaseMicrophone()
        throw error
      }
    })
  }

  /** Releases the microphone, and resolves with the waveform to store and the cause of a failed stop. */
  stop(): Promise<{ levels: number[]; failure: RecorderFailure | null }> {
    return this.mutex.runExclusive(async () => {
      const failure = await this.core.services.recorder.stop().then(
        () => null,
        (error) => this.classifyError(error)
      )
      await this.releaseMicrophone()
      const levels = resampleLevels(
        this.store.getState().levels,
        STORED_LEVEL_COUNT
      )
      return { levels, failure }
    })
  }

  /** Records `error` and resolves with the cause to show. */
  async classifyError(error: unknown): Promise<RecorderFailure> {
    this.core.diagnostics.recordError(error)
    return (await isDiskFull(this.core.services, error))
      ? 'diskFull'
      : 'recorderFailed'
  }

  private handleProgress({ elapsedSec, amplitude }: RecorderProgress): void {
    this.store.setState(({ levels, hasSignal }) => ({
      elapsedSec,
      hasSignal: hasSignal || amplitude > 0,
      levels: [...levels, convertAmplitudeToLevel(amplitude)],
    }))
  }

  private async releaseMicrophone(): Promise<void> {
    await this.audioFocus.release('recording')
    this.store.setState({ isMicrophoneOpen: false })
  }
}
