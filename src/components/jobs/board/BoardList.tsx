import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { PagedList } from '@/components/core/PagedList'
import { AssignJobSheet } from '@/components/jobs/detail/AssignJobSheet'
import { useHasRole } from '@/lib/auth/useCurrentUser'
import type { BoardRow } from '@/lib/jobs/board/boardRows'
import type { StableRows } from '@/lib/jobs/board/useStableRows'
import { useAcceptJob } from '@/lib/jobs/useAcceptJob'
import { type Loadable, mapLoadable } from '@/lib/query/loadable'
import type { PagedItems } from '@/lib/query/usePagedQuery'
import { useIsOnline } from '@/state/connectionStore'
import type { Job } from '@domain/jobs/types'

import { BoardCard } from './BoardCard'
import { BoardEmptyState } from './BoardEmptyState'

interface BoardListProps {
  list: Loadable<PagedItems<Job>>
  stableRows: StableRows
  selectedJobId: string | undefined
  isFiltered: boolean
  onClearFilters(): void
  onOpenJob(jobId: string): void
}

export function BoardList({
  list,
  stableRows,
  selectedJobId,
  isFiltered,
  onClearFilters,
  onOpenJob
}: BoardListProps): ReactNode {
  const { t } = useTranslation('jobBoard')
  const isOnline = useIsOnline()
  const isOperator = useHasRole('operator')
  const { acceptJob, pendingJobId } = useAcceptJob()
  const [assignedJob, setAssignedJob] = useState<Job | null>(null)
  const { rows, refreshCount, isPressBlocked } = stableRows

  function renderAction({ id, job, isOpen }: BoardRow): ReactNode {
    const actionName = isOperator ? 'accept' : 'assign'
    const labelValues = { title: job.procedureTitle, tagCode: job.tagCode }
    return (
      <Button
        label={t(actionName)}
        aria-label={t(`board.${actionName}Label`, labelValues)}
        variant={isOperator ? 'primary' : 'secondary'}
        isLoading={id === pendingJobId}
        disabled={id !== pendingJobId && !(isOnline && isOpen)}
        className="min-w-28 grow"
        onPress={() => (isOperator ? acceptJob(id) : setAssignedJob(job))}
      />
    )
  }

  return (
    <>
      <PagedList
        key={refreshCount}
        list={mapLoadable(list, (pages) => ({ ...pages, items: rows }))}
        emptyState={<BoardEmptyState isFiltered={isFiltered} onClearFilters={onClearFilters} />}
        renderItem={(row) => (
          <BoardCard
            job={row.job}
            isOpen={row.isOpen || row.id === pendingJobId}
            gapLabel={t(isFiltered ? 'board.takenOrChanged' : 'board.noLongerOpen')}
            isSelected={row.id === selectedJobId}
            action={renderAction(row)}
            onPress={() => onOpenJob(row.id)}
          />
        )}
      />
      {isPressBlocked && <View collapsable={false} className="absolute inset-0" />}
      {assignedJob && <AssignJobSheet job={assignedJob} onClose={() => setAssignedJob(null)} />}
    </>
  )
}
