import { createTestRuntime } from '../../../test/createTestRuntime'
import { buildProject } from '../../../test/factories'

async function startPlayback() {
  const runtime = await createTestRuntime()
  const { device, playback } = runtime
  const { emitInterruption } = device.services.audioSession
  await playback.open(buildProject())
  playback.viewEvents.onLoad({ durationSec: 600, hasVideo: false })
  await jest.advanceTimersByTimeAsync(0)

  return {
    ...runtime,
    beginCall: () => emitInterruption({ phase: 'began' }),
    async endCall(shouldResume = true) {
      emitInterruption({ phase: 'ended', shouldResume })
      await jest.advanceTimersByTimeAsync(0)
    },
    isPlaying: () => playback.store.getState().transport === 'playing',
  }
}

describe('a call', () => {
  it('stops playback', async () => {
    const { beginCall, isPlaying } = await startPlayback()

    beginCall()

    expect(isPlaying()).toBe(false)
  })

  it.each([true, false])(
    'follows shouldResume %s at its end',
    async (shouldResume) => {
      const { beginCall, endCall, isPlaying } = await startPlayback()
      beginCall()

      await endCall(shouldResume)

      expect(isPlaying()).toBe(shouldResume)
    }
  )

  it.each([
    ['resumes media that iOS paused 50 ms earlier', 50, true],
    ['does not resume media that the user paused 1 s earlier', 1000, false],
  ])('%s', async (_title, delayMs, expectedIsPlaying) => {
    const { playback, beginCall, endCall, isPlaying } = await startPlayback()
    playback.viewEvents.onRemotePlayingChange(false)
    jest.advanceTimersByTime(delayMs)

    beginCall()
    await endCall()

    expect(isPlaying()).toBe(expectedIsPlaying)
  })

  it('does not resume after headphones were unplugged during it', async () => {
    const { playback, beginCall, endCall, isPlaying } = await startPlayback()
    beginCall()

    playback.viewEvents.onRemotePlayingChange(false)
    await endCall()

    expect(isPlaying()).toBe(false)
  })

  it('does not resume media that another app interrupted before a recording', async () => {
    const { audioFocus, device, beginCall, endCall, isPlaying } =
      await startPlayback()
    device.services.audioSession.emitInterruption({ phase: 'began' })
    await audioFocus.acquire('recording', jest.fn())

    beginCall()
    await endCall()

    expect(isPlaying()).toBe(false)
  })
})
