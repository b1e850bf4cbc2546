import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { format } from 'date-fns/format'
import { isThisYear } from 'date-fns/isThisYear'
import { t } from '@/i18n'

const clockFormat = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
})

/** `inline` selects the wording for the middle of a sentence, such as "yesterday". */
type DateContext = 'inline'

function getAgeDays(isoDate: string): number {
  return differenceInCalendarDays(Date.now(), isoDate)
}

/** Formats the time of day in the phone's locale. */
export function formatClockTime(isoDate: string): string {
  return clockFormat.format(new Date(isoDate))
}

/** Returns "Today", "Yesterday", a weekday within the last week, or else the date. */
export function formatDay(isoDate: string, context?: DateContext): string {
  const ageDays = getAgeDays(isoDate)
  if (ageDays === 0) return t('dates.today', { context })
  if (ageDays === 1) return t('dates.yesterday', { context })
  if (ageDays > 1 && ageDays < 7) return format(isoDate, 'EEEE')
  return format(isoDate, isThisYear(isoDate) ? 'd MMM' : 'd MMM yyyy')
}

/** Like `formatDay`, but counts minutes and hours for a recent time. */
export function formatAge(isoDate: string, context?: DateContext): string {
  const minutes = differenceInMinutes(Date.now(), isoDate)
  if (minutes < 1) return t('dates.justNow', { context })
  if (minutes < 60) return t('dates.minutesAgo', { minutes })
  if (getAgeDays(isoDate) > 0) return formatDay(isoDate, context)
  return t('dates.hoursAgo', { hours: Math.floor(minutes / 60) })
}

/** Returns the wording for the middle of a sentence, such as "today at 9:12". */
export function formatDayAndTime(isoDate: string): string {
  return t('dates.dayAndTime', {
    day: formatDay(isoDate, 'inline'),
    time: formatClockTime(isoDate),
  })
}
