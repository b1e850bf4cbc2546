import { act, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { Platform } from 'react-native'
import Video from 'react-native-video'
import type { VideoViewHandle, VideoViewProps } from '../video'
import { COMMAND_SETTLE_MS } from './remoteChangeDetector'
import { VideoView } from './VideoView'

const mockPlayer = {
  pause: jest.fn(),
  resume: jest.fn(),
  seek: jest.fn(),
  setVolume: jest.fn(),
  getCurrentPosition: jest.fn(),
}
jest.mock('react-native-video', () => {
  const { useImperativeHandle } = jest.requireActual('react')
  return function MockVideo({ ref }: { ref: unknown }) {
    useImperativeHandle(ref, () => mockPlayer)
    return null
  }
})

const ANDROID_UNKNOWN_TIME_SEC = -9.223372036854776e15

const ref = createRef<VideoViewHandle>()
const props = {
  uri: 'https://example.com/episode.mp3',
  title: 'Episode',
  isPlaying: true,
  rate: 1,
  volume: 1,
  keepsScreenAwake: false,
  onLoad: jest.fn(),
  onProgress: jest.fn(),
  onBufferingChange: jest.fn(),
  onRemotePlayingChange: jest.fn(),
  onEnd: jest.fn(),
  onError: jest.fn(),
}

function createView(overrides?: Partial<VideoViewProps>) {
  return <VideoView ref={ref} {...props} {...overrides} />
}

const getVideoProps = () => screen.UNSAFE_getByType(Video).props

function emitEvent(name: string, event?: object) {
  act(() => getVideoProps()[name]?.(event))
}

/** Emits the events of a player that is able to play and starts or pauses. */
function emitPlayingChange(isPlaying: boolean) {
  emitEvent('onPlaybackRateChange', { playbackRate: isPlaying ? 1 : 0 })
  if (Platform.OS === 'android') emitEvent('onReadyForDisplay')
}

function renderLoadedView(overrides?: Partial<VideoViewProps>) {
  render(createView(overrides))
  emitEvent('onLoad', { duration: 600, naturalSize: {} })
  jest.advanceTimersByTime(COMMAND_SETTLE_MS)
  jest.clearAllMocks()
}

jest.useFakeTimers()
beforeEach(() => jest.clearAllMocks())

describe('configuration', () => {
  it.each([
    'playInBackground',
    'playWhenInactive',
    'showNotificationControls',
    'disableAudioSessionManagement',
    'disableFocus',
  ])('sets %s', (name) => {
    render(createView())

    expect(getVideoProps()[name]).toBe(true)
  })

  it('passes the title to the lock screen', () => {
    render(createView())

    expect(getVideoProps().source.metadata).toEqual({ title: 'Episode' })
  })

  it('has no lock-screen controls without a title', () => {
    render(createView({ title: null }))

    expect(getVideoProps().showNotificationControls).toBe(false)
  })

  it('lowercases only the scheme of the URI', () => {
    render(createView({ uri: 'HTTPS://a.test/Ep.MP3?S=a~b%2F' }))

    expect(getVideoProps().source.uri).toBe('https://a.test/Ep.MP3?S=a~b%2F')
  })

  it('keeps the source object when the title changes', () => {
    render(createView())
    const { source } = getVideoProps()

    screen.rerender(createView({ title: 'Renamed' }))

    expect(getVideoProps().source).toBe(source)
  })
})

describe('commands', () => {
  it('starts playing only after the load', () => {
    render(createView())
    expect(mockPlayer.resume).not.toHaveBeenCalled()

    emitEvent('onLoad', { duration: 600, naturalSize: {} })

    expect(mockPlayer.resume).toHaveBeenCalledTimes(1)
  })

  it('pauses with a command', () => {
    renderLoadedView()

    screen.rerender(createView({ isPlaying: false }))

    expect(mockPlayer.pause).toHaveBeenCalledTimes(1)
  })

  it('sets the volume with a command', () => {
    renderLoadedView()

    screen.rerender(createView({ volume: 0.3 }))

    expect(mockPlayer.setVolume).toHaveBeenCalledWith(0.3)
  })

  it('defers a rate change until playback resumes', () => {
    renderLoadedView({ isPlaying: false, rate: 1.5 })

    screen.rerender(createView({ isPlaying: false, rate: 2 }))
    expect(getVideoProps().rate).toBe(1.5)

    screen.rerender(createView({ isPlaying: true, rate: 2 }))
    expect(getVideoProps().rate).toBe(2)
  })

  it('seeks with zero tolerance', () => {
    renderLoadedView()

    ref.current?.seek(83)

    expect(mockPlayer.seek).toHaveBeenCalledWith(83, 0)
  })

  it("resolves with the player's position", async () => {
    renderLoadedView()
    mockPlayer.getCurrentPosition.mockResolvedValue(83.7)

    expect(await ref.current?.getPositionSec()).toBe(83.7)
  })

  it.each([NaN, -1])('rejects the position %d', async (positionSec) => {
    renderLoadedView()
    mockPlayer.getCurrentPosition.mockResolvedValue(positionSec)

    await expect(ref.current?.getPositionSec()).rejects.toThrow(RangeError)
  })

  it('resolves a position request after one that never settles', async () => {
    renderLoadedView()
    mockPlayer.getCurrentPosition
      .mockReturnValueOnce(new Promise(jest.fn()))
      .mockResolvedValue(84)
    ref.current?.getPositionSec()

    expect(await ref.current?.getPositionSec()).toBe(84)
  })
})

describe('events', () => {
  it.each([
    [600, { width: 1280 }, { durationSec: 600, hasVideo: true }],
    [0, { width: 0 }, { durationSec: null, hasVideo: false }],
    [ANDROID_UNKNOWN_TIME_SEC, {}, { durationSec: null, hasVideo: false }],
  ])(
    'loads duration %d and size %j as %j',
    (duration, naturalSize, expected) => {
      render(createView())

      emitEvent('onLoad', { duration, naturalSize })

      expect(props.onLoad).toHaveBeenCalledWith(expected)
    }
  )

  it('reports only finite, non-negative progress', () => {
    renderLoadedView()

    for (const currentTime of [0, NaN, ANDROID_UNKNOWN_TIME_SEC, 83.7]) {
      emitEvent('onProgress', { currentTime })
    }

    expect(props.onProgress.mock.calls).toEqual([[0], [83.7]])
  })

  it('reports buffering without a remote pause', () => {
    renderLoadedView()

    if (Platform.OS === 'android') {
      emitEvent('onPlaybackRateChange', { playbackRate: 0 })
    }
    emitEvent('onBuffer', { isBuffering: true })

    expect(props.onBufferingChange).toHaveBeenCalledWith(true)
    expect(props.onRemotePlayingChange).not.toHaveBeenCalled()
  })

  it('pauses at the end', () => {
    renderLoadedView()

    emitEvent('onEnd')

    expect(mockPlayer.pause).toHaveBeenCalledTimes(1)
    expect(props.onEnd).toHaveBeenCalledTimes(1)
  })

  it('reports an error as a media failure', () => {
    render(createView())

    emitEvent('onError', {
      error: Platform.OS === 'ios' ? { code: -1100 } : { errorCode: '22004' },
    })

    expect(props.onError).toHaveBeenCalledWith('notFound')
  })
})

describe('onRemotePlayingChange', () => {
  it.each([true, false])('reports a lock-screen change to %s', (isPlaying) => {
    renderLoadedView({ isPlaying: !isPlaying })

    emitPlayingChange(isPlaying)

    expect(props.onRemotePlayingChange.mock.calls).toEqual([[isPlaying]])
  })

  it('reports one pause when headphones are unplugged', () => {
    renderLoadedView()

    emitEvent('onAudioBecomingNoisy')
    emitPlayingChange(false)

    expect(mockPlayer.pause).toHaveBeenCalledTimes(1)
    expect(props.onRemotePlayingChange.mock.calls).toEqual([[false]])
  })

  it('reports unplugged headphones while paused', () => {
    renderLoadedView({ isPlaying: false })

    emitEvent('onAudioBecomingNoisy')

    expect(props.onRemotePlayingChange.mock.calls).toEqual([[false]])
  })

  it.each([
    ['the app', () => screen.rerender(createView({ isPlaying: false }))],
    ['a seek', () => ref.current?.seek(83)],
    ['the end', () => emitEvent('onEnd')],
    ['an error', () => emitEvent('onError', { error: {} })],
  ])('ignores a pause caused by %s', (_, causePause) => {
    renderLoadedView()

    causePause()
    emitPlayingChange(false)

    expect(props.onRemotePlayingChange).not.toHaveBeenCalled()
  })
})
