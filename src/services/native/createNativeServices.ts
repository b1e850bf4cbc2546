import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { Share } from 'react-native'
import BootSplash from 'react-native-bootsplash'
import HapticFeedback from 'react-native-haptic-feedback'
import { DIAGNOSTICS_ENDPOINT } from '@/config'
import { fetchHeaders } from '../fetchHeaders'
import type { Services } from '../services'
import { addConnectionListener } from './addConnectionListener'
import { addUncaughtErrorListener } from './addUncaughtErrorListener'
import { audioSession } from './audioSession'
import { diagnosticsStorage } from './diagnosticsStorage'
import { fileSystem } from './fileSystem'
import { getAppInfo } from './getAppInfo'
import { microphonePermission } from './microphonePermission'
import { pickMediaFile } from './pickMediaFile'
import { createRecorder } from './recorder'
import { openSqlDatabase } from './sqlDatabase'
import { VideoView } from './VideoView'
import { VoiceNoteView } from './VoiceNoteView'
import { WebView } from './WebView'

export function createNativeServices(): Services {
  return {
    openNotesDatabase: () => openSqlDatabase('notes.sqlite'),
    keyValueStorage: createAsyncStorage('hearmark'),
    fileSystem,
    addConnectionListener,
    fetchHeaders,
    audioSession,
    recorder: createRecorder(),
    microphonePermission,
    VideoView,
    VoiceNoteView,
    WebView,
    appInfo: getAppInfo(),
    diagnosticsEndpoint: DIAGNOSTICS_ENDPOINT,
    diagnosticsStorage,
    addUncaughtErrorListener,
    async shareText(message) {
      await Share.share({ message })
    },
    pickMediaFile,
    triggerHaptic: () => HapticFeedback.trigger('impactMedium'),
    hideSplash: () => BootSplash.hide({ fade: true }),
  }
}
