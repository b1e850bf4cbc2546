import type { Duration } from 'date-fns'
import {
  ARTICLE_PAGE,
  AUDIO_PAGE,
  VIDEO_PAGE,
  type SamplePage,
} from '../samples'

export type DemoRecentPage = SamplePage & { timeSinceVisit: Duration }

export const DEMO_RECENT_PAGES: DemoRecentPage[] = [
  { ...ARTICLE_PAGE, timeSinceVisit: { minutes: 35 } },
  {
    url: 'https://duckduckgo.com/?q=jazz%20history',
    title: 'jazz history – Search',
    timeSinceVisit: { minutes: 37 },
  },
  { ...VIDEO_PAGE, timeSinceVisit: { days: 1 } },
  { ...AUDIO_PAGE, timeSinceVisit: { days: 20, hours: 7 } },
]
