import {
  openNote,
  playLink,
  recordVoiceNote,
  saveSnap,
  tapSnap,
  typeNote,
} from '../actions'
import { expect, test } from '../fixtures'
import { getButton, getHeading, getSheet } from '../locators'
import {
  expectPlaybackToAdvance,
  playVoiceNoteToEnd,
  runAtPosition,
} from '../media'
import { EPISODE_PATH } from '../samples'

test.beforeEach(({ page }) => playLink(page, EPISODE_PATH))

test('acceptance 3: SNAP at 1:23.7 opens the panel at 1:23 while the audio keeps playing', async ({
  page,
}) => {
  await runAtPosition(page, 83.7, () => tapSnap(page))

  await expectPlaybackToAdvance(page)
  await expect(getHeading(getSheet(page), '1:23')).toBeVisible()
})

test('acceptance 4: a snap keeps its text and its 5 s recording', async ({
  page,
}) => {
  await tapSnap(page)

  await recordVoiceNote(page, 5)
  await typeNote(page, 'idea')
  await saveSnap(page)

  const timelineRow = page.getByRole('button').filter({ hasText: 'idea' })
  await expect(timelineRow.getByTestId('mic-icon')).toBeVisible()
  await openNote(page)
  const { playedSec } = await playVoiceNoteToEnd(page)
  expect(Math.round(playedSec)).toBeGreaterThanOrEqual(5)
})

test.describe('with the microphone denied', () => {
  test.use({ permissions: [] })

  test('acceptance 5: SNAP saves the snap and shows the text-only notice', async ({
    page,
  }) => {
    await tapSnap(page)

    await expect(
      page.getByText('Microphone off — text note only')
    ).toBeVisible()
    await getButton(page, 'Close').click()
    await expect(getButton(page, /No note yet$/)).toBeVisible()
  })
})
