import { expect, type Locator, type Page } from '@playwright/test'

type MediaState = {
  positionSec: number
  durationSec: number
  isPaused: boolean
  /** The start of each range that has played, rounded to a whole second. */
  playedRangeStartsSec: number[]
}

type VoiceNotePlayback = { playedSec: number; peakAmplitude: number }

/** The preview plays both MP3 and MP4 in one video element. */
export function getMediaElement(page: Page): Locator {
  return page.locator('video')
}

export function getMediaState(page: Page): Promise<MediaState> {
  return getMediaElement(page).evaluate((video: HTMLVideoElement) => ({
    positionSec: video.currentTime,
    durationSec: video.duration,
    isPaused: video.paused,
    playedRangeStartsSec: Array.from(
      { length: video.played.length },
      (_, index) => Math.round(video.played.start(index))
    ),
  }))
}

/** Expects the position, rounded down to a whole second, to become `expectedSec`. */
export async function expectPosition(
  page: Page,
  expectedSec: number
): Promise<void> {
  await expect
    .poll(async () => Math.floor((await getMediaState(page)).positionSec))
    .toBe(expectedSec)
}

export async function expectPlaybackToAdvance(page: Page): Promise<void> {
  const { positionSec: startSec } = await getMediaState(page)
  await expect
    .poll(async () => (await getMediaState(page)).positionSec)
    .toBeGreaterThan(startSec + 0.5)
}

/** Runs `action` while the media plays at rate 0, so the position is `positionSec` however long `action` takes. */
export async function runAtPosition(
  page: Page,
  positionSec: number,
  action: () => Promise<void>
): Promise<void> {
  const mediaElement = getMediaElement(page)
  await mediaElement.evaluate(async (video: HTMLVideoElement, targetSec) => {
    video.playbackRate = 0
    video.currentTime = targetSec
    await new Promise((resolve) =>
      video.addEventListener('seeked', resolve, { once: true })
    )
  }, positionSec)
  await action()
  await mediaElement.evaluate((video: HTMLVideoElement) => {
    video.playbackRate = 1
  })
}

/** Plays the visible voice note to its end, and measures the audio that played. */
export async function playVoiceNoteToEnd(
  page: Page
): Promise<VoiceNotePlayback> {
  // The audio element is mounted only while it plays, so the listener precedes the click.
  const endedElements = await page.evaluateHandle(() => {
    const elements: HTMLAudioElement[] = []
    document.addEventListener(
      'ended',
      ({ target }) => {
        if (target instanceof HTMLAudioElement) elements.push(target)
      },
      { capture: true }
    )
    return elements
  })
  await page.getByTestId('voice-note-button').click()
  await page.waitForFunction((elements) => elements.length > 0, endedElements)

  return endedElements.evaluate(async (elements) => {
    const { played, src } = elements[0]!
    const response = await fetch(src)
    const context = new OfflineAudioContext({ length: 1, sampleRate: 24_000 })
    const buffer = await context.decodeAudioData(await response.arrayBuffer())
    return {
      playedSec: played.end(0) - played.start(0),
      peakAmplitude: buffer
        .getChannelData(0)
        .reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0),
    }
  })
}
