import {
  AudioManager,
  type IOSOption,
  type SessionOptions,
} from 'react-native-audio-api'
import type { AudioProfile, AudioSession } from '../audio'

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

// On Android the session calls do nothing, and `observeAudioInterruptions` requests or abandons audio focus.
export const audioSession: AudioSession = {
  async activate(profile) {
    AudioManager.setAudioSessionOptions(getSessionOptions(profile))
    await AudioManager.setAudioSessionActivity(true)
    AudioManager.observeAudioInterruptions(
      profile.mixesWithPage ? 'gainTransientMayDuck' : 'gain'
    )
  },

  async deactivate() {
    AudioManager.observeAudioInterruptions(false)
    await AudioManager.setAudioSessionActivity(false)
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
