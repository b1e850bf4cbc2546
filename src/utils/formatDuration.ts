import { t } from '@/i18n'

/** Formats `durationSec` to the nearest minute, such as "48 min" or "1 h 12 min". */
export function formatDuration(durationSec: number): string {
  const totalMinutes = Math.max(1, Math.round(durationSec / 60))
  const hours = Math.floor(totalMinutes / 60)
  const minutes = totalMinutes % 60
  if (hours === 0) return t('units.minutes', { minutes })
  if (minutes === 0) return t('units.hours', { hours })
  return t('units.hoursAndMinutes', { hours, minutes })
}
