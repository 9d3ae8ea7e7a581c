import type { ReactNode } from 'react'

import { AllSitesScreen } from '@/components/metrics/AllSitesScreen'
import { RoleGuard } from '@/components/shell/RoleGuard'
import { DESTINATIONS } from '@/lib/navigation/destinations'

export default function DashboardRoute(): ReactNode {
  return (
    <RoleGuard roles={DESTINATIONS.dashboard.roles}>
      <AllSitesScreen />
    </RoleGuard>
  )
}
