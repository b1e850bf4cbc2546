import { URL } from 'react-native-url-polyfill'
import { getYouTubeWatchUrl } from '@/utils/getYouTubeWatchUrl'
import { normalizeSourceUrl } from '@/utils/url'

const TRACKING_PARAMETER_PATTERN = /^(utm_[^=]*|fbclid|gclid)(=|$)/i

/** Returns one key for every URL of the same page, so that its notes stay together. */
export function getWebSourceKey(address: string): string {
  const url = new URL(normalizeSourceUrl(address))
  const watchUrl = getYouTubeWatchUrl(url)
  if (watchUrl) return watchUrl

  url.search = url.search
    .slice(1)
    .split('&')
    .filter((parameter) => !TRACKING_PARAMETER_PATTERN.test(parameter))
    .join('&')
  return url.href
}
