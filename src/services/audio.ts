import type { Ref } from 'react'

export type AudioProfile = {
  isRecording: boolean
  /** True while Browser is open, so that activation does not pause the page's media. */
  mixesWithPage: boolean
}

export type AudioInterruption =
  { phase: 'began' } | { phase: 'ended'; shouldResume: boolean }

/** The iOS audio session and Android audio focus. */
export interface AudioSession {
  /** Applies `profile`, requests audio focus and activates the session. Rejects during a call. */
  activate(profile: AudioProfile): Promise<void>
  /** Abandons audio focus and deactivates the session. On iOS this stops the app's playback and recording. */
  deactivate(): Promise<void>
  /** Returns a function that removes `listener`. */
  addInterruptionListener(
    listener: (interruption: AudioInterruption) => void
  ): () => void
}

export type RecorderProgress = {
  elapsedSec: number
  /** The root mean square of the latest samples, in [0, 1]. */
  amplitude: number
}

export type RecorderOptions = {
  /** Receives the segment files, whose names sort in recording order. Created when missing. */
  segmentDirectory: string
  /** Called about 10 times a second from the audio callback, also while the screen is locked. */
  onProgress: (progress: RecorderProgress) => void
  onError: (error: Error) => void
  /** Called when the user taps the action of Android's recording notification. */
  onStopRequest: () => void
}

/** The microphone. Paths are relative to the document directory. The caller serializes calls. */
export interface Recorder {
  /** A rejected call leaves the microphone released. */
  start(options: RecorderOptions): Promise<void>
  /** Closes the last segment. Releases the microphone even when it rejects. */
  stop(): Promise<void>
  /** Writes one or more segments to `outputPath` and keeps the inputs. Rejects when a segment is unreadable. */
  joinSegments(segmentPaths: string[], outputPath: string): Promise<void>
  /** Rejects when the file is missing or unreadable. */
  getDurationSec(path: string): Promise<number>
}

export type MicrophoneStatus = 'granted' | 'denied' | 'undetermined'

export interface MicrophonePermission {
  /** Never prompts. Android cannot distinguish a refusal here and reports `undetermined`. */
  getStatus(): Promise<MicrophoneStatus>
  request(): Promise<'granted' | 'denied'>
  openSystemSettings(): Promise<void>
}

export type VoiceNoteViewHandle = {
  /** Has no effect until playback starts. Before that, change `startPositionSec`. */
  seek(positionSec: number): void
}

/** Props of an invisible component that plays one audio file while it is mounted. To play another file, remount it. */
export type VoiceNoteViewProps = {
  ref?: Ref<VoiceNoteViewHandle>
  uri: string
  /** Read once, when playback starts. */
  startPositionSec: number
  onProgress: (positionSec: number) => void
  onEnd: () => void
  /** Called when the file is missing or unreadable. */
  onError: (error: unknown) => void
}
