import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { isSameYear } from 'date-fns/isSameYear'

import { memoize } from '../../../core/common/memoize'

// The phone's locale decides between the 12- and 24-hour clock.
const getClockFormat = memoize(
  () => new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' }),
)

export function formatClockTime(time: number): string {
  return getClockFormat().format(time)
}

export function formatDay(time: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, time)
  if (dayCount <= 0) return 'Today'
  if (dayCount === 1) return 'Yesterday'
  if (dayCount < 7) return format(time, 'EEEE')
  return format(time, isSameYear(time, now) ? 'MMM d' : 'MMM d, yyyy')
}

/** The time for today, and otherwise the day. */
export function formatTimeOrDay(time: number, now: number): string {
  return differenceInCalendarDays(now, time) <= 0 ? formatClockTime(time) : formatDay(time, now)
}
