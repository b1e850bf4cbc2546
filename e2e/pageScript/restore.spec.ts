import { RESTORE_TIMEOUT_MS } from '@/features/browser/pageProtocol'
import { EPISODE_PATH, LECTURE_PATH } from '../samples'
import { expect, test } from './fixtures'
import {
  AUDIO,
  endAd,
  expectPlayingFrom,
  getPositionSec,
  LECTURE_DURATION_SEC,
  MUTED_LOOP,
  startAd,
  VIDEO,
} from './media'

const INSERT_VIDEO = `document.body.insertAdjacentHTML('beforeend', '${VIDEO}')`

const PAGES = {
  'the first element that is not a muted loop': MUTED_LOOP + VIDEO + AUDIO,
  'the first element that has a source': `<audio></audio>${VIDEO}`,
  'media with preload="none"': `<video id="video" preload="none" src="${LECTURE_PATH}"></video>`,
  'a player that resets an early seek': `${VIDEO}<script>
    video.addEventListener('seeked', () => setTimeout(() => (video.currentTime = 0), 300), { once: true })
  </script>`,
}

test.beforeEach(({ page }) => page.clock.install())

for (const [description, html] of Object.entries(PAGES)) {
  test(`seeks and plays ${description}`, async ({ page, webView }) => {
    await webView.openPage(html, 'none')

    await webView.startRestore(130)

    expect(await webView.waitForRestore()).toBe(true)
    expect(await getPositionSec(page.locator('#video'))).toBeGreaterThanOrEqual(
      130
    )
    await expectPlayingFrom(page.locator('#video'), 130)
  })
}

for (const [description, html] of Object.entries({
  'no media': '<p>Loading</p>',
  'a muted loop': MUTED_LOOP,
})) {
  test(`seeks media that is inserted after 3 s into a page with ${description}`, async ({
    page,
    webView,
  }) => {
    await webView.openPage(html)
    await webView.startRestore(130)

    await page.clock.runFor(3000)
    await page.evaluate(INSERT_VIDEO)

    expect(await webView.waitForRestore()).toBe(true)
    await expectPlayingFrom(page.locator('#video'), 130)
  })
}

test('seeks a detached Audio that has never played', async ({
  page,
  webView,
}) => {
  await webView.openPage(
    `<script>const audio = new Audio('${EPISODE_PATH}')</script>`
  )

  await webView.startRestore(130)

  expect(await webView.waitForRestore()).toBe(true)
  expect(await page.evaluate('audio.currentTime')).toBeGreaterThanOrEqual(130)
})

test('clamps the target to 1 s before the end', async ({ page, webView }) => {
  await webView.openPage(`${VIDEO}<script>video.playbackRate = 0</script>`)

  await webView.startRestore(900)

  expect(await webView.waitForRestore()).toBe(true)
  expect(await getPositionSec(page.locator('#video'))).toBeCloseTo(
    LECTURE_DURATION_SEC - 1,
    0
  )
})

test('waits for an ad that is longer than the timeout', async ({
  page,
  webView,
}) => {
  await webView.openPage(VIDEO)
  const video = page.locator('#video')
  await startAd(video)

  await webView.startRestore(130)
  await page.clock.runFor(RESTORE_TIMEOUT_MS + 5000)
  expect(await getPositionSec(video)).toBe(4)
  await endAd(video)

  expect(await webView.waitForRestore()).toBe(true)
  await expectPlayingFrom(video, 130)
})

for (const [description, html] of Object.entries({
  'no media': '<p>Article</p>',
  'media that does not load': '<video src="/missing.mp4"></video>',
})) {
  test(`fails after the timeout on a page with ${description}`, async ({
    page,
    webView,
  }) => {
    await webView.openPage(html)

    await webView.startRestore(130)
    await page.clock.fastForward(RESTORE_TIMEOUT_MS)

    expect(await webView.waitForRestore()).toBe(false)
  })
}

test.describe('while a restore waits for media', () => {
  test.beforeEach(async ({ webView }) => {
    await webView.openPage('<p>Loading</p>')
    await webView.startRestore(130)
  })

  test('cancelSeek cancels it', async ({ page, webView }) => {
    await webView.sendCommand({ type: 'cancelSeek' })
    await page.evaluate(INSERT_VIDEO)
    await page.clock.runFor(1000)

    await expect(page.locator('#video')).toHaveJSProperty('paused', true)
  })

  test('navigation into the back-forward cache cancels it', async ({
    page,
  }) => {
    // Playwright disables that cache, so the test dispatches its event.
    await page.evaluate("dispatchEvent(new Event('pagehide'))")
    await page.evaluate(INSERT_VIDEO)
    await page.clock.runFor(1000)

    await expect(page.locator('#video')).toHaveJSProperty('paused', true)
  })

  test('a new seek replaces it', async ({ page, webView }) => {
    await webView.startRestore(42)
    await page.evaluate(INSERT_VIDEO)
    await webView.waitForRestore()

    expect(webView.messages).toEqual([
      { type: 'seekResult', requestId: 2, isRestored: true },
    ])
    await expectPlayingFrom(page.locator('#video'), 42)
  })
})
