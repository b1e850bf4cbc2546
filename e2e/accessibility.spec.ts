import { playLink } from './actions'
import { expect, test } from './fixtures'
import { getBoundingBox } from './locators'
import { DEMO_PATH, visitMainScreens } from './mainScreens'
import { expectPlaybackToAdvance } from './media'
import { EPISODE_PATH } from './samples'

const MIN_TARGET_SIZE = 44
const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=radio], [role=slider], [role=switch]'

test.use({ startPath: DEMO_PATH })

test('every control on the main screens has a name and a 44 pt touch target', async ({
  page,
}) => {
  await visitMainScreens(page, async (screenName) => {
    const controls = await page
      .locator('#app')
      .locator(CONTROL_SELECTOR)
      .filter({ visible: true })
      .evaluateAll((elements: HTMLElement[]) =>
        elements.map((element) => ({
          name: element.ariaLabel,
          size: Math.min(element.offsetWidth, element.offsetHeight),
        }))
      )

    expect(controls, screenName).not.toEqual([])
    expect
      .soft(
        controls.filter(({ name, size }) => !name || size < MIN_TARGET_SIZE),
        screenName
      )
      .toEqual([])
  })
})

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } })

  test('the waveform does not scroll during playback', async ({ page }) => {
    await playLink(page, EPISODE_PATH)
    const waveform = page.getByTestId('waveform')
    const initialBox = await getBoundingBox(waveform)

    await expectPlaybackToAdvance(page)

    expect(await getBoundingBox(waveform)).toEqual(initialBox)
  })
})
