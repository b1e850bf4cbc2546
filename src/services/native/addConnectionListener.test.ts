import NetInfo, { type NetInfoState } from '@react-native-community/netinfo'
import { addConnectionListener } from './addConnectionListener'

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}))

const { configure, addEventListener } = jest.mocked(NetInfo)

beforeEach(() => jest.clearAllMocks())

it('turns off the reachability probe', () => {
  addConnectionListener(jest.fn())

  const [configuration] = configure.mock.calls[0]!
  expect(configuration.reachabilityShouldRun?.()).toBe(false)
})

it('subscribes after configure, which removes existing listeners', () => {
  addConnectionListener(jest.fn())

  expect(addEventListener.mock.invocationCallOrder[0]).toBeGreaterThan(
    configure.mock.invocationCallOrder[0]!
  )
})

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn()
  addConnectionListener(listener)
  const [emitState] = addEventListener.mock.calls[0]!

  // Without the probe, `isInternetReachable` is always false on iOS.
  emitState({ isConnected, isInternetReachable: false } as NetInfoState)

  expect(listener).toHaveBeenCalledWith(expectedIsOnline)
})
