import { clamp } from '@/utils/clamp'

export type MediaPosition = {
  positionSec: number
  /** Null for a live stream or an unknown duration. */
  durationSec: number | null
}

type Sample = MediaPosition & {
  timeMs: number
  /** Media seconds per second: 0 while paused, seeking or stalled. */
  rate: number
  contentKey: string
}

/** About 10 s of `timeupdate` events. */
const MAX_SAMPLE_COUNT = 40
const UNKNOWN_POSITION: MediaPosition = { positionSec: 0, durationSec: null }

const samplesByElement = new WeakMap<HTMLMediaElement, Sample[]>()

/** YouTube plays its ads in the content's element and marks the enclosing player. */
export function isShowingAd(element: HTMLMediaElement): boolean {
  return element.closest('.ad-showing') !== null
}

/** YouTube reuses one element for successive videos, and rewrites other query parameters during one video. */
function getContentKey(element: HTMLMediaElement): string {
  const { pathname, searchParams } = new URL(element.ownerDocument.URL)
  return `${pathname}?v=${searchParams.get('v')}`
}

function listSamples(element: HTMLMediaElement): Sample[] {
  const contentKey = getContentKey(element)
  const samples = samplesByElement.get(element) ?? []
  return samples.filter((sample) => sample.contentKey === contentKey)
}

function createSample(element: HTMLMediaElement): Sample {
  const isAdvancing =
    !element.paused &&
    !element.seeking &&
    element.readyState >= element.HAVE_FUTURE_DATA
  return {
    positionSec: element.currentTime,
    durationSec: Number.isFinite(element.duration) ? element.duration : null,
    timeMs: Date.now(),
    rate: isAdvancing ? element.playbackRate : 0,
    contentKey: getContentKey(element),
  }
}

export function recordSample(element: HTMLMediaElement): void {
  if (element.readyState === element.HAVE_NOTHING || isShowingAd(element))
    return
  const samples = [...listSamples(element), createSample(element)]
  samplesByElement.set(element, samples.slice(-MAX_SAMPLE_COUNT))
}

function extrapolatePosition(
  sample: Sample,
  timeMs: number,
  maxSec = Infinity
): MediaPosition {
  const offsetSec = ((timeMs - sample.timeMs) / 1000) * sample.rate
  return {
    positionSec: clamp(sample.positionSec + offsetSec, 0, maxSec),
    durationSec: sample.durationSec,
  }
}

/** Returns the content's position at the recent time `timeMs`. During an ad, that is where the content stopped. */
export function getPositionAt(
  element: HTMLMediaElement,
  timeMs: number
): MediaPosition {
  const samples = listSamples(element)
  const previous = samples.filter((sample) => sample.timeMs <= timeMs).pop()
  if (isShowingAd(element)) return previous ?? UNKNOWN_POSITION
  if (element.readyState === element.HAVE_NOTHING) return UNKNOWN_POSITION

  const next =
    samples.find((sample) => sample.timeMs > timeMs) ?? createSample(element)
  if (!previous) return extrapolatePosition(next, timeMs)

  // A busy page reports a stall late, so the next position is an upper bound, unless a seek moved it back.
  const isRewound = next.positionSec < previous.positionSec
  return extrapolatePosition(
    previous,
    timeMs,
    isRewound ? Infinity : next.positionSec
  )
}
