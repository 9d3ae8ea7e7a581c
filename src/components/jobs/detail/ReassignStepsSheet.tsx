import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { OnlineButton } from '@/components/core/OnlineButton'
import { OptionRow } from '@/components/core/OptionRow'
import { Sheet } from '@/components/core/Sheet'
import { StepNumber } from '@/components/core/StepNumber'
import { StepHolderField } from '@/components/jobs/StepHolderField'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { showToast } from '@/lib/feedback/toast'
import { describeStepStatus } from '@/lib/jobs/describeStepStatus'
import { useJobCallable } from '@/lib/jobs/offline/useJobCallable'
import type { MemberChoice } from '@/lib/team/memberChoice'
import { reassignStepsCallable } from '@domain/jobs/callables'
import type { JobRecord } from '@domain/jobs/jobDocument'
import { isStepPending } from '@domain/jobs/selectors'

interface ReassignStepsSheetProps extends JobRecord {
  onClose(): void
}

export function ReassignStepsSheet({ job, state, onClose }: ReassignStepsSheetProps): ReactNode {
  const { t } = useTranslation('jobBoard')
  const { id: userId } = useCurrentUser()
  const [assignee, setAssignee] = useState<MemberChoice | null>(null)
  const [excludedStepIds, setExcludedStepIds] = useState<string[]>([])
  const reassignment = useJobCallable(reassignStepsCallable, job.id, {
    onSuccess() {
      showToast({ message: t('manage.reassigned') })
      onClose()
    }
  })

  const pendingSteps = state.steps.filter(isStepPending)
  const pendingStepIds = pendingSteps.map((step) => step.stepId)
  const stepIds = pendingStepIds.filter((stepId) => !excludedStepIds.includes(stepId))
  const areAllSelected = stepIds.length === pendingStepIds.length

  function toggleStep(stepId: string): void {
    const otherStepIds = excludedStepIds.filter((excludedId) => excludedId !== stepId)
    setExcludedStepIds(stepIds.includes(stepId) ? [...otherStepIds, stepId] : otherStepIds)
  }

  const isComplete = assignee !== null && stepIds.length > 0
  const footer = (
    <OnlineButton
      label={t('manage.reassign')}
      disabledReason={isComplete ? undefined : t('manage.reassignIncomplete')}
      isLoading={reassignment.isPending}
      onPress={() =>
        isComplete && reassignment.mutate({ jobId: job.id, assigneeId: assignee.id, stepIds })
      }
    />
  )

  return (
    <Sheet title={t('manage.reassign')} footer={footer} onClose={onClose}>
      <StepHolderField
        procedureId={job.procedureId}
        label={t('manage.newHolder')}
        placeholder={t('manage.choosePerson')}
        member={assignee}
        onChange={setAssignee}
      />
      <LabeledGroup label={t('manage.pendingSteps')}>
        <ListGroup>
          <OptionRow
            role="checkbox"
            title={t('manage.allPendingSteps')}
            isChecked={areAllSelected}
            onPress={() => setExcludedStepIds(areAllSelected ? pendingStepIds : [])}
          />
          {pendingSteps.map((step) => (
            <OptionRow
              key={step.stepId}
              role="checkbox"
              leading={<StepNumber order={step.order} />}
              title={step.title}
              subtitle={describeStepStatus(job, step, userId)}
              isChecked={stepIds.includes(step.stepId)}
              onPress={() => toggleStep(step.stepId)}
            />
          ))}
        </ListGroup>
      </LabeledGroup>
    </Sheet>
  )
}
