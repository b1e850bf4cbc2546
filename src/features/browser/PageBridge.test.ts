import { Platform } from 'react-native'
import { buildTimeReply, getCommands } from '../../../test/browser'
import { createTestDevice } from '../../../test/createTestDevice'
import { PageBridge } from './PageBridge'

const TIMEOUT_MS = 3000
const REFRESH_MESSAGE = '{"type":"refresh"}'

async function createBridge() {
  const device = await createTestDevice()
  const bridge = new PageBridge()
  bridge.attachView(device.webView)
  return { device, bridge }
}

/** Answers a capture with a valid reply plus `overrides`, and resolves with what the bridge accepted. */
async function captureWithReply(overrides: object) {
  const { device, bridge } = await createBridge()
  const reply = bridge.sendRequest(
    (id) => ({ type: 'capture', requestId: id, tapTimeMs: 0 }),
    'time',
    TIMEOUT_MS
  )
  const { requestId } = getCommands(device, 'capture')[0]!
  bridge.handleMessage(
    JSON.stringify({ ...buildTimeReply(), requestId, ...overrides })
  )
  jest.advanceTimersByTime(TIMEOUT_MS)
  return reply
}

it('accepts a valid reply to a pending request', async () => {
  expect(await captureWithReply({})).toMatchObject(buildTimeReply())
})

it('reads an infinite duration as 0', async () => {
  expect(await captureWithReply({ duration: Infinity })).toMatchObject({
    duration: 0,
  })
})

it.each([
  ['another request id', { requestId: -1 }],
  ['no request id', { requestId: undefined }],
  ['the type of another request', { type: 'title' }],
  ['an unknown type', { type: 'createSnap' }],
  ['a string time', { currentTime: '130' }],
  ['a negative time', { currentTime: -1 }],
  ['a time of 1e300', { currentTime: 1e300 }],
  ['an object title', { title: {} }],
  ['a title of 8,193 characters', { title: 'a'.repeat(8193) }],
  ['more than 32,768 characters', { padding: 'a'.repeat(32_768) }],
])('ignores a reply with %s', async (_, overrides) => {
  expect(await captureWithReply(overrides)).toBeNull()
})

it.each(['', '{', 'null', '[]', '"refresh"'])(
  'does not throw for the message %j',
  async (data) => {
    const { bridge } = await createBridge()

    expect(() => bridge.handleMessage(data)).not.toThrow()
  }
)

if (Platform.OS === 'android') {
  it.each([
    { intervalMs: 1999, reloadCount: 1 },
    { intervalMs: 2000, reloadCount: 2 },
  ])(
    'accepts $reloadCount of two refresh messages $intervalMs ms apart',
    async ({ intervalMs, reloadCount }) => {
      const { device, bridge } = await createBridge()

      bridge.handleMessage(REFRESH_MESSAGE)
      jest.advanceTimersByTime(intervalMs)
      bridge.handleMessage(REFRESH_MESSAGE)

      expect(device.webView.reload).toHaveBeenCalledTimes(reloadCount)
    }
  )
} else {
  it('ignores a refresh message', async () => {
    const { device, bridge } = await createBridge()

    bridge.handleMessage(REFRESH_MESSAGE)

    expect(device.webView.reload).not.toHaveBeenCalled()
  })
}
