import type { Page } from '@playwright/test'
import {
  confirmDeletion,
  goBack,
  openLibrary,
  openProject,
  playLink,
  recordVoiceNote,
  saveSnap,
  swipeRow,
  tapSnap,
  typeNote,
} from '../actions'
import { expect, test } from '../fixtures'
import { getButton, getHeading } from '../locators'
import { EPISODE_PATH } from '../samples'

/** The preview keeps its document directory in Cache Storage. */
function countRecordingFiles(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const requests = await (await caches.open('documents')).keys()
    return requests.filter(({ url }) =>
      new URL(url).searchParams.get('path')?.startsWith('recordings/')
    ).length
  })
}

test.beforeEach('create a project with 4 voice notes', async ({ page }) => {
  await playLink(page, EPISODE_PATH)
  for (const text of ['one', 'two', 'three', 'four']) {
    await tapSnap(page)
    await recordVoiceNote(page, 1)
    await typeNote(page, text)
    await saveSnap(page)
  }
  await goBack(page)
  await openLibrary(page)
})

test('acceptance 11: deleting one of 4 snaps leaves 3', async ({ page }) => {
  await openProject(page, 'episode')
  const rows = getButton(page, /^\d+:\d\d, /)
  await expect(rows).toHaveCount(4)

  await getButton(page, 'Delete snap').nth(1).click()
  await confirmDeletion(page)

  await expect(rows).toHaveText([/one/, /three/, /four/])
})

test('acceptance 11: a deleted project disappears with its recording files', async ({
  page,
}) => {
  await expect.poll(() => countRecordingFiles(page)).toBe(4)

  await swipeRow(getButton(page, /^episode, 4 snaps/))
  await getButton(page, 'Delete').click()
  await confirmDeletion(page)

  await expect(getHeading(page, 'Your library is empty')).toBeVisible()
  await expect.poll(() => countRecordingFiles(page)).toBe(0)
})
