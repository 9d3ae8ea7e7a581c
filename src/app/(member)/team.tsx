import type { ReactNode } from 'react'

import { RoleGuard } from '@/components/shell/RoleGuard'
import { TeamScreen } from '@/components/team/TeamScreen'
import { DESTINATIONS } from '@/lib/navigation/destinations'

export default function TeamRoute(): ReactNode {
  return (
    <RoleGuard roles={DESTINATIONS.team.roles}>
      <TeamScreen />
    </RoleGuard>
  )
}
