import { AppState } from 'react-native'
import { createTestRuntime } from '../../../test/createTestRuntime'
import { buildProject, seedProject } from '../../../test/factories'
import { DISK_FULL_ERROR } from '../../../test/fakes/database'

const EPISODE = buildProject()
const LECTURE = buildProject({ sourceKey: 'https://example.org/lecture.mp4' })

async function createPlayback() {
  const runtime = await createTestRuntime()
  const { device, playback, repository } = runtime
  playback.playhead.attachView(device.videoView)

  return {
    ...runtime,
    async emitLoad(durationSec: number | null = 600) {
      playback.viewEvents.onLoad({ durationSec, hasVideo: false })
      await jest.advanceTimersByTimeAsync(0)
    },
    getTransport: () => playback.store.getState().transport,
    readLastPositionSec: async () =>
      (await repository.projects.findBySource(EPISODE))?.lastPositionSec,
  }
}

async function playEpisode(positionSec: number) {
  const fixture = await createPlayback()
  await fixture.playback.open(EPISODE)
  await fixture.emitLoad()
  fixture.playback.viewEvents.onProgress(positionSec)
  return fixture
}

describe('on a cold load', () => {
  it.each([
    { lastPositionSec: 300, startSec: undefined, expectedSeeks: [300] },
    { lastPositionSec: 600, startSec: undefined, expectedSeeks: [] },
    { lastPositionSec: 300, startSec: 83, expectedSeeks: [83] },
    { lastPositionSec: 600, startSec: 83, expectedSeeks: [83] },
    { lastPositionSec: 300, startSec: 0, expectedSeeks: [] },
    { lastPositionSec: 300, startSec: 600, expectedSeeks: [599] },
  ])(
    'seeks to $expectedSeeks for lastPositionSec $lastPositionSec and startSec $startSec',
    async ({ lastPositionSec, startSec, expectedSeeks }) => {
      const { playback, device, emitLoad, getTransport } =
        await createPlayback()
      await seedProject(device, { lastPositionSec })

      await playback.open(EPISODE, startSec)
      await emitLoad()

      expect(device.videoView.seek.mock.calls.flat()).toEqual(expectedSeeks)
      expect(getTransport()).toBe('playing')
    }
  )

  it('does not resume a live stream', async () => {
    const { playback, device, emitLoad } = await createPlayback()
    await seedProject(device, { durationSec: null, lastPositionSec: 300 })

    await playback.open(EPISODE)
    await emitLoad(null)

    expect(device.videoView.seek).not.toHaveBeenCalled()
  })

  it('ignores progress that precedes the load', async () => {
    const { playback, device, emitLoad } = await createPlayback()
    await playback.open(EPISODE, 83)

    playback.viewEvents.onProgress(0)
    await emitLoad()

    expect(device.videoView.seek).toHaveBeenCalledWith(83)
  })

  it('stays paused when it was paused during the load', async () => {
    const { playback, emitLoad, getTransport } = await createPlayback()
    await playback.open(EPISODE)

    playback.pause()
    await emitLoad()

    expect(getTransport()).toBe('paused')
  })

  it('does not preempt a voice note that started during the load', async () => {
    const { playback, audioFocus, emitLoad, getTransport } =
      await createPlayback()
    const onLoss = jest.fn()
    await playback.open(EPISODE)

    await audioFocus.acquire('voiceNote', onLoss)
    await emitLoad()

    expect(onLoss).not.toHaveBeenCalled()
    expect(getTransport()).toBe('paused')
  })

  it('plays when the project cannot be written', async () => {
    const { playback, device, diagnostics, emitLoad, getTransport } =
      await createPlayback()
    jest.spyOn(diagnostics, 'recordError')
    device.storage.database.failStatements(/INSERT INTO projects/)

    await playback.open(EPISODE)
    await emitLoad()

    expect(getTransport()).toBe('playing')
    expect(diagnostics.recordError).toHaveBeenCalledWith(DISK_FULL_ERROR)
  })
})

