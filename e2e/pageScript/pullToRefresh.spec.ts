import type { Page } from '@playwright/test'
import { expect, test } from './fixtures'

type Drag = { deltaX?: number; deltaY?: number; touchCount?: number }

const STEP_COUNT = 8
const ARTICLE = '<div style="height: 3000px">Article</div>'

/** Sends real touch input, and returns the function that releases it. */
async function startDrag(
  page: Page,
  { deltaX = 0, deltaY = 160, touchCount = 1 }: Drag = {}
): Promise<() => Promise<void>> {
  const session = await page.context().newCDPSession(page)
  const waitForFrame = () =>
    page.evaluate(() => new Promise(requestAnimationFrame))
  await waitForFrame()
  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: Array.from({ length: touchCount }, (_, index) => ({
        x: 100 + 60 * index + (deltaX * step) / STEP_COUNT,
        y: 100 + (deltaY * step) / STEP_COUNT,
      })),
    })
  }
  return async () => {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    })
    await waitForFrame()
  }
}

async function performDrag(page: Page, drag?: Drag): Promise<void> {
  const releaseTouch = await startDrag(page, drag)
  await releaseTouch()
}

const IGNORED_GESTURES: Record<string, Drag & { html: string }> = {
  'a pull at scroll offset 300': {
    html: `${ARTICLE}<script>scrollTo(0, 300)</script>`,
    deltaY: 500,
  },
  'a pull inside a scrolled element': {
    html: `<div id="list" style="height: 600px; overflow: auto">${ARTICLE}</div><script>list.scrollTop = 50</script>`,
  },
  'a short pull': { html: ARTICLE, deltaY: 60 },
  'a horizontal swipe': {
    // Without this style, desktop Chromium navigates back.
    html: `<style>html { overscroll-behavior-x: none }</style>${ARTICLE}`,
    deltaX: 250,
  },
  'a two-finger pull': { html: ARTICLE, touchCount: 2 },
  'a pull that the page handles with preventDefault': {
    html: `${ARTICLE}<script>addEventListener('touchmove', (event) => event.preventDefault(), { passive: false })</script>`,
  },
  'a pull on an element with touch-action: none': {
    html: `<div style="touch-action: none">${ARTICLE}</div>`,
  },
}

test.use({ hasTouch: true, isMobile: true })

test('a pull at scroll offset 0 posts refresh', async ({ page, webView }) => {
  await webView.openPage(ARTICLE)

  await performDrag(page)

  await expect.poll(() => webView.messages).toEqual([{ type: 'refresh' }])
})

test('shows the indicator until the release, also under a strict CSP', async ({
  page,
  webView,
}) => {
  await webView.openPage(
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; require-trusted-types-for 'script'">Article`
  )

  const releaseTouch = await startDrag(page)
  await expect(page.locator('canvas')).toBeInViewport()
  await expect(page.locator('canvas')).toHaveCSS(
    'background-color',
    'rgb(34, 37, 45)'
  )

  await releaseTouch()
  await expect(page.locator('canvas')).toHaveCount(0)
})

for (const [description, { html, ...drag }] of Object.entries(
  IGNORED_GESTURES
)) {
  test(`ignores ${description}`, async ({ page, webView }) => {
    await webView.openPage(html)

    await performDrag(page, drag)

    expect(webView.messages).toEqual([])
  })
}

for (const origin of ['sameOrigin', 'crossOrigin'] as const) {
  test(`ignores a pull inside a ${origin} iframe`, async ({
    page,
    servers,
    webView,
  }) => {
    await webView.openPage(servers[origin].addIframe(ARTICLE))

    await performDrag(page)

    expect(webView.messages).toEqual([])
  })
}

test('leaves the pull to the native control on iOS', async ({
  page,
  webView,
}) => {
  await page.addInitScript('window.webkit = { messageHandlers: {} }')
  await webView.openPage(ARTICLE)

  await performDrag(page)

  expect(webView.messages).toEqual([])
})
