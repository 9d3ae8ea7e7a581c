import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '@/components/core/ConfirmSheet'
import { Notice } from '@/components/core/Notice'
import { useSignOut } from '@/lib/auth/useSignOut'

export function SignOutSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation('auth', { keyPrefix: 'signOut' })
  const { unsentCount, isSigningOut, signOut } = useSignOut()
  const hasUnsentWork = unsentCount > 0

  return (
    <ConfirmSheet
      title={t('title')}
      message={t('message')}
      confirm={{
        label: t(hasUnsentWork ? 'confirmUnsent' : 'action'),
        variant: hasUnsentWork ? 'danger' : 'primary',
        isLoading: isSigningOut,
        onPress: signOut
      }}
      onClose={onClose}
    >
      {hasUnsentWork && (
        <Notice
          tone="caution"
          title={t('unsentTitle', { count: unsentCount })}
          message={t('unsentMessage')}
        />
      )}
    </ConfirmSheet>
  )
}
