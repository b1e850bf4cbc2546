// One canvas with CSSOM styles is unaffected by the page's style sheets, CSP and Trusted Types.
const DISC_COLOR = '#22252D'
const ARC_COLOR = '#FFB627'
const SIZE_PX = 40
const ARC_RADIUS_PX = 9
const PIXEL_RATIO = 3
/** How far the disc has descended when a release refreshes. */
const TRAVEL_PX = 64
const MAX_PROGRESS = 1.4
const EXIT_DURATION_MS = 180

let indicator: HTMLCanvasElement | null = null

/** Screen points per CSS pixel: below 1 on a page with a desktop layout. */
export function getPageScale(): number {
  return visualViewport!.scale
}

function createIndicator(): HTMLCanvasElement {
  const canvas = document.createElement('canvas')
  canvas.width = SIZE_PX * PIXEL_RATIO
  canvas.height = SIZE_PX * PIXEL_RATIO
  canvas.setAttribute('aria-hidden', 'true')
  const { offsetLeft, width } = visualViewport!
  Object.assign(canvas.style, {
    all: 'initial',
    position: 'fixed',
    zIndex: '2147483647',
    top: '0',
    left: `${offsetLeft + (width - SIZE_PX) / 2}px`,
    width: `${SIZE_PX}px`,
    height: `${SIZE_PX}px`,
    borderRadius: '50%',
    background: DISC_COLOR,
    boxShadow: '0 0 0 1px #FFFFFF1F, 0 3px 10px #00000059',
    pointerEvents: 'none',
    transformOrigin: 'top',
  })
  return document.documentElement.appendChild(canvas)
}

function drawArrow(canvas: HTMLCanvasElement, progress: number): void {
  const context = canvas.getContext('2d')!
  const fraction = Math.min(progress, 1)
  context.clearRect(0, 0, canvas.width, canvas.height)
  context.save()
  context.scale(PIXEL_RATIO, PIXEL_RATIO)
  context.translate(SIZE_PX / 2, SIZE_PX / 2)
  context.rotate((progress - 1.25) * Math.PI)
  context.globalAlpha = progress < 1 ? 0.5 : 1
  context.strokeStyle = ARC_COLOR
  context.fillStyle = ARC_COLOR
  context.lineWidth = 2.5

  context.beginPath()
  context.arc(0, 0, ARC_RADIUS_PX, -1.55 * Math.PI * fraction, 0)
  context.stroke()

  const headSizePx = 4.5 * fraction
  context.beginPath()
  context.moveTo(ARC_RADIUS_PX - headSizePx, 0)
  context.lineTo(ARC_RADIUS_PX + headSizePx, 0)
  context.lineTo(ARC_RADIUS_PX, headSizePx)
  context.fill()
  context.restore()
}

/** `progress` is 1 at the distance from which a release refreshes. */
export function showPullIndicator(progress: number): void {
  indicator ??= createIndicator()
  const visibleProgress = Math.min(progress, MAX_PROGRESS)
  const offsetPx = visibleProgress * TRAVEL_PX - SIZE_PX
  indicator.style.transform = `scale(${1 / getPageScale()}) translateY(${offsetPx}px)`
  drawArrow(indicator, visibleProgress)
}

export function hidePullIndicator(): void {
  const canvas = indicator
  if (!canvas) return
  indicator = null
  const animation = canvas.animate({ opacity: [1, 0] }, EXIT_DURATION_MS)
  animation.onfinish = () => canvas.remove()
}
