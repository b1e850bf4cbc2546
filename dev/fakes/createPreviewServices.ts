import { fetchHeaders } from '@/services/fetchHeaders'
import type { Services } from '@/services/services'
import { audioSession } from './audioSession'
import { createFileSystem } from './fileSystem'
import { microphonePermission } from './microphonePermission'
import { createRecorder } from './recorder'
import type { PreviewStorage } from './storage'
import { VideoView } from './VideoView'
import { VoiceNoteView } from './VoiceNoteView'

export function createPreviewServices(storage: PreviewStorage): Services {
  return {
    openNotesDatabase: storage.openNotesDatabase,
    keyValueStorage: storage.keyValueStorage,
    fileSystem: createFileSystem(storage.fileStore),
    fetchHeaders,
    audioSession,
    recorder: createRecorder(storage.fileStore),
    microphonePermission,
    VideoView,
    VoiceNoteView,
    triggerHaptic: () => {},
    hideSplash: async () => {},
  }
}
