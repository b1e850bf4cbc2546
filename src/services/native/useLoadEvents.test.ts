import { renderHook } from '@testing-library/react-native'
import { Platform } from 'react-native'
import type { WebViewProps as LibraryProps } from 'react-native-webview'
import { LOAD_ERROR_TIMEOUT_MS, useLoadEvents } from './useLoadEvents'
import { COMMIT_MESSAGE } from './webViewScripts'

const PAGE_URL = 'https://a.test/watch?v=A'
const SAME_ORIGIN_URL = 'https://a.test/watch?v=B'
const OTHER_ORIGIN_URL = 'https://b.test/'
const PAGE = {
  url: PAGE_URL,
  title: 'Lecture',
  canGoBack: true,
  canGoForward: false,
}
const isIos = Platform.OS === 'ios'

const events = {
  onPageChange: jest.fn(),
  onLoadProgress: jest.fn(),
  onLoad: jest.fn(),
  onFailure: jest.fn(),
  onMessage: jest.fn(),
}
const renderLoadEvents = () => renderHook(() => useLoadEvents(events))
let hook: ReturnType<typeof renderLoadEvents>

function emitEvent(name: keyof LibraryProps, fields: object = {}) {
  const handler = hook.result.current.eventProps[name] as (
    event: object
  ) => void
  handler({ nativeEvent: { ...PAGE, loading: false, ...fields } })
}

function startRequest(url: string) {
  hook.result.current.recordRequest(url)
  if (isIos) emitEvent('onLoadStart', { url })
}

function commitRequest(url: string) {
  startRequest(url)
  if (isIos) emitEvent('onMessage', { url, data: COMMIT_MESSAGE })
  else emitEvent('onLoadStart', { url, loading: true })
}

function failRequest(url: string) {
  startRequest(url)
  if (isIos) {
    emitEvent('onError', { url: PAGE_URL, code: -1004, description: '' })
  } else {
    emitEvent('onLoad', { url })
    emitEvent('onError', { url, code: -6, description: '' })
    emitEvent('onLoadStart', { url, title: 'Webpage not available' })
  }
}

function emitHistoryChange(fields: object) {
  emitEvent(isIos ? 'onLoad' : 'onLoadStart', fields)
}

const waitForLoadEvent = () => jest.advanceTimersByTime(LOAD_ERROR_TIMEOUT_MS)

beforeEach(() => {
  hook = renderLoadEvents()
  commitRequest(PAGE_URL)
  jest.clearAllMocks()
})

describe('pages', () => {
  it('reports a page when it commits, before it has loaded', () => {
    commitRequest(OTHER_ORIGIN_URL)

    expect(events.onPageChange.mock.calls).toEqual([
      [{ ...PAGE, url: OTHER_ORIGIN_URL }],
    ])
  })

  it('reports the loaded page and then the load', () => {
    emitEvent('onLoad')
    waitForLoadEvent()

    expect(events.onPageChange).toHaveBeenCalledWith(PAGE)
    expect(events.onLoad).toHaveBeenCalledTimes(1)
  })

  it.each([
    ['pushState', { url: SAME_ORIGIN_URL }, false],
    ['pushState during a load', { url: SAME_ORIGIN_URL }, true],
    ['a fragment change', { url: `${PAGE_URL}#2` }, false],
    ['a back navigation', { canGoBack: false, canGoForward: true }, false],
  ])('reports %s', (_name, change, loading) => {
    emitHistoryChange({ ...change, loading })

    expect(events.onPageChange).toHaveBeenCalledWith({ ...PAGE, ...change })
  })

  // iOS emits this for `pushState` during a request, and Android for a cancelled request.
  it.each([SAME_ORIGIN_URL, OTHER_ORIGIN_URL])(
    'ignores a load event for the uncommitted %s',
    (url) => {
      startRequest(url)
      emitEvent('onLoad', { url, loading: isIos })
      waitForLoadEvent()

      expect(events.onPageChange).not.toHaveBeenCalled()
      expect(events.onLoad).not.toHaveBeenCalled()
      expect(events.onFailure).not.toHaveBeenCalled()
    }
  )

  it('ignores a page that is not http(s)', () => {
    commitRequest('about:blank')
    emitEvent('onLoad', { url: 'about:blank' })

    expect(events.onPageChange).not.toHaveBeenCalled()
  })

  it('ignores the commit message of an iframe', () => {
    startRequest(SAME_ORIGIN_URL)

    emitEvent('onMessage', { url: OTHER_ORIGIN_URL, data: COMMIT_MESSAGE })

    expect(events.onPageChange).not.toHaveBeenCalled()
  })

  it("forwards only the page's messages", () => {
    commitRequest(OTHER_ORIGIN_URL)

    emitEvent('onMessage', { data: 'reply' })

    expect(events.onMessage.mock.calls).toEqual([['reply']])
  })
})

describe('failures', () => {
  it('reports the URL of the failed request', () => {
    failRequest(OTHER_ORIGIN_URL)

    expect(events.onFailure.mock.calls).toEqual([['network', OTHER_ORIGIN_URL]])
  })

  it('omits a failed URL that is not http(s)', () => {
    failRequest('intent://watch')

    expect(events.onFailure).toHaveBeenCalledWith(expect.any(String), null)
  })

  it('reports no page for a failed request', () => {
    failRequest(OTHER_ORIGIN_URL)

    expect(events.onPageChange).not.toHaveBeenCalled()
  })

  it('reports no load for a failed reload', () => {
    failRequest(PAGE_URL)
    waitForLoadEvent()

    expect(events.onLoad).not.toHaveBeenCalled()
  })

  it('ends the progress at 1', () => {
    failRequest(OTHER_ORIGIN_URL)
    emitEvent('onLoadProgress', { progress: 0.1 })

    expect(events.onLoadProgress).toHaveBeenLastCalledWith(1)
  })

  it('reports renderer termination with the committed URL', () => {
    emitEvent(isIos ? 'onContentProcessDidTerminate' : 'onRenderProcessGone', {
      url: '',
    })

    expect(events.onFailure).toHaveBeenCalledWith(
      'rendererTerminated',
      PAGE_URL
    )
  })

  it('reports the certificate error of a link, but not of an image', () => {
    startRequest(OTHER_ORIGIN_URL)

    emitEvent('onLoadSubResourceError', { url: 'https://c.test/a.png' })
    emitEvent('onLoadSubResourceError', { url: OTHER_ORIGIN_URL })

    expect(events.onFailure.mock.calls).toEqual([
      ['insecure', OTHER_ORIGIN_URL],
    ])
  })

  it('keeps the page when a link is a download', () => {
    emitEvent('onFileDownload', { downloadUrl: OTHER_ORIGIN_URL })

    expect(events.onFailure).not.toHaveBeenCalled()
  })

  it('fails when the first request is a download', () => {
    hook = renderLoadEvents()

    emitEvent('onFileDownload', { downloadUrl: OTHER_ORIGIN_URL })

    expect(events.onFailure).toHaveBeenCalledWith('unknown', OTHER_ORIGIN_URL)
  })
})
