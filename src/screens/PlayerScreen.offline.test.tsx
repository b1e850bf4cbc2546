import { screen } from '@testing-library/react-native'
import { createTestDevice } from '../../test/createTestDevice'
import { readSnaps, seedProject } from '../../test/factories'
import {
  emitMediaLoad,
  enterText,
  getButton,
  openRecordingPanel,
  pressButton,
  renderApp,
  renderPlayerScreen,
  runAction,
  startRecording,
} from '../../test/renderApp'

async function openProjectOffline(seed?: Parameters<typeof seedProject>[1]) {
  const device = await createTestDevice()
  device.connection.setIsOnline(false)
  await seedProject(device, seed)
  await renderApp(device)
  await pressButton(/^episode/)
  return device
}

describe('a project that opens offline', () => {
  it('shows "No connection" above its notes', async () => {
    await openProjectOffline({ snaps: [{ timeSec: 83, text: 'idea' }] })

    expect(screen.getByText('No connection')).toBeVisible()
    expect(getButton('1:23, idea')).toBeVisible()
  })

  it('disables seeking until the media loads', async () => {
    const device = await openProjectOffline()

    await runAction(() => device.connection.setIsOnline(true))
    expect(screen.getByRole('adjustable')).toBeDisabled()
    expect(getButton('Skip forward 15 seconds')).toBeDisabled()

    await emitMediaLoad(device)
    expect(screen.getByRole('adjustable')).toBeEnabled()
    expect(getButton('Skip forward 15 seconds')).toBeEnabled()
  })

  it('plays from lastPositionSec on reconnection', async () => {
    const device = await openProjectOffline({ lastPositionSec: 300 })
    await runAction(() => device.videoView.getProps().onError('network'))

    await runAction(() => device.connection.setIsOnline(true))
    await emitMediaLoad(device)

    expect(device.videoView.seek.mock.calls).toEqual([[300]])
    expect(device.videoView.getProps().isPlaying).toBe(true)
  })

  it('loads as usual when it is an imported file', async () => {
    await openProjectOffline({ sourceType: 'file', sourceKey: 'imports/a.mp3' })

    expect(screen.getByText('Loading…')).toBeVisible()
    expect(screen.queryByText('No connection')).toBeNull()
  })
})

describe('losing the connection', () => {
  it('does not interrupt buffered playback', async () => {
    const { connection, videoView } = await renderPlayerScreen()

    await runAction(() => connection.setIsOnline(false))
    expect(screen.queryByText('No connection')).toBeNull()

    await runAction(() => connection.setIsOnline(true))
    expect(videoView.getProps().isPlaying).toBe(true)
    expect(videoView.getMountCount()).toBe(1)
  })

  it('shows "No connection" once the buffer is empty', async () => {
    const { connection, videoView } = await renderPlayerScreen()
    await runAction(() => connection.setIsOnline(false))

    await runAction(() => videoView.getProps().onBufferingChange(true))

    expect(screen.getByText('No connection')).toBeVisible()
  })

  it('does not interrupt the Recording panel, even when the media fails', async () => {
    const device = await renderPlayerScreen({ positionSec: 83 })
    await openRecordingPanel()
    await enterText('Text note', 'idea')
    await startRecording(device, 5)

    await runAction(() => device.connection.setIsOnline(false))
    await runAction(() => device.videoView.getProps().onError('network'))
    await pressButton('Stop recording')
    await pressButton('Save')

    expect(await readSnaps(device)).toMatchObject([
      { timeSec: 83, text: 'idea', voiceNote: { audioDurationSec: 5 } },
    ])
  })
})
