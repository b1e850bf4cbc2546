import { expect, type Page } from '@playwright/test'
import {
  createCommandScript,
  PAGE_SCRIPT,
} from '@/features/browser/injectedScripts'
import type { PageCommand, PageMessage } from '@/features/browser/pageProtocol'
import type { FixtureServer } from './FixtureServer'

/** The frames that run the page script before their content loads. */
const DOCUMENT_SCRIPTS = {
  allFrames: PAGE_SCRIPT,
  none: '',
}

/** Does the web view's part: injects the app's exact strings and collects the page's messages. */
export class WebViewDriver {
  readonly messages: PageMessage[] = []
  private lastRequestId = 0

  constructor(
    private readonly page: Page,
    private readonly server: FixtureServer
  ) {}

  async openPage(
    html: string,
    earlyInjection: keyof typeof DOCUMENT_SCRIPTS = 'allFrames'
  ): Promise<void> {
    await this.page.exposeFunction('receiveMessage', (data: string) => {
      this.messages.push(JSON.parse(data))
    })
    // As on Android, every frame has the bridge.
    await this.page.addInitScript(
      `window.ReactNativeWebView = { postMessage: (data) => receiveMessage(data) };${DOCUMENT_SCRIPTS[earlyInjection]}`
    )
    await this.page.goto(this.server.addPage(html))
  }

  async sendCommand(command: PageCommand): Promise<void> {
    await this.page.evaluate(createCommandScript(command))
  }

  async captureTime(tapTimeMs?: number) {
    const requestId = ++this.lastRequestId
    tapTimeMs ??= await this.page.evaluate(() => Date.now())
    await this.sendCommand({ type: 'capture', requestId, tapTimeMs })
    return this.waitForReply<'time'>(requestId)
  }

  async readTitle(): Promise<string> {
    const requestId = ++this.lastRequestId
    await this.sendCommand({ type: 'readTitle', requestId })
    return (await this.waitForReply<'title'>(requestId)).title
  }

  async startRestore(timeSec: number): Promise<void> {
    const requestId = ++this.lastRequestId
    await this.sendCommand({ type: 'seek', requestId, timeSec })
  }

  /** Resolves with `isRestored` of the latest `startRestore`. */
  async waitForRestore(): Promise<boolean> {
    const reply = await this.waitForReply<'seekResult'>(this.lastRequestId)
    return reply.isRestored
  }

  private async waitForReply<Type extends PageMessage['type']>(
    requestId: number
  ) {
    const findReply = () =>
      this.messages.find(
        (message) => 'requestId' in message && message.requestId === requestId
      )
    await expect.poll(findReply, { intervals: [20] }).toBeDefined()
    return findReply() as Extract<PageMessage, { type: Type }>
  }
}
