import {
  AudioManager,
  type IOSOption,
  type SessionOptions,
} from 'react-native-audio-api'
import type { AudioProfile, AudioSession } from '../audio'

/** `AVAudioSessionErrorCodeIsBusy` */
const BUSY_ERROR_CODE = 560030580

function isBusyError(error: unknown): boolean {
  // The library does not export its `SessionActivationError` class.
  const { nativeErrorInfo } = error as {
    nativeErrorInfo?: { nativeCode: number }
  }
  return nativeErrorInfo?.nativeCode === BUSY_ERROR_CODE
}

function getSessionOptions({
  isRecording,
  mixesWithPage,
}: AudioProfile): SessionOptions {
  // Without these options `playAndRecord` moves the output to the earpiece. `playback` rejects them.
  const iosOptions: IOSOption[] = isRecording
    ? ['defaultToSpeaker', 'allowBluetoothA2DP']
    : []
  // A mixable session has no lock-screen controls, so mixing is not the default.
  if (mixesWithPage) iosOptions.push('mixWithOthers')

  return {
    iosCategory: isRecording ? 'playAndRecord' : 'playback',
    iosMode: 'default',
    iosOptions,
  }
}

// On Android, `observeAudioInterruptions` requests or abandons audio focus.
export const audioSession: AudioSession = {
  async activate(profile) {
    AudioManager.setAudioSessionOptions(getSessionOptions(profile))
    AudioManager.observeAudioInterruptions(
      profile.mixesWithPage ? 'gainTransientMayDuck' : 'gain'
    )
    // On Android it rejects when the preceding focus request was refused: see patches/.
    await AudioManager.setAudioSessionActivity(true)
  },

  async deactivate() {
    AudioManager.observeAudioInterruptions(false)
    try {
      await AudioManager.setAudioSessionActivity(false)
    } catch (error) {
      // iOS reports a player that has not paused yet as an error, but stops it and deactivates the session.
      if (!isBusyError(error)) throw error
    }
  },

  addInterruptionListener(listener) {
    const subscription = AudioManager.addSystemEventListener(
      'interruption',
      ({ type, shouldResume }) =>
        listener(
          type === 'began'
            ? { phase: 'began' }
            : { phase: 'ended', shouldResume }
        )
    )
    return () => subscription.remove()
  },
}
