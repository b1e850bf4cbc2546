import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
} from 'node:http'
import type { AddressInfo } from 'node:net'
import path from 'node:path'
import { test as baseTest } from './fixtures'
import { EPISODE_PATH } from './samples'

export const MP3_BYTES = readFileSync(
  path.join(__dirname, '../dev/public', EPISODE_PATH)
)

type LinksServer = {
  origin: string
  /** In order of arrival, so the header probe precedes the player's requests. */
  requests: IncomingMessage[]
  handleRequests(listener: RequestListener): void
}

/** The listener ignores Range and sends the whole `body`. */
export function serveBody(
  contentType: string,
  body: Buffer | string
): RequestListener {
  return (_request, response) =>
    response.setHeader('Content-Type', contentType).end(body)
}

/** Its `server` listens on a free loopback port, which is a different origin from the preview's. */
export const test = baseTest.extend<{ server: LinksServer }>({
  server: async ({ baseURL }, runTest) => {
    const requests: IncomingMessage[] = []
    const server = createServer((request, response) => {
      requests.push(request)
      // Unlike a phone, the browser applies CORS to the probe.
      response.setHeader('Access-Control-Allow-Origin', baseURL!)
      response.setHeader('Cache-Control', 'no-store')
    })
    await once(server.listen(0, '127.0.0.1'), 'listening')

    await runTest({
      origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      requests,
      handleRequests: (listener) => server.on('request', listener),
    })

    server.close().closeAllConnections()
  },
})
