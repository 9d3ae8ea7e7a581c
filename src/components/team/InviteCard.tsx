import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Badge } from '@/components/core/Badge'
import { Button } from '@/components/core/Button'
import { Card } from '@/components/core/Card'
import { Text } from '@/components/core/Text'
import { useCallable } from '@/lib/query/useCallable'
import { formatRoles } from '@/lib/team/formatRoles'
import { formatTimestamp } from '@/lib/time/formatTime'
import { useNowMs } from '@/lib/time/useNowMs'
import { createInviteCallable } from '@domain/team/callables'
import { isInviteExpired } from '@domain/team/inviteCode'
import type { Invite } from '@domain/team/types'

import { InviteCodeBox } from './InviteCodeBox'

interface InviteCardProps {
  invite: Invite
  onSend(invite: Invite): void
  onRevoke(invite: Invite): void
}

export function InviteCard({ invite, onSend, onRevoke }: InviteCardProps): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'invite' })
  const { id: inviteId, email, roles, code, expiresAt } = invite
  const isExpired = isInviteExpired(invite, useNowMs())
  const renewRequest = useCallable(createInviteCallable, {
    onSuccess: (renewedInvite) => onSend(renewedInvite)
  })

  return (
    <Card role="group" aria-label={email} className="gap-3">
      <View className="gap-1">
        <Text variant="heading">{email}</Text>
        <View className="flex-row items-center gap-3">
          <Text variant="caption" color="foreground-muted" className="flex-1">
            {formatRoles(roles)}
          </Text>
          {isExpired ? (
            <Badge tone="danger" label={t('expired')} />
          ) : (
            <Badge label={t('expires', { date: formatTimestamp(expiresAt, 'd MMM') })} />
          )}
        </View>
      </View>
      {!isExpired && <InviteCodeBox code={code} />}
      <View className="flex-row gap-2">
        <Button
          variant="dangerOutline"
          label={t('revoke')}
          className="flex-1"
          onPress={() => onRevoke(invite)}
        />
        <Button
          variant="secondary"
          label={t(isExpired ? 'renew' : 'send')}
          isLoading={renewRequest.isPending}
          className="flex-1"
          onPress={() =>
            isExpired ? renewRequest.mutate({ inviteId, email, roles }) : onSend(invite)
          }
        />
      </View>
    </Card>
  )
}
