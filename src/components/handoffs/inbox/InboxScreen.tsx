import UserSwitchIcon from '@hugeicons/core-free-icons/UserSwitchIcon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { MissedCallList } from '@/components/calls/MissedCallList'
import { DetailPlaceholder } from '@/components/core/DetailPlaceholder'
import { EmptyState } from '@/components/core/EmptyState'
import { PagedList } from '@/components/core/PagedList'
import { Screen } from '@/components/core/Screen'
import { SegmentedControl } from '@/components/core/SegmentedControl'
import { SplitView } from '@/components/core/SplitView'
import { ThreadScreen } from '@/components/messages/ThreadScreen'
import { NotificationPrompt } from '@/components/push/NotificationPrompt'
import { useHasRole } from '@/lib/auth/useCurrentUser'
import { useOpenOffers, usePastOffers } from '@/lib/handoffs/useOffers'
import { useThreads } from '@/lib/messages/useThreads'
import { DESTINATIONS } from '@/lib/navigation/destinations'
import { useDetailSelection } from '@/lib/navigation/useDetailSelection'
import { combineLoadables } from '@/lib/query/loadable'

import { CurrentList } from './CurrentList'
import type { InboxSelection } from './InboxRow'
import { OfferRow } from './OfferRow'

const SEGMENTS = ['current', 'past'] as const
type Segment = (typeof SEGMENTS)[number] | 'missedCalls'

function PastOfferList({ selection }: { selection: InboxSelection }): ReactNode {
  const { t } = useTranslation('handoffs')
  return (
    <PagedList
      list={usePastOffers()}
      emptyState={
        <EmptyState
          icon={UserSwitchIcon}
          title={t('inbox.pastEmpty.title')}
          message={t('inbox.pastEmpty.message')}
        />
      }
      extraData={selection.selectedId}
      renderItem={(offer) => <OfferRow offer={offer} selection={selection} />}
    />
  )
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation(['handoffs', 'messages', 'calls', 'common'])
  const isExpert = useHasRole('expert')
  const [segment, setSegment] = useState<Segment>('current')
  const content = combineLoadables(useOpenOffers(), useThreads())
  const [offers, threads] = content.data ?? []
  const selection = useDetailSelection({
    basePath: DESTINATIONS.inbox.path,
    firstId: segment === 'current' ? (offers?.[0] ?? threads?.items[0])?.jobId : undefined,
    filterKey: segment
  })
  const title = t('common:destinations.inbox')
  const options = SEGMENTS.map((value) => ({ value, label: t(`inbox.${value}`) }))

  const toolbar = (
    <>
      <NotificationPrompt isShownWhenDenied />
      <SegmentedControl<Segment>
        label={title}
        options={
          isExpert
            ? [...options, { value: 'missedCalls', label: t('calls:inbox.segment') }]
            : options
        }
        value={segment}
        onChange={setSegment}
      />
    </>
  )
  const list = (
    <Screen
      isDestination
      isScrollable={false}
      title={title}
      toolbar={toolbar}
      offlineMessage={t('messages:offline')}
    >
      {segment === 'current' && <CurrentList content={content} selection={selection} />}
      {segment === 'past' && <PastOfferList selection={selection} />}
      {segment === 'missedCalls' && <MissedCallList selection={selection} />}
    </Screen>
  )
  const detail = selection.selectedId ? (
    <ThreadScreen key={selection.selectedId} jobId={selection.selectedId} />
  ) : (
    <DetailPlaceholder icon={DESTINATIONS.inbox.icon} message={t('inbox.noSelection')} />
  )
  return <SplitView list={list} detail={detail} />
}
