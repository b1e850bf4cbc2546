import type {
  AudioInterruption,
  AudioProfile,
  AudioSession,
  MicrophonePermission,
  MicrophoneStatus,
} from '@/services/audio'

export function createFakeAudioSession() {
  const listeners = new Set<(interruption: AudioInterruption) => void>()
  let activeProfile: AudioProfile | null = null

  const service = {
    activate: jest.fn(async (profile: AudioProfile) => {
      activeProfile = profile
    }),
    deactivate: jest.fn(async () => {
      activeProfile = null
    }),
    addInterruptionListener(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  } satisfies AudioSession

  return {
    ...service,
    getActiveProfile: () => activeProfile,
    emitInterruption(interruption: AudioInterruption) {
      if (interruption.phase === 'began') activeProfile = null
      listeners.forEach((listener) => listener(interruption))
    },
  }
}

/** Starts undetermined. A request is granted unless the status is `denied`. */
export function createFakeMicrophonePermission() {
  let status: MicrophoneStatus = 'undetermined'

  const service = {
    getStatus: jest.fn(async () => status),
    request: jest.fn(async () => {
      status = status === 'denied' ? 'denied' : 'granted'
      return status
    }),
    openSystemSettings: jest.fn(async () => {}),
  } satisfies MicrophonePermission

  return {
    ...service,
    setStatus(nextStatus: MicrophoneStatus) {
      status = nextStatus
    },
  }
}
