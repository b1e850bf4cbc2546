import { expect, type Locator } from '@playwright/test'
import { EPISODE_PATH, LECTURE_PATH } from '../samples'

export const LECTURE_DURATION_SEC = 188.2

export const VIDEO = `<video id="video" src="${LECTURE_PATH}"></video>`
export const AUDIO = `<audio id="audio" src="${EPISODE_PATH}"></audio>`
export const MUTED_LOOP = `<video id="loop" muted loop autoplay src="${LECTURE_PATH}"></video>`

export async function seekTo(
  media: Locator,
  positionSec: number
): Promise<void> {
  await expect(media).toHaveJSProperty('readyState', 4)
  await media.evaluate(async (element: HTMLMediaElement, targetSec) => {
    element.currentTime = targetSec
    await new Promise((resolve) => element.addEventListener('seeked', resolve))
  }, positionSec)
}

/** At the default `playbackRate` of 0, the position stays exact however long the test takes. */
export async function playAt(
  media: Locator,
  positionSec: number,
  playbackRate = 0
): Promise<void> {
  await seekTo(media, positionSec)
  await media.evaluate((element: HTMLMediaElement, rate) => {
    element.playbackRate = rate
    return element.play()
  }, playbackRate)
}

export function getPositionSec(media: Locator): Promise<number> {
  return media.evaluate((element: HTMLMediaElement) => element.currentTime)
}

/** Checks the start of the last played range, which does not depend on how long the test takes. */
export async function expectPlayingFrom(
  media: Locator,
  expectedSec: number
): Promise<void> {
  await expect(media).toHaveJSProperty('paused', false)
  const getStartSec = () =>
    media.evaluate(({ played }: HTMLMediaElement) =>
      played.length > 0 ? played.start(played.length - 1) : NaN
    )
  await expect.poll(getStartSec).toBeCloseTo(expectedSec, 0)
}

/** Like YouTube, marks the parent and plays the ad in the content's element. */
export async function startAd(video: Locator): Promise<void> {
  await video.evaluate((element: HTMLVideoElement, adPath) => {
    element.parentElement!.classList.add('ad-showing')
    element.src = adPath
  }, EPISODE_PATH)
  await playAt(video, 4)
}

export async function endAd(video: Locator): Promise<void> {
  await video.evaluate((element: HTMLVideoElement, contentPath) => {
    element.parentElement!.classList.remove('ad-showing')
    element.src = contentPath
  }, LECTURE_PATH)
}
