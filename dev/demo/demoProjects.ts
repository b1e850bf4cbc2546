import type { Duration } from 'date-fns'
import { getWebSourceKey } from '@/features/browser/getWebSourceKey'
import type { SourceType } from '@/types/models'
import {
  AUDIO_PAGE,
  EPISODE,
  LECTURE,
  PODCAST_ORIGIN,
  VIDEO_PAGE,
  type Sample,
  type SamplePage,
} from '../samples'

type DemoSnap = { timeSec: number; text?: string; hasVoiceNote?: boolean }

export type DemoProject = {
  title: string
  sourceType: SourceType
  /** Identifies the project and selects its artwork. */
  sourceKey: string
  /** The page of a web project. */
  page?: SamplePage
  /** The media that plays. */
  sample: Sample
  lastPositionSec: number
  timeSinceUpdate: Duration
  snaps: DemoSnap[]
}

function getWebSource(
  page: SamplePage
): Pick<DemoProject, 'title' | 'sourceType' | 'sourceKey' | 'page'> {
  return {
    title: page.title,
    sourceType: 'web',
    sourceKey: getWebSourceKey(page.url),
    page,
  }
}

export const DEMO_PROJECTS: DemoProject[] = [
  {
    title: 'How memory really works',
    sourceType: 'url',
    sourceKey: `${PODCAST_ORIGIN}/episodes/18/memory.mp3`,
    sample: EPISODE,
    lastPositionSec: 118,
    timeSinceUpdate: { minutes: 12 },
    snaps: [
      {
        timeSec: 14,
        text: 'Remembering is rebuilding, like cooking from a recipe',
      },
      { timeSec: 44, hasVoiceNote: true },
      {
        timeSec: 83,
        text: 'Recall beats rereading, even when it feels slower.\n\nClose the book after each chapter and write down three things first.',
        hasVoiceNote: true,
      },
      { timeSec: 115, text: 'Sleep is when the day’s learning gets filed' },
      { timeSec: 135 },
      {
        timeSec: 153,
        text: 'Try the 1–3–7 day review on my Spanish words',
        hasVoiceNote: true,
      },
      { timeSec: 184, text: 'Quote for the newsletter intro' },
    ],
  },
  {
    ...getWebSource(VIDEO_PAGE),
    sample: LECTURE,
    lastPositionSec: 0,
    timeSinceUpdate: { days: 1 },
    snaps: [
      { timeSec: 86, text: 'A shear would give me cheap sprite shadows' },
      {
        timeSec: 130,
        text: 'Determinant is area: the whole story in one line',
        hasVoiceNote: true,
      },
      { timeSec: 158, hasVoiceNote: true },
    ],
  },
  {
    title: 'Lecture 4 – Linear maps',
    sourceType: 'file',
    sourceKey: 'imports/6f1c2a9e-4b7d-4e35-9a08-d3c5e7b1f413.mp4',
    sample: LECTURE,
    lastPositionSec: 135,
    timeSinceUpdate: { days: 3, hours: 2 },
    snaps: [
      {
        timeSec: 27,
        text: 'Linear: grid lines stay parallel and evenly spaced',
      },
      {
        timeSec: 42,
        text: 'Columns are where the basis vectors land',
        hasVoiceNote: true,
      },
      { timeSec: 80, text: 'Sketch a rotation, a scaling and a shear' },
      { timeSec: 99, text: 'Read products from right to left. Order matters!' },
      { timeSec: 122, text: 'Determinant as area: redo this one' },
      { timeSec: 145, hasVoiceNote: true },
      { timeSec: 156 },
      { timeSec: 167, text: 'Homework: problems 4 to 9' },
    ],
  },
  {
    title: 'Pricing your first product',
    sourceType: 'url',
    sourceKey: `${PODCAST_ORIGIN}/episodes/12/pricing.mp3`,
    sample: EPISODE,
    lastPositionSec: 34,
    timeSinceUpdate: { days: 11, hours: 5 },
    snaps: [
      { timeSec: 9, text: 'Charge for the result, not for the hours' },
      {
        timeSec: 28,
        text: 'Ask five customers what they use today',
        hasVoiceNote: true,
      },
    ],
  },
  {
    ...getWebSource(AUDIO_PAGE),
    sample: EPISODE,
    lastPositionSec: 0,
    timeSinceUpdate: { days: 20, hours: 7 },
    snaps: [{ timeSec: 14, text: 'Open my video with this recipe comparison' }],
  },
]
