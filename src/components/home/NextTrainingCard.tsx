import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useNowMs } from '@/lib/time/useNowMs'
import { useMyAssignments } from '@/lib/training/useAssignments'
import { getAssignmentState, sortAssignments } from '@domain/training/assignment'

import { NextActionCard } from './NextActionCard'

/** The assignment that is due first. Renders `fallback` once all are passed. */
export function NextTrainingCard({ fallback }: { fallback?: ReactNode }): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'nextTraining' })
  const nowMs = useNowMs()
  const [assignment] = sortAssignments(useMyAssignments().data ?? [], nowMs)
  if (assignment?.status !== 'open') return fallback

  const isOverdue = getAssignmentState(assignment, nowMs) === 'overdue'
  return (
    <NextActionCard
      subject={assignment}
      statusText={t(isOverdue ? 'overdue' : 'due')}
      actionLabel={t('open')}
      path={`/training/${assignment.procedureId}`}
    />
  )
}
