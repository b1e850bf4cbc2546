import type { VoiceNote } from '@/types/models'
import { formatTime } from '@/utils/formatTime'

/** Rounds to the nearest second, with a minimum of 0:01 so that a short note does not appear empty. */
export function formatVoiceNoteDuration({
  audioDurationSec,
}: VoiceNote): string {
  return formatTime(Math.max(1, Math.round(audioDurationSec)))
}
