import { Platform } from 'react-native'
import DeviceInfo from 'react-native-device-info'
import type { AppInfo } from '../diagnostics'

export function getAppInfo(): AppInfo {
  return {
    version: DeviceInfo.getVersion(),
    build: DeviceInfo.getBuildNumber(),
    platform: Platform.OS,
    // `Platform.Version` is the API level on Android.
    osMajorVersion: Number.parseInt(DeviceInfo.getSystemVersion(), 10),
    launchTimeMs: DeviceInfo.getStartupTimeSync(),
  }
}
