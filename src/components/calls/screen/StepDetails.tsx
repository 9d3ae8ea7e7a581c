import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { Card } from '@/components/core/Card'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { LoadableView } from '@/components/core/LoadableView'
import { Text } from '@/components/core/Text'
import { JobHeading } from '@/components/jobs/JobHeading'
import { EvidenceList } from '@/components/jobs/run/EvidenceList'
import { ReadingRow } from '@/components/jobs/run/ReadingRow'
import { StepInstructions } from '@/components/jobs/run/StepInstructions'
import { selectStepOrder } from '@/lib/calls/callSelectors'
import type { CallSession } from '@/lib/calls/CallSession'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { useJobWork } from '@/lib/jobs/offline/useJobWork'
import { getRunStep } from '@/lib/jobs/run/runSteps'

function LoadedStepDetails({ work, stepOrder }: { work: JobWork; stepOrder: number }): ReactNode {
  const { t } = useTranslation('calls')
  const steps = work.state.steps.map(({ order }) => getRunStep(work, order))
  const shownStep = steps[stepOrder - 1]
  const recordedSteps = steps
    .filter((step) => step.evidence.length > 0 || step.readingValue !== null)
    .reverse()

  return (
    <>
      <JobHeading job={work.job} />
      {shownStep && (
        <Card className="px-3.5 pb-3.5 pt-0">
          <StepInstructions step={shownStep} stepCount={steps.length} />
        </Card>
      )}
      <LabeledGroup
        label={t('context.evidence')}
        hint={recordedSteps.length === 0 ? t('context.noEvidence') : undefined}
      >
        {recordedSteps.length > 0 && (
          <ListGroup>
            {recordedSteps.map((step) => (
              <View key={step.id} className="gap-2 px-3.5 py-3">
                <Text variant="captionStrong">
                  {t('step', { order: step.order, title: step.title })}
                </Text>
                <ReadingRow step={step} />
                <EvidenceList step={step} thumbnailClassName="h-16 w-16" />
              </View>
            ))}
          </ListGroup>
        )}
      </LabeledGroup>
    </>
  )
}

/** The caller's shown step, and the job's evidence and readings from the last step back. */
export function StepDetails({ session }: { session: CallSession }): ReactNode {
  const work = useJobWork(session.jobId)
  const stepOrder = useStore(session.store, selectStepOrder)

  return (
    <LoadableView loadable={work} skeletonRowCount={2}>
      {(data) => <LoadedStepDetails work={data} stepOrder={stepOrder} />}
    </LoadableView>
  )
}
