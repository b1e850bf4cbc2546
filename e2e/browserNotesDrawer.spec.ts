import { recordVoiceNote, saveSnap, typeNote } from './actions'
import {
  expectPageVideoToAdvance,
  expectPageVideoToPlayFrom,
  getPageVideo,
  openBrowser,
  reloadWebPage,
  snapPageVideo,
  visitPage,
} from './browserActions'
import { VIDEO_PAGE_PATH } from './browserSamples'
import { expect, test } from './fixtures'
import { getButton } from './locators'

test.beforeEach(
  'save a voice note at 2:10 of a playing page',
  async ({ page }) => {
    await openBrowser(page)
    await visitPage(page, VIDEO_PAGE_PATH)
    await snapPageVideo(page, 130.4)
    await recordVoiceNote(page, 2)
    await saveSnap(page)
  }
)

test('a row of the Notes drawer seeks the page to its time', async ({
  page,
}) => {
  await reloadWebPage(page)
  await expect(getPageVideo(page)).toHaveJSProperty('currentTime', 0)
  await getButton(page, 'Notes').click()

  await getButton(page, '2:10, Voice note').click()

  await expectPageVideoToPlayFrom(page, 130)
})

test('the Notes drawer edits a text note while the page plays', async ({
  page,
}) => {
  await getButton(page, 'Notes').click()

  await getButton(page, 'Edit note').click()
  await typeNote(page, 'idea')
  await getButton(page, 'Done').click()

  await expect(getButton(page, /^2:10, idea/)).toBeVisible()
  await expectPageVideoToAdvance(page)
})

test('a voice note in the Notes drawer pauses the page', async ({ page }) => {
  await getButton(page, 'Notes').click()
  await getButton(page, '2:10, Voice note').click()
  await expectPageVideoToAdvance(page)

  await page.getByTestId('voice-note-button').click()

  await expect(getPageVideo(page)).toHaveJSProperty('paused', true)
})
