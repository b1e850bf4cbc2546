import {
  goBack,
  openLibrary,
  openNote,
  openProject,
  playLink,
  saveSnap,
  submitLink,
  tapSnap,
  typeNote,
} from '../actions'
import { getButton, getSheet } from '../locators'
import { EPISODE_PATH } from '../samples'
import { captureScreen, test } from './fixtures'
import { failStorageMethod } from './stubs'

// SQLite and React log the failures that these tests cause.
test.use({ allowedConsoleMessage: /stubbed to fail|SQLITE_/ })

test('failed write of a snap', async ({ page }) => {
  await playLink(page, EPISODE_PATH)
  await failStorageMethod(page, 'setItem')
  await tapSnap(page)
  await captureScreen(page, 'failures/snap-not-saved')
})

test('failed write of a note', async ({ page }) => {
  await playLink(page, EPISODE_PATH)
  await tapSnap(page)
  await saveSnap(page)
  await openNote(page)
  await failStorageMethod(page, 'setItem')
  await typeNote(page, 'idea')
  await getButton(page, 'Try again').waitFor()
  await captureScreen(page, 'failures/note-not-saved')
  await goBack(page)
  await captureScreen(page, 'failures/leave-note')
})

test('recording that a crash interrupted', async ({ page }) => {
  await playLink(page, EPISODE_PATH)
  await tapSnap(page)
  await getButton(page, 'Record').click()
  // The recorder stores its first segment after 30 s.
  await getSheet(page).getByText('0:32').waitFor({ timeout: 60_000 })
  await page.reload()
  await openProject(page, 'episode')
  await openNote(page)
  await captureScreen(page, 'failures/recording-recovered')
})

test('failed read', async ({ page }) => {
  await failStorageMethod(page, 'getItem')
  await openLibrary(page)
  await captureScreen(page, 'failures/read')
})

test('failed start', async ({ page }) => {
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage))
      localStorage.setItem(key, '4096')
  })
  await page.reload()
  await getButton(page, 'Try again').waitFor()
  await captureScreen(page, 'failures/startup')
})

test('render error', async ({ page }) => {
  await page.evaluate(() => {
    String.prototype.padStart = () => {
      throw new Error('String.padStart is stubbed to fail')
    }
  })
  await submitLink(page, EPISODE_PATH)
  await captureScreen(page, 'failures/crash')
})
