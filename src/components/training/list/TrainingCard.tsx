import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Badge } from '@/components/core/Badge'
import { IconText } from '@/components/core/IconText'
import { Text } from '@/components/core/Text'
import { CatalogCard } from '@/components/media/CatalogCard'
import { useTrainingState } from '@/lib/training/useTrainingEngine'
import type { TrainingAssignment } from '@domain/training/types'

interface TrainingCardProps {
  item: Pick<
    TrainingAssignment,
    'procedureId' | 'procedureTitle' | 'equipmentName' | 'tagCode' | 'coverMediaKey' | 'bestScore'
  >
  badges: ReactNode
  isSelected: boolean
  onPress(): void
}

export function TrainingCard({ item, badges, ...cardProps }: TrainingCardProps): ReactNode {
  const { t } = useTranslation(['training', 'sync'])
  const download = useTrainingState((state) => state.downloads[item.procedureId])
  return (
    <CatalogCard title={item.procedureTitle} coverMediaKey={item.coverMediaKey} {...cardProps}>
      <Text variant="caption" numberOfLines={2}>
        {item.equipmentName}{' '}
        <Text variant="mono" color="foreground-muted">
          {item.tagCode}
        </Text>
      </Text>
      <View className="mt-1 gap-2">
        <View className="flex-row flex-wrap gap-1.5">
          {badges}
          {item.bestScore !== null && <Badge label={t('best', { score: item.bestScore })} />}
        </View>
        {download?.status === 'ready' && (
          <IconText icon={CheckmarkCircle02Icon} color="success" text={t('sync:downloads.ready')} />
        )}
      </View>
    </CatalogCard>
  )
}
