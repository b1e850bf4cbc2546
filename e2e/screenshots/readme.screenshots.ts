import { goBack, openProject, tapSnap } from '../actions'
import { expectPageVideoToPlayFrom } from '../browserActions'
import { VIDEO_PAGE_TITLE } from '../browserSamples'
import { getButton, getSheet } from '../locators'
import { DEMO_PATH, DEMO_PODCAST_TITLE } from '../mainScreens'
import { runAtPosition } from '../media'
import { captureScreen, test } from './fixtures'
import { stubMicrophone } from './stubs'

/** A route answers this origin from the preview, so that Browser shows a readable host. */
const EXAMPLE_ORIGIN = 'https://video.example.com'
const STRIP_STYLE = `
  body { display: flex; justify-content: space-between; margin: 0 }
  img { width: 390px; border-radius: 44px; outline: 1px solid #3a3f4b; outline-offset: -1px }`

test.use({ startPath: DEMO_PATH, safeAreaInsets: { top: 24, bottom: 20 } })

test('the strip of screens in the README', async ({ page, baseURL }) => {
  const images: Buffer[] = []
  await page.route(`${EXAMPLE_ORIGIN}/**`, async (route) => {
    const url = route.request().url().replace(EXAMPLE_ORIGIN, baseURL!)
    await route.fulfill({ response: await route.fetch({ url }) })
  })
  await stubMicrophone(page, 0.5)

  await openProject(page, DEMO_PODCAST_TITLE)
  await goBack(page)
  images.push(await captureScreen(page, 'readme/home'))
  await getButton(page, /^Open player/).click()
  images.push(await captureScreen(page, 'readme/player'))
  await runAtPosition(page, 168, () => tapSnap(page))
  await getButton(page, 'Record').click()
  await getSheet(page).getByText('0:06').waitFor()
  images.push(await captureScreen(page, 'readme/recording-panel'))
  await page.goto(EXAMPLE_ORIGIN + DEMO_PATH)
  await openProject(page, VIDEO_PAGE_TITLE)
  await getButton(page, 'Notes').click()
  await getButton(page, /^2:10,/).click()
  await expectPageVideoToPlayFrom(page, 130)
  await page.getByTestId('voice-note-button').click()
  await getSheet(page).getByText('0:06').waitFor()
  images.push(await captureScreen(page, 'readme/browser'))

  const imageTags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`
  )
  await page.goto('about:blank')
  await page.setViewportSize({ width: 1632, height: 844 })
  await page.setContent(`<style>${STRIP_STYLE}</style>${imageTags.join('')}`)
  await captureScreen(page, 'readme/screens', { omitBackground: true })
})
