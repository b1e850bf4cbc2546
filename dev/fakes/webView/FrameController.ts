import type { WebViewHandle, WebViewProps } from '@/services/webView'
import { emulateTouchEvents } from './emulateTouchEvents'
import { getFrameUrl } from './getFrameUrl'

type FrameWindow = Window & typeof globalThis

const INITIAL_LOAD_PROGRESS = 0.1

function getResponseStatus({ performance }: FrameWindow): number {
  const [entry] = performance.getEntriesByType('navigation')
  return (entry as PerformanceNavigationTiming).responseStatus
}

/**
 * Drives an iframe as a web view. An iframe shares the session history of its tab, so this class
 * keeps its own entries, and the iframe only performs navigations that add none.
 */
export class FrameController implements WebViewHandle {
  private readonly iframe = document.createElement('iframe')
  private container: HTMLElement | null = null
  private props: WebViewProps
  private historyUrls: string[]
  private historyIndex = 0

  constructor(props: WebViewProps) {
    this.props = props
    this.historyUrls = [props.initialUrl]
    this.iframe.title = 'Web page'
    this.iframe.style.cssText = 'width: 100%; height: 100%; border: 0'
    this.iframe.addEventListener('load', () => this.handleLoad())
  }

  setProps(props: WebViewProps): void {
    this.props = props
  }

  mount(container: HTMLElement): void {
    this.container = container
    this.reload()
  }

  loadUrl(url: string): void {
    if (url !== this.getCurrentUrl()) this.pushEntry(url)
    this.reload()
  }

  goBack(): void {
    this.loadEntry(this.historyIndex - 1)
  }

  goForward(): void {
    this.loadEntry(this.historyIndex + 1)
  }

  reload(): void {
    this.loadEntry(this.historyIndex)
  }

  evaluateScript(script: string): void {
    const frameWindow = this.getFrameWindow()
    if (!frameWindow) return
    // The phone's bridge delivers messages asynchronously.
    const postMessage = (data: string): void =>
      queueMicrotask(() => this.props.onMessage(data))
    Object.assign(frameWindow, { ReactNativeWebView: { postMessage } })
    frameWindow.eval(script)
  }

  /** Returns null for the browser's error page, which is cross-origin. */
  private getFrameWindow(): FrameWindow | null {
    return this.iframe.contentDocument?.defaultView ?? null
  }

  private getCurrentUrl(): string {
    return this.historyUrls[this.historyIndex]!
  }

  private pushEntry(url: string): void {
    this.historyIndex += 1
    this.historyUrls = [...this.historyUrls.slice(0, this.historyIndex), url]
  }

  private loadEntry(index: number): void {
    const url = this.historyUrls[index]
    if (url === undefined) return
    this.historyIndex = index
    this.props.onLoadProgress(INITIAL_LOAD_PROGRESS)
    // Setting `src` on an attached iframe would add an entry to the tab's history.
    this.iframe.remove()
    this.iframe.src = getFrameUrl(url)
    this.container?.append(this.iframe)
  }

  private handleLoad(): void {
    const frameWindow = this.getFrameWindow()
    this.props.onLoadProgress(1)
    // Vite's 404 response has no body to show.
    if (!frameWindow || getResponseStatus(frameWindow) === 404) {
      this.props.onFailure('unknown', this.getCurrentUrl())
      return
    }
    this.interceptNavigations(frameWindow)
    emulateTouchEvents(frameWindow)
    this.evaluateScript(this.props.documentScript)
    this.reportPage()
    this.props.onLoad()
  }

  private interceptNavigations(frameWindow: FrameWindow): void {
    const { history, location, navigation } = frameWindow

    history.pushState = (...parameters) => {
      this.pushEntry(this.getCurrentUrl())
      history.replaceState(...parameters)
    }

    navigation.addEventListener('navigate', (event) => {
      const { url, sameDocument } = event.destination
      if (event.navigationType === 'reload') return
      if (event.navigationType === 'replace' && sameDocument) return
      event.preventDefault()
      if (event.hashChange) {
        this.pushEntry(url)
        location.replace(url)
      } else if (this.props.isNavigationAllowed(url, true)) {
        this.loadUrl(url)
      }
    })

    // Follows each `replaceState` and fragment change, including those above.
    navigation.addEventListener('currententrychange', () => {
      this.historyUrls[this.historyIndex] = location.href
      this.reportPage()
    })
  }

  private reportPage(): void {
    this.props.onPageChange({
      url: this.getCurrentUrl(),
      title: this.iframe.contentDocument!.title,
      canGoBack: this.historyIndex > 0,
      canGoForward: this.historyIndex < this.historyUrls.length - 1,
    })
  }
}
