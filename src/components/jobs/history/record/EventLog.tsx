import WorkHistoryIcon from '@hugeicons/core-free-icons/WorkHistoryIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/core/EmptyState'
import { ListGroup } from '@/components/core/ListGroup'
import { PagedList } from '@/components/core/PagedList'
import { Text } from '@/components/core/Text'
import { describeEntry } from '@/lib/jobs/history/describeEntry'
import { describeJobLog } from '@/lib/jobs/history/logQuery'
import { getTimeZoneCity } from '@/lib/jobs/siteDate'
import { usePagedQuery } from '@/lib/query/usePagedQuery'
import type { JobRecord } from '@domain/jobs/jobDocument'

import { EntryRow } from './EntryRow'

export function EventLog({ record }: { record: JobRecord }): ReactNode {
  const { t } = useTranslation('jobHistory', { keyPrefix: 'log' })
  const list = usePagedQuery(describeJobLog(record.job.id))

  return (
    <PagedList
      list={list}
      header={
        <Text variant="caption" color="foreground-muted">
          {t('timeZone', { city: getTimeZoneCity(record.job.siteTimeZone) })}
        </Text>
      }
      emptyState={
        <EmptyState icon={WorkHistoryIcon} title={t('empty.title')} message={t('empty.message')} />
      }
      renderItem={(entry) => (
        <ListGroup>
          <EntryRow entry={describeEntry(entry, record)} />
        </ListGroup>
      )}
    />
  )
}
