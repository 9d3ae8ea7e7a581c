import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EquipmentPickerSheet } from '@/components/equipment/EquipmentPickerSheet'
import { SitePickerSheet } from '@/components/equipment/SitePickerSheet'
import { MemberPickerSheet } from '@/components/team/MemberPickerSheet'
import type { HistoryFilterState } from '@/lib/jobs/history/useHistoryFilters'

import { PeriodSheet } from './PeriodSheet'

export type FilterName = 'period' | 'site' | 'equipment' | 'person'

interface FilterSheetProps {
  name: FilterName
  filterState: HistoryFilterState
  onClose(): void
}

export function FilterSheet({ name, filterState, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation('jobHistory', { keyPrefix: 'filters' })
  const { filters, today, changeFilters } = filterState

  switch (name) {
    case 'period':
      return (
        <PeriodSheet
          period={filters}
          today={today}
          onSelect={(period) => {
            changeFilters(period)
            onClose()
          }}
          onClose={onClose}
        />
      )
    case 'site':
      return (
        <SitePickerSheet
          title={t('site')}
          selectedId={filters.siteId}
          clearOption={{
            label: t('allSites'),
            onPress: () => changeFilters({ siteId: undefined })
          }}
          onSelect={({ id }) => changeFilters({ siteId: id, equipmentId: undefined })}
          onClose={onClose}
        />
      )
    case 'equipment':
      return (
        <EquipmentPickerSheet
          title={t('equipment')}
          selectedId={filters.equipmentId}
          clearOption={{
            label: t('allEquipment'),
            onPress: () => changeFilters({ equipmentId: undefined })
          }}
          onSelect={({ id }) => changeFilters({ equipmentId: id, siteId: undefined })}
          onClose={onClose}
        />
      )
    case 'person':
      return (
        <MemberPickerSheet
          includesDeactivated
          title={t('person')}
          selectedId={filters.userId}
          clearOption={{
            label: t('everyone'),
            onPress: () => changeFilters({ userId: undefined })
          }}
          onSelect={({ id }) => changeFilters({ userId: id })}
          onClose={onClose}
        />
      )
  }
}
