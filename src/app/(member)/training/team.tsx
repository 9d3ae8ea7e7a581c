import type { ReactNode } from 'react'

import { RoleGuard } from '@/components/shell/RoleGuard'
import { TeamTrainingScreen } from '@/components/training/team/TeamTrainingScreen'

export default function TeamTrainingRoute(): ReactNode {
  return (
    <RoleGuard roles={['manager']}>
      <TeamTrainingScreen />
    </RoleGuard>
  )
}
