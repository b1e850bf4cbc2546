import { recordSample } from './positionHistory'

const MEDIA_EVENTS = [
  'loadstart',
  'play',
  'playing',
  'pause',
  'waiting',
  'seeking',
  'seeked',
  'ratechange',
  'timeupdate',
]

/** Bounds the memory that `detachedElements` retains, since Chrome 80 has no WeakRef. */
const MAX_DETACHED_COUNT = 32

const trackedElements = new WeakSet<HTMLMediaElement>()
const onceConnectedElements = new WeakSet<HTMLMediaElement>()
const detachedElements = new Set<HTMLMediaElement>()

function addDetachedElement(element: HTMLMediaElement): void {
  detachedElements.add(element)
  if (detachedElements.size <= MAX_DETACHED_COUNT) return
  const oldestPaused = [...detachedElements].find(({ paused }) => paused)
  if (oldestPaused) detachedElements.delete(oldestPaused)
}

function recordState(element: HTMLMediaElement): void {
  recordSample(element)
  if (element.isConnected) onceConnectedElements.add(element)
  else addDetachedElement(element)
}

export function trackMedia(element: HTMLMediaElement): void {
  if (trackedElements.has(element)) return
  trackedElements.add(element)
  // Without this attribute, an iPhone plays in full screen, which covers SNAP.
  if (element.localName === 'video') element.setAttribute('playsinline', '')
  for (const type of MEDIA_EVENTS) {
    element.addEventListener(type, () => recordState(element))
  }
  recordState(element)
}

/** Omits finished sound effects and the players that the page has removed. */
export function listDetachedMedia(): HTMLMediaElement[] {
  return [...detachedElements].filter((element) => {
    const isRemoved = element.paused && onceConnectedElements.has(element)
    return !element.isConnected && !element.ended && !isRemoved
  })
}

/** Events of a detached element, or of one in a shadow root, never reach `window`, so the page's own calls reveal it. */
function interceptMediaApi(onPlay: () => void): void {
  const { prototype } = HTMLMediaElement

  window.Audio = new Proxy(Audio, {
    construct(target, args, newTarget) {
      const element: HTMLAudioElement = Reflect.construct(
        target,
        args,
        newTarget
      )
      trackMedia(element)
      return element
    },
  })

  const { play } = prototype
  prototype.play = function () {
    trackMedia(this)
    onPlay()
    return play.call(this)
  }

  const getCurrentTime = Object.getOwnPropertyDescriptor(
    prototype,
    'currentTime'
  )!.get!
  Object.defineProperty(prototype, 'currentTime', {
    get(this: HTMLMediaElement) {
      if (!this.paused) trackMedia(this)
      return getCurrentTime.call(this)
    },
  })
}

export function installMediaTracking(onPlay: () => void): void {
  const trackTarget = ({ target }: Event): void => {
    if (target instanceof HTMLMediaElement) trackMedia(target)
  }
  // Media events do not bubble.
  for (const type of MEDIA_EVENTS) {
    window.addEventListener(type, trackTarget, { capture: true })
  }
  window.addEventListener('play', onPlay, { capture: true })
  interceptMediaApi(onPlay)
}
