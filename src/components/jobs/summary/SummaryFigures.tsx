import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/core/Card'
import { Text } from '@/components/core/Text'
import { useJobsEngine } from '@/lib/jobs/offline/useJobsEngine'
import { formatDuration } from '@/lib/time/formatTime'
import { calculateWorkingMs } from '@domain/jobs/selectors'
import type { JobState } from '@domain/jobs/types'

export function Figure({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View accessible className="grow items-center">
      <Text variant="title">{value}</Text>
      <Text variant="caption" color="foreground-muted">
        {label}
      </Text>
    </View>
  )
}

export function SummaryFigures({ state }: { state: JobState }): ReactNode {
  const { t } = useTranslation('jobRun')
  const { clock } = useJobsEngine()
  const { steps } = state
  const doneCount = steps.filter(({ status }) => status === 'done').length
  const workingSec = millisecondsToSeconds(calculateWorkingMs(state, clock.getNowMs()))
  const peopleCount = new Set(steps.flatMap(({ doneBy, holderId }) => doneBy ?? holderId ?? []))
    .size

  return (
    <Card className="flex-row flex-wrap gap-3 py-3.5">
      <Figure
        value={t('summary.doneCount', { doneCount, stepCount: steps.length })}
        label={t('summary.stepsDone')}
      />
      <Figure value={formatDuration(workingSec)} label={t('summary.workingTime')} />
      <Figure value={String(peopleCount)} label={t('summary.people', { count: peopleCount })} />
    </Card>
  )
}
