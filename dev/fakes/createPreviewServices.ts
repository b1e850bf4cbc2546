import { fetchHeaders } from '@/services/fetchHeaders'
import type { Services } from '@/services/services'
import { audioSession } from './audioSession'
import { diagnosticsServices } from './diagnostics'
import { createFileSystem } from './fileSystem'
import { microphonePermission } from './microphonePermission'
import { pickMediaFile } from './pickMediaFile'
import { createRecorder } from './recorder'
import { shareText } from './shareText'
import type { PreviewStorage } from './storage'
import { VideoView } from './VideoView'
import { VoiceNoteView } from './VoiceNoteView'
import { WebView } from './webView/WebView'

export function createPreviewServices(storage: PreviewStorage): Services {
  return {
    ...diagnosticsServices,
    openNotesDatabase: storage.openNotesDatabase,
    keyValueStorage: storage.keyValueStorage,
    fileSystem: createFileSystem(storage.fileStore),
    addConnectionListener(listener) {
      // The samples are on localhost, which works even when `navigator.onLine` starts false.
      listener(true)
      addEventListener('online', () => listener(true))
      addEventListener('offline', () => listener(false))
    },
    fetchHeaders,
    audioSession,
    recorder: createRecorder(storage.fileStore),
    microphonePermission,
    VideoView,
    VoiceNoteView,
    WebView,
    shareText,
    pickMediaFile: () => pickMediaFile(storage.fileStore),
    triggerHaptic: () => {},
    hideSplash: async () => {},
  }
}
