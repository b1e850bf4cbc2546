import {
  dragScrubber,
  pausePlayback,
  playLink,
  selectSkipStep,
} from '../actions'
import { expect, test } from '../fixtures'
import { getButton, getScrubber } from '../locators'
import { getMediaState } from '../media'
import { EPISODE_PATH } from '../samples'

test('acceptance 12: skipping back 30 s at 0:20 moves to 0:00', async ({
  page,
}) => {
  await playLink(page, EPISODE_PATH)
  await pausePlayback(page)
  await dragScrubber(page, 20)
  await expect(getScrubber(page)).toContainText('0:20')
  await selectSkipStep(page, 30)

  await getButton(page, 'Skip back 30 seconds').click()

  await expect(getScrubber(page)).toContainText('0:00')
  await expect.poll(() => getMediaState(page)).toMatchObject({ positionSec: 0 })
})
