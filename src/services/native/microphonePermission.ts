import { Platform } from 'react-native'
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type PermissionStatus,
} from 'react-native-permissions'
import type { MicrophonePermission, MicrophoneStatus } from '../audio'

const MICROPHONE_PERMISSION =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.MICROPHONE
    : PERMISSIONS.ANDROID.RECORD_AUDIO

const STATUS_BY_CHECK_RESULT: Record<PermissionStatus, MicrophoneStatus> = {
  granted: 'granted',
  limited: 'granted',
  // The library's `denied` means that a request may still prompt.
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
}

export const microphonePermission: MicrophonePermission = {
  async getStatus() {
    return STATUS_BY_CHECK_RESULT[await check(MICROPHONE_PERMISSION)]
  },

  async request() {
    const result = await request(MICROPHONE_PERMISSION)
    return result === 'granted' ? 'granted' : 'denied'
  },

  openSystemSettings: () => openSettings('application'),
}
