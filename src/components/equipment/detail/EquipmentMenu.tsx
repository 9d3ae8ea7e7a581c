import CubeIcon from '@hugeicons/core-free-icons/CubeIcon'
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon'
import QrCodeIcon from '@hugeicons/core-free-icons/QrCodeIcon'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionMenu } from '@/components/core/ActionMenu'
import type { MenuAction } from '@/components/core/ActionSheet'
import { ConfirmSheet } from '@/components/core/ConfirmSheet'
import { EquipmentFormSheet } from '@/components/equipment/forms/EquipmentFormSheet'
import { useHasRole } from '@/lib/auth/useCurrentUser'
import { useCallable } from '@/lib/query/useCallable'
import { useUnsentMap } from '@/lib/spatial/useSpatialMap'
import { useOfflineReason } from '@/lib/sync/useOfflineReason'
import type { Equipment } from '@domain/equipment/types'
import { reportTagMovedCallable } from '@domain/spatial/callables'

export function EquipmentMenu({ equipment }: { equipment: Equipment }): ReactNode {
  const { t } = useTranslation('equipment')
  const { id: equipmentId, name, tagCode, spatialMapId, isTagMoved } = equipment
  const isExpert = useHasRole('expert')
  const canEdit = useHasRole('admin', 'expert')
  const canReportTag = useHasRole('admin', 'expert', 'operator')
  const hasMap = useUnsentMap(equipmentId) !== null || spatialMapId !== null
  const offlineReason = useOfflineReason()
  const [sheetName, setSheetName] = useState<'edit' | 'tagMoved' | null>(null)
  const closeSheet = (): void => setSheetName(null)
  const reportTagMoved = useCallable(reportTagMovedCallable, { onSuccess: closeSheet })

  const actions: MenuAction[] = [
    {
      label: t('editEquipment'),
      icon: PencilEdit02Icon,
      isHidden: !canEdit,
      disabledReason: offlineReason,
      onPress: () => setSheetName('edit')
    },
    {
      label: t('map.repeat'),
      description: t('map.repeatDescription'),
      icon: CubeIcon,
      isHidden: !isExpert || !hasMap || isTagMoved,
      onPress: () => router.push(`/equipment/${equipmentId}/map`)
    },
    {
      label: t('tagMoved.action'),
      description: t('tagMoved.description'),
      icon: QrCodeIcon,
      isHidden: !canReportTag || !spatialMapId || isTagMoved,
      disabledReason: offlineReason,
      onPress: () => setSheetName('tagMoved')
    }
  ]

  return (
    <>
      <ActionMenu title={name} actions={actions} />
      {sheetName === 'edit' && <EquipmentFormSheet equipment={equipment} onClose={closeSheet} />}
      {sheetName === 'tagMoved' && (
        <ConfirmSheet
          title={t('tagMoved.confirmTitle')}
          message={t('tagMoved.confirmMessage', { tagCode })}
          confirm={{
            label: t('tagMoved.confirm'),
            isLoading: reportTagMoved.isPending,
            onPress: () => reportTagMoved.mutate({ equipmentId })
          }}
          onClose={closeSheet}
        />
      )}
    </>
  )
}
