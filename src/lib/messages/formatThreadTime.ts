import { isToday } from 'date-fns/isToday'
import { isYesterday } from 'date-fns/isYesterday'

import { i18n } from '@/lib/i18n/i18n'
import { formatClockTime, formatDate } from '@/lib/time/formatTime'

/** "Today", "Yesterday" or the date. */
export function formatDay(timeMs: number): string {
  if (isToday(timeMs)) return i18n.t('messages:today')
  return isYesterday(timeMs) ? i18n.t('messages:yesterday') : formatDate(timeMs)
}

/** The clock time for today, and the day otherwise. */
export function formatTimeOrDay(timeMs: number): string {
  return isToday(timeMs) ? formatClockTime(timeMs) : formatDay(timeMs)
}
