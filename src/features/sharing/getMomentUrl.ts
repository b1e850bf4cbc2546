import { URL } from 'react-native-url-polyfill'
import { getYouTubeWatchUrl } from '@/utils/getYouTubeWatchUrl'
import { getHashRoute } from '@/utils/url'

/** Returns a link to `timeSec` of `address`, without its credentials. */
export function getMomentUrl(address: string, timeSec: number): string {
  const watchUrl = getYouTubeWatchUrl(new URL(address))
  if (watchUrl) return `${watchUrl}&t=${timeSec}`

  const publicAddress = address.replace(/^(https?:\/\/)[^/?#]*@/, '$1')
  // A fragment such as `#/lesson/2` selects the page, so a time cannot replace it.
  if (getHashRoute(publicAddress)) return publicAddress
  return `${publicAddress.replace(/#.*/, '')}#t=${timeSec}`
}