describe('lastPositionSec', () => {
  it.each([
    { positionSec: 4.9, expectedSec: 0 },
    { positionSec: 5, expectedSec: 5 },
    { positionSec: 615, expectedSec: 615 },
  ])(
    'is $expectedSec after $positionSec seconds of 600-second media',
    async ({ positionSec, expectedSec }) => {
      const { readLastPositionSec } = await playEpisode(positionSec)

      expect(await readLastPositionSec()).toBe(expectedSec)
    }
  )

  it('is saved on pause', async () => {
    const { playback, readLastPositionSec } = await playEpisode(3)

    playback.pause()

    expect(await readLastPositionSec()).toBe(3)
  })

  it('is saved on close', async () => {
    const { playback, readLastPositionSec } = await playEpisode(3)

    playback.close()

    expect(await readLastPositionSec()).toBe(3)
  })

  it('is saved when other media opens', async () => {
    const { playback, readLastPositionSec } = await playEpisode(3)

    await playback.open(LECTURE)

    expect(await readLastPositionSec()).toBe(3)
  })

  it('is unchanged by a failed load', async () => {
    const { playback, device, readLastPositionSec } = await createPlayback()
    await seedProject(device, { lastPositionSec: 300 })
    await playback.open(EPISODE, 83)

    playback.viewEvents.onError('notFound')

    expect(await readLastPositionSec()).toBe(300)
  })
})

describe('play', () => {
  it('restarts media that has ended', async () => {
    const { playback, device, getTransport } = await playEpisode(599)
    playback.viewEvents.onEnd()

    await playback.play()

    expect(device.videoView.seek).toHaveBeenLastCalledWith(0)
    expect(getTransport()).toBe('playing')
  })

  it('reloads failed media at the same position', async () => {
    const { playback, device, emitLoad, getTransport } = await playEpisode(83)
    playback.viewEvents.onError('network')

    await playback.play()
    await emitLoad()

    expect(device.videoView.seek).toHaveBeenLastCalledWith(83)
    expect(getTransport()).toBe('playing')
  })

  it('is cancelled by a pause while it waits for audio focus', async () => {
    const { playback, getTransport } = await playEpisode(83)
    playback.pause()

    const playPromise = playback.play()
    playback.pause()
    await playPromise

    expect(getTransport()).toBe('paused')
  })
})

it('marks the project as recently used when its open media is opened again', async () => {
  const { playback, repository } = await playEpisode(83)
  await repository.projects.upsert(LECTURE)
  jest.advanceTimersByTime(1000)

  await playback.open(EPISODE)

  expect(await repository.projects.listRecent(1)).toMatchObject([EPISODE])
})

it('clamps a seek to 615 to 599 when durationSec is 600', async () => {
  const { playback, device } = await playEpisode(83)

  playback.seek(615)

  expect(device.videoView.seek.mock.calls).toEqual([[599]])
})

describe('reconnection', () => {
  afterEach(() => {
    AppState.currentState = 'active'
  })

  async function failAndReconnect({
    playback,
    device,
    emitLoad,
  }: Awaited<ReturnType<typeof playEpisode>>) {
    device.connection.setIsOnline(false)
    playback.viewEvents.onError('network')
    device.connection.setIsOnline(true)
    await emitLoad()
    return playback.store.getState()
  }

  it('loads paused media without playing it', async () => {
    const fixture = await playEpisode(83)
    fixture.playback.pause()

    const state = await failAndReconnect(fixture)

    expect(state).toMatchObject({ loadStatus: 'ready', transport: 'paused' })
  })

  it('loads media in the background without playing it', async () => {
    const fixture = await playEpisode(83)
    AppState.currentState = 'background'

    const state = await failAndReconnect(fixture)

    expect(state).toMatchObject({ loadStatus: 'ready', transport: 'paused' })
  })
})
