import { URL } from 'react-native-url-polyfill'
import { getYouTubeVideoId } from '@/utils/getYouTubeVideoId'

/** Returns a link to `timeSec` of `address`, without its credentials. */
export function getMomentUrl(address: string, timeSec: number): string {
  const videoId = getYouTubeVideoId(new URL(address))
  if (videoId) return `https://www.youtube.com/watch?v=${videoId}&t=${timeSec}`

  const publicAddress = address.replace(/^(https?:\/\/)[^/?#]*@/, '$1')
  // A fragment such as `#/lesson/2` selects the page, so a time cannot replace it.
  if (/#[/!]/.test(publicAddress)) return publicAddress
  return `${publicAddress.replace(/#.*/, '')}#t=${timeSec}`
}
