import { screen } from '@testing-library/react-native'
import {
  emitPageChange,
  emitPageFailure,
  OTHER_PAGE_URL,
  PAGE_TITLE,
  PAGE_URL,
  renderBrowserScreen,
  replyToRequest,
  runAccessibilityAction,
} from '../../test/browser'
import { advanceTime, pressButton, runAction } from '../../test/renderApp'
import { pressAndConfirm } from '../../test/usageEvents/pressAndConfirm'

/** Visits `PAGE_TITLE`, "Blues" and "Swing", in that order. */
async function renderRecentPages() {
  const device = await renderBrowserScreen()
  for (const title of ['Blues', 'Swing'])
    await emitPageChange(device, { url: `https://example.org/${title}`, title })
  await pressButton('Recent pages')
  return device
}

function getRowTitles() {
  return screen
    .queryAllByRole('button', { name: /, \d+:\d\d/ })
    .map((row) => row.props.accessibilityLabel.split(',')[0])
}

it('lists the newest page first', async () => {
  await renderRecentPages()

  expect(getRowTitles()).toEqual(['Swing', 'Blues', PAGE_TITLE])
})

it('opens a page in the same web view', async () => {
  const { webView } = await renderRecentPages()

  await pressButton(/^A short history of jazz/)

  expect(webView.loadUrl).toHaveBeenCalledWith(PAGE_URL)
})

it('removes a swiped page', async () => {
  await renderRecentPages()

  await runAccessibilityAction(/^Blues/, 'swipeAction')

  expect(getRowTitles()).toEqual(['Swing', PAGE_TITLE])
})

it('clears the list after a confirmation', async () => {
  await renderRecentPages()

  await pressAndConfirm('Clear all')

  expect(screen.getByText('No recent pages')).toBeVisible()
})

it('keeps the list when clearing is cancelled', async () => {
  await renderRecentPages()

  await pressButton('Clear all')
  await pressButton('Cancel')

  expect(getRowTitles()).toHaveLength(3)
})

it.each([
  {
    name: "B's title after pushState from A",
    viewTitle: PAGE_TITLE,
    documentTitle: 'Blues',
    expectedTitle: 'Blues',
  },
  {
    name: 'the host of a page without a title',
    viewTitle: 'video.example.com/watch?v=B',
    documentTitle: '',
    expectedTitle: 'video.example.com',
  },
])('lists $name', async ({ viewTitle, documentTitle, expectedTitle }) => {
  const device = await renderBrowserScreen()
  await emitPageChange(device, { url: OTHER_PAGE_URL, title: viewTitle })
  await advanceTime(300)
  await replyToRequest(device, 'readTitle', {
    type: 'title',
    title: documentTitle,
  })

  await pressButton('Recent pages')

  expect(getRowTitles()).toEqual([expectedTitle, PAGE_TITLE])
})

it('ignores a title that is read while the next page loads', async () => {
  const device = await renderBrowserScreen()
  await advanceTime(300)
  await runAction(() => device.webView.getProps().onLoadProgress(0.1))
  await replyToRequest(device, 'readTitle', {
    type: 'title',
    title: 'Next page',
  })

  await pressButton('Recent pages')

  expect(getRowTitles()).toEqual([PAGE_TITLE])
})

it('omits a page that failed to load', async () => {
  await emitPageFailure(await renderBrowserScreen(), 'network', OTHER_PAGE_URL)

  await pressButton('Recent pages')

  expect(getRowTitles()).toEqual([PAGE_TITLE])
})
