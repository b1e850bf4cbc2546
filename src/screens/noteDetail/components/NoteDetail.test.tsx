import { screen } from '@testing-library/react-native'
import {
  createTestDevice,
  type TestDevice,
} from '../../../../test/createTestDevice'
import {
  readSnaps,
  seedProject,
  seedVoiceNote,
} from '../../../../test/factories'
import {
  advanceTime,
  enterText,
  getButton,
  pressButton,
  renderApp,
  renderPlayerScreen,
  runAction,
  startRecording,
} from '../../../../test/renderApp'

/** Stores a snap at 1:23 with the text "idea" and a voice note of 5 s. */
async function createDeviceWithNote() {
  const device = await createTestDevice()
  await seedProject(device, {
    snaps: [{ text: 'idea', voiceNote: seedVoiceNote(device, 5) }],
  })
  return device
}

async function renderNote(existingDevice?: TestDevice) {
  const device = existingDevice ?? (await createDeviceWithNote())
  await renderPlayerScreen({ device })
  await pressButton('Open note')
  return device
}

describe('the voice note', () => {
  it('pauses the media when it plays', async () => {
    const { videoView, voiceNoteView } = await renderNote()

    await pressButton('Play')

    expect(voiceNoteView.isMounted()).toBe(true)
    expect(videoView.getProps().isPlaying).toBe(false)
  })

  it('pauses on an interruption', async () => {
    const { services, voiceNoteView } = await renderNote()
    await pressButton('Play')

    await runAction(() =>
      services.audioSession.emitInterruption({ phase: 'began' })
    )

    expect(voiceNoteView.isMounted()).toBe(false)
  })

  it('can be added', async () => {
    const device = await createTestDevice()
    await seedProject(device, { snaps: [{ text: 'idea' }] })
    await renderNote(device)

    await startRecording(device, 8)
    await pressButton('Stop recording')

    expect(await readSnaps(device)).toMatchObject([
      { text: 'idea', voiceNote: { audioDurationSec: 8 } },
    ])
  })

  it('can be replaced', async () => {
    const device = await renderNote()

    await pressButton('Record again')
    await pressButton('Replace')
    await runAction(() => device.services.recorder.emitAudio(8))
    await pressButton('Stop recording')

    expect(screen.getByText('0:08')).toBeVisible()
    expect([...device.storage.files.values()]).toMatchObject([
      { durationSec: 8 },
    ])
  })

  it('can be removed', async () => {
    const device = await renderNote()

    await pressButton('Remove')
    await pressButton('Remove')

    expect(await readSnaps(device)).toMatchObject([
      { text: 'idea', voiceNote: null },
    ])
    expect(device.storage.files.size).toBe(0)
  })

  it('is reported as damaged when playback fails', async () => {
    const { voiceNoteView } = await renderNote()
    await pressButton('Play')

    await runAction(() => voiceNoteView.getProps().onError(new Error('EIO')))

    expect(screen.getByText(/is damaged/)).toBeVisible()
  })
})

describe('a missing audio file', () => {
  it('is reported beside the text', async () => {
    const device = await createDeviceWithNote()
    device.storage.files.clear()

    await renderNote(device)

    expect(screen.getByText(/no longer on this phone/)).toBeVisible()
    expect(screen.getByLabelText('Text note')).toHaveDisplayValue('idea')
  })

  it('has no mic icon in the timeline', async () => {
    const device = await createDeviceWithNote()
    device.storage.files.clear()

    await renderPlayerScreen({ device })

    expect(getButton('1:23, idea')).toBeVisible()
    expect(screen.queryByTestId('mic-icon')).toBeNull()
  })
})

describe('a note of an online source that opens offline', () => {
  async function renderOfflineNote() {
    const device = await createDeviceWithNote()
    device.connection.setIsOnline(false)
    await renderApp(device)
    await pressButton(/^episode/)
    await pressButton('Open note')
    return device
  }

  it('is read-only', async () => {
    await renderOfflineNote()

    expect(screen.getByText('No connection')).toBeVisible()
    expect(screen.getByText('idea')).toBeVisible()
    expect(screen.queryByLabelText('Text note')).toBeNull()
    expect(screen.queryByRole('button', { name: /Record|Remove/ })).toBeNull()
    expect(getButton('Delete')).toBeDisabled()
    expect(getButton('Jump to moment')).toBeDisabled()
  })

  it('plays its voice note', async () => {
    const { voiceNoteView } = await renderOfflineNote()

    await pressButton('Play')

    expect(voiceNoteView.isMounted()).toBe(true)
  })

  it('becomes editable on reconnection', async () => {
    const { connection } = await renderOfflineNote()

    await runAction(() => connection.setIsOnline(true))

    expect(screen.getByLabelText('Text note')).toHaveDisplayValue('idea')
  })
})

it('continues an edit when the connection is lost', async () => {
  const device = await renderNote()
  await enterText('Text note', 'better')

  await runAction(() => device.connection.setIsOnline(false))
  await enterText('Text note', 'better idea')
  await advanceTime(500)

  expect(await readSnaps(device)).toMatchObject([{ text: 'better idea' }])
})
