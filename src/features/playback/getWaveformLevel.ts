import { hashString } from '@/utils/hashString'

const BARS_PER_PHRASE = 5

/** Returns a repeatable pseudo-random value in [0, 1). */
function getNoise(sourceKey: string, seed: string): number {
  return hashString(seed + sourceKey) / 2 ** 32
}

/**
 * Returns the height in (0, 1] of the bar at `barIndex`.
 * The player exposes no samples, so this is speech-like noise that is fixed for each source and position.
 */
export function getWaveformLevel(sourceKey: string, barIndex: number): number {
  const phraseIndex = Math.floor(barIndex / BARS_PER_PHRASE)
  const phraseFraction = (barIndex % BARS_PER_PHRASE) / BARS_PER_PHRASE
  const envelope =
    getNoise(sourceKey, `phrase${phraseIndex}`) * (1 - phraseFraction) +
    getNoise(sourceKey, `phrase${phraseIndex + 1}`) * phraseFraction
  const detail = 0.6 + 0.4 * getNoise(sourceKey, `bar${barIndex}`)
  return 0.1 + 0.9 * envelope * detail
}
