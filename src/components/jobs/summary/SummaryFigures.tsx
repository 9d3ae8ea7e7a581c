import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/core/Card'
import { Figure } from '@/components/core/Figure'
import { useJobsEngine } from '@/lib/jobs/offline/useJobsEngine'
import { formatDuration } from '@/lib/time/formatTime'
import { calculateWorkingMs } from '@domain/jobs/selectors'
import type { JobState } from '@domain/jobs/types'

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
