import CubeIcon from '@hugeicons/core-free-icons/CubeIcon'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/core/EmptyState'
import { LoadableView } from '@/components/core/LoadableView'
import { Screen } from '@/components/core/Screen'
import { useEquipment } from '@/lib/equipment/useEquipment'
import type { ReferencePair } from '@/lib/spatial/realign/referencePoints'
import { useReferenceSteps } from '@/lib/spatial/realign/useReferenceSteps'
import { useSpatialMap } from '@/lib/spatial/useSpatialMap'
import type { Equipment } from '@domain/equipment/types'

import { RealignCamera } from './RealignCamera'
import { ReferencePicker } from './ReferencePicker'

function RealignFlow({ equipment }: { equipment: Equipment }): ReactNode {
  const { t } = useTranslation(['spatial', 'errors'])
  const { id, name, tagCode, spatialMapId } = equipment
  const map = useSpatialMap(spatialMapId)
  const steps = useReferenceSteps(equipment)
  const [referencePair, setReferencePair] = useState<ReferencePair | null>(null)
  const header = { title: t('realign.title'), subtitle: `${name} · ${tagCode}` }

  if (referencePair) {
    return (
      <RealignCamera
        equipment={equipment}
        referencePair={referencePair}
        steps={steps}
        onBack={() => setReferencePair(null)}
      />
    )
  }
  if (map.status === 'ready') {
    return (
      <ReferencePicker header={header} map={map.data} steps={steps} onContinue={setReferencePair} />
    )
  }
  return (
    <Screen {...header}>
      {spatialMapId ? (
        <LoadableView loadable={map} skeletonLayout="viewer" />
      ) : (
        <EmptyState
          icon={CubeIcon}
          title={t('realign.notMapped')}
          message={t('errors:spatial.not_mapped')}
          action={{
            label: t('mapping.title'),
            onPress: () => router.replace(`/equipment/${id}/map`)
          }}
        />
      )}
    </Screen>
  )
}

export function RealignScreen({ equipmentId }: { equipmentId: string }): ReactNode {
  const { t } = useTranslation('spatial')
  const equipment = useEquipment(equipmentId)
  if (equipment.status === 'ready')
    return <RealignFlow key={equipmentId} equipment={equipment.data} />
  return (
    <Screen title={t('realign.title')}>
      <LoadableView loadable={equipment} skeletonLayout="viewer" />
    </Screen>
  )
}
