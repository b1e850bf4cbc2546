import { screen } from '@testing-library/react-native'
import type { TestDevice } from '../../../test/createTestDevice'
import {
  emitAppState,
  enterText,
  getButton,
  openRecordingPanel,
  pressButton,
  renderPlayerScreen,
  runAction,
  startRecording,
} from '../../../test/renderApp'

async function renderActiveRecording() {
  const device = await renderPlayerScreen({ positionSec: 83 })
  await openRecordingPanel()
  await startRecording(device, 5)
  return device
}

it.each<[string, (device: TestDevice) => Promise<void>]>([
  ['stop', () => pressButton('Stop recording')],
  ['Discard', () => pressButton('Discard')],
  [
    'an error',
    ({ services }) =>
      runAction(() => services.recorder.emitError(new Error('EIO'))),
  ],
])('reduces the media volume until %s', async (_, endRecording) => {
  const device = await renderActiveRecording()
  expect(device.videoView.getProps().volume).toBe(0.2)

  await endRecording(device)

  expect(device.videoView.getProps().volume).toBe(1)
})

it.each<[RegExp, (services: TestDevice['services']) => unknown]>([
  [
    /A call or another app stopped/,
    ({ audioSession }) => audioSession.emitInterruption({ phase: 'began' }),
  ],
  [/10-minute limit/, ({ recorder }) => recorder.emitAudio(595)],
  [
    /storage is full/,
    ({ recorder }) => recorder.emitError(new Error('ENOSPC')),
  ],
  [
    /microphone isn’t responding/,
    ({ recorder }) => recorder.emitError(new Error('EIO')),
  ],
])('shows %s beside the saved recording', async (expectedText, emitEvent) => {
  const { services } = await renderActiveRecording()

  await runAction(() => emitEvent(services))

  expect(screen.getByText(expectedText)).toBeVisible()
  expect(getButton('Record again')).toBeVisible()
})

it('shows one notice when a full disk fails both the join and the write', async () => {
  const { services, storage } = await renderActiveRecording()
  services.recorder.joinSegments.mockRejectedValue(new Error('ENOSPC'))
  storage.database.failStatements(/^UPDATE snaps/)

  await enterText('Text note', 'idea')
  await pressButton('Save')

  expect(screen.getAllByText(/storage is full/)).toHaveLength(1)
})

it('warns after 3 s of zero samples, until a signal arrives', async () => {
  const { recorder } = (await renderPlayerScreen()).services
  await openRecordingPanel()
  await pressButton('Record')

  await runAction(() => recorder.emitAudio(3, 0))
  expect(screen.getByText(/No sound from the microphone/)).toBeVisible()

  await runAction(() => recorder.emitAudio(1, 0.0001))
  expect(screen.queryByText(/No sound from the microphone/)).toBeNull()
})

it('offers Record on returning from the system settings with permission', async () => {
  const { microphonePermission } = (await renderPlayerScreen()).services
  microphonePermission.setStatus('denied')
  await openRecordingPanel()
  await pressButton('Open Settings')
  await emitAppState('background')

  microphonePermission.setStatus('granted')
  await emitAppState('active')

  expect(getButton('Record')).toBeVisible()
})

it('keeps recording and editing in the panel when the connection is lost', async () => {
  const device = await renderActiveRecording()

  await runAction(() => device.connection.setIsOnline(false))
  expect(device.services.recorder.isRecording()).toBe(true)

  await enterText('Text note', 'idea')
  await pressButton('Save')
  expect(getButton('1:23, idea, Voice note')).toBeVisible()
})
