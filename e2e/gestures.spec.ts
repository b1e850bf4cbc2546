import {
  dragScrubber,
  dragSheetDown,
  pausePlayback,
  playLink,
  tapScrubber,
  tapSnap,
  typeNote,
} from './actions'
import { expect, test } from './fixtures'
import { getButton, getScrubber, getSheet } from './locators'
import { expectPosition } from './media'
import { EPISODE_PATH } from './samples'

const SCRUBBER_GESTURES = [
  { name: 'tapping', seekTo: tapScrubber },
  { name: 'dragging', seekTo: dragScrubber },
]

test.beforeEach(({ page }) => playLink(page, EPISODE_PATH))

for (const { name, seekTo } of SCRUBBER_GESTURES) {
  test(`${name} the scrubber seeks to the time under the pointer`, async ({
    page,
  }) => {
    await pausePlayback(page)

    await seekTo(page, 130)

    await expect(getScrubber(page)).toContainText('2:10')
    await expectPosition(page, 130)
  })
}

test('dragging the Recording panel down closes it and keeps its text', async ({
  page,
}) => {
  await tapSnap(page)
  await typeNote(page, 'idea')

  await dragSheetDown(page)

  await expect(getSheet(page)).toBeHidden()
  await expect(getButton(page, /, idea$/)).toBeVisible()
})
