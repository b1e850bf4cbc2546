import type { ComponentType } from 'react'
import type {
  AudioSession,
  MicrophonePermission,
  Recorder,
  VoiceNoteViewProps,
} from './audio'
import type { DiagnosticsServices } from './diagnostics'
import type { ResponseHeaders } from './fetchHeaders'
import type { PickedFile } from './filePicker'
import type { FileSystem, KeyValueStorage, SqlDatabase } from './storage'
import type { VideoViewProps } from './video'
import type { WebViewProps } from './webView'

/** Everything that the app needs from the platform. Each entry point passes its own implementation to `App`. */
export type Services = DiagnosticsServices & {
  openNotesDatabase: () => SqlDatabase
  keyValueStorage: KeyValueStorage
  fileSystem: FileSystem
  /** Call once. `listener` receives the current state and then every change. */
  addConnectionListener: (listener: (isOnline: boolean) => void) => void
  fetchHeaders: (url: string) => Promise<ResponseHeaders>
  audioSession: AudioSession
  recorder: Recorder
  microphonePermission: MicrophonePermission
  VideoView: ComponentType<VideoViewProps>
  WebView: ComponentType<WebViewProps>
  VoiceNoteView: ComponentType<VoiceNoteViewProps>
  /** Opens the system share sheet. Dismissing it is not an error. */
  shareText: (text: string) => Promise<void>
  /** Opens the system picker for an MP3 or MP4 file. Resolves with null when the user cancels. */
  pickMediaFile: () => Promise<PickedFile | null>
  triggerHaptic: () => void
  hideSplash: () => Promise<void>
}
