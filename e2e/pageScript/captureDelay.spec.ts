import type { Locator } from '@playwright/test'
import { expect, test } from './fixtures'
import { getPositionSec, playAt, seekTo, VIDEO } from './media'

/** Returns the time and position of a tap, after which the page is busy for `busyMs`. */
function simulateTap(media: Locator, busyMs = 0) {
  return media.evaluate((element: HTMLMediaElement, durationMs) => {
    const tap = { timeMs: Date.now(), positionSec: element.currentTime }
    while (Date.now() <= tap.timeMs + durationMs) continue
    return tap
  }, busyMs)
}

async function startPlayback(
  media: Locator,
  playbackRate: number
): Promise<void> {
  await playAt(media, 60, playbackRate)
  await expect.poll(() => getPositionSec(media)).toBeGreaterThan(60.5)
}

for (const earlyInjection of ['allFrames', 'none'] as const) {
  test.describe(`early injection: ${earlyInjection}`, () => {
    test.beforeEach(({ webView }) => webView.openPage(VIDEO, earlyInjection))

    test('subtracts the delay of a busy page at the playback rate', async ({
      page,
      webView,
    }) => {
      await startPlayback(page.locator('#video'), 2)

      const tap = await simulateTap(page.locator('#video'), 2000)
      const { currentTime } = await webView.captureTime(tap.timeMs)

      expect(currentTime).toBeCloseTo(tap.positionSec, 0)
    })

    test('subtracts no delay from paused media', async ({ page, webView }) => {
      await seekTo(page.locator('#video'), 130)

      const tap = await simulateTap(page.locator('#video'), 200)

      expect(await webView.captureTime(tap.timeMs)).toMatchObject({
        currentTime: 130,
      })
    })

    test('subtracts no delay from stalled media', async ({ page, webView }) => {
      await seekTo(page.locator('#video'), 130)
      // A loopback server never stalls, so the element only reports that state.
      await page.evaluate(`
        Object.defineProperties(video, { paused: { value: false }, readyState: { value: video.HAVE_CURRENT_DATA } })
        video.dispatchEvent(new Event('waiting'))`)

      const tap = await simulateTap(page.locator('#video'), 200)

      expect(await webView.captureTime(tap.timeMs)).toMatchObject({
        currentTime: 130,
      })
    })
  })
}

test('ignores a seek between the tap and the request', async ({
  page,
  webView,
}) => {
  await webView.openPage(VIDEO)
  await playAt(page.locator('#video'), 130)

  const tap = await simulateTap(page.locator('#video'))
  await seekTo(page.locator('#video'), 10)

  expect(await webView.captureTime(tap.timeMs)).toMatchObject({
    currentTime: 130,
  })
})
