import type { Page } from '@playwright/test'

type Fiber = {
  return: Fiber | null
  memoizedProps: {
    allowFontScaling?: boolean
    maxFontSizeMultiplier?: number
  } | null
}

/** Reloads with a `fontScale` of 2 in `useWindowDimensions`, where react-native-web has a constant 1. */
export async function stubFontScale(page: Page): Promise<void> {
  await page.route('/assets/index-*.js', async (route) => {
    const response = await route.fetch()
    const bundle = await response.text()
    await route.fulfill({
      response,
      body: bundle.replaceAll('fontScale:1', 'fontScale:2'),
    })
  })
  await page.reload()
}

/**
 * Scales each mounted text by its `maxFontSizeMultiplier`, as the largest system text size does.
 * react-native-web drops that prop, so it is read from React's fiber tree.
 */
export function enlargeText(page: Page): Promise<void> {
  return page
    .locator('#app [dir=auto]:not([data-enlarged])')
    .evaluateAll((elements) => {
      for (const element of elements) {
        let fiber: Fiber | null = Object.entries(element).find(([key]) =>
          key.startsWith('__reactFiber')
        )?.[1]
        while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier)
          fiber = fiber.return
        const { allowFontScaling = true, maxFontSizeMultiplier: scale } =
          fiber?.memoizedProps ?? {}
        if (!allowFontScaling || !scale) continue

        const { fontSize, lineHeight } = getComputedStyle(element)
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`
        element.dataset.enlarged = ''
      }
    })
}
