import { expect, test } from './fixtures'
import { AUDIO, playAt, VIDEO } from './media'

test.beforeEach(({ webView }) => webView.openPage(VIDEO + AUDIO))

test('play resumes the element that pause paused', async ({
  page,
  webView,
}) => {
  const audio = page.locator('#audio')
  await playAt(audio, 42)
  await webView.sendCommand({ type: 'pause' })
  await expect(audio).toHaveJSProperty('paused', true)

  await webView.sendCommand({ type: 'play' })

  await expect(audio).toHaveJSProperty('paused', false)
})

test('play starts the first element when none was paused', async ({
  page,
  webView,
}) => {
  await webView.sendCommand({ type: 'play' })

  await expect(page.locator('#video')).toHaveJSProperty('paused', false)
})

test('marks a video as inline before it plays', async ({ page }) => {
  await expect(page.locator('#video')).toHaveAttribute('playsinline')
})
