import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '@/components/core/ConfirmSheet'
import { Notice } from '@/components/core/Notice'
import { useDeleteAccount, useIsDeletingAccount } from '@/lib/auth/useDeleteAccount'
import { useUnsentCount } from '@/lib/auth/useUnsentCount'
import { useSessionStore } from '@/state/sessionStore'
import { isActiveAdmin } from '@domain/team/roles'

export function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation('auth')
  const unsentCount = useUnsentCount()
  const isAdmin = useSessionStore(({ session }) => 'user' in session && isActiveAdmin(session.user))
  const isDeleting = useIsDeletingAccount()
  const deleteAccount = useDeleteAccount()

  return (
    <ConfirmSheet
      title={t('deleteAccount.title')}
      message={t('deleteAccount.message')}
      confirm={{
        label: t('deleteAccount.confirm'),
        variant: 'danger',
        disabled: unsentCount > 0,
        isLoading: isDeleting,
        onPress: deleteAccount
      }}
      onClose={onClose}
    >
      {isAdmin && (
        <Notice
          tone="caution"
          title={t('deleteAccount.adminTitle')}
          message={t('deleteAccount.adminMessage')}
        />
      )}
      {unsentCount > 0 && (
        <Notice
          tone="caution"
          title={t('signOut.unsentTitle', { count: unsentCount })}
          message={t('deleteAccount.unsentMessage')}
        />
      )}
    </ConfirmSheet>
  )
}
