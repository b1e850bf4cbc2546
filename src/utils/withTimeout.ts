export class TimeoutError extends Error {
  name = 'TimeoutError'
}

/** Rejects with `TimeoutError` when `promise` has not settled after `timeoutMs`. */
export function withTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new TimeoutError(`promise did not settle within ${timeoutMs} ms`)
        ),
      timeoutMs
    )
    void promise.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}
