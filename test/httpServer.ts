import { once } from 'node:events'
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http'
import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'

type ReceivedRequest = Pick<IncomingMessage, 'method' | 'url' | 'headers'> & {
  body: string
}

/** A handler that does not end `response` leaves the request in flight. */
export type RequestHandler = (
  request: ReceivedRequest,
  response: ServerResponse
) => void

const closeFunctions: (() => Promise<void>)[] = []
afterEach(() =>
  Promise.all(closeFunctions.splice(0).map((closeServer) => closeServer()))
)

/** Listens on a free loopback port until the current test ends. */
export async function startHttpServer(
  handleRequest: RequestHandler = () => {}
) {
  const requests: ReceivedRequest[] = []
  const server = createServer(async (message, response) => {
    const { method, url, headers } = message
    const request = { method, url, headers, body: await text(message) }
    requests.push(request)
    handleRequest(request, response)
    server.emit('requestReceived', { request, response })
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  async function closeServer() {
    if (!server.listening) return
    server.close().closeAllConnections()
    await once(server, 'close')
  }
  closeFunctions.push(closeServer)

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    /** Resolves with the next request. */
    async waitForRequest() {
      const [exchange] = await once(server, 'requestReceived')
      return exchange as { request: ReceivedRequest; response: ServerResponse }
    },
    /** Afterwards `url` refuses connections. */
    close: closeServer,
  }
}
