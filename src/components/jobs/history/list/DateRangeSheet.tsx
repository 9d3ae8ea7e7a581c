import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { SegmentedControl } from '@/components/core/SegmentedControl'
import { Sheet } from '@/components/core/Sheet'
import { MonthCalendar } from '@/components/jobs/form/MonthCalendar'
import type { Period } from '@/lib/jobs/history/historyFilters'
import { formatDay, setPeriodBound } from '@/lib/jobs/history/periods'

const BOUNDS = ['from', 'to'] as const

export interface PeriodSheetProps {
  period: Period
  today: string
  onSelect(period: Period): void
  onClose(): void
}

export function DateRangeSheet({ period, today, onSelect, onClose }: PeriodSheetProps): ReactNode {
  const { t } = useTranslation('jobHistory')
  const { to = today, from = to } = period
  const [range, setRange] = useState({ from, to })
  const [editedBound, setEditedBound] = useState<keyof Period>('from')

  function selectDate(date: string): void {
    setRange(setPeriodBound(range, editedBound, date))
    setEditedBound('to')
  }

  return (
    <Sheet
      title={t('period.custom')}
      footer={<Button size="large" label={t('period.apply')} onPress={() => onSelect(range)} />}
      onClose={onClose}
    >
      <SegmentedControl<keyof Period>
        label={t('period.boundLabel')}
        options={BOUNDS.map((bound) => ({
          value: bound,
          label: t(`period.${bound}`, { date: formatDay(range[bound]) })
        }))}
        value={editedBound}
        onChange={setEditedBound}
      />
      <MonthCalendar
        selectedDate={range[editedBound]}
        today={today}
        disabledDates="future"
        onSelect={selectDate}
      />
    </Sheet>
  )
}
