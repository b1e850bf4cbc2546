import { goBack, openLibrary, playLink, submitLink } from '../actions'
import { expect, test } from '../fixtures'
import { getButton, getHeading } from '../locators'
import { expectPlaybackToAdvance } from '../media'
import { EPISODE_PATH } from '../samples'

test('acceptance 1: a fresh install shows the empty state on Home', async ({
  page,
}) => {
  await expect(
    page.getByText('Paste a link, import a file, or open the browser to start.')
  ).toBeVisible()
})

test('acceptance 1: a fresh install has an empty Library', async ({ page }) => {
  await openLibrary(page)

  await expect(getHeading(page, 'Your library is empty')).toBeVisible()
})

test('acceptance 2: a pasted MP3 link plays with a moving waveform', async ({
  page,
}) => {
  await submitLink(page, EPISODE_PATH)

  await expectPlaybackToAdvance(page)
  const waveform = page.getByTestId('waveform')
  const initialTransform = await waveform.evaluate(
    (element) => getComputedStyle(element).transform
  )
  await expect(waveform).not.toHaveCSS('transform', initialTransform)
})

test('acceptance 2: a pasted MP3 link appears as a project in the Library', async ({
  page,
}) => {
  await playLink(page, EPISODE_PATH)

  await goBack(page)
  await openLibrary(page)

  await expect(getHeading(page, 'URL media')).toBeVisible()
  await expect(getButton(page, /^episode, No snaps/)).toBeVisible()
})
