import { DeviceEventEmitter } from 'react-native'
import { TimeoutError } from '@/utils/withTimeout'
import { fetchHeaders } from './fetchHeaders'

const STREAM_URL = 'https://example.org/stream'
const REQUEST_ID = 0

// React Native's own XMLHttpRequest runs here, over a mock of the native module.
globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest'
).default
const sendRequest = jest.fn((...args) => args.at(-2)(REQUEST_ID))
const abortRequest = jest.fn()
Object.assign(jest.requireActual('react-native').Networking, {
  sendRequest,
  abortRequest,
})

function emitHeaders(status: number, headers: Record<string, string>) {
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [
    REQUEST_ID,
    status,
    headers,
  ])
}

function fetchAudioHeaders() {
  const headers = fetchHeaders(STREAM_URL)
  emitHeaders(206, { 'content-type': 'audio/mpeg' })
  return headers
}

beforeEach(() => jest.clearAllMocks())

it('resolves with the status and content type before the body arrives', async () => {
  expect(await fetchAudioHeaders()).toEqual({
    status: 206,
    contentType: 'audio/mpeg',
  })
})

it('aborts the native request after the headers', async () => {
  await fetchAudioHeaders()

  expect(abortRequest.mock.calls).toEqual([[REQUEST_ID]])
})

it('turns off the cookies that React Native sends by default', async () => {
  await fetchAudioHeaders()

  const withCredentials = sendRequest.mock.lastCall!.at(-1)
  expect(withCredentials).toBe(false)
})

it('aborts the native request with a TimeoutError after 10 seconds', async () => {
  const headers = fetchHeaders(STREAM_URL)

  jest.advanceTimersByTime(10_000)

  await expect(headers).rejects.toThrow(TimeoutError)
  expect(abortRequest.mock.calls).toEqual([[REQUEST_ID]])
})

it('rejects after a network error', async () => {
  const headers = fetchHeaders(STREAM_URL)

  DeviceEventEmitter.emit('didCompleteNetworkResponse', [
    REQUEST_ID,
    'Unable to resolve host',
  ])

  await expect(headers).rejects.toThrow('The header request failed')
})
