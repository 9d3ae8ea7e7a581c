import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { PagedList } from '@/components/core/PagedList'
import { Sheet } from '@/components/core/Sheet'
import { Text } from '@/components/core/Text'
import { openLiveJob } from '@/lib/metrics/dashboardRoutes'
import type { QueryDescription } from '@/lib/query/organisationQuery'
import { usePagedQuery } from '@/lib/query/usePagedQuery'
import type { Job } from '@domain/jobs/types'

export interface JobRowProps {
  job: Job
  className: string
  onOpenJob(jobId: string): void
}

interface JobListSheetProps {
  title: string
  query: QueryDescription<Job>
  header?: ReactElement
  renderRow(props: JobRowProps): ReactElement
  onClose(): void
}

/** Every job of a panel that shows only its first rows. */
export function JobListSheet({
  title,
  query,
  header,
  renderRow,
  onClose
}: JobListSheetProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const list = usePagedQuery(query)

  function openJob(jobId: string): void {
    onClose()
    openLiveJob(jobId)
  }

  return (
    <Sheet title={title} isScrollable={false} onClose={onClose}>
      <PagedList
        list={list}
        header={header}
        emptyState={
          <Text variant="secondary" color="foreground-muted" className="p-8 text-center">
            {t('jobs.noneLeft')}
          </Text>
        }
        renderItem={(job) =>
          renderRow({ job, className: 'rounded-card border border-border', onOpenJob: openJob })
        }
      />
    </Sheet>
  )
}
