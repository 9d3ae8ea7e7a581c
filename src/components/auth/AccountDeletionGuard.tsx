import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Skeleton } from '@/components/core/Skeleton'
import { useIsDeletingAccount } from '@/lib/auth/useDeleteAccount'

import { AuthScreen } from './AuthScreen'

/** Replaces the screens of the session statuses that an account passes through as it is deleted. */
export function AccountDeletionGuard({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('auth', { keyPrefix: 'deleteAccount' })
  if (!useIsDeletingAccount()) return children
  return (
    <AuthScreen title={t('running')} subtitle={t('runningMessage')}>
      <Skeleton rowCount={1} />
    </AuthScreen>
  )
}
