import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { NewProcedureButton } from '@/components/procedures/list/NewProcedureButton'
import { CameraPanel } from '@/components/spatial/CameraPanel'
import { PanelHeading } from '@/components/spatial/PanelHeading'

/** A device without AR cannot map, but it can author. */
export function NoArPanel({
  equipmentId,
  hasMap
}: {
  equipmentId: string
  hasMap: boolean
}): ReactNode {
  const { t } = useTranslation('spatial')
  return (
    <CameraPanel footer={<NewProcedureButton equipmentId={equipmentId} />}>
      <PanelHeading
        title={t('unavailable.unsupported.title')}
        message={t(hasMap ? 'mapping.noAr.mapped' : 'mapping.noAr.notMapped')}
      />
    </CameraPanel>
  )
}
