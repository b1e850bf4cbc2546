import {
  goBack,
  openLibrary,
  openProject,
  playLink,
  swipeRow,
} from '../actions'
import { getButton } from '../locators'
import { DEMO_PATH } from '../mainScreens'
import { EPISODE_PATH } from '../samples'
import { captureScreen, test } from './fixtures'

test('empty library and project', async ({ page }) => {
  await openLibrary(page)
  await captureScreen(page, 'library/empty')
  await goBack(page)
  await playLink(page, EPISODE_PATH)
  await goBack(page)
  await openLibrary(page)
  await openProject(page, 'episode')
  await captureScreen(page, 'library/project-empty')
})

test('deletion and search', async ({ page }) => {
  await page.goto(DEMO_PATH)
  await openLibrary(page)
  await swipeRow(getButton(page, /^Lecture 4/))
  await captureScreen(page, 'library/swiped')
  await getButton(page, 'Delete').click()
  await captureScreen(page, 'library/delete-project')
  await getButton(page, 'Cancel').click()
  await page.getByRole('textbox').fill('line')
  await captureScreen(page, 'library/search')
  await page.getByRole('textbox').fill('theremin')
  await captureScreen(page, 'library/search-empty')
})
