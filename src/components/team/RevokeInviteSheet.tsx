import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '@/components/core/ConfirmSheet'
import { showToast } from '@/lib/feedback/toast'
import { useCallable } from '@/lib/query/useCallable'
import { revokeInviteCallable } from '@domain/team/callables'
import type { Invite } from '@domain/team/types'

interface RevokeInviteSheetProps {
  invite: Invite
  onClose(): void
}

export function RevokeInviteSheet({ invite, onClose }: RevokeInviteSheetProps): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'invite' })
  const { mutate, isPending } = useCallable(revokeInviteCallable, {
    onSuccess() {
      onClose()
      showToast({ message: t('revoked') })
    }
  })

  return (
    <ConfirmSheet
      title={t('revokeTitle')}
      message={t('revokeMessage', { email: invite.email })}
      confirm={{
        label: t('revokeConfirm'),
        variant: 'danger',
        isLoading: isPending,
        onPress: () => mutate({ inviteId: invite.id })
      }}
      onClose={onClose}
    />
  )
}
