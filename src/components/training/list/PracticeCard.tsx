import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Badge } from '@/components/core/Badge'
import { useEquipment } from '@/lib/equipment/useEquipment'
import type { ProcedureListEntry } from '@/lib/procedures/useProcedureList'
import { useProcedureSummary } from '@/lib/procedures/useProcedureSummary'
import { useBestScore } from '@/lib/training/useTrainingRuns'

import { TrainingCard } from './TrainingCard'

interface PracticeCardProps {
  entry: ProcedureListEntry
  isSelected: boolean
  onPress(): void
}

export function PracticeCard({ entry, ...cardProps }: PracticeCardProps): ReactNode {
  const { t } = useTranslation('jobs')
  const bestScore = useBestScore(entry.id)
  const summary = useProcedureSummary(entry.id, entry.procedure, { isPublishedOnly: true }).data
  const equipment = useEquipment(entry.equipmentId).data
  if (!summary) return null

  const item = {
    procedureId: entry.id,
    procedureTitle: summary.title,
    equipmentName: equipment?.name ?? '',
    tagCode: equipment?.tagCode ?? '',
    coverMediaKey: equipment?.coverMediaKey ?? null,
    bestScore
  }
  const badge = <Badge label={t('stepCount', { count: summary.stepCount })} />
  return <TrainingCard item={item} badges={badge} {...cardProps} />
}
