import { screen, userEvent } from '@testing-library/react-native'
import * as timeChipModule from '@/features/snaps/TimeChip'
import { createTestDevice } from '../../test/createTestDevice'
import { readSnaps, seedProject } from '../../test/factories'
import {
  advanceTime,
  emitAppState,
  emitMediaLoad,
  emitProgress,
  getButton,
  openRecordingPanel,
  pressButton,
  renderPlayerScreen,
  runAction,
} from '../../test/renderApp'

describe('with the screen locked', () => {
  afterEach(() => emitAppState('active'))

  async function renderLockedPlayer() {
    const device = await renderPlayerScreen({ positionSec: 3 })
    await emitAppState('background')
    return device
  }

  it('keeps playing', async () => {
    const { videoView } = await renderLockedPlayer()

    expect(videoView.getProps().isPlaying).toBe(true)
  })

  it('has saved lastPositionSec', async () => {
    const { repository } = await renderLockedPlayer()

    expect(await repository.projects.listRecent(1)).toMatchObject([
      { lastPositionSec: 3 },
    ])
  })

  it('mirrors the lock-screen controls', async () => {
    const { videoView } = await renderLockedPlayer()

    await runAction(() => videoView.getProps().onRemotePlayingChange(false))
    expect(getButton('Play')).toBeVisible()

    await runAction(() => videoView.getProps().onRemotePlayingChange(true))
    expect(getButton('Pause')).toBeVisible()
  })
})

describe('speed', () => {
  it('offers 0.75, 1, 1.25, 1.5 and 2×', async () => {
    await renderPlayerScreen()

    await pressButton('Speed, 1×')

    const labels = screen
      .getAllByRole('radio')
      .map(({ props }) => props.accessibilityLabel)
    expect(labels).toEqual(['0.75×', '1×', '1.25×', '1.5×', '2×'])
  })

  it('does not scale times: SNAP at 600 s at 2× is 10:00', async () => {
    const device = await renderPlayerScreen({ durationSec: 1800 })
    await pressButton('Speed, 1×')
    await userEvent.press(screen.getByRole('radio', { name: '2×' }))
    await advanceTime(500)
    await emitProgress(device, 600)

    await openRecordingPanel()

    expect(device.videoView.getProps().rate).toBe(2)
    expect(screen.getByRole('heading', { name: '10:00' })).toBeVisible()
  })
})

describe('SNAP', () => {
  it('stores 615 when the reported duration is 600', async () => {
    const device = await renderPlayerScreen({
      positionSec: 615,
      durationSec: 600,
    })

    await openRecordingPanel()

    expect(await readSnaps(device)).toMatchObject([{ timeSec: 615 }])
  })

  it('stores the position of paused media without resuming it', async () => {
    const device = await renderPlayerScreen({ positionSec: 83.7 })
    await pressButton('Pause')

    await openRecordingPanel()

    expect(await readSnaps(device)).toMatchObject([{ timeSec: 83 }])
    expect(device.videoView.getProps().isPlaying).toBe(false)
  })
})

it('shows "Buffering…" until the player has data again', async () => {
  const { videoView } = await renderPlayerScreen()

  await runAction(() => videoView.getProps().onBufferingChange(true))
  expect(screen.getByText('Buffering…')).toBeVisible()

  await runAction(() => videoView.getProps().onBufferingChange(false))
  expect(screen.queryByText('Buffering…')).toBeNull()
})

it('shows "Finished" and Play at the end', async () => {
  const { videoView } = await renderPlayerScreen()

  await runAction(() => videoView.getProps().onEnd())

  expect(screen.getByText('Finished')).toBeVisible()
  expect(getButton('Play')).toBeEnabled()
})

it('resumes at the same position when a mid-play failure is retried', async () => {
  const device = await renderPlayerScreen({ positionSec: 83 })
  await runAction(() => device.videoView.getProps().onError('network'))

  await pressButton('Try again')
  await emitMediaLoad(device)

  expect(device.videoView.seek.mock.calls).toEqual([[83]])
  expect(device.videoView.getProps().isPlaying).toBe(true)
})

describe('progress events', () => {
  /** Each row renders one `TimeChip`, which is not memoized, so its calls are the row renders. */
  const timeChipSpy = jest.spyOn(timeChipModule, 'TimeChip')
  const getRenderedRowTimesSec = () =>
    timeChipSpy.mock.calls.map(([{ timeSec }]) => timeSec)

  async function renderTimeline() {
    const device = await createTestDevice()
    const snaps = [10, 83, 130, 300].map((timeSec) => ({ timeSec }))
    await seedProject(device, { snaps })
    await renderPlayerScreen({ device, positionSec: 90 })
    timeChipSpy.mockClear()
    return device
  }

  it('re-render no timeline row', async () => {
    const device = await renderTimeline()

    for (let positionSec = 90.25; positionSec <= 101; positionSec += 0.25)
      await emitProgress(device, positionSec)

    expect(screen.getByText('1:41')).toBeVisible()
    expect(getRenderedRowTimesSec()).toEqual([])
  })

  it('re-render only the two rows whose highlight changes at a snap', async () => {
    const device = await renderTimeline()

    await emitProgress(device, 130)

    expect(getRenderedRowTimesSec()).toEqual([83, 130])
  })
})
