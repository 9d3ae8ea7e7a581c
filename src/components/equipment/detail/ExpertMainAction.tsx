import CubeIcon from '@hugeicons/core-free-icons/CubeIcon'
import Target02Icon from '@hugeicons/core-free-icons/Target02Icon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { NewProcedureButton } from '@/components/procedures/list/NewProcedureButton'
import { useHasScanCheckpoint } from '@/lib/spatial/mapping/useScanCheckpoint'
import { useUnsentMap } from '@/lib/spatial/useSpatialMap'
import type { Equipment } from '@domain/equipment/types'

/** The expert's next task on this equipment: re-align it, map it or write a procedure for it. */
export function ExpertMainAction({ equipment }: { equipment: Equipment }): ReactNode {
  const { t } = useTranslation(['equipment', 'spatial'])
  const { id, isTagMoved, spatialMapId } = equipment
  const unsentMap = useUnsentMap(id)
  const hasUnfinishedScan = useHasScanCheckpoint(id)

  if (isTagMoved) {
    return (
      <Button
        size="large"
        icon={Target02Icon}
        label={t('tagMoved.realign')}
        onPress={() => router.push(`/equipment/${id}/realign`)}
      />
    )
  }
  if (hasUnfinishedScan || (!spatialMapId && !unsentMap)) {
    return (
      <Button
        size="large"
        icon={CubeIcon}
        label={t(hasUnfinishedScan ? 'spatial:mapping.resume.action' : 'map.start')}
        onPress={() => router.push(`/equipment/${id}/map`)}
      />
    )
  }
  return <NewProcedureButton equipmentId={id} />
}
