import { t } from '@/i18n'

/** Formats `durationSec` to the nearest minute, such as "48 min" or "1 h 12 min". */
export function formatDuration(durationSec: number): string {
  const minutes = Math.max(1, Math.round(durationSec / 60))
  return minutes < 60
    ? t('units.minutes', { minutes })
    : t('units.hoursAndMinutes', {
        hours: Math.floor(minutes / 60),
        minutes: minutes % 60,
      })
}
