import { act, renderAsync, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { Audio, AudioContext, getAudioDuration } from 'react-native-audio-api'
import type { VoiceNoteViewHandle, VoiceNoteViewProps } from '../audio'
import { VoiceNoteView } from './VoiceNoteView'

const mockAudio = { play: jest.fn(), seekToTime: jest.fn() }
const mockContext = {
  resume: jest.fn().mockResolvedValue(undefined),
  close: jest.fn().mockResolvedValue(undefined),
}
jest.mock('react-native-audio-api', () => {
  const { useEffect, useEffectEvent, useImperativeHandle } =
    jest.requireActual('react')
  return {
    Audio({ ref, onLoad }: { ref: unknown; onLoad: () => void }) {
      const emitLoad = useEffectEvent(onLoad)
      useImperativeHandle(ref, () => mockAudio)
      // The library loads a local file synchronously, in its mount effect.
      useEffect(() => emitLoad(), [])
      return null
    },
    AudioContext: jest.fn(() => mockContext),
    getAudioDuration: jest.fn().mockResolvedValue(12),
  }
})

const ref = createRef<VoiceNoteViewHandle>()
const props = {
  uri: 'file:///documents/recordings/a.m4a',
  startPositionSec: 0,
  onProgress: jest.fn(),
  onEnd: jest.fn(),
  onError: jest.fn(),
}

function createView(overrides?: Partial<VoiceNoteViewProps>) {
  return <VoiceNoteView ref={ref} {...props} {...overrides} />
}

const getAudioProps = () => screen.UNSAFE_getByType(Audio).props

/** Keeps the next call of `mockFunction` pending, and returns a function that resolves it. */
function deferNextCall(mockFunction: jest.Mock) {
  let resolveCall: (value?: unknown) => void
  mockFunction.mockReturnValueOnce(
    new Promise((resolve) => (resolveCall = resolve))
  )
  return () => act(async () => resolveCall())
}

beforeEach(() => jest.clearAllMocks())

describe('loading', () => {
  it('passes the URI as a string, with its own context', async () => {
    await renderAsync(createView())

    expect(getAudioProps()).toMatchObject({
      source: props.uri,
      context: mockContext,
    })
  })

  it('reports an unreadable file without creating a context', async () => {
    const error = new Error('Audio duration metadata is unavailable')
    jest.mocked(getAudioDuration).mockRejectedValueOnce(error)

    await renderAsync(createView())

    expect(props.onError).toHaveBeenCalledWith(error)
    expect(AudioContext).not.toHaveBeenCalled()
  })

  it('creates no context when unmounted during the file check', async () => {
    const resolveDuration = deferNextCall(getAudioDuration as jest.Mock)
    await renderAsync(createView())

    await screen.unmountAsync()
    await resolveDuration()

    expect(AudioContext).not.toHaveBeenCalled()
  })

  it('closes the context on unmount', async () => {
    await renderAsync(createView())

    await screen.unmountAsync()

    expect(mockContext.close).toHaveBeenCalledTimes(1)
  })
})

describe('playback', () => {
  it('plays only after the context has resumed', async () => {
    const resolveResume = deferNextCall(mockContext.resume)
    await renderAsync(createView())
    expect(mockAudio.play).not.toHaveBeenCalled()

    await resolveResume()

    expect(mockAudio.play).toHaveBeenCalledTimes(1)
  })

  it('does not play when unmounted while the context resumes', async () => {
    const resolveResume = deferNextCall(mockContext.resume)
    await renderAsync(createView())

    await screen.unmountAsync()
    await resolveResume()

    expect(mockAudio.play).not.toHaveBeenCalled()
  })

  it('reports a context that fails to resume', async () => {
    const error = new Error('Failed to resume audio context.')
    mockContext.resume.mockRejectedValueOnce(error)

    await renderAsync(createView())

    expect(props.onError).toHaveBeenCalledWith(error)
  })

  it('reports progress', async () => {
    await renderAsync(createView())

    getAudioProps().onPositionChange(4.25)

    expect(props.onProgress).toHaveBeenCalledWith(4.25)
  })

  it('reports the end', async () => {
    await renderAsync(createView())

    getAudioProps().onEnded()

    expect(props.onEnd).toHaveBeenCalledTimes(1)
  })
})

describe('seeking', () => {
  it('applies startPositionSec once, although the file reloads after the end', async () => {
    await renderAsync(createView({ startPositionSec: 5 }))

    await screen.rerenderAsync(createView({ startPositionSec: 12 }))
    await act(async () => getAudioProps().onLoad())

    expect(mockAudio.seekToTime.mock.calls).toEqual([[5]])
  })

  it('seeks immediately while playing', async () => {
    await renderAsync(createView())

    ref.current?.seek(7)

    expect(mockAudio.seekToTime).toHaveBeenLastCalledWith(7)
  })

  it('sends only the latest start position to a decoder that has not started', async () => {
    const resolveResume = deferNextCall(mockContext.resume)
    await renderAsync(createView())

    ref.current?.seek(3)
    await screen.rerenderAsync(createView({ startPositionSec: 7 }))
    await resolveResume()

    expect(mockAudio.seekToTime.mock.calls).toEqual([[7]])
  })
})
