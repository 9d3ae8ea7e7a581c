import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/core/Chip'
import { ChipRow } from '@/components/core/ChipRow'
import { SitePickerSheet } from '@/components/equipment/SitePickerSheet'
import type { Site } from '@domain/equipment/types'

export const MAX_CHIP_COUNT = 6

interface SiteChipsProps {
  sites: Site[]
  selectedId: string | undefined
  onSelect(siteId: string | undefined): void
}

export function SiteChips({ sites, selectedId, onSelect }: SiteChipsProps): ReactNode {
  const { t } = useTranslation('equipment')
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const visibleSites = sites.slice(0, MAX_CHIP_COUNT)

  return (
    <ChipRow>
      <Chip
        label={t('list.allSites')}
        isSelected={!selectedId}
        onPress={() => onSelect(undefined)}
      />
      {visibleSites.map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={id === selectedId} onPress={() => onSelect(id)} />
      ))}
      {sites.length > MAX_CHIP_COUNT && (
        <Chip
          role="button"
          label={t('list.moreSites')}
          isSelected={!!selectedId && visibleSites.every(({ id }) => id !== selectedId)}
          trailingIcon={ArrowDown01Icon}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <SitePickerSheet
          title={t('equipmentForm.site')}
          selectedId={selectedId}
          onSelect={({ id }) => onSelect(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ChipRow>
  )
}
