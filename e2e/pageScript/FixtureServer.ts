import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http'
import type { AddressInfo } from 'node:net'
import path from 'node:path'
import { EPISODE_PATH, LECTURE_PATH } from '../samples'

const PAGE_HEAD =
  '<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width">'

/** Chromium seeks only in media whose server supports range requests. */
function sendSample(request: IncomingMessage, response: ServerResponse): void {
  const bytes = readFileSync(
    path.join(__dirname, '../../dev/public', request.url!)
  )
  const startIndex = Number(request.headers.range?.match(/\d+/)?.[0] ?? 0)
  response
    .writeHead(206, {
      'Accept-Ranges': 'bytes',
      'Content-Length': bytes.length - startIndex,
      'Content-Range': `bytes ${startIndex}-${bytes.length - 1}/${bytes.length}`,
    })
    .end(bytes.subarray(startIndex))
}

/** One loopback origin that serves the sample media and the pages added to it. */
export class FixtureServer {
  private readonly htmlByPath = new Map<string, string>()
  private readonly server = createServer((request, response) => {
    if (request.url === EPISODE_PATH || request.url === LECTURE_PATH) {
      return sendSample(request, response)
    }
    const html = this.htmlByPath.get(request.url!)
    response
      .writeHead(html ? 200 : 404, { 'Content-Type': 'text/html' })
      .end(html)
  })

  async startListening(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening')
  }

  stopListening(): void {
    this.server.close().closeAllConnections()
  }

  /** Returns the URL of the new page. */
  addPage(html: string): string {
    const pagePath = `/page-${this.htmlByPath.size}`
    this.htmlByPath.set(pagePath, PAGE_HEAD + html)
    const { port } = this.server.address() as AddressInfo
    return `http://127.0.0.1:${port}${pagePath}`
  }

  /** Returns the markup of an iframe that shows `html` from this origin. */
  addIframe(html: string): string {
    return `<iframe allow="autoplay *" src="${this.addPage(html)}"></iframe>`
  }
}
