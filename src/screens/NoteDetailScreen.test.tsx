import { screen } from '@testing-library/react-native'
import { createTestDevice, type TestDevice } from '../../test/createTestDevice'
import { readSnaps, seedProject, seedVoiceNote } from '../../test/factories'
import {
  advanceTime,
  emitAppState,
  enterText,
  getButton,
  pressButton,
  renderPlayerScreen,
  runAction,
} from '../../test/renderApp'

/** Opens a snap at 1:23 with the text "idea" and a voice note of 5 s. */
async function renderNoteDetail() {
  const device = await createTestDevice()
  await seedProject(device, {
    snaps: [{ timeSec: 83, text: 'idea', voiceNote: seedVoiceNote(device, 5) }],
  })
  await renderPlayerScreen({ device, positionSec: 300 })
  await pressButton('Open note')
  return device
}

/** Presses the header's Delete, then the confirmation sheet's. */
async function confirmDeletion() {
  await pressButton('Delete')
  await pressButton('Delete')
}

describe('the voice note', () => {
  it('continues from where it was paused', async () => {
    const { voiceNoteView } = await renderNoteDetail()
    await pressButton('Play')
    await runAction(() => voiceNoteView.getProps().onProgress(2.5))

    await pressButton('Pause')
    expect(voiceNoteView.isMounted()).toBe(false)

    await pressButton('Play')
    expect(voiceNoteView.getProps().startPositionSec).toBe(2.5)
  })

  it('plays from the start again after its end', async () => {
    const { voiceNoteView } = await renderNoteDetail()
    await pressButton('Play')
    await runAction(() => voiceNoteView.getProps().onProgress(5))
    await runAction(() => voiceNoteView.getProps().onEnd())

    await pressButton('Play')

    expect(voiceNoteView.getProps().startPositionSec).toBe(0)
  })
})

describe('the text', () => {
  it.each([
    ['after 500 ms', () => advanceTime(500)],
    ['on leaving the screen', () => pressButton('Back')],
    [
      'on entering the background',
      async () => {
        await emitAppState('background')
        await emitAppState('active')
      },
    ],
  ])('is saved %s', async (_, triggerSave) => {
    const device = await renderNoteDetail()

    await enterText('Text note', 'better idea')
    await triggerSave()

    expect(await readSnaps(device)).toMatchObject([{ text: 'better idea' }])
  })

  it('appears edited in the timeline after going back', async () => {
    await renderNoteDetail()

    await enterText('Text note', 'better idea')
    await pressButton('Back')

    expect(getButton('1:23, better idea, Voice note')).toBeVisible()
  })

  it('appears edited when the note is opened again', async () => {
    await renderNoteDetail()
    await enterText('Text note', 'better idea')
    await pressButton('Back')

    await pressButton('Open note')

    expect(screen.getByLabelText('Text note')).toHaveDisplayValue('better idea')
  })
})

describe('after a failed autosave', () => {
  async function renderFailedAutosave() {
    const device = await renderNoteDetail()
    device.storage.database.failStatements(/^UPDATE snaps/)
    await enterText('Text note', 'better idea')
    await advanceTime(500)
    return device
  }

  it('names the cause and does not report the text as saved', async () => {
    await renderFailedAutosave()

    expect(screen.getByText('Not saved')).toBeVisible()
    expect(screen.getByText(/storage is full/)).toBeVisible()
  })

  it('retries on leaving the screen', async () => {
    const device = await renderFailedAutosave()
    device.storage.database.clearFailure()

    await pressButton('Back')

    expect(getButton('1:23, better idea, Voice note')).toBeVisible()
  })

  it('leaves without the edit only after confirmation', async () => {
    await renderFailedAutosave()

    await pressButton('Back')
    await pressButton('Leave')

    expect(getButton('1:23, idea, Voice note')).toBeVisible()
  })

  it('closes on Delete without the unsaved-note confirmation', async () => {
    await renderFailedAutosave()

    await confirmDeletion()

    expect(getButton('SNAP')).toBeVisible()
  })
})

describe('leaving during a recording', () => {
  async function renderActiveRecording() {
    const device = await renderNoteDetail()
    await pressButton('Record again')
    await pressButton('Replace')
    await runAction(() => device.services.recorder.emitAudio(8))
    return device
  }

  function delayNextJoin({ services }: TestDevice, delayMs: number) {
    const joinSegments = services.recorder.joinSegments.getMockImplementation()!
    services.recorder.joinSegments.mockImplementationOnce(async (...args) => {
      await new Promise<void>((resolve) => setTimeout(resolve, delayMs))
      await joinSegments(...args)
    })
  }

  it('stays on the note until the audio is stored', async () => {
    const device = await renderActiveRecording()
    delayNextJoin(device, 1000)

    await pressButton('Back')
    expect(getButton('Jump to moment')).toBeVisible()

    await advanceTime(1000)
    expect(getButton('SNAP')).toBeVisible()
    expect(await readSnaps(device)).toMatchObject([
      { voiceNote: { audioDurationSec: 8 } },
    ])
  })

  it('closes one screen when Back is pressed twice', async () => {
    delayNextJoin(await renderActiveRecording(), 1000)

    await pressButton('Back')
    await pressButton('Back')
    await advanceTime(1000)

    expect(getButton('SNAP')).toBeVisible()
  })

  it('requires confirmation when the recording fails', async () => {
    const device = await renderActiveRecording()
    device.services.recorder.failNextStop(new Error('ENOSPC'))

    await pressButton('Back')

    expect(screen.getByText('Leave without saving?')).toBeVisible()
  })
})

describe('Jump to moment', () => {
  it('plays the media from the snap and stops the voice note', async () => {
    const { videoView, voiceNoteView } = await renderNoteDetail()
    await pressButton('Play')

    await pressButton('Jump to moment')

    expect(getButton('SNAP')).toBeVisible()
    expect(videoView.seek).toHaveBeenLastCalledWith(83)
    expect(videoView.getProps().isPlaying).toBe(true)
    expect(voiceNoteView.isMounted()).toBe(false)
  })
})

describe('Delete', () => {
  it('removes the snap and its audio after confirmation', async () => {
    const device = await renderNoteDetail()

    await confirmDeletion()

    expect(getButton('SNAP')).toBeVisible()
    expect(await readSnaps(device)).toEqual([])
    expect(device.storage.files.size).toBe(0)
  })

  it('keeps the snap on Cancel', async () => {
    const device = await renderNoteDetail()

    await pressButton('Delete')
    await pressButton('Cancel')

    expect(await readSnaps(device)).toHaveLength(1)
  })

  it('keeps the audio and names the cause when the row cannot be deleted', async () => {
    const device = await renderNoteDetail()
    device.storage.database.failStatements(/^DELETE/)

    await confirmDeletion()

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen()
    expect(screen.getByRole('heading', { name: '1:23' })).toBeVisible()
    expect(device.storage.files.size).toBe(1)
  })
})
