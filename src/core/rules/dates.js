import { addDays } from 'date-fns/addDays'
import { format } from 'date-fns/format'
import { isSameDay } from 'date-fns/isSameDay'
import { isSameYear } from 'date-fns/isSameYear'
import { startOfDay } from 'date-fns/startOfDay'

const MERGE_WINDOW_MS = 60 * 1000

export const formatMoment = at => format(at, 'd MMM HH:mm')
export const formatFullMoment = at => format(at, 'd MMM yyyy HH:mm')
export const formatDay = at => format(at, 'd MMM')

export function formatRecent (at, now) {
  if (isSameDay(at, now)) return format(at, 'HH:mm')
  return isSameYear(at, now) ? formatDay(at) : format(at, 'd MMM yyyy')
}

export const continuesLastEdit = (lastSavedAt, now) =>
  Math.abs(now - lastSavedAt) <= MERGE_WINDOW_MS && isSameDay(lastSavedAt, now)

// The last `count` local days, oldest first. They are stepped by the calendar, since a day can have 23 or 25 hours.
export function lastDays (count, now) {
  const noon = new Date(now).setHours(12)
  const startOf = daysFromNow => startOfDay(addDays(noon, daysFromNow)).getTime()
  return Array.from({ length: count }, (_, index) => ({ start: startOf(index + 1 - count), end: startOf(index + 2 - count) }))
}
