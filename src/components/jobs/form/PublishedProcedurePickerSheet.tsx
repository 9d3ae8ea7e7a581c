import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/core/Chip'
import { ChipRow } from '@/components/core/ChipRow'
import { type PickerProps, PickerSheet } from '@/components/core/PickerSheet'
import { EquipmentPickerSheet } from '@/components/equipment/EquipmentPickerSheet'
import { Thumbnail } from '@/components/media/Thumbnail'
import { useEquipment, useSite } from '@/lib/equipment/useEquipment'
import type { Equipment } from '@domain/equipment/types'
import type { Procedure } from '@domain/procedures/types'

function EquipmentThumbnail({ equipmentId }: { equipmentId: string }): ReactNode {
  const equipment = useEquipment(equipmentId).data
  return <Thumbnail mediaKey={equipment?.coverMediaKey ?? null} className="h-12 w-12" />
}

function EquipmentLabel({ equipmentId }: { equipmentId: string }): ReactNode {
  const equipment = useEquipment(equipmentId).data
  const site = useSite(equipment?.siteId).data
  return equipment && site && `${equipment.name} ${equipment.tagCode} · ${site.name}`
}

export function PublishedProcedurePickerSheet(props: PickerProps<Procedure>): ReactNode {
  const { t } = useTranslation('jobBoard', { keyPrefix: 'form' })
  const [equipment, setEquipment] = useState<Equipment | null>(null)
  const [isChoosingEquipment, setIsChoosingEquipment] = useState(false)

  const toolbar = (
    <ChipRow>
      <Chip
        role="button"
        label={equipment ? `${equipment.name} ${equipment.tagCode}` : t('allEquipment')}
        isSelected={equipment !== null}
        trailingIcon={ArrowDown01Icon}
        onPress={() => setIsChoosingEquipment(true)}
      />
    </ChipRow>
  )

  return (
    <>
      <PickerSheet<Procedure>
        query={{
          collectionPath: 'procedures',
          filters: [
            ['status', '==', 'published'],
            ['equipmentId', '==', equipment?.id]
          ],
          order: [['updatedAt', 'desc']]
        }}
        toolbar={toolbar}
        emptyMessage={t('noProcedures')}
        describeItem={({ title, equipmentId }) => ({
          title,
          subtitle: <EquipmentLabel equipmentId={equipmentId} />,
          leading: <EquipmentThumbnail equipmentId={equipmentId} />
        })}
        {...props}
      />
      {isChoosingEquipment && (
        <EquipmentPickerSheet
          title={t('equipment')}
          selectedId={equipment?.id}
          clearOption={{ label: t('allEquipment'), onPress: () => setEquipment(null) }}
          onSelect={setEquipment}
          onClose={() => setIsChoosingEquipment(false)}
        />
      )}
    </>
  )
}
