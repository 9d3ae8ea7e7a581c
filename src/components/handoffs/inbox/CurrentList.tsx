import InboxIcon from '@hugeicons/core-free-icons/InboxIcon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EmptyState } from '@/components/core/EmptyState'
import { PagedList } from '@/components/core/PagedList'
import { Text } from '@/components/core/Text'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { useStableOffers } from '@/lib/handoffs/useStableOffers'
import { DESTINATIONS } from '@/lib/navigation/destinations'
import { type Loadable, mapLoadable } from '@/lib/query/loadable'
import type { PagedItems } from '@/lib/query/usePagedQuery'
import type { Handoff } from '@domain/handoffs/types'
import type { Thread } from '@domain/messages/types'

import type { InboxSelection } from './InboxRow'
import { OpenOfferGroup } from './OpenOfferGroup'
import { ThreadRow } from './ThreadRow'

interface CurrentListProps {
  content: Loadable<[openOffers: Handoff[], threads: PagedItems<Thread>]>
  selection: InboxSelection
}

/** The open offers, followed by the user's threads. */
export function CurrentList({ content, selection }: CurrentListProps): ReactNode {
  const { t } = useTranslation(['handoffs', 'messages'])
  const { id: userId } = useCurrentUser()
  const [openOffers = [], threads] = content.data ?? []
  const offers = useStableOffers([
    ...openOffers.filter(({ toId }) => toId === userId),
    ...openOffers.filter(({ fromId }) => fromId === userId)
  ])
  const hasOffers = offers.length > 0

  const header = (
    <View className="gap-4">
      <OpenOfferGroup
        label={t('inbox.received')}
        offers={offers.filter(({ toId }) => toId === userId)}
        selection={selection}
      />
      <OpenOfferGroup
        label={t('inbox.sent')}
        offers={offers.filter(({ fromId }) => fromId === userId)}
        selection={selection}
      />
      {threads && threads.items.length > 0 && (
        <Text variant="captionStrong" color="foreground-muted" className="-mb-1.5">
          {t('messages:title')}
        </Text>
      )}
    </View>
  )
  const emptyState = !hasOffers && (
    <EmptyState
      icon={InboxIcon}
      title={t('inbox.empty.title')}
      message={t('inbox.empty.message')}
      action={{
        label: t('inbox.empty.action'),
        onPress: () => router.navigate(DESTINATIONS.myJobs.path)
      }}
    />
  )

  return (
    <PagedList
      list={mapLoadable(content, ([, pagedThreads]) => pagedThreads)}
      header={hasOffers ? header : undefined}
      emptyState={emptyState}
      extraData={selection.selectedId}
      renderItem={(thread) => <ThreadRow thread={thread} selection={selection} />}
    />
  )
}
