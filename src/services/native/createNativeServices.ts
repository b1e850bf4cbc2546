import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import BootSplash from 'react-native-bootsplash'
import HapticFeedback from 'react-native-haptic-feedback'
import { fetchHeaders } from '../fetchHeaders'
import type { Services } from '../services'
import { audioSession } from './audioSession'
import { fileSystem } from './fileSystem'
import { microphonePermission } from './microphonePermission'
import { createRecorder } from './recorder'
import { openSqlDatabase } from './sqlDatabase'
import { VideoView } from './VideoView'
import { VoiceNoteView } from './VoiceNoteView'

export function createNativeServices(): Services {
  return {
    openNotesDatabase: () => openSqlDatabase('notes.sqlite'),
    keyValueStorage: createAsyncStorage('hearmark'),
    fileSystem,
    fetchHeaders,
    audioSession,
    recorder: createRecorder(),
    microphonePermission,
    VideoView,
    VoiceNoteView,
    triggerHaptic: () => HapticFeedback.trigger('impactMedium'),
    hideSplash: () => BootSplash.hide({ fade: true }),
  }
}
