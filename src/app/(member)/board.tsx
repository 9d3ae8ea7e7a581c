import type { ReactNode } from 'react'

import { JobBoardScreen } from '@/components/jobs/board/JobBoardScreen'
import { RoleGuard } from '@/components/shell/RoleGuard'
import { DESTINATIONS } from '@/lib/navigation/destinations'

export default function JobBoardRoute(): ReactNode {
  return (
    <RoleGuard roles={DESTINATIONS.jobBoard.roles}>
      <JobBoardScreen />
    </RoleGuard>
  )
}
