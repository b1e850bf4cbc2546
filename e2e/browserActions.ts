import {
  expect,
  type FrameLocator,
  type Locator,
  type Page,
} from '@playwright/test'
import { tapSnap } from './actions'
import { getBoundingBox, getButton, getHeading, type Point } from './locators'

const TOUCH_STEP_COUNT = 20
const PULL_DISTANCE_PX = 300

/** The preview's web view is an iframe. */
export function getWebPage(page: Page): FrameLocator {
  return page.frameLocator('iframe')
}

export function getPageVideo(page: Page): Locator {
  return getWebPage(page).locator('video')
}

function getPageVideoPositionSec(page: Page): Promise<number> {
  return getPageVideo(page).evaluate(
    (video: HTMLVideoElement) => video.currentTime
  )
}

export async function openBrowser(page: Page): Promise<void> {
  await getButton(page, 'Open browser').click()
}

export async function openRecentPages(page: Page): Promise<void> {
  await getButton(page, 'Recent pages').click()
  await expect(getHeading(page, 'Recent pages')).toBeVisible()
}

async function waitForPageLoad(page: Page): Promise<void> {
  await expect(getButton(page, 'SNAP')).toBeVisible()
  await expect(page.getByRole('progressbar')).toBeHidden()
}

/** Submits `input` in the address bar and waits until its page has loaded. */
export async function submitAddress(page: Page, input: string): Promise<void> {
  const addressField = page.getByRole('textbox', { name: 'Address' })
  await addressField.fill(input)
  await addressField.press('Enter')
  await waitForPageLoad(page)
}

export async function reloadWebPage(page: Page): Promise<void> {
  await getButton(page, 'Reload').click()
  await waitForPageLoad(page)
}

/** Loads `path`, which is relative to the preview's origin. */
export async function visitPage(page: Page, path: string): Promise<void> {
  await submitAddress(page, new URL(path, page.url()).href)
}

/** Taps SNAP while the page's video plays at `positionSec`. Rate 0 holds that position until the panel is open. */
export async function snapPageVideo(
  page: Page,
  positionSec: number
): Promise<void> {
  await getPageVideo(page).evaluate((video: HTMLVideoElement, targetSec) => {
    video.playbackRate = 0
    video.currentTime = targetSec
    return video.play()
  }, positionSec)
  await tapSnap(page)
  await getPageVideo(page).evaluate((video: HTMLVideoElement) => {
    video.playbackRate = 1
  })
}

export async function expectPageVideoToAdvance(page: Page): Promise<void> {
  const startSec = await getPageVideoPositionSec(page)
  await expect
    .poll(() => getPageVideoPositionSec(page))
    .toBeGreaterThan(startSec + 0.5)
}

/** Expects the earliest range that the page's video has played to start at `startSec`. */
export async function expectPageVideoToPlayFrom(
  page: Page,
  startSec: number
): Promise<void> {
  await expect
    .poll(() =>
      getPageVideo(page).evaluate(({ played }: HTMLVideoElement) =>
        played.length > 0 ? Math.round(played.start(0)) : null
      )
    )
    .toBe(startSec)
}

/** Playwright's touchscreen API only taps, so this sends touch input through the DevTools protocol. */
async function dragTouch(page: Page, start: Point, end: Point): Promise<void> {
  const session = await page.context().newCDPSession(page)
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [start],
  })
  for (let step = 1; step <= TOUCH_STEP_COUNT; step++) {
    const fraction = step / TOUCH_STEP_COUNT
    const x = start.x + (end.x - start.x) * fraction
    const y = start.y + (end.y - start.y) * fraction
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x, y }],
    })
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  })
  await session.detach()
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await getBoundingBox(locator)
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) }
}

export async function pullPageDown(page: Page): Promise<void> {
  const start = await getCenter(getWebPage(page).owner())
  await dragTouch(page, start, { x: start.x, y: start.y + PULL_DISTANCE_PX })
}

export async function dragSnapButton(page: Page, end: Point): Promise<void> {
  const button = getButton(page, 'SNAP')
  // Unlike touch input, `hover` waits until the button has stopped moving.
  await button.hover()
  await dragTouch(page, await getCenter(button), end)
  await button.hover()
}
