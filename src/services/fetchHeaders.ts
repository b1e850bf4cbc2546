import { TimeoutError } from '@/utils/withTimeout'

const TIMEOUT_MS = 10_000

export type ResponseHeaders = { status: number; contentType: string | null }

/**
 * Reads the status and content type of `url` without downloading its body.
 * It uses GET because some hosts refuse HEAD, and XMLHttpRequest because React Native's `fetch` buffers the whole body.
 */
export function fetchHeaders(url: string): Promise<ResponseHeaders> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest()
    request.open('GET', url)
    request.setRequestHeader('Range', 'bytes=0-0')
    request.withCredentials = false
    request.timeout = TIMEOUT_MS
    request.onreadystatechange = () => {
      if (request.readyState !== XMLHttpRequest.HEADERS_RECEIVED) return
      // `abort` clears the status and the headers, so it comes second.
      resolve({
        status: request.status,
        contentType: request.getResponseHeader('Content-Type'),
      })
      request.abort()
    }
    request.onerror = () => reject(new Error('The header request failed'))
    request.ontimeout = () =>
      reject(new TimeoutError(`No response headers within ${TIMEOUT_MS} ms`))
    request.send()
  })
}
