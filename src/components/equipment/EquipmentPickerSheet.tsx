import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { type PickerProps, PickerSheet } from '@/components/core/PickerSheet'
import { Thumbnail } from '@/components/media/Thumbnail'
import { describeEquipment } from '@/lib/equipment/equipmentQueries'
import { useCacheEquipment } from '@/lib/equipment/useCacheEquipment'
import { useSite } from '@/lib/equipment/useEquipment'
import type { Equipment } from '@domain/equipment/types'

/** Names the site, because a tag code is unique only within its site. */
function EquipmentSubtitle({ equipment }: { equipment: Equipment }): ReactNode {
  const site = useSite(equipment.siteId).data
  return [site?.name, equipment.model].filter(Boolean).join(' · ')
}

export function EquipmentPickerSheet({ onSelect, ...props }: PickerProps<Equipment>): ReactNode {
  const { t } = useTranslation('equipment')
  const cacheEquipment = useCacheEquipment()

  return (
    <PickerSheet<Equipment>
      query={describeEquipment()}
      emptyMessage={t('picker.noEquipment')}
      describeItem={(equipment) => ({
        title: `${equipment.name} ${equipment.tagCode}`,
        subtitle: <EquipmentSubtitle equipment={equipment} />,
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
