import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { Notice } from '@/components/core/Notice'
import { Sheet } from '@/components/core/Sheet'
import { Text } from '@/components/core/Text'
import { EvidenceList } from '@/components/jobs/run/EvidenceList'
import { ReadingRow } from '@/components/jobs/run/ReadingRow'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { openJobRun } from '@/lib/jobs/run/runRoutes'
import type { RunStep } from '@/lib/jobs/run/runSteps'
import { getAssigneeRejection } from '@domain/jobs/permissions'

import { describeStepResult } from './describeStepResult'

interface StepResultSheetProps {
  work: JobWork
  step: RunStep
  onClose(): void
}

export function StepResultSheet({
  work: { job, state },
  step,
  onClose
}: StepResultSheetProps): ReactNode {
  const { t } = useTranslation('jobRun')
  const { id: userId } = useCurrentUser()
  const openStepButton = getAssigneeRejection(state, userId) === null && (
    <Button
      variant="secondary"
      label={t('summary.openStep')}
      onPress={() => openJobRun(job.id, step.id)}
    />
  )

  return (
    <Sheet title={step.title} footer={openStepButton} onClose={onClose}>
      <Text variant="secondary" color="foreground-muted">
        {describeStepResult(job, step)}
      </Text>
      {step.skipReason ? (
        <Notice tone="caution" title={t('summary.skipReason')} message={step.skipReason} />
      ) : null}
      <ReadingRow step={step} />
      <EvidenceList step={step} thumbnailClassName="h-24 w-24" />
    </Sheet>
  )
}
