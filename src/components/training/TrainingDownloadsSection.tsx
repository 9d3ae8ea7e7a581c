import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { Thumbnail } from '@/components/media/Thumbnail'
import { NoDownloadsCard } from '@/components/sync/NoDownloadsCard'
import { SyncRow } from '@/components/sync/SyncRow'
import { useEquipment } from '@/lib/equipment/useEquipment'
import { DESTINATIONS } from '@/lib/navigation/destinations'
import { useTrainingContent } from '@/lib/training/useTrainingContent'
import { useTrainingState } from '@/lib/training/useTrainingEngine'

import { TrainingDownloadStatus } from './TrainingDownloadStatus'

function DownloadRow({ procedureId }: { procedureId: string }): ReactNode {
  const version = useTrainingContent(procedureId).data?.version
  const equipment = useEquipment(version?.equipmentId).data
  if (!version) return null

  return (
    <SyncRow
      title={version.title}
      subtitle={equipment && `${equipment.name} ${equipment.tagCode}`}
      leading={<Thumbnail mediaKey={equipment?.coverMediaKey ?? null} className="h-12 w-12" />}
    >
      <TrainingDownloadStatus version={version} />
    </SyncRow>
  )
}

export function TrainingDownloadsSection(): ReactNode {
  const { t } = useTranslation('training', { keyPrefix: 'downloads' })
  const procedureIds = Object.keys(useTrainingState((state) => state.downloads))

  if (procedureIds.length === 0) {
    return (
      <LabeledGroup label={t('title')} className="grow">
        <NoDownloadsCard icon={DESTINATIONS.training.icon} message={t('hint')} />
      </LabeledGroup>
    )
  }
  return (
    <LabeledGroup label={t('title')} hint={t('hint')}>
      <ListGroup>
        {procedureIds.map((procedureId) => (
          <DownloadRow key={procedureId} procedureId={procedureId} />
        ))}
      </ListGroup>
    </LabeledGroup>
  )
}
