import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon'
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon'
import CloudUploadIcon from '@hugeicons/core-free-icons/CloudUploadIcon'
import Location01Icon from '@hugeicons/core-free-icons/Location01Icon'
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Badge } from '@/components/core/Badge'
import { IconText } from '@/components/core/IconText'
import { Text } from '@/components/core/Text'
import { CatalogCard } from '@/components/media/CatalogCard'
import { useHasScanCheckpoint } from '@/lib/spatial/mapping/useScanCheckpoint'
import { useUnsentMap } from '@/lib/spatial/useSpatialMap'
import type { Equipment } from '@domain/equipment/types'

const MAP_STATUS_STYLES = {
  mapped: { tone: 'success', icon: Tick02Icon },
  notMapped: { tone: 'neutral' },
  unfinished: { tone: 'info', icon: Clock01Icon },
  unsent: { tone: 'info', icon: CloudUploadIcon },
  tagMoved: { tone: 'caution', icon: Alert02Icon }
} as const

function getMapStatus(
  equipment: Equipment,
  { hasUnsentMap, hasUnfinishedScan }: { hasUnsentMap: boolean; hasUnfinishedScan: boolean }
): keyof typeof MAP_STATUS_STYLES {
  if (equipment.isTagMoved) return 'tagMoved'
  if (hasUnfinishedScan) return 'unfinished'
  if (hasUnsentMap) return 'unsent'
  return equipment.spatialMapId ? 'mapped' : 'notMapped'
}

interface EquipmentCardProps {
  equipment: Equipment
  isSelected: boolean
  onPress(): void
}

export function EquipmentCard({ equipment, ...cardProps }: EquipmentCardProps): ReactNode {
  const { t } = useTranslation('equipment')
  const unsentMap = useUnsentMap(equipment.id)
  const hasUnfinishedScan = useHasScanCheckpoint(equipment.id)
  const mapStatus = getMapStatus(equipment, { hasUnsentMap: unsentMap !== null, hasUnfinishedScan })

  return (
    <CatalogCard
      title={equipment.name}
      coverMediaKey={unsentMap?.coverMediaKey ?? equipment.coverMediaKey}
      {...cardProps}
    >
      <Text variant="caption" color="foreground-muted" numberOfLines={2}>
        <Text variant="mono">{equipment.tagCode}</Text>
        {equipment.model && ` · ${equipment.model}`}
      </Text>
      <View className="mt-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
        <Badge label={t(`mapStatus.${mapStatus}`)} {...MAP_STATUS_STYLES[mapStatus]} />
        <View className="max-w-full">
          <IconText icon={Location01Icon} text={equipment.siteName} />
        </View>
      </View>
    </CatalogCard>
  )
}
