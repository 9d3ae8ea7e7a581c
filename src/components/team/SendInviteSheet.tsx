import Mail01Icon from '@hugeicons/core-free-icons/Mail01Icon'
import Share08Icon from '@hugeicons/core-free-icons/Share08Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { Sheet } from '@/components/core/Sheet'
import { Text } from '@/components/core/Text'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { showError } from '@/lib/feedback/toast'
import { emailInvite, shareInvite } from '@/lib/team/sendInvite'
import { formatDate } from '@/lib/time/formatTime'
import type { Invite } from '@domain/team/types'

import { InviteCodeBox } from './InviteCodeBox'

interface SendInviteSheetProps {
  invite: Invite
  onClose(): void
}

export function SendInviteSheet({ invite, onClose }: SendInviteSheetProps): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'invite' })
  const sender = useCurrentUser()

  const footer = (
    <>
      <Button
        size="large"
        icon={Mail01Icon}
        label={t('sendByEmail')}
        onPress={() => emailInvite(invite, sender).catch(showError)}
      />
      <Button
        variant="secondary"
        icon={Share08Icon}
        label={t('share')}
        onPress={() => shareInvite(invite, sender).catch(showError)}
      />
    </>
  )

  return (
    <Sheet title={t('readyTitle')} footer={footer} onClose={onClose}>
      <Text color="foreground-muted">
        {t('readyMessage', { email: invite.email, date: formatDate(invite.expiresAt) })}
      </Text>
      <InviteCodeBox code={invite.code} />
    </Sheet>
  )
}
