import type { ReactNode } from 'react'

import { AccountDeletionGuard } from '@/components/auth/AccountDeletionGuard'
import { DeactivatedScreen } from '@/components/auth/DeactivatedScreen'
import { UserProvider } from '@/providers/UserProvider'

export default function DeactivatedRoute(): ReactNode {
  return (
    <AccountDeletionGuard>
      <UserProvider>
        <DeactivatedScreen />
      </UserProvider>
    </AccountDeletionGuard>
  )
}
