import CallMissed01Icon from '@hugeicons/core-free-icons/CallMissed01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Badge } from '@/components/core/Badge'
import { EmptyState } from '@/components/core/EmptyState'
import { PagedList } from '@/components/core/PagedList'
import { InboxRow, type InboxSelection } from '@/components/handoffs/inbox/InboxRow'
import { useMissedCalls } from '@/lib/calls/callQueries'

/** A row opens the job's thread, where the expert can write to the caller. */
export function MissedCallList({ selection }: { selection: InboxSelection }): ReactNode {
  const { t } = useTranslation('calls')

  return (
    <PagedList
      list={useMissedCalls()}
      emptyState={
        <EmptyState
          icon={CallMissed01Icon}
          title={t('inbox.emptyTitle')}
          message={t('inbox.emptyMessage')}
        />
      }
      extraData={selection.selectedId}
      renderItem={(call) => (
        <InboxRow
          subject={call}
          summary={t('inbox.summary', {
            name: call.callerName,
            order: call.stepOrder,
            title: call.stepTitle
          })}
          timeMs={call.startedAt}
          badge={<Badge tone="caution" icon={CallMissed01Icon} label={t('log.badge.timeout')} />}
          selection={selection}
        />
      )}
    />
  )
}
