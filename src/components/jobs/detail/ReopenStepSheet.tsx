import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ListGroup } from '@/components/core/ListGroup'
import { ListRow } from '@/components/core/ListRow'
import { Sheet } from '@/components/core/Sheet'
import { StepNumber } from '@/components/core/StepNumber'
import { Text } from '@/components/core/Text'
import { TextEntrySheet } from '@/components/core/TextEntrySheet'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { showToast } from '@/lib/feedback/toast'
import { describeStepStatus } from '@/lib/jobs/describeStepStatus'
import { useJobRecorder } from '@/lib/jobs/offline/useJobRecorder'
import type { JobRecord } from '@domain/jobs/jobDocument'
import { isStepPending } from '@domain/jobs/selectors'
import type { StepState } from '@domain/jobs/types'

interface ReopenStepSheetProps extends JobRecord {
  onClose(): void
}

/** Lets a manager choose any finished step, then asks for the reason. */
export function ReopenStepSheet({ job, state, onClose }: ReopenStepSheetProps): ReactNode {
  const { t } = useTranslation('jobBoard')
  const { id: userId } = useCurrentUser()
  const { recordEvent } = useJobRecorder(job.id)
  const [chosenStep, setChosenStep] = useState<StepState | null>(null)

  async function reopenStep({ stepId, order }: StepState, reason: string): Promise<void> {
    await recordEvent({ type: 'stepReopened', stepId, reason, isByManager: true })
    showToast({ message: t('manage.reopened', { order }) })
  }

  if (chosenStep) {
    return (
      <TextEntrySheet
        title={t('manage.reopenTitle', { order: chosenStep.order })}
        field={{ label: t('manage.reason') }}
        submitButton={{ label: t('manage.reopenSubmit') }}
        onSubmit={(reason) => reopenStep(chosenStep, reason)}
        onClose={onClose}
      >
        <Text color="foreground-muted">{chosenStep.title}</Text>
      </TextEntrySheet>
    )
  }

  return (
    <Sheet title={t('manage.reopen')} onClose={onClose}>
      <ListGroup>
        {state.steps
          .filter((step) => !isStepPending(step))
          .map((step) => (
            <ListRow
              key={step.stepId}
              leading={<StepNumber order={step.order} />}
              title={step.title}
              subtitle={describeStepStatus(job, step, userId)}
              onPress={() => setChosenStep(step)}
            />
          ))}
      </ListGroup>
    </Sheet>
  )
}
