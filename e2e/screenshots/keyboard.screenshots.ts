import { goBack, openNote, openProject, saveSnap, tapSnap } from '../actions'
import { VIDEO_PAGE_TITLE } from '../browserSamples'
import { getButton } from '../locators'
import { DEMO_PATH, DEMO_PODCAST_TITLE } from '../mainScreens'
import { captureScreen, setSafeAreaInsets, test } from './fixtures'

const DEVICES = [
  { device: 'phone', width: 390, height: 844, top: 47, keyboardHeight: 336 },
  { device: 'small', width: 320, height: 568, top: 20, keyboardHeight: 253 },
  { device: 'landscape', width: 844, height: 390, top: 0, keyboardHeight: 209 },
]

for (const { device, width, height, top, keyboardHeight } of DEVICES) {
  test.describe(device, () => {
    test.use({
      startPath: DEMO_PATH,
      viewport: { width, height },
      safeAreaInsets: { top },
    })

    test('forms in the area above the keyboard', async ({ page }) => {
      async function captureForm(name: string): Promise<void> {
        await page.getByRole('textbox').fill('Review this on Friday')
        // A phone's keyboard covers the window without resizing it, as an inset does.
        await setSafeAreaInsets(page, { top, bottom: keyboardHeight })
        await captureScreen(page, `keyboard/${device}-${name}`, {
          clip: { x: 0, y: 0, width, height: height - keyboardHeight },
        })
        await setSafeAreaInsets(page, { top, bottom: 0 })
      }

      await openProject(page, DEMO_PODCAST_TITLE)
      await tapSnap(page)
      await captureForm('recording-panel')
      await saveSnap(page)
      await getButton(page, 'More').click()
      await getButton(page, 'Rename').click()
      await captureForm('rename')
      await getButton(page, 'Cancel').click()
      await openNote(page)
      await captureForm('note-detail')
      await goBack(page)
      await goBack(page)
      await openProject(page, VIDEO_PAGE_TITLE)
      await getButton(page, 'Notes').click()
      await getButton(page, 'Edit note').first().click()
      await captureForm('drawer-editor')
    })
  })
}
