import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { ViewStepsScreen } from '@/components/training/detail/ViewStepsScreen'

export default function ViewStepsRoute(): ReactNode {
  const { procedureId } = useLocalSearchParams<{ procedureId: string }>()
  return <ViewStepsScreen key={procedureId} procedureId={procedureId} />
}
