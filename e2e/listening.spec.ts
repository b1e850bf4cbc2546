import type { Locator, Page } from '@playwright/test'
import {
  goBack,
  openLibrary,
  openProject,
  pausePlayback,
  playLink,
  tapScrubber,
} from './actions'
import { expect, test } from './fixtures'
import { getButton, getHeading } from './locators'
import {
  expectPlaybackToAdvance,
  expectPosition,
  getMediaElement,
  getMediaState,
} from './media'
import { EPISODE_PATH } from './samples'

function getMiniPlayer(page: Page): Locator {
  return getButton(page, 'Open player: episode')
}

async function swipeMiniPlayer(page: Page, distance: number): Promise<void> {
  const miniPlayer = getMiniPlayer(page)
  await miniPlayer.dragTo(miniPlayer, {
    sourcePosition: { x: 20, y: 30 },
    targetPosition: { x: 20 + distance, y: 30 },
    steps: 10,
  })
}

test.beforeEach(({ page }) => playLink(page, EPISODE_PATH))

test('the mini player keeps playing after a short swipe', async ({ page }) => {
  await goBack(page)

  await swipeMiniPlayer(page, 60)

  await expectPlaybackToAdvance(page)
})

test('a long swipe dismisses the mini player and its media', async ({
  page,
}) => {
  await goBack(page)

  await swipeMiniPlayer(page, 200)

  await expect(getMediaElement(page)).toHaveCount(0)
  await expect(getMiniPlayer(page)).toBeHidden()
  await expect(getHeading(page, 'Hearmark')).toBeVisible()
})

test('the selected speed applies to the media', async ({ page }) => {
  await getButton(page, 'Speed, 1×').click()

  await page.getByRole('radio', { name: '1.5×' }).click()

  await expect(getMediaElement(page)).toHaveJSProperty('playbackRate', 1.5)
})

test.describe('offline', () => {
  test.use({ allowedConsoleMessage: /ERR_INTERNET_DISCONNECTED/ })

  test('a project resumes at its last position on reconnection', async ({
    context,
    page,
  }) => {
    await pausePlayback(page)
    await tapScrubber(page, 130)
    await expectPosition(page, 130)
    const { positionSec } = await getMediaState(page)
    await goBack(page)
    // Library's query is queued behind the write of the position, which the reload must not interrupt.
    await openLibrary(page)
    await expect(getButton(page, /^episode,/)).toBeVisible()
    // Chromium would play the media from its caches. A route disables the HTTP cache, and a reload clears the media cache.
    await page.route(EPISODE_PATH, (route) => route.continue())
    await page.reload()
    await expect(getButton(page, /^episode,/)).toBeVisible()
    await context.setOffline(true)
    await openProject(page, 'episode')
    await expect(getHeading(page, 'No connection')).toBeVisible()

    await context.setOffline(false)

    await expect
      .poll(async () => (await getMediaState(page)).playedRangeStartsSec)
      .toEqual([Math.round(positionSec)])
  })
})
