import { act, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { ActivityIndicator, Linking, Platform } from 'react-native'
import type { WebViewHandle } from '../webView'
import { WebView } from './WebView'

// Runs the library's src/, as Metro does. Only its native component and module are replaced.
jest.mock('react-native-webview', () =>
  jest.requireActual('react-native-webview/src')
)
const mockNativeView = jest.fn()
const mockAnswerRequest = jest.fn()
const mockCommands = {
  goBack: jest.fn(),
  goForward: jest.fn(),
  reload: jest.fn(),
  injectJavaScript: jest.fn(),
}
jest.mock('react-native-webview/src/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: (isAllowed: boolean) =>
    mockAnswerRequest(isAllowed),
}))
jest.mock('react-native-webview/src/RNCWebViewNativeComponent', () => {
  const { useImperativeHandle } = jest.requireActual('react')
  return {
    __esModule: true,
    default: function MockNativeView(props: { ref: unknown }) {
      useImperativeHandle(props.ref, () => ({}))
      mockNativeView(props)
      return null
    },
    get Commands() {
      return mockCommands
    },
  }
})

const PAGE_URL = 'https://a.test/'
const OTHER_URL = 'https://b.test/'
const SCRIPT = 'installPageScript()'
const isIos = Platform.OS === 'ios'

const ref = createRef<WebViewHandle>()
const props = {
  initialUrl: PAGE_URL,
  documentScript: SCRIPT,
  isNavigationAllowed: jest.fn(),
  onPageChange: jest.fn(),
  onLoadProgress: jest.fn(),
  onLoad: jest.fn(),
  onFailure: jest.fn(),
  onMessage: jest.fn(),
}

const getNativeProps = () => mockNativeView.mock.lastCall[0]

function emitEvent(name: string, nativeEvent: object) {
  const event = {
    nativeEvent,
    persist: jest.fn(),
    isDefaultPrevented: () => false,
  }
  act(() => getNativeProps()[name](event))
}

/** Android omits `iosFields`. */
function emitRequest(url: string, iosFields?: object) {
  emitEvent('onShouldStartLoadWithRequest', {
    url,
    lockIdentifier: 1,
    ...(isIos && { isTopFrame: true, navigationType: 'other', ...iosFields }),
  })
}

function showPage(url: string) {
  emitEvent(isIos ? 'onLoadingFinish' : 'onLoadingStart', {
    url,
    loading: false,
  })
}

beforeEach(() => {
  jest.clearAllMocks()
  props.isNavigationAllowed.mockReturnValue(true)
  render(<WebView ref={ref} {...props} />)
  showPage(PAGE_URL)
})

describe('configuration', () => {
  it.each([
    ['allowsInlineMediaPlayback', true],
    ['allowsFullscreenVideo', true],
    ['mediaPlaybackRequiresUserAction', false],
    ['mediaCapturePermissionGrantType', 'deny'],
    ['allowFileAccess', false],
    ['allowsLinkPreview', false],
    ['dataDetectorTypes', ['none']],
    ['pullToRefreshEnabled', true],
    ['messagingEnabled', true],
  ])('sets %s to %p', (name, expected) => {
    expect(getNativeProps()[name]).toEqual(expected)
  })

  it.each(['injectedJavaScriptBeforeContentLoaded', 'injectedJavaScript'])(
    'passes the script to every frame as %s',
    (name) => {
      expect(getNativeProps()[name]).toContain(SCRIPT)
      expect(getNativeProps()[`${name}ForMainFrameOnly`]).toBe(false)
    }
  )
})

