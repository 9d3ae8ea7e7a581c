import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Skeleton } from '@/components/core/Skeleton'
import { useSessionStore } from '@/state/sessionStore'

import { AccountFooter } from './AccountFooter'
import { AuthScreen } from './AuthScreen'
import { MembershipForm } from './MembershipForm'

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation('auth', { keyPrefix: 'welcome' })
  const { session } = useSessionStore()
  if (!('account' in session)) return null

  const isLoading = session.status === 'loadingUser'
  return (
    <AuthScreen
      title={t(isLoading ? 'loading' : 'title')}
      subtitle={t(isLoading ? 'loadingMessage' : 'subtitle')}
      footer={<AccountFooter email={session.account.email} canDelete={!isLoading} />}
    >
      {isLoading ? <Skeleton layout="rows" rowCount={2} /> : <MembershipForm />}
    </AuthScreen>
  )
}
