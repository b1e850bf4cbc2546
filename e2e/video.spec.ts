import { goBack, playLink } from './actions'
import { expect, test } from './fixtures'
import { getBoundingBox, getButton, getHeading } from './locators'
import { expectPlaybackToAdvance, getMediaElement } from './media'
import { LECTURE_PATH } from './samples'

test.beforeEach(async ({ page }) => {
  await playLink(page, LECTURE_PATH)
  await expect(getMediaElement(page)).toBeInViewport({ ratio: 1 })
})

test('an MP4 fills the slot between the header and the title of Player', async ({
  page,
  viewport,
}) => {
  // The video follows the slot only after the slot has been measured.
  await expect(async () => {
    const video = await getBoundingBox(getMediaElement(page))
    const backButton = await getBoundingBox(getButton(page, 'Back'))
    const title = await getBoundingBox(getHeading(page, 'lecture'))

    expect(video.width).toBe(viewport?.width)
    expect(video.width / video.height).toBeCloseTo(16 / 9, 1)
    expect(video.y).toBeGreaterThanOrEqual(backButton.y + backButton.height)
    expect(video.y + video.height).toBeLessThanOrEqual(title.y)
  }).toPass()
})

test('an MP4 keeps playing off-screen after leaving Player', async ({
  page,
}) => {
  await goBack(page)

  await expect(getMediaElement(page)).not.toBeInViewport()
  await expectPlaybackToAdvance(page)
})
