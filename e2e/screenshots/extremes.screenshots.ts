import { goBack, openLibrary, openNote, tapSnap } from '../actions'
import { getButton, getNoteField } from '../locators'
import { captureScreen, test } from './fixtures'
import { stubMediaDuration } from './stubs'

test.use({ startPath: '/?demo=extremes' })

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`extreme content at a width of ${viewport.width}`, async ({ page }) => {
    const prefix = `extremes/${viewport.width}`
    await page.setViewportSize(viewport)
    await stubMediaDuration(page, 12 * 3600)

    await getButton(page, /^Longest title/).click()
    await captureScreen(page, `${prefix}-player`)
    await tapSnap(page)
    await getNoteField(page).fill('word '.repeat(1000))
    await captureScreen(page, `${prefix}-recording-panel`)
    await getButton(page, 'Discard').click()
    await openNote(page)
    await captureScreen(page, `${prefix}-note-detail`)
    await goBack(page)
    await goBack(page)
    await openLibrary(page)
    await captureScreen(page, `${prefix}-library`)
    await page.getByRole('textbox').fill('e')
    await captureScreen(page, `${prefix}-search`)
    await getButton(page, /^Longest title/).click()
    await captureScreen(page, `${prefix}-project`)
    await getButton(page, 'More').click()
    await getButton(page, 'Delete project').click()
    await captureScreen(page, `${prefix}-delete-project`)
  })
}
