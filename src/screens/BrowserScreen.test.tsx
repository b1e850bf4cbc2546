import { screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Platform } from 'react-native'
import {
  emitPageChange,
  emitPageFailure,
  OTHER_PAGE_URL,
  PAGE_URL,
  renderBrowserScreen,
  snapPage,
  submitAddress,
} from '../../test/browser'
import {
  getButton,
  pressButton,
  renderApp,
  renderPlayerScreen,
  runAction,
  submitLink,
} from '../../test/renderApp'

async function renderStartPage() {
  const device = await renderApp()
  await pressButton('Open browser')
  return device
}

describe('opening', () => {
  it('shows an empty state without recent pages', async () => {
    await renderStartPage()

    expect(screen.getByText(/^Open a page, play something/)).toBeVisible()
  })

  it('opens a recent page from the start page', async () => {
    const { webView } = await renderBrowserScreen()
    await pressButton('Close')
    await pressButton('Open browser')

    await pressButton(/^A short history of jazz/)

    expect(webView.getProps().initialUrl).toBe(PAGE_URL)
  })

  it("pauses the app's player", async () => {
    const { videoView } = await renderPlayerScreen()
    await pressButton('Back')

    await pressButton('Open browser')

    expect(videoView.getProps().isPlaying).toBe(false)
  })

  it('opens a web page that was pasted on Home', async () => {
    const { services, webView } = await renderApp()
    services.fetchHeaders.mockResolvedValue({
      status: 200,
      contentType: 'text/html',
    })
    await submitLink('https://example.com/#/lesson/2')

    await pressButton('Open in browser')

    expect(webView.getProps().initialUrl).toBe('https://example.com/#/lesson/2')
  })
})

describe('navigation', () => {
  it('loads a search in the same web view', async () => {
    const { webView } = await renderBrowserScreen()

    await submitAddress('jazz history')

    expect(webView.loadUrl).toHaveBeenCalledWith(
      'https://duckduckgo.com/?q=jazz%20history'
    )
  })

  it.each([
    ['Back', 'goBack'],
    ['Forward', 'goForward'],
    ['Reload', 'reload'],
  ] as const)('passes %s to the web view', async (name, method) => {
    const device = await renderBrowserScreen()
    await emitPageChange(device, { canGoBack: true, canGoForward: true })

    await pressButton(name)

    expect(device.webView[method]).toHaveBeenCalledTimes(1)
  })

  it('disables Back and Forward without history', async () => {
    await renderBrowserScreen()

    expect(getButton('Back')).toBeDisabled()
    expect(getButton('Forward')).toBeDisabled()
  })

  it('shows progress only while a page loads', async () => {
    await renderBrowserScreen()
    expect(screen.queryByRole('progressbar')).toBeNull()

    await submitAddress('example.com')

    expect(screen.getByRole('progressbar')).toBeVisible()
  })

  it("shows the page's address again after a load that never commits", async () => {
    const { webView } = await renderBrowserScreen()
    await submitAddress('example.org/archive.zip')

    await runAction(() => webView.getProps().onLoadProgress(1))

    expect(screen.getByLabelText('Address')).toHaveDisplayValue(PAGE_URL)
  })
})

describe('offline', () => {
  it('shows "No connection" on the start page', async () => {
    const { connection } = await renderStartPage()

    await runAction(() => connection.setIsOnline(false))

    expect(screen.getByText('No connection')).toBeVisible()
  })

  it('keeps a loaded page', async () => {
    const { connection, webView } = await renderBrowserScreen()

    await runAction(() => connection.setIsOnline(false))

    expect(webView.isMounted()).toBe(true)
  })

  it('shows "No connection" for a failed page until the connection returns', async () => {
    const device = await renderBrowserScreen()
    await runAction(() => device.connection.setIsOnline(false))
    await emitPageFailure(device, 'hostNotFound', OTHER_PAGE_URL)
    expect(screen.getByText('No connection')).toBeVisible()

    await runAction(() => device.connection.setIsOnline(true))

    expect(device.webView.getProps().initialUrl).toBe(OTHER_PAGE_URL)
  })
})

describe('a failed page', () => {
  it.each([
    ['hostNotFound', /^The site couldn’t be found/],
    ['rendererTerminated', 'This page stopped working'],
  ] as const)('explains %s', async (failure, expectedText) => {
    await emitPageFailure(await renderBrowserScreen(), failure)

    expect(screen.getByText(expectedText)).toBeVisible()
  })

  it('retries in a new web view', async () => {
    const device = await renderBrowserScreen()
    await emitPageChange(device, { url: OTHER_PAGE_URL })
    await emitPageFailure(device, 'rendererTerminated', OTHER_PAGE_URL)

    await pressButton('Try again')

    expect(device.webView.getMountCount()).toBe(2)
    expect(device.webView.getProps().initialUrl).toBe(OTHER_PAGE_URL)
  })

  it('returns to the previous page with Back', async () => {
    const device = await renderBrowserScreen()
    await emitPageFailure(device, 'network', OTHER_PAGE_URL)

    await pressButton('Back')

    expect(device.webView.getProps().initialUrl).toBe(PAGE_URL)
  })

  it('explains a link with a malformed host', async () => {
    const device = await renderBrowserScreen()

    await emitPageFailure(device, 'hostNotFound', 'http://exa%20mple.com/')

    expect(screen.getByText('Can’t open this page')).toBeVisible()
  })
})

if (Platform.OS === 'android') {
  describe('the system back button', () => {
    it('returns to the previous page', async () => {
      const device = await renderBrowserScreen()
      await emitPageChange(device, { canGoBack: true })

      await runAction(() => DeviceEventEmitter.emit('hardwareBackPress'))

      expect(device.webView.goBack).toHaveBeenCalledTimes(1)
    })

    it('closes the Recording panel after the page has navigated below it', async () => {
      const device = await renderBrowserScreen()
      await snapPage(device)
      await emitPageChange(device, { url: OTHER_PAGE_URL, canGoBack: true })

      await runAction(() => DeviceEventEmitter.emit('hardwareBackPress'))

      expect(screen.queryByRole('button', { name: 'Save' })).toBeNull()
    })
  })
}
