import { createTestRuntime } from '../../../test/createTestRuntime'
import { flushPromises } from '../../../test/diagnostics'
import {
  buildProject,
  buildSnapTarget,
  readSnaps,
} from '../../../test/factories'

/** Opens a snap at 1:23 with the stored text "idea". */
async function openSnap() {
  const { device, snapPanel, diagnostics, voiceRecorder } =
    await createTestRuntime()
  await snapPanel.createSnap(
    buildSnapTarget({
      project: buildProject(),
      positionSec: 83,
    })
  )
  const editor = snapPanel.store.getState().editor!
  editor.setText('idea')
  await editor.writeNote()
  return {
    ...device.services,
    device,
    snapPanel,
    voiceRecorder,
    recording: editor.recording,
    trackEvent: jest.spyOn(diagnostics, 'track'),
    emitCall: () =>
      device.services.audioSession.emitInterruption({ phase: 'began' }),
  }
}

async function startRecording(durationSec: number) {
  const harness = await openSnap()
  await harness.recording.start()
  harness.recorder.emitAudio(durationSec)
  return harness
}

const buildExpectedSnaps = (audioDurationSec: number) => [
  { timeSec: 83, text: 'idea', voiceNote: { audioDurationSec } },
]

describe('an interruption', () => {
  it('stops and saves the recording', async () => {
    const { device, recorder, emitCall } = await startRecording(5)

    emitCall()
    await flushPromises()

    expect(recorder.isRecording()).toBe(false)
    expect(await readSnaps(device)).toMatchObject(buildExpectedSnaps(5))
  })

  it('saves once when Save follows', async () => {
    const { recorder, snapPanel, trackEvent, emitCall } =
      await startRecording(5)

    emitCall()
    await snapPanel.save()

    expect(recorder.stop).toHaveBeenCalledTimes(1)
    expect(recorder.joinSegments).toHaveBeenCalledTimes(1)
    expect(
      trackEvent.mock.calls.filter(([name]) => name === 'recording_ended')
    ).toEqual([
      [
        'recording_ended',
        { outcome: 'saved', stopReason: 'interrupted', durationSec: 5 },
      ],
    ])
  })

  it('keeps the microphone closed when it arrives during session activation', async () => {
    const { audioSession, recorder, recording, voiceRecorder, emitCall } =
      await openSnap()
    audioSession.activate.mockImplementationOnce(async () => emitCall())

    await recording.start()

    expect(recorder.start).not.toHaveBeenCalled()
    expect(voiceRecorder.store.getState().isMicrophoneOpen).toBe(false)
    expect(recording.store.getState()).toEqual({
      status: 'idle',
      notice: 'interrupted',
    })
  })

  it('releases the microphone when it arrives while the recorder starts', async () => {
    const { recorder, recording, emitCall } = await openSnap()
    const startRecorder = recorder.start.getMockImplementation()!
    recorder.start.mockImplementationOnce((options) => {
      emitCall()
      return startRecorder(options)
    })

    await recording.start()
    await flushPromises()

    expect(recorder.isRecording()).toBe(false)
    expect(recording.store.getState().notice).toBe('interrupted')
  })

  it('does not hide a full disk', async () => {
    const { recorder, recording, emitCall } = await startRecording(70)
    recorder.failNextStop(new Error('ENOSPC'))

    emitCall()
    await flushPromises()

    expect(recording.store.getState().notice).toBe('diskFull')
  })
})

describe('the 10-minute limit', () => {
  it('is not reached at 599.9 s', async () => {
    const { recorder } = await startRecording(599.9)

    await flushPromises()

    expect(recorder.isRecording()).toBe(true)
  })

  it('stops and saves at 600 s while no timer runs', async () => {
    const { device, recorder, recording } = await startRecording(600)

    // Waits for pending promises without advancing the fake timers.
    await new Promise(jest.requireActual('node:timers').setImmediate)

    expect(recorder.isRecording()).toBe(false)
    expect(recording.store.getState()).toEqual({
      status: 'saved',
      notice: 'timeLimit',
    })
    expect(await readSnaps(device)).toMatchObject(buildExpectedSnaps(600))
  })
})

it("stops and saves on the notification's action", async () => {
  const { device, recorder } = await startRecording(5)

  recorder.emitStopRequest()
  await flushPromises()

  expect(await readSnaps(device)).toMatchObject(buildExpectedSnaps(5))
})

describe('a recorder error at 70 s', () => {
  it('keeps the snap, its text and the audio so far', async () => {
    const { device, recorder } = await startRecording(70)

    recorder.emitError(new Error('Stream closed'))
    await flushPromises()

    expect(await readSnaps(device)).toMatchObject(buildExpectedSnaps(70))
  })

  it.each([
    ['No space left on device', 1e9, 'diskFull'],
    ['Failed to write frame', 9e6, 'diskFull'],
    ['Failed to write frame', 1e9, 'recorderFailed'],
  ])(
    'reports "%s" with %d free bytes as %s',
    async (message, freeBytes, expectedNotice) => {
      const { fileSystem, recorder, recording } = await startRecording(70)
      fileSystem.getFreeBytes.mockResolvedValue(freeBytes)

      recorder.emitError(new Error(message))
      await flushPromises()

      expect(recording.store.getState().notice).toBe(expectedNotice)
    }
  )
})

it('keeps the panel open when a join that is retried during Save cannot be stored', async () => {
  const { device, recorder, recording, snapPanel } = await startRecording(5)
  recorder.joinSegments.mockRejectedValueOnce(new Error('ENOSPC'))
  device.storage.database.failStatements(/^UPDATE snaps/)

  await Promise.all([snapPanel.save(), recording.stop()])

  expect(snapPanel.store.getState().editor).not.toBeNull()
})

describe('a failed duration read', () => {
  it('drops no segment when it happens once', async () => {
    const { device, recorder, recording } = await startRecording(70)
    recorder.getDurationSec.mockRejectedValueOnce(new Error('Unavailable'))

    await recording.stop()

    expect(await readSnaps(device)).toMatchObject(buildExpectedSnaps(70))
  })

  it.each([5, 70])(
    'keeps %d s of audio for a retry when it persists',
    async (durationSec) => {
      const { device, recorder, recording } = await startRecording(durationSec)
      await recorder.getDurationSec.withImplementation(
        () => Promise.reject(new Error('Unavailable')),
        () => recording.stop()
      )

      await recording.stop()

      expect(await readSnaps(device)).toMatchObject(
        buildExpectedSnaps(durationSec)
      )
    }
  )
})

describe('a recording without audio', () => {
  it('leaves no segment to recover after a stop', async () => {
    const { device, recording } = await startRecording(0)

    await recording.stop()

    expect(device.storage.files.size).toBe(0)
  })

  it('leaves no segment to recover after a failed start', async () => {
    const { device, recorder, recording } = await openSnap()
    recorder.start.mockImplementationOnce(async ({ segmentDirectory }) => {
      device.storage.files.set(`${segmentDirectory}/1.m4a`, { sizeBytes: 0 })
      throw new Error('Failed to start stream')
    })

    await recording.start()

    expect(device.storage.files.size).toBe(0)
  })
})
