import { addUncaughtErrorListener } from './addUncaughtErrorListener'

const ERROR = new Error('uncaught')
const listener = jest.fn()
const previousHandler = jest.fn()
const enablePromiseRejectionTracker = jest.fn()

function addListener({ isDevelopment = false } = {}) {
  Object.assign(globalThis, {
    __DEV__: isDevelopment,
    HermesInternal: { enablePromiseRejectionTracker },
  })
  ErrorUtils.setGlobalHandler(previousHandler)
  addUncaughtErrorListener(listener)
}

beforeEach(() => jest.clearAllMocks())

it.each([
  [true, 'fatal'],
  [false, 'handled'],
])('reports an error with isFatal %s as %s', (isFatal, expectedOrigin) => {
  addListener()

  ErrorUtils.getGlobalHandler()(ERROR, isFatal)

  expect(listener.mock.calls).toEqual([[ERROR, expectedOrigin]])
})

it('calls the previous handler, which ends the process, after the listener', () => {
  addListener()

  ErrorUtils.getGlobalHandler()(ERROR, true)

  expect(previousHandler.mock.calls).toEqual([[ERROR, true]])
  expect(listener.mock.invocationCallOrder[0]).toBeLessThan(
    previousHandler.mock.invocationCallOrder[0]!
  )
})

it('reports an unhandled rejection in a release build', () => {
  addListener()
  const [options] = enablePromiseRejectionTracker.mock.lastCall

  options.onUnhandled(1, ERROR)

  // Without `allRejections`, Hermes tracks only ReferenceError, TypeError and RangeError.
  expect(options.allRejections).toBe(true)
  expect(listener.mock.calls).toEqual([[ERROR, 'rejection']])
})

it("keeps LogBox's rejection tracker in a development build", () => {
  addListener({ isDevelopment: true })

  expect(enablePromiseRejectionTracker).not.toHaveBeenCalled()
})
