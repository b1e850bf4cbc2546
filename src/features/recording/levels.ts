import { clamp } from '@/utils/clamp'

const SILENCE_DECIBELS = -55
const LOUD_SPEECH_DECIBELS = -12

/** Maps an RMS `amplitude` to a bar height in [0, 1] on a decibel scale, with two decimals. */
export function convertAmplitudeToLevel(amplitude: number): number {
  const decibels = 20 * Math.log10(amplitude)
  const level =
    (decibels - SILENCE_DECIBELS) / (LOUD_SPEECH_DECIBELS - SILENCE_DECIBELS)
  return Math.round(clamp(level, 0, 1) * 100) / 100
}

/** Returns `count` evenly spaced samples of `levels`, or `count` zeros when it is empty. */
export function resampleLevels(levels: number[], count: number): number[] {
  return Array.from(
    { length: count },
    (_, index) => levels[Math.floor((index * levels.length) / count)] ?? 0
  )
}
