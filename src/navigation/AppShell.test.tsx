import { screen } from '@testing-library/react-native'
import { createTestDevice } from '../../test/createTestDevice'
import { createTestRuntime } from '../../test/createTestRuntime'
import { buildProject, buildSnapTarget, readSnaps } from '../../test/factories'
import {
  getButton,
  relaunchApp,
  renderApp,
  renderPlayerScreen,
} from '../../test/renderApp'

/** Simulates a process killed after recording `durationSec` with draft text, and returns the device for the next launch. */
async function killProcessWhileRecording(durationSec: number) {
  const { device, snapPanel } = await createTestRuntime()
  await snapPanel.createSnap(
    buildSnapTarget({
      project: buildProject(),
      positionSec: 83,
    })
  )
  await snapPanel.startRecording()
  snapPanel.store.getState().editor!.setText('draft')
  device.services.recorder.emitAudio(durationSec)
  await jest.advanceTimersByTimeAsync(500)
  return createTestDevice(device.storage)
}

describe('the launch after the process is killed at 70 s', () => {
  it('has the snap, the draft text and both finished segments', async () => {
    const device = await renderApp(await killProcessWhileRecording(70))

    expect(await readSnaps(device)).toMatchObject([
      { timeSec: 83, text: 'draft', voiceNote: { audioDurationSec: 60 } },
    ])
  })

  it('reports once that a note was recovered', async () => {
    const device = await renderApp(await killProcessWhileRecording(70))
    expect(
      screen.getByText(/^Recovered your note at 1:23 after/)
    ).toBeOnTheScreen()

    await relaunchApp(device)
    expect(screen.queryByText(/^Recovered/)).toBeNull()
  })

  it('names a full disk that prevents the recovery', async () => {
    const device = await killProcessWhileRecording(70)
    device.services.recorder.joinSegments.mockRejectedValue(new Error('ENOSPC'))

    await renderApp(device)

    expect(
      screen.getByText(/is kept, but .* storage is full/)
    ).toBeOnTheScreen()
  })
})

it('recovers the text without a mic icon when no segment was finished', async () => {
  await renderPlayerScreen({ device: await killProcessWhileRecording(10) })

  expect(screen.getByText(/cut off too early/)).toBeOnTheScreen()
  expect(getButton('1:23, draft')).toBeVisible()
  expect(screen.queryByTestId('mic-icon')).toBeNull()
})
