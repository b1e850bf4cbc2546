import {
  goBack,
  openProject,
  playLink,
  saveSnap,
  submitLink,
  tapSnap,
  typeNote,
} from './actions'
import { expect, test } from './fixtures'
import { getButton, getHeading } from './locators'
import { EPISODE_PATH } from './samples'

// Chromium logs each failed request as a console error.
test.use({ allowedConsoleMessage: /^Failed to load resource: .* 404/ })

test('a link that responds with 404 shows the failure and creates no project', async ({
  page,
}) => {
  await submitLink(page, '/samples/missing.mp3')

  await expect(getHeading(page, "Can't play this media")).toBeVisible()
  await goBack(page)
  await expect(page.getByText('Keep the moments that matter')).toBeVisible()
})

test('a project whose link responds with 404 keeps its timeline', async ({
  page,
}) => {
  await playLink(page, EPISODE_PATH)
  await tapSnap(page)
  await typeNote(page, 'idea')
  await saveSnap(page)
  await page.route(EPISODE_PATH, (route) => route.fulfill({ status: 404 }))
  await page.reload()

  await openProject(page, 'episode')

  await expect(getHeading(page, "Can't play this media")).toBeVisible()
  await expect(getButton(page, /, idea$/)).toBeVisible()
})
