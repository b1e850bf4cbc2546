import type { Locator, Page } from '@playwright/test'
import { expect, test } from './fixtures'
import { expectPlayingFrom, MUTED_LOOP, playAt, seekTo, VIDEO } from './media'

const EMBEDDINGS = [
  { origin: 'sameOrigin', earlyInjection: 'none' },
  { origin: 'crossOrigin', earlyInjection: 'allFrames' },
] as const

function getEmbeddedVideo(page: Page): Locator {
  return page.frames().at(-1)!.locator('#video')
}

for (const { origin, earlyInjection } of EMBEDDINGS) {
  test.describe(`${origin} iframe (early injection: ${earlyInjection})`, () => {
    test.beforeEach(({ servers, webView }) =>
      webView.openPage(
        `<title>Course</title>${MUTED_LOOP}${servers[origin].addIframe(VIDEO)}`,
        earlyInjection
      )
    )

    test("captures its time with the top page's URL and title", async ({
      page,
      webView,
    }) => {
      await playAt(getEmbeddedVideo(page), 130)

      await webView.captureTime()

      expect(webView.messages).toMatchObject([
        { currentTime: 130, title: 'Course', url: page.url() },
      ])
    })

    test('restores its position', async ({ page, webView }) => {
      await webView.startRestore(130)

      expect(await webView.waitForRestore()).toBe(true)
      await expectPlayingFrom(getEmbeddedVideo(page), 130)
    })
  })
}

test('captures a player in nested cross-origin frames', async ({
  page,
  servers,
  webView,
}) => {
  await webView.openPage(
    servers.crossOrigin.addIframe(servers.sameOrigin.addIframe(VIDEO))
  )
  await playAt(getEmbeddedVideo(page), 130)

  expect(await webView.captureTime()).toMatchObject({ currentTime: 130 })
})

test('pauses a player in a cross-origin frame', async ({
  page,
  servers,
  webView,
}) => {
  await webView.openPage(servers.crossOrigin.addIframe(VIDEO))
  await playAt(getEmbeddedVideo(page), 130)

  await webView.sendCommand({ type: 'pause' })

  await expect(getEmbeddedVideo(page)).toHaveJSProperty('paused', true)
})

for (const { state, prepareMedia, delayMs } of [
  { state: 'playing', prepareMedia: playAt, delayMs: 0 },
  { state: 'paused', prepareMedia: seekTo, delayMs: 100 },
]) {
  test(`a frame without the script delays the capture of ${state} media by ${delayMs} ms`, async ({
    page,
    servers,
    webView,
  }) => {
    await webView.openPage(VIDEO + servers.crossOrigin.addIframe(''), 'none')
    await prepareMedia(page.locator('#video'), 130)
    await page.clock.pauseAt(Date.now() + 60_000)

    await webView.sendCommand({
      type: 'capture',
      requestId: 1,
      tapTimeMs: Date.now(),
    })
    await page.clock.runFor(delayMs)

    await expect
      .poll(() => webView.messages)
      .toMatchObject([{ currentTime: 130 }])
  })
}

test("an embedded frame cannot pause the page's media", async ({
  page,
  servers,
  webView,
}) => {
  await webView.openPage(VIDEO + servers.crossOrigin.addIframe(''))
  await playAt(page.locator('#video'), 130)
  await page.evaluate(
    "addEventListener('message', () => (document.title = 'Received'))"
  )

  await page
    .frames()[1]!
    .evaluate(() =>
      parent.postMessage(JSON.stringify({ hearmark: { type: 'pause' } }), '*')
    )

  await expect(page).toHaveTitle('Received')
  await expect(page.locator('#video')).toHaveJSProperty('paused', false)
})
