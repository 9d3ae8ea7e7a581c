import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { TrainingRunScreen } from '@/components/training/run/TrainingRunScreen'

export default function TrainingRunRoute(): ReactNode {
  const { procedureId } = useLocalSearchParams<{ procedureId: string }>()
  return <TrainingRunScreen key={procedureId} procedureId={procedureId} />
}
