import { hasHttpScheme } from '@/utils/url'

/** Any other scheme would launch an app or read a local file. Embedded players create frames with these. */
const FRAME_SCHEME_PATTERN = /^(about|blob|data):/i

export function isNavigationAllowed(
  url: string,
  isMainFrame: boolean | null
): boolean {
  return (
    hasHttpScheme(url) ||
    (isMainFrame !== true && FRAME_SCHEME_PATTERN.test(url))
  )
}
