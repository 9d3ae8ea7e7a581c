import { composeAsync, isAvailableAsync } from 'expo-mail-composer'
import { Share } from 'react-native'

import { i18n } from '@/lib/i18n/i18n'
import { formatDate } from '@/lib/time/formatTime'
import { formatInviteCode } from '@domain/team/inviteCode'
import type { Invite, User } from '@domain/team/types'

type Sender = Pick<User, 'displayName' | 'orgName'>

function createInviteMessage(invite: Invite, sender: Sender): { subject: string; body: string } {
  const t = i18n.getFixedT(null, 'team')
  const { displayName: senderName, orgName } = sender
  return {
    subject: t('invite.subject', { orgName }),
    body: t('invite.body', {
      senderName,
      orgName,
      email: invite.email,
      code: formatInviteCode(invite.code),
      date: formatDate(invite.expiresAt)
    })
  }
}

export async function shareInvite(invite: Invite, sender: Sender): Promise<void> {
  const { subject, body } = createInviteMessage(invite, sender)
  await Share.share({ title: subject, message: body }, { subject })
}

/** iOS has a mail composer only with an Apple Mail account; other mail apps are in the share sheet. */
export async function emailInvite(invite: Invite, sender: Sender): Promise<void> {
  if (!(await isAvailableAsync())) return shareInvite(invite, sender)
  await composeAsync({ recipients: [invite.email], ...createInviteMessage(invite, sender) })
}
