import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Text } from '@/components/core/Text'
import { CatalogCard } from '@/components/media/CatalogCard'
import { useEquipment } from '@/lib/equipment/useEquipment'
import type { ProcedureListEntry } from '@/lib/procedures/useProcedureList'
import { useProcedureSummary } from '@/lib/procedures/useProcedureSummary'
import { useUnsentMap } from '@/lib/spatial/useSpatialMap'

import { ProcedureBadges } from './ProcedureBadges'

interface ProcedureCardProps {
  entry: ProcedureListEntry
  isSelected: boolean
  onPress(): void
}

export function ProcedureCard({ entry, ...cardProps }: ProcedureCardProps): ReactNode {
  const { t } = useTranslation('jobs')
  const summary = useProcedureSummary(entry.id, entry.procedure).data
  const equipment = useEquipment(entry.equipmentId).data
  const unsentMap = useUnsentMap(entry.equipmentId)
  if (!summary) return null

  return (
    <CatalogCard
      title={summary.title}
      coverMediaKey={(unsentMap ?? equipment)?.coverMediaKey ?? null}
      {...cardProps}
    >
      <Text variant="caption" color="foreground-muted" numberOfLines={2} className="mb-1">
        {equipment && (
          <>
            <Text variant="caption">{equipment.name}</Text>{' '}
            <Text variant="mono" color="foreground-muted">
              {equipment.tagCode}
            </Text>
            {' · '}
          </>
        )}
        {t('stepCount', { count: summary.stepCount })}
      </Text>
      <ProcedureBadges summary={summary} />
    </CatalogCard>
  )
}
