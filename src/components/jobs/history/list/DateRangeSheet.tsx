import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { MonthCalendar } from '@/components/core/MonthCalendar'
import { SegmentedControl } from '@/components/core/SegmentedControl'
import { Sheet } from '@/components/core/Sheet'
import { Text } from '@/components/core/Text'
import type { Period } from '@/lib/jobs/history/historyFilters'
import { setPeriodBound } from '@/lib/jobs/history/periods'
import { formatCalendarDate } from '@/lib/time/formatTime'
import { countDays, type DateRange } from '@domain/common/dateRange'

const BOUNDS = ['from', 'to'] as const

export interface PeriodSheetProps {
  period: Period
  today: string
  onSelect(period: Period): void
  onClose(): void
}

interface DateRangeSheetProps extends Omit<PeriodSheetProps, 'onSelect'> {
  applyLabel?: string
  maxDayCount?: number
  onSelect(range: DateRange): void
}

export function DateRangeSheet({
  period,
  today,
  applyLabel,
  maxDayCount,
  onSelect,
  onClose
}: DateRangeSheetProps): ReactNode {
  const { t } = useTranslation('jobHistory')
  const { to = today, from = to } = period
  const [range, setRange] = useState({ from, to })
  const [editedBound, setEditedBound] = useState<keyof Period>('from')

  function selectDate(date: string): void {
    setRange(setPeriodBound(range, editedBound, date))
    setEditedBound('to')
  }

  const isTooLong = countDays(range) > (maxDayCount ?? Infinity)
  const footer = (
    <>
      {maxDayCount !== undefined && (
        <Text
          variant="caption"
          color={isTooLong ? 'danger' : 'foreground-muted'}
          className="text-center"
        >
          {t('period.limit', { count: countDays(range), limit: maxDayCount })}
        </Text>
      )}
      <Button
        size="large"
        label={applyLabel ?? t('period.apply')}
        disabled={isTooLong}
        onPress={() => onSelect(range)}
      />
    </>
  )
  return (
    <Sheet title={t('period.custom')} footer={footer} onClose={onClose}>
      <SegmentedControl<keyof Period>
        label={t('period.boundLabel')}
        options={BOUNDS.map((bound) => ({
          value: bound,
          label: t(`period.${bound}`, { date: formatCalendarDate(range[bound]) })
        }))}
        value={editedBound}
        onChange={setEditedBound}
      />
      <MonthCalendar
        selectedDate={range[editedBound]}
        range={range}
        today={today}
        disabledDates="future"
        onSelect={selectDate}
      />
    </Sheet>
  )
}
