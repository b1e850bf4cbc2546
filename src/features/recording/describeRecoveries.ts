import { t } from '@/i18n'
import { formatTime } from '@/utils/formatTime'
import type { RecoveredNote, Recovery } from './recoverRecordings'

function describeNotes(notes: RecoveredNote[]): string {
  const times = notes
    .map((note) => note.timeSec)
    .sort((firstSec, secondSec) => firstSec - secondSec)
    .map((timeSec) => formatTime(timeSec))
    .join(', ')
  if (notes.length > 1)
    return t('recording.recoveredSeveral', { noteCount: notes.length, times })
  return notes.every((note) => note.hasVoiceNote)
    ? t('recording.recovered', { time: times })
    : t('recording.recoveredWithoutAudio', { time: times })
}

/** Combines `recoveries` into one toast, because each toast replaces the previous one. Returns null for none. */
export function describeRecoveries(
  recoveries: Recovery[]
): { message: string; type: 'info' | 'danger' } | null {
  if (recoveries.length === 0) return null
  const notes = recoveries.filter((recovery) => 'timeSec' in recovery)
  const failedRecovery = recoveries.find((recovery) => 'failure' in recovery)

  const sentences = notes.length > 0 ? [describeNotes(notes)] : []
  if (failedRecovery)
    sentences.push(t(`recording.recoveryFailures.${failedRecovery.failure}`))
  return {
    message: sentences.join(' '),
    type: failedRecovery ? 'danger' : 'info',
  }
}
