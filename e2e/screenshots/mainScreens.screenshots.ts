import { DEMO_PATH, visitMainScreens } from '../mainScreens'
import { captureScreen, test } from './fixtures'
import { enlargeText, stubFontScale } from './largeText'

const DEVICES = {
  phone: {},
  small: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20 } },
  landscape: {
    viewport: { width: 844, height: 390 },
    safeAreaInsets: { left: 47, right: 47, bottom: 21 },
  },
  desktop: { viewport: { width: 1280, height: 800 }, safeAreaInsets: {} },
}

test.use({ startPath: DEMO_PATH })

for (const [device, options] of Object.entries(DEVICES)) {
  test.describe(device, () => {
    test.use(options)

    test('main screens', ({ page }) =>
      visitMainScreens(page, (name) =>
        captureScreen(page, `${device}/${name}`)
      ))
  })
}

test('main screens with 200% text', async ({ page }) => {
  await stubFontScale(page)
  await visitMainScreens(page, async (name) => {
    await enlargeText(page)
    await captureScreen(page, `large-text/${name}`)
  })
})
