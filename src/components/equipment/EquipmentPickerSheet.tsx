import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { type PickerProps, PickerSheet } from '@/components/core/PickerSheet'
import { Thumbnail } from '@/components/media/Thumbnail'
import type { Equipment } from '@domain/equipment/types'

export function EquipmentPickerSheet(props: PickerProps<Equipment>): ReactNode {
  const { t } = useTranslation('equipment')
  return (
    <PickerSheet<Equipment>
      query={{ collectionPath: 'equipment', order: [['tagCodeKey', 'asc']] }}
      emptyMessage={t('picker.noEquipment')}
      describeItem={(equipment) => ({
        title: `${equipment.name} ${equipment.tagCode}`,
        subtitle: equipment.model,
        leading: <Thumbnail mediaKey={equipment.coverMediaKey} className="h-12 w-12" />
      })}
      {...props}
    />
  )
}
