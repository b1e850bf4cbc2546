import { getHashRoute } from '@/utils/url'
import { getWebSourceKey } from './getWebSourceKey'

/** Identifies the page that `url` shows. Unlike a source key, it distinguishes hash routes such as `#/lesson/2`. */
export function getPageKey(url: string): string {
  return getWebSourceKey(url) + getHashRoute(url)
}
