import { PAGE_SCRIPT } from '@/features/browser/injectedScripts'
import { MAX_MESSAGE_FIELD_LENGTH } from '@/features/browser/pageProtocol'
import { EPISODE_PATH } from '../samples'
import { expect, test } from './fixtures'
import {
  AUDIO,
  LECTURE_DURATION_SEC,
  MUTED_LOOP,
  playAt,
  seekTo,
  startAd,
  VIDEO,
} from './media'

const PLAY_DETACHED_AUDIO = `
  window.audio = new Audio('${EPISODE_PATH}')
  audio.currentTime = 42
  audio.ontimeupdate = () => (document.title = audio.currentTime)
  audio.play()`

for (const earlyInjection of ['allFrames', 'none'] as const) {
  test(`reports the playing video (early injection: ${earlyInjection})`, async ({
    page,
    webView,
  }) => {
    await webView.openPage(`<title>Lecture</title>${VIDEO}`, earlyInjection)
    await playAt(page.locator('#video'), 130)

    expect(await webView.captureTime()).toEqual({
      type: 'time',
      requestId: 1,
      currentTime: 130,
      duration: expect.closeTo(LECTURE_DURATION_SEC, 0),
      title: 'Lecture',
      url: page.url(),
      mediaKind: 'video',
      isPlaying: true,
    })
  })
}

test('takes the playing element over a muted loop and a paused element', async ({
  page,
  webView,
}) => {
  await webView.openPage(MUTED_LOOP + VIDEO + AUDIO)
  await playAt(page.locator('#audio'), 42)

  expect(await webView.captureTime()).toMatchObject({
    currentTime: 42,
    mediaKind: 'audio',
  })
})

test('takes the first element that is not a muted loop when no other plays', async ({
  page,
  webView,
}) => {
  await webView.openPage(MUTED_LOOP + VIDEO + AUDIO)
  await seekTo(page.locator('#video'), 130)

  expect(await webView.captureTime()).toMatchObject({
    currentTime: 130,
    isPlaying: false,
  })
})

test('takes a muted loop that is the only media', async ({ page, webView }) => {
  await webView.openPage(MUTED_LOOP)
  await playAt(page.locator('#loop'), 130)

  expect((await webView.captureTime()).currentTime).toBeGreaterThanOrEqual(130)
})

test('finds media in an open shadow root', async ({ page, webView }) => {
  await webView.openPage(
    `<div><template shadowrootmode="open">${VIDEO}</template></div>`,
    'none'
  )
  await playAt(page.locator('#video'), 130)

  expect(await webView.captureTime()).toMatchObject({ currentTime: 130 })
})

for (const earlyInjection of ['allFrames', 'none'] as const) {
  test(`finds a detached Audio (early injection: ${earlyInjection})`, async ({
    page,
    webView,
  }) => {
    await webView.openPage('', earlyInjection)
    await page.evaluate(PLAY_DETACHED_AUDIO)
    await page.waitForFunction('audio.currentTime > 42.5')

    expect((await webView.captureTime()).currentTime).toBeGreaterThan(42)
  })
}

test('ignores a player that the page has removed', async ({
  page,
  webView,
}) => {
  await webView.openPage(VIDEO)
  await playAt(page.locator('#video'), 130)
  await page.evaluate(
    'new Promise((resolve) => { video.onpause = resolve; video.remove() })'
  )

  expect(await webView.captureTime()).toMatchObject({ mediaKind: 'unknown' })
})

test('reports the new URL and title after pushState', async ({
  page,
  webView,
}) => {
  await webView.openPage(`<title>A</title>${VIDEO}`)
  await page.evaluate("history.replaceState(null, '', '?v=A')")
  await playAt(page.locator('#video'), 130)

  await page.evaluate(
    "history.pushState(null, '', '?v=B'); document.title = 'B'"
  )
  await seekTo(page.locator('#video'), 5)

  expect(await webView.captureTime()).toMatchObject({
    currentTime: 5,
    title: 'B',
    url: expect.stringMatching(/\?v=B$/),
  })
})

test("reports the content's position and duration during an ad", async ({
  page,
  webView,
}) => {
  await webView.openPage(VIDEO)
  await playAt(page.locator('#video'), 130)
  await startAd(page.locator('#video'))

  expect(await webView.captureTime()).toMatchObject({
    currentTime: 130,
    duration: expect.closeTo(LECTURE_DURATION_SEC, 0),
  })
})

test('reports 0 during an ad that precedes the next video', async ({
  page,
  webView,
}) => {
  await webView.openPage(VIDEO)
  await playAt(page.locator('#video'), 130)
  await page.evaluate(
    "history.pushState(null, '', '?v=B'); document.body.className = 'ad-showing'"
  )
  await startAd(page.locator('#video'))

  expect(await webView.captureTime()).toMatchObject({ currentTime: 0 })
})

test('reports 0 for a page without media or title', async ({ webView }) => {
  await webView.openPage('<p>Article</p>')

  expect(await webView.captureTime()).toMatchObject({
    currentTime: 0,
    duration: 0,
    title: '',
    mediaKind: 'unknown',
    isPlaying: false,
  })
})

test('reports duration 0 for a live stream', async ({ page, webView }) => {
  await webView.openPage('<audio id="audio"></audio>')
  await page.locator('#audio').evaluate(async (audio: HTMLAudioElement) => {
    audio.srcObject = await navigator.mediaDevices.getUserMedia({ audio: true })
    await audio.play()
  })
  await expect(page.locator('#audio')).toHaveJSProperty('duration', Infinity)

  expect(await webView.captureTime()).toMatchObject({
    duration: 0,
    isPlaying: true,
  })
})

test('shortens a long title', async ({ webView }) => {
  await webView.openPage(`<title>${'a'.repeat(20_000)}</title>`)

  expect(await webView.readTitle()).toBe('a'.repeat(MAX_MESSAGE_FIELD_LENGTH))
})

test('a second evaluation does not wrap the media API again', async ({
  page,
  webView,
}) => {
  await webView.openPage(
    '<script>const firstPlay = HTMLMediaElement.prototype.play</script>'
  )

  await page.evaluate(PAGE_SCRIPT)

  expect(
    await page.evaluate('HTMLMediaElement.prototype.play === firstPlay')
  ).toBe(true)
})
