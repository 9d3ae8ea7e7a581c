import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { StepProgress } from '@/components/core/StepProgress'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { getOwnStepOrder } from '@/lib/home/homeJobs'
import type { MyJob } from '@/lib/jobs/offline/jobWork'
import type { Job } from '@domain/jobs/types'

import { type NextAction, NextActionCard } from './NextActionCard'

function useJobAction({ id, status, stepCount }: Job, order: number | null): NextAction {
  const { t } = useTranslation(['home', 'jobs'])
  if (order === null) {
    return {
      statusText: t('currentJob.readyForSignOff'),
      actionLabel: t('currentJob.signOff'),
      path: `/jobs/${id}/summary`
    }
  }
  const path = `/jobs/${id}/run`
  if (status === 'accepted') {
    return {
      statusText: t('currentJob.notStarted', { count: stepCount }),
      actionLabel: t('currentJob.start'),
      path
    }
  }
  return {
    statusText: t('currentJob.step', { status: t(`jobs:status.${status}`), order, stepCount }),
    actionLabel: t('currentJob.continue'),
    path
  }
}

export function CurrentJobCard({ myJob }: { myJob: MyJob }): ReactNode {
  const { job, state } = myJob
  const currentOrder = getOwnStepOrder(myJob, useCurrentUser().id)
  const action = useJobAction(job, currentOrder)

  return (
    <NextActionCard subject={job} {...action}>
      {state && (
        <StepProgress
          variants={state.steps.map(({ order, status }) =>
            order === currentOrder ? 'current' : status
          )}
        />
      )}
    </NextActionCard>
  )
}
