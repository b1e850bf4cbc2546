import { Platform } from 'react-native'
import DeviceInfo from 'react-native-device-info'
import { getAppInfo } from './getAppInfo'

jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2.0',
  getBuildNumber: () => '34',
  getSystemVersion: jest.fn(() => '26.0'),
  getStartupTimeSync: () => 1_800_000_000_000,
}))

it('describes the app and the platform, without a device identifier', () => {
  expect(getAppInfo()).toEqual({
    version: '1.2.0',
    build: '34',
    platform: Platform.OS,
    osMajorVersion: 26,
    launchTimeMs: 1_800_000_000_000,
  })
})

it.each([
  ['18.6.2', 18],
  ['16', 16],
])('reduces the system version %s to %d', (systemVersion, expectedVersion) => {
  jest.mocked(DeviceInfo.getSystemVersion).mockReturnValueOnce(systemVersion)

  expect(getAppInfo().osMajorVersion).toBe(expectedVersion)
})
