import { fetchHeaders } from '@/services/fetchHeaders'
import type { Services } from '@/services/services'
import type { SqlDatabase } from '@/services/storage'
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

/** Runs each statement in a later task. op-sqlite uses its own thread, so a statement never extends its caller's task. */
function deferStatements(database: SqlDatabase): SqlDatabase {
  return {
    ...database,
    async execute(sql, params) {
      await new Promise((resolve) => setTimeout(resolve))
      return database.execute(sql, params)
    },
  }
}

export function createPreviewServices(storage: PreviewStorage): Services {
  return {
    ...diagnosticsServices,
    openNotesDatabase: () => deferStatements(storage.openNotesDatabase()),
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
