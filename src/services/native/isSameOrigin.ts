import { parseHttpUrl } from '@/utils/url'

/** Returns false unless both are http(s) URLs. */
export function isSameOrigin(url: string, otherUrl: string | null): boolean {
  if (otherUrl === null) return false
  const origin = parseHttpUrl(url)?.origin
  return origin !== undefined && origin === parseHttpUrl(otherUrl)?.origin
}
