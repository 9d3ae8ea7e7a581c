import TaskDaily01Icon from '@hugeicons/core-free-icons/TaskDaily01Icon'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/core/EmptyState'
import { ListGroup } from '@/components/core/ListGroup'
import { ListRow } from '@/components/core/ListRow'
import { PagedList } from '@/components/core/PagedList'
import { Sheet } from '@/components/core/Sheet'
import { Text } from '@/components/core/Text'
import { JobPriorityBadge } from '@/components/jobs/JobPriorityBadge'
import { JobStatusBadge } from '@/components/jobs/JobStatusBadge'
import { formatDue, isJobOverdue } from '@/lib/jobs/formatDue'
import type { QueryDescription } from '@/lib/query/organisationQuery'
import { useLiveQuery } from '@/lib/query/useLiveQuery'
import { usePagedQuery } from '@/lib/query/usePagedQuery'
import { formatDateTime } from '@/lib/time/formatTime'
import { useNowMs } from '@/lib/time/useNowMs'
import { isJobClosed } from '@domain/jobs/selectors'
import type { Job } from '@domain/jobs/types'

import { PREVIEW_ROW_COUNT, PreviewSection } from './PreviewSection'

interface JobsSectionProps {
  name: 'openJobs' | 'history'
  query: QueryDescription<Job>
}

function JobRow({ job, onPress }: { job: Job; onPress(): void }): ReactNode {
  const nowMs = useNowMs()
  const assigneeNames = job.assigneeIds.flatMap((id) => job.participantNames[id] ?? [])
  const timeText =
    job.closedAt === null ? formatDue(job, nowMs) : formatDateTime(job.closedAt, job.siteTimeZone)

  return (
    <ListRow
      title={job.procedureTitle}
      subtitle={
        <Text variant="caption" color={isJobOverdue(job, nowMs) ? 'danger' : 'foreground-muted'}>
          {[timeText, ...assigneeNames].join(' · ')}
        </Text>
      }
      trailing={
        job.status === 'open' ? (
          <JobPriorityBadge priority={job.priority} />
        ) : (
          <JobStatusBadge status={job.status} />
        )
      }
      onPress={onPress}
    />
  )
}

export function JobsSection({ name, query }: JobsSectionProps): ReactNode {
  const { t } = useTranslation('equipment')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const firstJobs = useLiveQuery(query, { maxCount: PREVIEW_ROW_COUNT + 1, isPersisted: true })
  const allJobs = usePagedQuery(query, { isEnabled: isSheetOpen })
  const title = t(`detail.${name}.title`)

  function openJob(job: Job): void {
    setIsSheetOpen(false)
    router.push(isJobClosed(job) ? `/history/${job.id}` : `/jobs/${job.id}`)
  }

  return (
    <>
      <PreviewSection
        name={name}
        items={firstJobs}
        renderRow={(job) => <JobRow key={job.id} job={job} onPress={() => openJob(job)} />}
        onShowAll={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} isScrollable={false} onClose={() => setIsSheetOpen(false)}>
          <PagedList
            list={allJobs}
            emptyState={
              <EmptyState
                icon={TaskDaily01Icon}
                title={title}
                message={t(`detail.${name}.empty`)}
              />
            }
            renderItem={(job) => (
              <ListGroup>
                <JobRow job={job} onPress={() => openJob(job)} />
              </ListGroup>
            )}
          />
        </Sheet>
      )}
    </>
  )
}
