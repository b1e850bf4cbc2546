import { goBack, openLibrary, openProject } from '../actions'
import { getButton } from '../locators'
import { DEMO_PATH, DEMO_PODCAST_TITLE } from '../mainScreens'
import { captureScreen, test } from './fixtures'

test.use({ startPath: DEMO_PATH })

test.beforeEach(async ({ page }) => {
  await openLibrary(page)
  await openProject(page, DEMO_PODCAST_TITLE)
  await getButton(page, /^1:23,/).click()
})

test('voice note', async ({ page }) => {
  await page.getByTestId('voice-note-button').click()
  await page.getByText('0:03').waitFor()
  await captureScreen(page, 'note-detail/playing')
  await page.locator('audio').dispatchEvent('error', { bubbles: false })
  await captureScreen(page, 'note-detail/damaged-recording')
  await getButton(page, 'Record again').click()
  await captureScreen(page, 'note-detail/replace-recording')
  await getButton(page, 'Cancel').click()
  await getButton(page, 'Remove').click()
  await captureScreen(page, 'note-detail/remove-recording')
  await getButton(page, 'Remove').click()
  await captureScreen(page, 'note-detail/no-recording')
})

test('offline', async ({ page, context }) => {
  await goBack(page)
  await context.setOffline(true)
  await getButton(page, /^1:23,/).click()
  await captureScreen(page, 'note-detail/offline')
})
