import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { Text } from '@/components/core/Text'
import { Thumbnail } from '@/components/media/Thumbnail'
import { SyncRow } from '@/components/sync/SyncRow'
import { useEquipment } from '@/lib/equipment/useEquipment'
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

  return (
    <LabeledGroup label={t('title')} hint={procedureIds.length > 0 ? t('hint') : undefined}>
      <ListGroup>
        {procedureIds.length === 0 && (
          <Text variant="secondary" color="foreground-muted" className="p-4">
            {t('hint')}
          </Text>
        )}
        {procedureIds.map((procedureId) => (
          <DownloadRow key={procedureId} procedureId={procedureId} />
        ))}
      </ListGroup>
    </LabeledGroup>
  )
}
