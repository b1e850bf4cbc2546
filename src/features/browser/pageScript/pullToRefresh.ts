import { isMainFrame, postToApp } from './bridge'
import {
  getPageScale,
  hidePullIndicator,
  showPullIndicator,
} from './pullIndicator'

type Pull = { startTouch: Touch; lastEvent: TouchEvent; distancePx: number }

const REFRESH_DISTANCE_PX = 100
/** A shorter movement has no direction yet. */
const TOUCH_SLOP_PX = 10

let pull: Pull | null = null

/** True when a downward drag on `target` scrolls it, or is a gesture of the page. */
function consumesPull(target: EventTarget): boolean {
  return (
    target instanceof Element &&
    (target.scrollTop !== 0 || getComputedStyle(target).touchAction === 'none')
  )
}

function endPull(): void {
  pull = null
  hidePullIndicator()
}

function handleTouchStart(event: TouchEvent): void {
  endPull()
  if (event.touches.length !== 1 || !isMainFrame()) return
  // Unlike `scrollY`, `pageTop` includes the offset of a pinch zoom.
  if (visualViewport!.pageTop >= 1 || event.composedPath().some(consumesPull))
    return
  pull = { startTouch: event.touches[0]!, lastEvent: event, distancePx: 0 }
}

function handleTouchMove(event: TouchEvent): void {
  const touch = event.touches[0]
  if (!pull || !touch) return
  // These listeners precede the page's, so `defaultPrevented` is final only on the previous event.
  if (pull.lastEvent.defaultPrevented) return endPull()
  pull.lastEvent = event

  const deltaX = (touch.clientX - pull.startTouch.clientX) * getPageScale()
  const deltaY = (touch.clientY - pull.startTouch.clientY) * getPageScale()
  pull.distancePx = deltaY
  if (Math.hypot(deltaX, deltaY) < TOUCH_SLOP_PX) return
  if (deltaY < Math.abs(deltaX)) return endPull()
  showPullIndicator(deltaY / REFRESH_DISTANCE_PX)
}

function handleTouchEnd(): void {
  if (
    pull &&
    !pull.lastEvent.defaultPrevented &&
    pull.distancePx >= REFRESH_DISTANCE_PX
  ) {
    postToApp({ type: 'refresh' })
  }
  endPull()
}

/** Android's web view ignores `pullToRefreshEnabled`, and a native wrapper cannot detect a scrolled inner element. */
export function installPullToRefresh(): void {
  const options = { capture: true, passive: true }
  window.addEventListener('touchstart', handleTouchStart, options)
  window.addEventListener('touchmove', handleTouchMove, options)
  window.addEventListener('touchend', handleTouchEnd, options)
  window.addEventListener('touchcancel', endPull, options)
}
