import Mail01Icon from '@hugeicons/core-free-icons/Mail01Icon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EmptyState } from '@/components/core/EmptyState'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { PagedList } from '@/components/core/PagedList'
import { Text } from '@/components/core/Text'
import { useLayout } from '@/lib/layout/useLayout'
import { usePagedQuery } from '@/lib/query/usePagedQuery'
import type { Invite } from '@domain/team/types'

import { InviteCard } from './InviteCard'
import { OrganisationCodeCard } from './OrganisationCodeCard'
import { RevokeInviteSheet } from './RevokeInviteSheet'

/** On a phone, which has no detail pane, the organisation code heads the list. */
export function InviteList({ onSend }: { onSend(invite: Invite): void }): ReactNode {
  const { t } = useTranslation('team')
  const { isTablet } = useLayout()
  const invites = usePagedQuery<Invite>({
    collectionPath: 'invites',
    order: [['createdAt', 'desc']]
  })
  const [inviteToRevoke, setInviteToRevoke] = useState<Invite | null>(null)

  const phoneHeader = invites.data && (
    <View className="-mb-1.5 gap-4">
      <LabeledGroup label={t('organisationCode.title')}>
        <OrganisationCodeCard />
      </LabeledGroup>
      {invites.data.items.length > 0 && (
        <Text variant="captionStrong" color="foreground-muted">
          {t('invite.pending')}
        </Text>
      )}
    </View>
  )

  return (
    <>
      <PagedList
        list={invites}
        header={isTablet ? undefined : phoneHeader}
        emptyState={
          <EmptyState
            icon={Mail01Icon}
            title={t('invite.emptyTitle')}
            message={t('invite.emptyMessage')}
          />
        }
        renderItem={(invite) => (
          <InviteCard invite={invite} onSend={onSend} onRevoke={setInviteToRevoke} />
        )}
      />
      {inviteToRevoke && (
        <RevokeInviteSheet invite={inviteToRevoke} onClose={() => setInviteToRevoke(null)} />
      )}
    </>
  )
}
