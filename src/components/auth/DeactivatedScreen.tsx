import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'

import { AccountFooter } from './AccountFooter'
import { AuthScreen } from './AuthScreen'
import { UnsentWorkList } from './UnsentWorkList'

export function DeactivatedScreen(): ReactNode {
  const { t } = useTranslation('auth', { keyPrefix: 'deactivated' })
  const { email, orgName } = useCurrentUser()
  return (
    <AuthScreen
      title={t('title')}
      subtitle={t('subtitle', { orgName })}
      footer={<AccountFooter email={email} isSignOutPrimary />}
    >
      <UnsentWorkList />
    </AuthScreen>
  )
}
