import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ListGroup } from '@/components/core/ListGroup'
import { ListRow } from '@/components/core/ListRow'
import { OptionRow } from '@/components/core/OptionRow'
import { Sheet } from '@/components/core/Sheet'
import { findPeriodPreset, formatPeriod, listPeriodPresets } from '@/lib/jobs/history/periods'

import { DateRangeSheet, type PeriodSheetProps } from './DateRangeSheet'

export function PeriodSheet(props: PeriodSheetProps): ReactNode {
  const { t } = useTranslation('jobHistory')
  const [isChoosingDates, setIsChoosingDates] = useState(false)
  if (isChoosingDates) return <DateRangeSheet {...props} />

  const { period, today, onSelect, onClose } = props
  const selectedPreset = findPeriodPreset(period, today)
  return (
    <Sheet title={t('filters.period')} onClose={onClose}>
      <ListGroup role="radiogroup" aria-label={t('filters.period')}>
        {listPeriodPresets(today).map((preset) => (
          <OptionRow
            key={preset.label}
            role="radio"
            title={preset.label}
            isChecked={preset.label === selectedPreset?.label}
            onPress={() => onSelect(preset.period)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          title={t('period.custom')}
          subtitle={!selectedPreset && formatPeriod(period, today)}
          onPress={() => setIsChoosingDates(true)}
        />
      </ListGroup>
    </Sheet>
  )
}
