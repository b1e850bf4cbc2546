import { screen } from '@testing-library/react-native'
import {
  createDeviceWithConsent,
  readEventProps,
  readSnaps,
} from '../../test/factories'
import {
  advanceTime,
  enterText,
  getButton,
  openRecordingPanel,
  pressButton,
  renderPlayerScreen,
  startRecording,
  throwRenderError,
} from '../../test/renderApp'

const RENDER_ERROR = new TypeError('undefined is not a function')

async function openNoteDetail() {
  await openRecordingPanel()
  await pressButton('Save')
  await pressButton('Open note')
}

it('replaces the app after a render error', async () => {
  await throwRenderError(await renderPlayerScreen(), RENDER_ERROR)

  expect(
    screen.getByRole('heading', { name: 'Something went wrong' })
  ).toBeVisible()
})

it('returns to Home on a retry, with the media closed', async () => {
  const device = await renderPlayerScreen()
  await throwRenderError(device, RENDER_ERROR)

  await pressButton('Try again')
  await advanceTime(0)

  expect(getButton(/^episode, No snaps/)).toBeVisible()
  expect(device.videoView.isMounted()).toBe(false)
})

it('records the error with the render origin', async () => {
  const device = await renderPlayerScreen({
    device: await createDeviceWithConsent(),
  })

  await throwRenderError(device, RENDER_ERROR)

  expect(readEventProps(device, 'error')).toMatchObject([
    { origin: 'render', type: 'TypeError' },
  ])
})

it.each([
  ['the Recording panel', openRecordingPanel],
  ['Note detail', openNoteDetail],
])('stops and saves the recording and draft in %s', async (_, openEditor) => {
  const device = await renderPlayerScreen()
  await openEditor()
  await startRecording(device, 5)
  await enterText('Text note', 'draft')

  await throwRenderError(device, RENDER_ERROR)

  expect(device.services.recorder.isRecording()).toBe(false)
  expect(await readSnaps(device)).toMatchObject([
    { text: 'draft', voiceNote: { audioDurationSec: 5 } },
  ])
})

it('reopens a draft that could not be saved on a retry', async () => {
  const device = await renderPlayerScreen()
  await openRecordingPanel()
  await enterText('Text note', 'draft')
  device.storage.database.failStatements(/UPDATE snaps/)
  await throwRenderError(device, RENDER_ERROR)

  await pressButton('Try again')

  expect(screen.getByLabelText('Text note')).toHaveDisplayValue('draft')
})
