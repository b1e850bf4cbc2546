import { fireEvent, screen, within } from '@testing-library/react-native'
import { readSnaps } from '../../../test/factories'
import {
  emitProgress,
  getButton,
  openRecordingPanel,
  pressButton,
  renderPlayerScreen,
  runAction,
} from '../../../test/renderApp'

const OPEN_LABEL = 'Open player: episode'

async function renderMiniPlayer(durationSec: number | null = 600) {
  const device = await renderPlayerScreen({ positionSec: 83.7, durationSec })
  await pressButton('Back')
  return device
}

it.each([
  [600, '1:24 / 10:00'],
  [null, '1:24 / Live'],
])(
  'shows the title and progress when durationSec is %s',
  async (durationSec, expectedText) => {
    const device = await renderMiniPlayer(durationSec)

    await emitProgress(device, 84)

    const summary = within(getButton(OPEN_LABEL))
    expect(summary.getByText('episode')).toBeVisible()
    expect(summary.getByText(expectedText)).toBeVisible()
  }
)

it('pauses and resumes', async () => {
  const { videoView } = await renderMiniPlayer()

  await pressButton('Pause')
  expect(videoView.getProps().isPlaying).toBe(false)

  await pressButton('Play')
  expect(videoView.getProps().isPlaying).toBe(true)
})

it('saves the current second on SNAP', async () => {
  const device = await renderMiniPlayer()

  await openRecordingPanel()

  expect(await readSnaps(device)).toMatchObject([{ timeSec: 83 }])
})

it('opens Player without reloading the media', async () => {
  const { videoView } = await renderMiniPlayer()

  await pressButton(OPEN_LABEL)

  expect(screen.getByRole('heading', { name: 'episode' })).toBeVisible()
  expect(videoView.getMountCount()).toBe(1)
})

it('does not re-render on progress while its screen is covered', async () => {
  const device = await renderMiniPlayer()
  await pressButton('Settings')

  await emitProgress(device, 90)
  expect(
    screen.getByText('1:23 / 10:00', { includeHiddenElements: true })
  ).toBeOnTheScreen()

  await pressButton('Back')
  expect(screen.getByText('1:30 / 10:00')).toBeVisible()
})

it.each([
  [true, "Can't play this media"],
  [false, 'No connection'],
])(
  'describes a failure while isOnline is %s as "%s"',
  async (isOnline, expectedText) => {
    const { connection, videoView } = await renderMiniPlayer()
    await runAction(() => connection.setIsOnline(isOnline))

    await runAction(() => videoView.getProps().onError('network'))

    expect(screen.getByText(expectedText)).toBeVisible()
    expect(getButton('SNAP')).toBeDisabled()
  }
)

describe('closes the media', () => {
  it('with the button that appears on pause', async () => {
    const { videoView } = await renderMiniPlayer()
    await pressButton('Pause')

    await pressButton('Close player')

    expect(screen.queryByRole('button', { name: OPEN_LABEL })).toBeNull()
    expect(videoView.isMounted()).toBe(false)
  })

  it('with an accessibility action', async () => {
    const { videoView } = await renderMiniPlayer()

    await runAction(() =>
      fireEvent(getButton(OPEN_LABEL), 'accessibilityAction', {
        nativeEvent: { actionName: 'close' },
      })
    )

    expect(videoView.isMounted()).toBe(false)
  })
})
