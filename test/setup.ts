import { format } from 'node:util'
import { notifyManager } from '@tanstack/react-query'
import { setUpTests } from 'react-native-reanimated'

setUpTests()

// Delivers query results inside the `act` scope of the write that caused them.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback))

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
)

// Any console warning or error fails the test that caused it.
const consoleMessages: string[] = []
console.warn = console.error = (...args) =>
  consoleMessages.push(format(...args))
afterEach(() => expect(consoleMessages.splice(0)).toEqual([]))
