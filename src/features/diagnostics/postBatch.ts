import { z } from 'zod/v3'

const REQUEST_TIMEOUT_MS = 10_000

const acknowledgementSchema = z.object({
  acknowledgedSequence: z.number().finite(),
})

/** Posts `body` and resolves with the sequence number that the server acknowledges. Rejects after any other outcome. */
export async function postBatch(
  endpoint: string,
  body: string,
  signal: AbortSignal
): Promise<number> {
  // React Native's AbortSignal has neither `timeout` nor `any`.
  const controller = new AbortController()
  const abortRequest = (): void => controller.abort()
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS)
  signal.addEventListener('abort', abortRequest)

  try {
    const response = await fetch(endpoint, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body,
      credentials: 'omit',
      signal: controller.signal,
    })
    if (!response.ok)
      throw new Error(`status must be 2xx, received ${response.status}`)
    // A captive portal also responds with 200, so only the body proves delivery.
    return acknowledgementSchema.parse(await response.json())
      .acknowledgedSequence
  } finally {
    clearTimeout(timer)
    signal.removeEventListener('abort', abortRequest)
  }
}
