import { hasHttpScheme } from '@/utils/url'

/** Any other scheme would launch an app or read a local file. Embedded players create frames with these. */
const FRAME_SCHEME_PATTERN = /^(about|blob|data):/i

/**
 * A null `isMainFrame` (Android) counts as a subframe, because a refusal would break embedded players.
 * In the main frame, these schemes only show content that the page has made itself.
 */
export function isNavigationAllowed(
  url: string,
  isMainFrame: boolean | null
): boolean {
  return (
    hasHttpScheme(url) ||
    (isMainFrame !== true && FRAME_SCHEME_PATTERN.test(url))
  )
}
