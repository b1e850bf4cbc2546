import { withTimeout } from '@/utils/withTimeout'

const TIMEOUT_MS = 10_000

export type ResponseHeaders = { status: number; contentType: string | null }

function waitForHeaders(request: XMLHttpRequest): Promise<ResponseHeaders> {
  return new Promise((resolve, reject) => {
    request.onreadystatechange = () => {
      if (request.readyState !== XMLHttpRequest.HEADERS_RECEIVED) return
      resolve({
        status: request.status,
        contentType: request.getResponseHeader('Content-Type'),
      })
    }
    request.onerror = () => reject(new Error('The header request failed'))
  })
}

/**
 * Reads the status and content type of `url` without downloading its body.
 * It uses GET because some hosts refuse HEAD, and XMLHttpRequest because React Native's `fetch` buffers the whole body.
 */
export async function fetchHeaders(url: string): Promise<ResponseHeaders> {
  const request = new XMLHttpRequest()
  const headers = waitForHeaders(request)
  request.open('GET', url)
  request.setRequestHeader('Range', 'bytes=0-0')
  request.withCredentials = false
  request.send()
  try {
    // Not `request.timeout`: Android reports it as a network error, and iOS restarts it whenever data arrives.
    return await withTimeout(headers, TIMEOUT_MS)
  } finally {
    request.abort()
  }
}
