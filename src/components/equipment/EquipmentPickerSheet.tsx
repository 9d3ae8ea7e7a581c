import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { type PickerProps, PickerSheet } from '@/components/core/PickerSheet'
import { Thumbnail } from '@/components/media/Thumbnail'
import { describeEquipment } from '@/lib/equipment/equipmentQueries'
import { useCacheEquipment } from '@/lib/equipment/useCacheEquipment'
import type { Equipment } from '@domain/equipment/types'

/** Rows name the site, because a tag code is unique only within its site. */
export function EquipmentPickerSheet({ onSelect, ...props }: PickerProps<Equipment>): ReactNode {
  const { t } = useTranslation('equipment')
  const cacheEquipment = useCacheEquipment()

  return (
    <PickerSheet<Equipment>
      query={describeEquipment()}
      emptyMessage={t('picker.noEquipment')}
      describeItem={(equipment) => ({
        title: `${equipment.name} ${equipment.tagCode}`,
        subtitle: [equipment.siteName, equipment.model].filter(Boolean).join(' · '),
        leading: <Thumbnail mediaKey={equipment.coverMediaKey} className="h-12 w-12" />
      })}
      onSelect={(equipment) => {
        void cacheEquipment(equipment)
        onSelect(equipment)
      }}
      {...props}
    />
  )
}
