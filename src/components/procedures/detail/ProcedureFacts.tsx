import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Avatar } from '@/components/core/Avatar'
import { ListGroup } from '@/components/core/ListGroup'
import { ListRow } from '@/components/core/ListRow'
import { Thumbnail } from '@/components/media/Thumbnail'
import { PrerequisitesList } from '@/components/procedures/PrerequisitesList'
import { useEquipment } from '@/lib/equipment/useEquipment'
import type { ProcedureSummary } from '@/lib/procedures/procedureSummary'
import { useAuthorName } from '@/lib/procedures/useAuthorName'
import type { Prerequisites } from '@domain/procedures/types'

interface ProcedureFactsProps {
  summary: ProcedureSummary
  prerequisites: Prerequisites
}

export function ProcedureFacts({ summary, prerequisites }: ProcedureFactsProps): ReactNode {
  const { t } = useTranslation('procedures')
  const equipment = useEquipment(summary.equipmentId).data
  const authorName = useAuthorName(summary.authorId)

  return (
    <View className="gap-4">
      <PrerequisitesList prerequisites={prerequisites} />
      <ListGroup>
        {equipment && (
          <ListRow
            title={`${equipment.name} ${equipment.tagCode}`}
            subtitle={equipment.siteName}
            leading={<Thumbnail mediaKey={equipment.coverMediaKey} className="h-10 w-10" />}
            onPress={() => router.push(`/equipment/${equipment.id}`)}
          />
        )}
        {authorName !== undefined && (
          <ListRow
            title={authorName}
            subtitle={t('detail.author')}
            leading={<Avatar name={authorName} />}
          />
        )}
      </ListGroup>
    </View>
  )
}
