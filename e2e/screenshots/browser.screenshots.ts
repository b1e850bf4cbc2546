import { openProject, swipeRow, tapSnap } from '../actions'
import {
  openBrowser,
  openRecentPages,
  submitAddress,
  visitPage,
} from '../browserActions'
import { ARTICLE_PAGE_PATH, VIDEO_PAGE_TITLE } from '../browserSamples'
import { getButton } from '../locators'
import { DEMO_PATH } from '../mainScreens'
import { captureScreen, test } from './fixtures'

test.use({ allowedConsoleMessage: /^Failed to load resource/ })

test('first visit', async ({ page }) => {
  await openBrowser(page)
  await captureScreen(page, 'browser/start-empty')
  await submitAddress(page, 'jazz history')
  await captureScreen(page, 'browser/search')
  await visitPage(page, ARTICLE_PAGE_PATH)
  await getButton(page, 'Notes').click()
  await captureScreen(page, 'browser/drawer-empty')
  await getButton(page, 'Close').click()
  await tapSnap(page)
  await captureScreen(page, 'browser/snap-without-media')
})

test('failures', async ({ page, context, baseURL }) => {
  await openBrowser(page)
  await page.getByRole('textbox').fill(`${baseURL}/missing`)
  await page.keyboard.press('Enter')
  await captureScreen(page, 'browser/load-failed')
  await context.setOffline(true)
  await captureScreen(page, 'browser/offline')
})

test.describe('in the demo', () => {
  test.use({ startPath: DEMO_PATH })

  test('recent pages', async ({ page }) => {
    await openBrowser(page)
    await captureScreen(page, 'browser/start')
    await openRecentPages(page)
    await swipeRow(getButton(page, /^jazz history/))
    await captureScreen(page, 'browser/recent-pages-swiped')
    await getButton(page, 'Clear all').click()
    await captureScreen(page, 'browser/recent-pages-clear')
    await getButton(page, 'Clear all').click()
    await captureScreen(page, 'browser/recent-pages-empty')
  })

  test('note editor', async ({ page, context }) => {
    await openProject(page, VIDEO_PAGE_TITLE)
    await getButton(page, 'Notes').click()
    await getButton(page, 'Edit note').first().click()
    await captureScreen(page, 'browser/drawer-editor')
    await getButton(page, 'Done').click()
    await context.setOffline(true)
    await getButton(page, 'Edit note').first().click()
    await captureScreen(page, 'browser/drawer-editor-offline')
  })
})
