import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { TrainingDetailScreen } from '@/components/training/detail/TrainingDetailScreen'

export default function TrainingDetailRoute(): ReactNode {
  const { procedureId } = useLocalSearchParams<{ procedureId: string }>()
  return <TrainingDetailScreen key={procedureId} procedureId={procedureId} />
}
