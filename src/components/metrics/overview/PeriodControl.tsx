import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { SegmentedControl } from '@/components/core/SegmentedControl'
import { DateRangeSheet } from '@/components/jobs/history/list/DateRangeSheet'
import { usePeriodStore } from '@/lib/metrics/periodStore'
import type { DateRange } from '@domain/common/dateRange'
import { MAX_PERIOD_DAY_COUNT, type ReportPeriod } from '@domain/metrics/period'

const ROLLING_DAY_COUNTS = [1, 7, 30]
const CUSTOM_VALUE = 'custom'

interface PeriodControlProps {
  period: ReportPeriod
  className?: string
}

export function PeriodControl({ period, className }: PeriodControlProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const { selection, selectPeriod } = usePeriodStore()
  const [isChoosingDates, setIsChoosingDates] = useState(false)
  const options = [
    ...ROLLING_DAY_COUNTS.map((count) => ({
      value: String(count),
      label: t('period.days', { count })
    })),
    { value: CUSTOM_VALUE, label: t('period.custom') }
  ]

  function selectOption(value: string): void {
    if (value === CUSTOM_VALUE) setIsChoosingDates(true)
    else selectPeriod({ type: 'rolling', dayCount: Number(value) })
  }

  function selectDates(range: DateRange): void {
    selectPeriod({ type: 'custom', range })
    setIsChoosingDates(false)
  }

  return (
    <>
      <SegmentedControl
        label={t('period.label')}
        options={options}
        value={selection.type === 'custom' ? CUSTOM_VALUE : String(selection.dayCount)}
        className={className}
        onChange={selectOption}
      />
      {isChoosingDates && (
        <DateRangeSheet
          period={period.range}
          today={period.today}
          applyLabel={t('period.apply')}
          maxDayCount={MAX_PERIOD_DAY_COUNT}
          onSelect={selectDates}
          onClose={() => setIsChoosingDates(false)}
        />
      )}
    </>
  )
}
