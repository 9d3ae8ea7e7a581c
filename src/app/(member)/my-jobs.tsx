import type { ReactNode } from 'react'

import { MyJobsScreen } from '@/components/jobs/myJobs/MyJobsScreen'
import { RoleGuard } from '@/components/shell/RoleGuard'
import { DESTINATIONS } from '@/lib/navigation/destinations'

export default function MyJobsRoute(): ReactNode {
  return (
    <RoleGuard roles={DESTINATIONS.myJobs.roles}>
      <MyJobsScreen />
    </RoleGuard>
  )
}
