import { Platform } from 'react-native'
import { check, openSettings, request } from 'react-native-permissions'
import { microphonePermission } from './microphonePermission'

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
)

const EXPECTED_PERMISSION = Platform.select({
  ios: 'ios.permission.MICROPHONE',
  android: 'android.permission.RECORD_AUDIO',
})

beforeEach(() => jest.clearAllMocks())

it("checks the platform's permission without prompting", async () => {
  await microphonePermission.getStatus()

  expect(check).toHaveBeenCalledWith(EXPECTED_PERMISSION)
  expect(request).not.toHaveBeenCalled()
})

it("requests the platform's permission", async () => {
  await microphonePermission.request()

  expect(request).toHaveBeenCalledWith(EXPECTED_PERMISSION)
})

it.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
] as const)('maps the check result %s to %s', async (result, expected) => {
  jest.mocked(check).mockResolvedValueOnce(result)

  expect(await microphonePermission.getStatus()).toBe(expected)
})

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
] as const)('maps the request result %s to %s', async (result, expected) => {
  jest.mocked(request).mockResolvedValueOnce(result)

  expect(await microphonePermission.request()).toBe(expected)
})

it("opens the app's page in the system settings", async () => {
  await microphonePermission.openSystemSettings()

  expect(openSettings).toHaveBeenCalledWith('application')
})
