import { openProject, tapSnap, typeNote } from '../actions'
import { getButton, getSheet } from '../locators'
import { DEMO_PATH, DEMO_PODCAST_TITLE } from '../mainScreens'
import { captureScreen, test } from './fixtures'
import { stubMicrophone } from './stubs'

test.use({ startPath: DEMO_PATH })

test.beforeEach(async ({ page }) => {
  await openProject(page, DEMO_PODCAST_TITLE)
  await tapSnap(page)
})

test('recording', async ({ page }) => {
  await stubMicrophone(page, 0.5)
  await getButton(page, 'Record').click()
  await getSheet(page).getByText('0:06').waitFor()
  await captureScreen(page, 'recording-panel/recording')
  await getButton(page, 'Stop recording').click()
  await typeNote(page, 'Review before bed')
  await captureScreen(page, 'recording-panel/recorded')
})

test('silent microphone', async ({ page }) => {
  await stubMicrophone(page, 0)
  await getButton(page, 'Record').click()
  await page.getByText('No sound from the microphone').waitFor()
  await captureScreen(page, 'recording-panel/microphone-silent')
})

test('failed microphone', async ({ page }) => {
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new Error('The microphone is in use'))
  })
  await getButton(page, 'Record').click()
  await captureScreen(page, 'recording-panel/microphone-failed')
})

test('segments that cannot be joined', async ({ page }) => {
  await page.evaluate(() => {
    AudioBuffer.prototype.getChannelData = () => {
      throw new Error('ENOSPC')
    }
  })
  await getButton(page, 'Record').click()
  await getSheet(page).getByText('0:02').waitFor()
  await getButton(page, 'Stop recording').click()
  await captureScreen(page, 'recording-panel/unjoined')
})

test.describe('without permissions', () => {
  test.use({ permissions: [] })

  test('denied microphone', ({ page }) =>
    captureScreen(page, 'recording-panel/microphone-denied'))
})
