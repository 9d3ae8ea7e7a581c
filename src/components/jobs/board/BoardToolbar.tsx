import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/core/Chip'
import { ChipRow } from '@/components/core/ChipRow'
import { SegmentedControl } from '@/components/core/SegmentedControl'
import { BOARD_SEGMENTS, type BoardFilterState } from '@/lib/jobs/board/useBoardFilters'
import type { SegmentCounts } from '@/lib/jobs/board/useSegmentCounts'
import { formatCount } from '@/lib/query/useCount'

interface BoardToolbarProps {
  filterState: BoardFilterState
  counts: SegmentCounts
}

/** The segments, and a removable chip for each active filter. */
export function BoardToolbar({ filterState, counts }: BoardToolbarProps): ReactNode {
  const { t } = useTranslation(['jobBoard', 'jobs'])
  const { segment, filters, selectSegment, setFilters } = filterState

  const options = BOARD_SEGMENTS.map((value) => {
    const name = t(`board.segments.${value}`)
    const count = counts[value]
    return { value, label: count === undefined ? name : `${name} · ${formatCount(count)}` }
  })
  const activeFilters = Object.entries({
    site: filters.site?.name,
    priority: filters.priority && t(`jobs:priority.${filters.priority}`),
    duePeriod: filters.duePeriod && t(`filters.duePeriods.${filters.duePeriod}`)
  }).flatMap(([name, label]) => (label ? [{ name, label }] : []))

  return (
    <>
      <SegmentedControl
        label={t('board.segmentsLabel')}
        options={options}
        value={segment}
        onChange={selectSegment}
      />
      {activeFilters.length > 0 && (
        <ChipRow>
          {activeFilters.map(({ name, label }) => (
            <Chip
              key={name}
              role="button"
              label={label}
              isSelected={false}
              trailingIcon={Cancel01Icon}
              onPress={() => setFilters({ ...filters, [name]: undefined })}
            />
          ))}
        </ChipRow>
      )}
    </>
  )
}
