import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { ViewStepsScreen } from '@/components/training/detail/ViewStepsScreen'

export default function ViewStepsRoute(): ReactNode {
  const { procedureId, stepId } = useLocalSearchParams<{ procedureId: string; stepId?: string }>()
  return <ViewStepsScreen key={procedureId} procedureId={procedureId} initialStepId={stepId} />
}
