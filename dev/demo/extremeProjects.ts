import { MAX_TEXT_LENGTH } from '@/types/models'
import { EPISODE, LECTURE, PODCAST_ORIGIN } from '../samples'
import type { DemoProject } from './demoProjects'

const SNAP_COUNT = 1000
const DURATION_SEC = 12 * 3600
const NOTE_TEXTS = [
  'Longest note. '.padEnd(MAX_TEXT_LENGTH, 'Recall beats rereading. '),
  'التذكر أفضل من إعادة القراءة، حتى عندما يبدو أبطأ.',
  '🎧🔥 Best part so far 👩‍👩‍👧‍👦🇧🇷',
  'https://example.org/'.padEnd(120, 'unbroken'),
  '',
]

/** Content at the limits of the layout. */
export const EXTREME_PROJECTS: DemoProject[] = [
  {
    title: 'Longest title: '.padEnd(200, 'the complete history of memory, '),
    sourceType: 'url',
    sourceKey: `${PODCAST_ORIGIN}/audiobook.mp3`,
    sample: { ...EPISODE, durationSec: DURATION_SEC },
    lastPositionSec: 40_000,
    timeSinceUpdate: { minutes: 59 },
    snaps: Array.from({ length: SNAP_COUNT }, (_, index) => ({
      timeSec: Math.floor((index * DURATION_SEC) / SNAP_COUNT),
      text: NOTE_TEXTS[index % NOTE_TEXTS.length],
      hasVoiceNote: index % 3 === 0,
    })),
  },
  {
    title: 'محاضرة ٤: التحويلات الخطية 🎬',
    sourceType: 'file',
    sourceKey: 'imports/0b7e4c52-91d3-4a68-8f25-c6a1d9e3b740.mp4',
    sample: LECTURE,
    lastPositionSec: 60,
    timeSinceUpdate: { years: 2 },
    snaps: [{ timeSec: 42, text: 'העמודות הן וקטורי הבסיס.' }],
  },
]
