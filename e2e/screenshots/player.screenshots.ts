import {
  dragSheetDown,
  goBack,
  openProject,
  playLink,
  submitLink,
  tapScrubber,
} from '../actions'
import { getButton } from '../locators'
import { DEMO_PATH, DEMO_PODCAST_TITLE } from '../mainScreens'
import { getMediaElement } from '../media'
import { EPISODE_PATH } from '../samples'
import { captureScreen, test } from './fixtures'
import { stubMediaDuration } from './stubs'

test.use({ allowedConsoleMessage: /^Failed to load resource/ })

test('playback states and sheets', async ({ page }) => {
  await playLink(page, EPISODE_PATH)
  await captureScreen(page, 'player/no-snaps')
  await getMediaElement(page).dispatchEvent('waiting')
  await captureScreen(page, 'player/buffering')
  await tapScrubber(page, 197)
  await page.getByText('Finished').last().waitFor()
  await captureScreen(page, 'player/finished')
  await getButton(page, /^Speed/).click()
  await captureScreen(page, 'player/speed')
  await dragSheetDown(page)
  await getButton(page, 'More').click()
  await captureScreen(page, 'player/menu')
})

test('loading', async ({ page }) => {
  await page.route(EPISODE_PATH, () => {})
  await submitLink(page, EPISODE_PATH)
  await captureScreen(page, 'player/loading')
})

test('live stream', async ({ page }) => {
  await stubMediaDuration(page, Infinity)
  await submitLink(page, EPISODE_PATH)
  await captureScreen(page, 'player/live')
})

test('failures of a new link', async ({ page, context }) => {
  await submitLink(page, '/samples/missing.mp3')
  await captureScreen(page, 'player/link-unplayable')
  await context.setOffline(true)
  await captureScreen(page, 'player/link-offline')
})

test('failures of a project', async ({ page, context }) => {
  await page.goto(DEMO_PATH)
  await page.route(EPISODE_PATH, (route) => route.fulfill({ status: 404 }))
  await openProject(page, DEMO_PODCAST_TITLE)
  await captureScreen(page, 'player/project-unplayable')
  await context.setOffline(true)
  await captureScreen(page, 'player/project-offline')
  await goBack(page)
  await captureScreen(page, 'player/mini-player-offline')
})
