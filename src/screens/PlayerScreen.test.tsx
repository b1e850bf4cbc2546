import { fireEvent, screen, userEvent } from '@testing-library/react-native'
import { createTestDevice } from '../../test/createTestDevice'
import { seedProject } from '../../test/factories'
import {
  advanceTime,
  emitMediaLoad,
  getButton,
  pressButton,
  renderApp,
  renderPlayerScreen,
  runAction,
} from '../../test/renderApp'

function getScrubber() {
  return screen.getByRole('adjustable', { name: 'Playback position' })
}

async function createDeviceWithSnaps(lastPositionSec = 0) {
  const device = await createTestDevice()
  const snaps = [
    { timeSec: 83, text: 'idea' },
    { timeSec: 130, text: 'quote' },
  ]
  await seedProject(device, { lastPositionSec, snaps })
  return device
}

describe('controls', () => {
  it('show the elapsed and total time', async () => {
    await renderPlayerScreen({ positionSec: 83.7, durationSec: 3725 })

    expect(getScrubber()).toHaveAccessibilityValue({ text: '1:23 of 1:02:05' })
  })

  it('disable the scrubber of a live stream', async () => {
    await renderPlayerScreen({ durationSec: null })

    expect(screen.getByText('Live')).toBeVisible()
    expect(getScrubber()).toBeDisabled()
  })

  it('pause and resume', async () => {
    const { videoView } = await renderPlayerScreen()

    await pressButton('Pause')
    expect(videoView.getProps().isPlaying).toBe(false)

    await pressButton('Play')
    expect(videoView.getProps().isPlaying).toBe(true)
  })

  it.each([
    { direction: 'back', stepSec: 30, positionSec: 20, expectedSec: 0 },
    { direction: 'forward', stepSec: 10, positionSec: 20, expectedSec: 30 },
    { direction: 'forward', stepSec: 15, positionSec: 590, expectedSec: 599 },
  ])(
    'skip $direction $stepSec seconds from $positionSec to $expectedSec',
    async ({ direction, stepSec, positionSec, expectedSec }) => {
      const { videoView } = await renderPlayerScreen({
        positionSec,
        durationSec: 600,
      })
      await pressButton('Skip step, 15s')
      await userEvent.press(screen.getByRole('radio', { name: `${stepSec}s` }))
      await advanceTime(500)

      await pressButton(`Skip ${direction} ${stepSec} seconds`)

      expect(videoView.seek.mock.calls).toEqual([[expectedSec]])
    }
  )

  it.each([
    ['increment', '0:35 of 10:00'],
    ['decrement', '0:05 of 10:00'],
  ])("skip on the scrubber's %s action", async (actionName, expectedText) => {
    await renderPlayerScreen({ positionSec: 20 })

    await runAction(() =>
      fireEvent(getScrubber(), 'accessibilityAction', {
        nativeEvent: { actionName },
      })
    )

    expect(getScrubber()).toHaveAccessibilityValue({ text: expectedText })
  })
})

it('stays paused and names the cause when audio focus is refused', async () => {
  const device = await createTestDevice()
  device.services.audioSession.activate.mockRejectedValue(
    new Error('Activation refused')
  )

  await renderPlayerScreen({ device })

  expect(
    screen.getByText('Sound is in use by a call or another app.')
  ).toBeOnTheScreen()
  expect(getButton('Play')).toBeVisible()
})

describe('timeline', () => {
  it('seeks to a pressed row', async () => {
    const { videoView } = await renderPlayerScreen({
      device: await createDeviceWithSnaps(),
    })

    await pressButton('2:10, quote')

    expect(videoView.seek.mock.calls).toEqual([[130]])
  })

  it('highlights the last snap before the position', async () => {
    await renderPlayerScreen({
      device: await createDeviceWithSnaps(),
      positionSec: 129.9,
    })

    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(
      '1:23, idea'
    )
  })
})

describe('"Jump to moment" plays from the snap', () => {
  async function jumpToFirstSnap() {
    await userEvent.longPress(getButton('1:23, idea'))
    await advanceTime(0)
    await pressButton('Jump to moment')
  }

  it('on a cold load whose lastPositionSec is later', async () => {
    const device = await renderApp(await createDeviceWithSnaps(300))
    await pressButton(/^episode/)

    await jumpToFirstSnap()
    await emitMediaLoad(device)

    expect(device.videoView.seek.mock.calls).toEqual([[83]])
    expect(device.videoView.getProps().isPlaying).toBe(true)
  })

  it('after the media has ended', async () => {
    const { videoView } = await renderPlayerScreen({
      device: await createDeviceWithSnaps(),
    })
    await runAction(() => videoView.getProps().onEnd())

    await jumpToFirstSnap()

    expect(videoView.seek.mock.calls).toEqual([[83]])
    expect(videoView.getProps().isPlaying).toBe(true)
  })

  it('after the media has failed', async () => {
    const device = await renderPlayerScreen({
      device: await createDeviceWithSnaps(),
    })
    await runAction(() => device.videoView.getProps().onError('network'))

    await jumpToFirstSnap()
    await emitMediaLoad(device)

    expect(device.videoView.seek.mock.calls).toEqual([[83]])
    expect(device.videoView.getProps().isPlaying).toBe(true)
  })
})
