import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ListRow } from '@/components/core/ListRow'
import { StepNumber } from '@/components/core/StepNumber'
import { StepProgress } from '@/components/core/StepProgress'
import { Text } from '@/components/core/Text'
import { JobDueText } from '@/components/jobs/JobDueText'
import { JobStatusBadge } from '@/components/jobs/JobStatusBadge'
import { StepWarningBadge } from '@/components/jobs/StepWarningBadge'
import { DIVIDER_CLASSES, Panel, PanelButton } from '@/components/metrics/Panel'
import { describeLiveStep, getLiveStatus } from '@/lib/metrics/liveJob'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { useNowMs } from '@/lib/time/useNowMs'
import type { JobRecord } from '@domain/jobs/jobDocument'

interface LiveStepsPanelProps {
  record: JobRecord
  selectedStepId: string | null
  onSelectStep(stepId: string): void
}

export function LiveStepsPanel({
  record: { job, state },
  selectedStepId,
  onSelectStep
}: LiveStepsPanelProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const nowMs = useNowMs(10_000)
  const currentStep = state.steps.find((step) => getLiveStatus(job, step) === 'current')
  const highlightedStepId = selectedStepId ?? currentStep?.stepId
  const progressText = (
    <Text variant="caption" color="foreground-muted">
      {t('jobs.progress', { finishedStepCount: job.finishedStepCount, stepCount: job.stepCount })}
    </Text>
  )

  return (
    <Panel title={t('job.steps')} accessory={progressText}>
      <View className="gap-3 px-4 pb-3">
        <StepProgress variants={state.steps.map((step) => getLiveStatus(job, step))} />
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <JobStatusBadge status={job.status} />
          <JobDueText job={job} />
        </View>
      </View>
      {state.steps.map((step) => (
        <ListRow
          key={step.stepId}
          leading={<StepNumber order={step.order} variant={getLiveStatus(job, step)} />}
          title={step.title}
          subtitle={describeLiveStep(job, step, nowMs)}
          trailing={step.status === 'pending' ? <StepWarningBadge warning={step.warning} /> : null}
          className={mergeClasses(
            DIVIDER_CLASSES,
            step.stepId === highlightedStepId && 'bg-surface-muted'
          )}
          onPress={() => onSelectStep(step.stepId)}
        />
      ))}
      <PanelButton label={t('job.openRecord')} onPress={() => router.push(`/history/${job.id}`)} />
    </Panel>
  )
}
