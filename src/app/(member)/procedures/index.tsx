import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { ProcedureListScreen } from '@/components/procedures/list/ProcedureListScreen'

export default function ProcedureListRoute(): ReactNode {
  const { equipmentId } = useLocalSearchParams<{ equipmentId?: string }>()
  return <ProcedureListScreen key={equipmentId} initialEquipmentId={equipmentId} />
}
