import { createFakeAudioSession } from '../../../test/fakes/audio'
import { createFakeDiagnostics } from '../../../test/fakes/diagnostics'
import { AudioFocus } from './AudioFocus'

function createAudioFocus() {
  const session = createFakeAudioSession()
  return {
    session,
    audioFocus: new AudioFocus(session, createFakeDiagnostics()),
  }
}

it.each([
  ['voiceNote', 'media'],
  ['voiceNote', 'voiceNote'],
  ['media', 'voiceNote'],
  ['recording', 'voiceNote'],
] as const)('lets %s preempt %s', async (client, holder) => {
  const { audioFocus } = createAudioFocus()
  const onLoss = jest.fn()
  await audioFocus.acquire(holder, onLoss)

  await audioFocus.acquire(client, jest.fn())

  expect(onLoss).toHaveBeenCalledWith('preempted')
})

it('deactivates the session when the last holder releases it', async () => {
  const { audioFocus, session } = createAudioFocus()
  await audioFocus.acquire('media', jest.fn())

  await audioFocus.release('media')

  expect(session.getActiveProfile()).toBeNull()
})

it('restores the playback profile when the recording profile is refused', async () => {
  const { audioFocus, session } = createAudioFocus()
  await audioFocus.acquire('media', jest.fn())
  session.activate.mockRejectedValueOnce(new Error('Activation refused'))

  await expect(audioFocus.acquire('recording', jest.fn())).rejects.toThrow(
    'Activation refused'
  )

  expect(session.activate).toHaveBeenLastCalledWith(
    expect.objectContaining({ isRecording: false })
  )
})

describe('an interruption', () => {
  async function interruptMedia() {
    const { audioFocus, session } = createAudioFocus()
    await audioFocus.acquire('media', jest.fn())
    session.emitInterruption({ phase: 'began' })
    await jest.advanceTimersByTimeAsync(0)
    return session
  }

  it('keeps the focus request, so that its end is reported', async () => {
    const session = await interruptMedia()

    expect(session.deactivate).not.toHaveBeenCalled()
  })

  it('abandons focus at its end when no client resumes', async () => {
    const session = await interruptMedia()

    session.emitInterruption({ phase: 'ended', shouldResume: true })
    await jest.advanceTimersByTimeAsync(0)

    expect(session.deactivate).toHaveBeenCalledTimes(1)
  })
})

describe('while recording over media', () => {
  async function acquireMediaAndRecording() {
    const { audioFocus, session } = createAudioFocus()
    const onLoss = jest.fn()
    await audioFocus.acquire('media', onLoss)
    await audioFocus.acquire('recording', onLoss)
    return { audioFocus, session, onLoss }
  }

  it('preempts neither client', async () => {
    const { onLoss } = await acquireMediaAndRecording()

    expect(onLoss).not.toHaveBeenCalled()
  })

  it('keeps the recording profile when the media acquires focus again', async () => {
    const { audioFocus, session } = await acquireMediaAndRecording()

    await audioFocus.acquire('media', jest.fn())

    expect(session.getActiveProfile()).toMatchObject({ isRecording: true })
  })

  it('returns to the playback profile without deactivating the session', async () => {
    const { audioFocus, session } = await acquireMediaAndRecording()

    await audioFocus.release('recording')

    expect(session.getActiveProfile()).toMatchObject({ isRecording: false })
    expect(session.deactivate).not.toHaveBeenCalled()
  })

  it('notifies both clients of an interruption', async () => {
    const { session, onLoss } = await acquireMediaAndRecording()

    session.emitInterruption({ phase: 'began' })

    expect(onLoss.mock.calls).toEqual([['interrupted'], ['interrupted']])
  })

  it('does not reactivate an interrupted session on release', async () => {
    const { audioFocus, session } = await acquireMediaAndRecording()
    session.emitInterruption({ phase: 'began' })

    await audioFocus.release('recording')

    expect(session.getActiveProfile()).toBeNull()
  })
})
