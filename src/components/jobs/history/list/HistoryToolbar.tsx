import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/core/Chip'
import { ChipRow } from '@/components/core/ChipRow'
import { SegmentedControl } from '@/components/core/SegmentedControl'
import { useEquipment, useSite } from '@/lib/equipment/useEquipment'
import { HISTORY_SCOPES } from '@/lib/jobs/history/historyFilters'
import { formatPeriod } from '@/lib/jobs/history/periods'
import type { HistoryFilterState } from '@/lib/jobs/history/useHistoryFilters'
import { useMember } from '@/lib/team/useMember'

import { type FilterName, FilterSheet } from './FilterSheet'

interface FilterChip {
  name: FilterName
  isSet: boolean
  /** Undefined while it loads. */
  valueLabel: string | undefined
}

export function HistoryToolbar({ filterState }: { filterState: HistoryFilterState }): ReactNode {
  const { t } = useTranslation('jobHistory')
  const [openFilterName, setOpenFilterName] = useState<FilterName | null>(null)
  const { filters, today, changeFilters } = filterState
  const { scope, siteId, equipmentId, userId, from, to } = filters
  const site = useSite(siteId).data
  const equipment = useEquipment(equipmentId).data
  const member = useMember(userId).data

  const chips: FilterChip[] = [
    { name: 'period', isSet: Boolean(from ?? to), valueLabel: formatPeriod(filters, today) },
    { name: 'site', isSet: Boolean(siteId), valueLabel: site?.name },
    { name: 'equipment', isSet: Boolean(equipmentId), valueLabel: equipment?.tagCode },
    { name: 'person', isSet: Boolean(userId), valueLabel: member?.displayName }
  ]
  const activeChips = chips.filter(({ isSet }) => isSet)
  const inactiveChips = chips.filter(({ isSet }) => !isSet)

  return (
    <>
      <SegmentedControl
        label={t('list.scopeLabel')}
        options={HISTORY_SCOPES.map((value) => ({ value, label: t(`list.scopes.${value}`) }))}
        value={scope}
        onChange={(value) => changeFilters({ scope: value })}
      />
      {/* Active filters come first, and the key scrolls back to them, so that none is overlooked. */}
      <ChipRow key={activeChips.length}>
        {[...activeChips, ...inactiveChips].map(({ name, isSet, valueLabel }) => (
          <Chip
            key={name}
            role="button"
            label={isSet && valueLabel ? valueLabel : t(`filters.${name}`)}
            isSelected={isSet}
            trailingIcon={ArrowDown01Icon}
            onPress={() => setOpenFilterName(name)}
          />
        ))}
      </ChipRow>
      {openFilterName && (
        <FilterSheet
          name={openFilterName}
          filterState={filterState}
          onClose={() => setOpenFilterName(null)}
        />
      )}
    </>
  )
}
