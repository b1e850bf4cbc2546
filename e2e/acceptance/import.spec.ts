import { readFileSync } from 'node:fs'
import path from 'node:path'
import {
  openProject,
  pausePlayback,
  pickFile,
  saveSnap,
  tapSnap,
} from '../actions'
import { expect, test } from '../fixtures'
import { getButton, getHeading, getScrubber, getSheet } from '../locators'
import {
  expectPlaybackToAdvance,
  getMediaElement,
  getMediaState,
  runAtPosition,
} from '../media'
import { EPISODE_PATH, LECTURE_PATH } from '../samples'

function readSample(samplePath: string): Buffer {
  return readFileSync(path.join(__dirname, '../../dev/public', samplePath))
}

/** Appends a `free` box, which players skip, so that the result has `sizeBytes`. */
function padMp4(mp4: Buffer, sizeBytes: number): Buffer {
  const freeBox = Buffer.alloc(sizeBytes - mp4.length)
  freeBox.writeUInt32BE(freeBox.length)
  freeBox.write('free', 4)
  return Buffer.concat([mp4, freeBox])
}

test('acceptance 6: an imported 20 MB MP4 plays offline and seeks to its snaps', async ({
  page,
  context,
}) => {
  await pickFile(page, {
    name: 'lecture.mp4',
    mimeType: 'video/mp4',
    buffer: padMp4(readSample(LECTURE_PATH), 20 * 1024 ** 2),
  })
  await expect(getScrubber(page)).toBeEnabled()
  for (const positionSec of [20, 83]) {
    await runAtPosition(page, positionSec, () => tapSnap(page))
    await saveSnap(page)
  }
  // The reload discards the player's buffer, so the video must load offline.
  await page.reload({ waitUntil: 'networkidle' })

  await context.setOffline(true)
  await openProject(page, 'lecture')

  await expect(getMediaElement(page)).toBeInViewport({ ratio: 1 })
  await expectPlaybackToAdvance(page)
  await pausePlayback(page)
  await getButton(page, /^0:20,/).click()
  await expect
    .poll(() => getMediaState(page))
    .toMatchObject({ positionSec: 20 })
  await getButton(page, /^1:23,/).click()
  await expect
    .poll(() => getMediaState(page))
    .toMatchObject({ positionSec: 83 })
})

test('"Café #1 [50%].MP3" plays under its name after a reload', async ({
  page,
}) => {
  await pickFile(page, {
    name: 'Café #1 [50%].MP3',
    mimeType: 'audio/mp3',
    buffer: readSample(EPISODE_PATH),
  })
  await expect(getScrubber(page)).toBeEnabled()

  await page.reload()
  await openProject(page, 'Café #1 [50%]')

  await expect(getHeading(page, 'Café #1 [50%]')).toBeVisible()
  await expectPlaybackToAdvance(page)
})

test('a text file named as an MP3 is refused as unplayable', async ({
  page,
}) => {
  await pickFile(page, {
    name: 'notes.mp3',
    mimeType: 'audio/mpeg',
    buffer: Buffer.from('not audio'),
  })

  await expect(getSheet(page)).toContainText('It’s damaged, or uses a format')
})
