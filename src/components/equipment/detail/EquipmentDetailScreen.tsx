import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { DetailColumn, DetailColumns } from '@/components/core/DetailColumns'
import { LoadableView } from '@/components/core/LoadableView'
import { Notice } from '@/components/core/Notice'
import { Screen } from '@/components/core/Screen'
import { useHasRole } from '@/lib/auth/useCurrentUser'
import { describeClosedJobs, describeUnfinishedJobs } from '@/lib/equipment/equipmentQueries'
import { useEquipment } from '@/lib/equipment/useEquipment'
import { useHasScanCheckpoint } from '@/lib/spatial/mapping/useScanCheckpoint'
import { JOB_READER_ROLES } from '@domain/team/roles'

import { EquipmentFacts } from './EquipmentFacts'
import { EquipmentMenu } from './EquipmentMenu'
import { ExpertMainAction } from './ExpertMainAction'
import { JobsSection } from './JobsSection'
import { MapSection } from './MapSection'
import { ProceduresSection } from './ProceduresSection'

/** Open to every member. It omits the sections that the user's roles cannot read. */
export function EquipmentDetailScreen({ equipmentId }: { equipmentId: string }): ReactNode {
  const { t } = useTranslation('equipment')
  const isExpert = useHasRole('expert')
  const canReadJobs = useHasRole(...JOB_READER_ROLES)
  const loadable = useEquipment(equipmentId)
  const equipment = loadable.data
  const hasUnfinishedScan = useHasScanCheckpoint(equipmentId)

  if (!equipment) {
    return (
      <Screen title={t('detail.title')}>
        <LoadableView loadable={loadable} skeletonLayout="photoDetail" />
      </Screen>
    )
  }

  return (
    <Screen
      title={equipment.name}
      subtitle={[equipment.tagCode, equipment.model].filter(Boolean).join(' · ')}
      actions={<EquipmentMenu equipment={equipment} />}
      footer={isExpert && <ExpertMainAction equipment={equipment} />}
    >
      {equipment.isTagMoved && (
        <Notice
          tone="caution"
          title={t('tagMoved.noticeTitle')}
          message={t('tagMoved.noticeMessage')}
        />
      )}
      {isExpert && hasUnfinishedScan && (
        <Notice title={t('mapStatus.unfinished')} message={t('map.unfinishedMessage')} />
      )}
      <DetailColumns>
        <DetailColumn>
          <MapSection equipment={equipment} />
          <EquipmentFacts equipment={equipment} />
        </DetailColumn>
        <DetailColumn>
          {canReadJobs && (
            <JobsSection name="openJobs" query={describeUnfinishedJobs(equipmentId)} />
          )}
          <ProceduresSection equipmentId={equipmentId} />
          {canReadJobs && <JobsSection name="history" query={describeClosedJobs(equipmentId)} />}
        </DetailColumn>
      </DetailColumns>
    </Screen>
  )
}
