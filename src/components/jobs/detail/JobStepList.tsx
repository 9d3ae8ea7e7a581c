import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { ListRow } from '@/components/core/ListRow'
import { StepNumber } from '@/components/core/StepNumber'
import { StepWarningBadge } from '@/components/jobs/StepWarningBadge'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { describeStepStatus } from '@/lib/jobs/describeStepStatus'
import type { JobRecord } from '@domain/jobs/jobDocument'
import { isJobClosed, isStepPending } from '@domain/jobs/selectors'

export function JobStepList({ job, state }: JobRecord): ReactNode {
  const { t } = useTranslation('jobBoard')
  const { id: userId } = useCurrentUser()
  return (
    <LabeledGroup label={t('detail.steps')}>
      <ListGroup role="list" aria-label={t('detail.steps')}>
        {state.steps.map((step) => {
          const isCurrent = isStepPending(step) && step.startedAt !== null && !isJobClosed(state)
          return (
            <ListRow
              key={step.stepId}
              role="listitem"
              leading={
                <StepNumber order={step.order} variant={isCurrent ? 'current' : step.status} />
              }
              title={step.title}
              subtitle={describeStepStatus(job, step, userId)}
              trailing={<StepWarningBadge warning={step.warning} />}
            />
          )
        })}
      </ListGroup>
    </LabeledGroup>
  )
}
