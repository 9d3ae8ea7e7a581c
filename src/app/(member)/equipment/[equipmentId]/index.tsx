import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { EquipmentDetailScreen } from '@/components/equipment/detail/EquipmentDetailScreen'

export default function EquipmentDetailRoute(): ReactNode {
  const { equipmentId } = useLocalSearchParams<{ equipmentId: string }>()
  return <EquipmentDetailScreen key={equipmentId} equipmentId={equipmentId} />
}
