import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { ProcedureDetailScreen } from '@/components/procedures/detail/ProcedureDetailScreen'

export default function ProcedureDetailRoute(): ReactNode {
  const { procedureId } = useLocalSearchParams<{ procedureId: string }>()
  return <ProcedureDetailScreen key={procedureId} procedureId={procedureId} />
}
