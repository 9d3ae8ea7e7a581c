import type { ReactNode } from 'react'

import { TrainingListScreen } from '@/components/training/list/TrainingListScreen'

export default function TrainingRoute(): ReactNode {
  return <TrainingListScreen />
}
