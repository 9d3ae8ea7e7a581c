import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '@/components/core/Chip'
import { ChipRow } from '@/components/core/ChipRow'
import { SearchField } from '@/components/core/SearchField'
import { EquipmentPickerSheet } from '@/components/equipment/EquipmentPickerSheet'
import { useEquipment } from '@/lib/equipment/useEquipment'
import { type ProcedureFilters, STATUS_FILTERS } from '@/lib/procedures/procedureFilters'
import { useCanSeeUnpublished } from '@/lib/procedures/useCanSeeUnpublished'

interface ProcedureToolbarProps {
  filters: ProcedureFilters
  onChange(changes: Partial<ProcedureFilters>): void
}

export function ProcedureToolbar({ filters, onChange }: ProcedureToolbarProps): ReactNode {
  const { t } = useTranslation('procedures')
  const canSeeUnpublished = useCanSeeUnpublished()
  const equipment = useEquipment(filters.equipmentId).data
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  return (
    <>
      <SearchField
        label={t('list.search')}
        value={filters.searchText}
        onChangeText={(searchText) => onChange({ searchText })}
      />
      <ChipRow>
        <Chip
          role="button"
          label={equipment?.tagCode ?? t('form.equipment')}
          isSelected={filters.equipmentId !== undefined}
          trailingIcon={ArrowDown01Icon}
          onPress={() => setIsPickerOpen(true)}
        />
        {canSeeUnpublished && (
          <>
            <View className="my-3 w-px bg-border" />
            {STATUS_FILTERS.map((status) => (
              <Chip
                key={status}
                label={t(`list.filters.${status}`)}
                isSelected={status === filters.status}
                onPress={() => onChange({ status })}
              />
            ))}
          </>
        )}
      </ChipRow>
      {isPickerOpen && (
        <EquipmentPickerSheet
          title={t('list.filterByEquipment')}
          selectedId={filters.equipmentId}
          clearOption={{
            label: t('list.allEquipment'),
            onPress: () => onChange({ equipmentId: undefined })
          }}
          onSelect={({ id }) => onChange({ equipmentId: id })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}
