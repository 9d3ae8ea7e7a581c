import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/core/ListRow'
import { LoadableView } from '@/components/core/LoadableView'
import { EntryRow } from '@/components/jobs/history/record/EntryRow'
import { RecordSection } from '@/components/jobs/history/record/RecordSection'
import { useJobCalls } from '@/lib/calls/callQueries'
import { describeCallLog } from '@/lib/calls/describeCallLog'
import type { Job } from '@domain/jobs/types'

/** Renders nothing for a job without calls. */
export function CallLogSection({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation(['calls', 'common'])
  const calls = useJobCalls(job)

  if (calls.status === 'offline') {
    return (
      <RecordSection title={t('log.title')}>
        <ListRow title={t('common:offline.notLoadedTitle')} titleColor="foreground-muted" />
      </RecordSection>
    )
  }
  return (
    <LoadableView loadable={calls} skeletonRowCount={1}>
      {(data) =>
        data.length > 0 && (
          <RecordSection title={t('log.title')}>
            {describeCallLog(data, job).map((entry, index) => (
              <EntryRow key={index} entry={entry} />
            ))}
          </RecordSection>
        )
      }
    </LoadableView>
  )
}
