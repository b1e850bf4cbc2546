import type { Page } from '@playwright/test'
import { EPISODE_PATH } from '../samples'

/** Outside the demo, the preview's database is in `localStorage`. */
export function failStorageMethod(
  page: Page,
  method: 'getItem' | 'setItem'
): Promise<void> {
  return page.evaluate((name) => {
    Storage.prototype[name] = () => {
      throw new Error(`Storage.${name} is stubbed to fail`)
    }
  }, method)
}

/** Media that loads later reports `durationSec`, and its position changes only by a seek. */
export function stubMediaDuration(
  page: Page,
  durationSec: number
): Promise<void> {
  return page.evaluate((value) => {
    Object.defineProperties(HTMLVideoElement.prototype, {
      duration: { value },
      currentTime: { value: 0, writable: true },
    })
  }, durationSec)
}

/** Replaces the beeps of Chromium's fake microphone with speech, multiplied by `gain`. */
export function stubMicrophone(page: Page, gain: number): Promise<void> {
  return page.evaluate(
    (input) => {
      navigator.mediaDevices.getUserMedia = async () => {
        const context = new AudioContext()
        const audio = new Audio(input.url)
        const destination = context.createMediaStreamDestination()
        context
          .createMediaElementSource(audio)
          .connect(new GainNode(context, { gain: input.gain }))
          .connect(destination)
        await audio.play()
        return destination.stream
      }
    },
    { url: EPISODE_PATH, gain }
  )
}