describe('commands', () => {
  it.each(['goBack', 'goForward', 'reload'] as const)('sends %s', (name) => {
    act(() => ref.current?.[name]())

    expect(mockCommands[name]).toHaveBeenCalledTimes(1)
  })

  it('evaluates a script with a serializable result', () => {
    ref.current?.evaluateScript('seek(1)')

    expect(mockCommands.injectJavaScript).toHaveBeenCalledWith(
      {},
      'seek(1)\n;true'
    )
  })

  it('reads initialUrl only on mount', () => {
    screen.rerender(<WebView ref={ref} {...props} initialUrl={OTHER_URL} />)

    expect(getNativeProps().newSource.uri).toBe(PAGE_URL)
  })

  it('changes the source for a URL that was requested before', () => {
    const firstSource = getNativeProps().newSource
    showPage(OTHER_URL)

    act(() => ref.current?.loadUrl(PAGE_URL))

    expect(getNativeProps().newSource.uri).toBe(PAGE_URL)
    expect(getNativeProps().newSource).not.toEqual(firstSource)
  })

  it('reloads for the URL of the current page', () => {
    act(() => ref.current?.loadUrl(PAGE_URL))

    expect(mockCommands.reload).toHaveBeenCalledTimes(1)
  })
})

describe('navigation requests', () => {
  it.each(['tel:5550100', 'intent://watch'])(
    'refuses %s without passing it to Linking',
    (url) => {
      props.isNavigationAllowed.mockReturnValue(false)

      emitRequest(url)

      expect(mockAnswerRequest).toHaveBeenCalledWith(false)
      expect(Linking.canOpenURL).not.toHaveBeenCalled()
    }
  )

  it('identifies a subframe only on iOS', () => {
    emitRequest('about:srcdoc', { isTopFrame: false })

    expect(props.isNavigationAllowed).toHaveBeenCalledWith(
      'about:srcdoc',
      isIos ? false : null
    )
  })

  it.each([
    ['a link within the site', `${PAGE_URL}next`, { navigationType: 'click' }],
    [
      'a link in an iframe',
      OTHER_URL,
      { navigationType: 'click', isTopFrame: false },
    ],
    ['a form for another site', OTHER_URL, { navigationType: 'formsubmit' }],
  ])('allows %s', (_name, url, iosFields) => {
    emitRequest(url, iosFields)

    expect(mockAnswerRequest).toHaveBeenCalledWith(true)
  })

  it('replaces a link to another site with a source only on iOS', () => {
    emitRequest(OTHER_URL, { navigationType: 'click' })

    expect(mockAnswerRequest).toHaveBeenCalledWith(!isIos)
    expect(getNativeProps().newSource.uri).toBe(isIos ? OTHER_URL : PAGE_URL)
  })

  it('opens a new window in the same view', () => {
    emitEvent('onOpenWindow', { targetUrl: OTHER_URL })

    expect(getNativeProps().newSource.uri).toBe(OTHER_URL)
  })

  it.each([
    ['about:blank', true],
    [OTHER_URL, false],
  ])(
    'ignores a new window for %s when isNavigationAllowed returns %p',
    (targetUrl, isAllowed) => {
      props.isNavigationAllowed.mockReturnValue(isAllowed)

      emitEvent('onOpenWindow', { targetUrl })

      expect(getNativeProps().newSource.uri).toBe(PAGE_URL)
    }
  )
})

describe('appearance', () => {
  it('draws nothing white before the page has painted', () => {
    emitEvent('onLoadingProgress', { progress: 0.1 })

    expect(screen.queryByTestId('page-canvas')).toBeNull()
    expect(getNativeProps().style.at(-1)).toEqual({
      backgroundColor: 'transparent',
    })
  })

  it('draws a white canvas behind a loaded page', () => {
    emitEvent('onLoadingProgress', { progress: 1 })

    expect(screen.getByTestId('page-canvas')).toHaveStyle({
      top: 0,
      backgroundColor: 'white',
    })
  })

  if (isIos) {
    it('moves the canvas below the refresh spinner during a pull', () => {
      emitEvent('onLoadingProgress', { progress: 1 })

      emitEvent('onScroll', { contentOffset: { y: -80 } })

      expect(screen.getByTestId('page-canvas')).toHaveStyle({ top: 80 })
    })
  }

  it("hides the library's loading overlay", () => {
    act(() => ref.current?.reload())

    expect(screen.UNSAFE_queryByType(ActivityIndicator)).toBeNull()
  })

  it("hides the library's error overlay", () => {
    emitEvent('onLoadingError', { url: PAGE_URL, code: -1, description: '' })

    expect(screen.queryByText('Error loading page')).toBeNull()
  })
})
