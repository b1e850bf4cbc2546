import { AudioManager } from 'react-native-audio-api'
import { audioSession } from './audioSession'

const mockListeners = new Map<string, (event: object) => void>()
jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(async () => undefined),
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener(name: string, listener: () => void) {
      mockListeners.set(name, listener)
      return { remove: () => mockListeners.delete(name) }
    },
  },
}))

const {
  setAudioSessionOptions,
  setAudioSessionActivity,
  observeAudioInterruptions,
} = jest.mocked(AudioManager)
const PLAYBACK_PROFILE = { isRecording: false, mixesWithPage: false }

function rejectNextActivityChange(name: string, nativeCode: number) {
  setAudioSessionActivity.mockRejectedValueOnce(
    Object.assign(new Error(name), { nativeErrorInfo: { nativeCode } })
  )
}

beforeEach(() => jest.clearAllMocks())

describe('activate', () => {
  it.each([
    [false, false, 'playback', []],
    [false, true, 'playback', ['mixWithOthers']],
    [true, false, 'playAndRecord', ['defaultToSpeaker', 'allowBluetoothA2DP']],
    [
      true,
      true,
      'playAndRecord',
      ['defaultToSpeaker', 'allowBluetoothA2DP', 'mixWithOthers'],
    ],
  ])(
    'maps isRecording %s and mixesWithPage %s to %s with %j',
    async (isRecording, mixesWithPage, iosCategory, iosOptions) => {
      await audioSession.activate({ isRecording, mixesWithPage })

      expect(setAudioSessionOptions).toHaveBeenCalledWith({
        iosCategory,
        iosMode: 'default',
        iosOptions,
      })
    }
  )

  it('activates the session after setting its options', async () => {
    await audioSession.activate(PLAYBACK_PROFILE)

    expect(setAudioSessionActivity).toHaveBeenCalledWith(true)
    expect(setAudioSessionActivity.mock.invocationCallOrder[0]).toBeGreaterThan(
      setAudioSessionOptions.mock.invocationCallOrder[0]!
    )
  })

  it.each([
    ['gain', false],
    ['gainTransientMayDuck', true],
  ])(
    'requests %s focus when mixesWithPage is %s',
    async (expected, mixesWithPage) => {
      await audioSession.activate({ isRecording: true, mixesWithPage })

      expect(observeAudioInterruptions).toHaveBeenCalledWith(expected)
    }
  )

  it('requests focus before the activation, which reports a refusal on Android', async () => {
    await audioSession.activate(PLAYBACK_PROFILE)

    expect(setAudioSessionActivity.mock.invocationCallOrder[0]).toBeGreaterThan(
      observeAudioInterruptions.mock.invocationCallOrder[0]!
    )
  })

  it('rejects when the system refuses the activation', async () => {
    rejectNextActivityChange('InsufficientPriority', 561017449)

    await expect(audioSession.activate(PLAYBACK_PROFILE)).rejects.toThrow(
      'InsufficientPriority'
    )
  })
})

describe('deactivate', () => {
  it('abandons focus and deactivates the session', async () => {
    await audioSession.deactivate()

    expect(observeAudioInterruptions).toHaveBeenCalledWith(false)
    expect(setAudioSessionActivity).toHaveBeenCalledWith(false)
  })

  it('resolves when iOS had to stop a running player', async () => {
    rejectNextActivityChange('IsBusy', 560030580)

    await expect(audioSession.deactivate()).resolves.toBeUndefined()
  })

  it('rejects for any other error', async () => {
    rejectNextActivityChange('MediaServicesFailed', 1836282486)

    await expect(audioSession.deactivate()).rejects.toThrow(
      'MediaServicesFailed'
    )
  })
})

describe('addInterruptionListener', () => {
  it.each([
    [{ type: 'began', shouldResume: false }, { phase: 'began' }],
    [
      { type: 'ended', shouldResume: true },
      { phase: 'ended', shouldResume: true },
    ],
    [
      { type: 'ended', shouldResume: false },
      { phase: 'ended', shouldResume: false },
    ],
  ])('reports %j as %j', (event, expected) => {
    const listener = jest.fn()
    audioSession.addInterruptionListener(listener)

    mockListeners.get('interruption')?.(event)

    expect(listener).toHaveBeenCalledWith(expected)
  })

  it('returns a function that removes the listener', () => {
    const removeListener = audioSession.addInterruptionListener(jest.fn())

    removeListener()

    expect(mockListeners.size).toBe(0)
  })
})
