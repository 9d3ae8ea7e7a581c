import type { ReactNode } from 'react'

import { AccountDeletionGuard } from '@/components/auth/AccountDeletionGuard'
import { WelcomeScreen } from '@/components/auth/WelcomeScreen'

export default function WelcomeRoute(): ReactNode {
  return (
    <AccountDeletionGuard>
      <WelcomeScreen />
    </AccountDeletionGuard>
  )
}
