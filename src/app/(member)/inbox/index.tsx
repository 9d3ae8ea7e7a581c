import type { ReactNode } from 'react'

import { InboxScreen } from '@/components/handoffs/inbox/InboxScreen'
import { RoleGuard } from '@/components/shell/RoleGuard'
import { DESTINATIONS } from '@/lib/navigation/destinations'

export default function InboxRoute(): ReactNode {
  return (
    <RoleGuard roles={DESTINATIONS.inbox.roles}>
      <InboxScreen />
    </RoleGuard>
  )
}
