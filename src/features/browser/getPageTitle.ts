import { MAX_TITLE_LENGTH } from '@/types/models'
import { truncateText } from '@/utils/truncateText'
import { getDisplayHost } from '@/utils/url'

/** Returns the title to store for a page. The host replaces an empty one. */
export function getPageTitle(reportedTitle: string, url: string): string {
  return (
    truncateText(reportedTitle, MAX_TITLE_LENGTH - 1) || getDisplayHost(url)
  )
}
