import { type ReactNode, useState } from 'react'
import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { PickerField } from '@/components/core/PickerField'
import { SitePickerSheet } from '@/components/equipment/SitePickerSheet'
import { useSite } from '@/lib/equipment/useEquipment'
import type { EquipmentForm } from '@domain/equipment/schemas'

export function SiteField({ control }: { control: Control<EquipmentForm> }): ReactNode {
  const { t } = useTranslation('equipment', { keyPrefix: 'equipmentForm' })
  const {
    field: { value: siteId, onChange },
    fieldState
  } = useController({ control, name: 'siteId' })
  const site = useSite(siteId).data
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  return (
    <>
      <PickerField
        label={t('site')}
        value={site?.name ?? null}
        placeholder={t('sitePlaceholder')}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <SitePickerSheet
          title={t('site')}
          selectedId={siteId}
          onSelect={({ id }) => onChange(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}
