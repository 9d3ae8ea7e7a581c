import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { StepProgress } from '@/components/core/StepProgress'
import { Text } from '@/components/core/Text'
import { calculateProgress } from '@domain/jobs/selectors'
import type { JobState } from '@domain/jobs/types'

import { JobStatusBadge } from './JobStatusBadge'

/** The status, the number of finished steps and one segment for each step. */
export function JobProgress({ state }: { state: JobState }): ReactNode {
  const { t } = useTranslation('jobs')
  const { stepCount, finishedStepCount } = calculateProgress(state)
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <JobStatusBadge status={state.status} />
        <Text variant="caption" color="foreground-muted">
          {t('progress', { count: stepCount, finishedCount: finishedStepCount })}
        </Text>
      </View>
      <StepProgress variants={state.steps.map((step) => step.status)} />
    </View>
  )
}
