import { i18n } from '@/lib/i18n/i18n'
import { formatCalendarDate } from '@/lib/time/formatTime'
import { shiftDate } from '@domain/common/dateRange'

import type { Period } from './historyFilters'

interface PeriodPreset {
  label: string
  period: Period
}

const PRESET_DAY_COUNTS = [1, 7, 30, 90]

const t = i18n.getFixedT(null, 'jobHistory')

export function formatDayHeading(date: string, today: string): string {
  if (date === today) return t('list.today')
  return date === shiftDate(today, -1) ? t('list.yesterday') : formatCalendarDate(date, 'PPPP')
}

export function listPeriodPresets(today: string): PeriodPreset[] {
  return [
    { label: t('period.allTime'), period: { from: undefined, to: undefined } },
    ...PRESET_DAY_COUNTS.map((count) => ({
      label: t('period.lastDays', { count }),
      period: { from: shiftDate(today, 1 - count), to: today }
    }))
  ]
}

export function findPeriodPreset({ from, to }: Period, today: string): PeriodPreset | undefined {
  return listPeriodPresets(today).find(({ period }) => period.from === from && period.to === to)
}

/** For example "Last 7 days", "3 Jan 2027 – 5 Jan 2027" or "From 3 Jan 2027". */
export function formatPeriod(period: Period, today: string): string {
  const preset = findPeriodPreset(period, today)
  if (preset) return preset.label

  const from = period.from && formatCalendarDate(period.from)
  const to = period.to && formatCalendarDate(period.to)
  if (!from) return t('period.to', { date: to })
  if (!to) return t('period.from', { date: from })
  return from === to ? from : t('period.range', { from, to })
}

/** Moves the other bound too if the period would otherwise end before it starts. */
export function setPeriodBound(
  period: Required<Period>,
  bound: keyof Period,
  date: string
): Required<Period> {
  const nextPeriod = { ...period, [bound]: date }
  return nextPeriod.from <= nextPeriod.to ? nextPeriod : { from: date, to: date }
}
