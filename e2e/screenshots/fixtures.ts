import path from 'node:path'
import type { Page, PageScreenshotOptions } from '@playwright/test'
import { test as baseTest } from '../fixtures'

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots')
/** Longer than every transition and the delay of a loading indicator. */
const ANIMATION_DURATION_MS = 600

type Insets = Partial<Record<'top' | 'bottom' | 'left' | 'right', number>>

export async function setSafeAreaInsets(
  page: Page,
  insets: Insets
): Promise<void> {
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets })
}

export const test = baseTest.extend<{ safeAreaInsets: Insets }>({
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],
  deviceScaleFactor: 2,

  page: async ({ page, safeAreaInsets }, runTest) => {
    await setSafeAreaInsets(page, safeAreaInsets)
    await page.getByRole('heading', { name: 'Hearmark' }).waitFor()
    await runTest(page)
  },
})

export async function captureScreen(
  page: Page,
  name: string,
  options?: PageScreenshotOptions
): Promise<Buffer> {
  await page.waitForTimeout(ANIMATION_DURATION_MS)
  return page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
    ...options,
  })
}
