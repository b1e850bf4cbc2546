import { screen } from '@testing-library/react-native'
import type { TestDevice } from '../../../test/createTestDevice'
import { readSnaps } from '../../../test/factories'
import {
  enterText,
  getButton,
  openRecordingPanel,
  pressButton,
  renderPlayerScreen,
  runAction,
  startRecording,
} from '../../../test/renderApp'

/** Opens the Recording panel at 1:23 and records 5 s, without stopping. */
async function renderActiveRecording() {
  const device = await renderPlayerScreen({ positionSec: 83.7 })
  await openRecordingPanel()
  await startRecording(device, 5)
  return device
}

async function renderFinishedRecording() {
  const device = await renderActiveRecording()
  await pressButton('Stop recording')
  return device
}

async function readVoiceNote(device: TestDevice) {
  const [snap] = await readSnaps(device)
  return snap!.voiceNote!
}

const listFilePaths = (device: TestDevice) => [...device.storage.files.keys()]

describe('recording in the panel', () => {
  it('shows the elapsed time', async () => {
    await renderActiveRecording()

    expect(screen.getByText('0:05')).toBeVisible()
  })

  it('never pauses the media', async () => {
    const device = await renderPlayerScreen()
    await openRecordingPanel()

    for (const buttonName of ['Record', 'Stop recording', 'Save']) {
      await pressButton(buttonName)
      expect(device.videoView.getProps().isPlaying).toBe(true)
    }

    expect(device.services.audioSession.deactivate).not.toHaveBeenCalled()
  })

  it('gives the timeline row its text and a mic icon', async () => {
    await renderFinishedRecording()

    await enterText('Text note', 'idea')
    await pressButton('Save')

    expect(getButton('1:23, idea, Voice note')).toContainElement(
      screen.getByTestId('mic-icon')
    )
  })

  it.each(['Save', 'Close'])(
    'stops and keeps the audio on %s',
    async (buttonName) => {
      const device = await renderActiveRecording()

      await pressButton(buttonName)

      const { audioPath, audioDurationSec } = await readVoiceNote(device)
      expect(device.services.recorder.isRecording()).toBe(false)
      expect(audioDurationSec).toBe(5)
      expect(listFilePaths(device)).toEqual([audioPath])
    }
  )

  it.each([
    ['an active', renderActiveRecording],
    ['a finished', renderFinishedRecording],
  ])(
    'removes the row and %s recording on Discard',
    async (_, renderRecording) => {
      const device = await renderRecording()

      await pressButton('Discard')

      expect(device.services.recorder.isRecording()).toBe(false)
      expect(await readSnaps(device)).toEqual([])
      expect(listFilePaths(device)).toEqual([])
    }
  )

  it('plays a finished recording', async () => {
    const device = await renderFinishedRecording()

    await pressButton('Play')

    const { audioPath } = await readVoiceNote(device)
    expect(device.voiceNoteView.getProps().uri).toBe(
      `file:///documents/${audioPath}`
    )
  })
})

describe('a recording that fails during Save', () => {
  it('names the cause before a second Save closes the panel', async () => {
    const device = await renderActiveRecording()
    device.services.recorder.failNextStop(new Error('ENOSPC'))

    await pressButton('Save')
    expect(screen.getByText(/storage is full/)).toBeVisible()

    await pressButton('Save')
    expect(getButton('1:23, No note yet')).toBeVisible()
  })

  it('joins its segments on the next Save', async () => {
    const device = await renderActiveRecording()
    device.services.recorder.joinSegments.mockRejectedValueOnce(
      new Error('ENOSPC')
    )

    await pressButton('Save')
    expect(screen.getByText(/not saved yet/)).toBeVisible()

    await pressButton('Save')
    expect(getButton('1:23, Voice note')).toBeVisible()
  })
})

describe('recording again', () => {
  async function recordAgain(device: TestDevice, durationSec: number) {
    await pressButton('Record again')
    await runAction(() => device.services.recorder.emitAudio(durationSec))
    await pressButton('Stop recording')
  }

  it('replaces the old audio', async () => {
    const device = await renderFinishedRecording()

    await recordAgain(device, 8)

    const { audioPath, audioDurationSec } = await readVoiceNote(device)
    expect(audioDurationSec).toBe(8)
    expect(listFilePaths(device)).toEqual([audioPath])
  })

  it('keeps the old audio until the new one is stored', async () => {
    const device = await renderFinishedRecording()
    const { audioPath } = await readVoiceNote(device)
    device.storage.database.failStatements(/^UPDATE snaps/)

    await recordAgain(device, 8)

    expect(listFilePaths(device)).toContain(audioPath)
  })

  it('keeps the old audio when the new one is empty', async () => {
    const device = await renderFinishedRecording()
    const oldVoiceNote = await readVoiceNote(device)

    await recordAgain(device, 0)

    expect(screen.getByText(/too short to keep/)).toBeVisible()
    expect(await readVoiceNote(device)).toEqual(oldVoiceNote)
  })
})

describe('with the microphone denied', () => {
  const NOTICE = 'Microphone off — text note only'

  async function renderDeniedPanel() {
    const device = await renderPlayerScreen({ positionSec: 83.7 })
    device.services.microphonePermission.setStatus('denied')
    await openRecordingPanel()
    return device
  }

  it('saves the snap and shows the text-only notice', async () => {
    const device = await renderDeniedPanel()

    expect(screen.getByText(NOTICE)).toBeVisible()
    expect(screen.queryByRole('button', { name: 'Record' })).toBeNull()
    expect(await readSnaps(device)).toMatchObject([{ timeSec: 83 }])
  })

  it('stores the draft when it opens the system settings', async () => {
    const device = await renderDeniedPanel()

    await enterText('Text note', 'idea')
    await pressButton('Open Settings')

    expect(
      device.services.microphonePermission.openSystemSettings
    ).toHaveBeenCalledTimes(1)
    expect(await readSnaps(device)).toMatchObject([{ text: 'idea' }])
  })

  it('remembers a refusal that Android reports only to the request', async () => {
    const device = await renderPlayerScreen()
    device.services.microphonePermission.request.mockResolvedValue('denied')
    await openRecordingPanel()
    await pressButton('Record')
    await pressButton('Save')

    await openRecordingPanel()

    expect(screen.getByText(NOTICE)).toBeVisible()
    expect(device.services.recorder.start).not.toHaveBeenCalled()
  })
})
