import { Playhead } from './Playhead'

function createPlayhead(progressSec: number) {
  const view = {
    seek: jest.fn(),
    getPositionSec: jest.fn(async () => progressSec),
  }
  const playhead = new Playhead()
  playhead.attachView(view)
  playhead.handleProgress(progressSec)
  return { playhead, view }
}

describe('queryPositionSec', () => {
  it("prefers the player's position to the last progress value", async () => {
    const { playhead, view } = createPlayhead(82.9)
    view.getPositionSec.mockResolvedValue(83.1)

    expect(await playhead.queryPositionSec()).toBe(83.1)
  })

  it('falls back to the last progress value when the player rejects', async () => {
    const { playhead, view } = createPlayhead(83.7)
    view.getPositionSec.mockRejectedValue(new Error('PLAYER_NOT_AVAILABLE'))

    expect(await playhead.queryPositionSec()).toBe(83.7)
  })

  it('falls back after 30 ms to the progress value at the time of the call', async () => {
    const { playhead, view } = createPlayhead(83.7)
    view.getPositionSec.mockReturnValue(new Promise(() => {}))
    const onResult = jest.fn()

    void playhead.queryPositionSec().then(onResult)
    playhead.handleProgress(84)
    await jest.advanceTimersByTimeAsync(30)

    expect(onResult).toHaveBeenCalledWith(83.7)
  })

  it('returns the target of a pending seek', async () => {
    const { playhead } = createPlayhead(300)

    playhead.seek(83)

    expect(await playhead.queryPositionSec()).toBe(83)
  })

  it('returns 83 when a paused player ends a seek to 83 at 82.99', async () => {
    const { playhead, view } = createPlayhead(300)
    playhead.seek(83)

    playhead.handleProgress(82.99)
    view.getPositionSec.mockResolvedValue(82.99)

    expect(await playhead.queryPositionSec()).toBe(83)
  })
})

describe('after a seek from 300 to 83', () => {
  it.each([
    ['ignores progress from before the seek', [300.25], 83],
    ['does not report the second before the target', [82.99, 82.99], 83],
    ['follows progress from the target', [83, 83.25], 83.25],
    ['follows a later lock-screen skip', [83, 73], 73],
    ['follows a seek that ended elsewhere', Array<number>(9).fill(90), 90],
  ])('%s', (_title, progressValuesSec, expectedSec) => {
    const { playhead } = createPlayhead(300)
    playhead.seek(83)

    for (const positionSec of progressValuesSec)
      playhead.handleProgress(positionSec)

    expect(playhead.positionSec).toBe(expectedSec)
  })
})
