import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Notice } from '@/components/core/Notice'
import { StepNumber } from '@/components/core/StepNumber'
import { Text } from '@/components/core/Text'
import { BadgeRow } from '@/components/jobs/history/BadgeRow'
import { EvidenceList } from '@/components/jobs/run/EvidenceList'
import { ReadingRow } from '@/components/jobs/run/ReadingRow'
import { describeEvidence, describeStepWork, listStepBadges } from '@/lib/jobs/history/describeStep'
import { formatStartDate } from '@/lib/jobs/history/recordTime'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { getRunStep, type RunStep } from '@/lib/jobs/run/runSteps'
import { getTimeZoneCity } from '@/lib/time/siteDate'
import { isStepPending } from '@domain/jobs/selectors'
import type { Job } from '@domain/jobs/types'

import { RecordSection } from './RecordSection'

export function StepRecord({ job, step }: { job: Job; step: RunStep }): ReactNode {
  const { t } = useTranslation(['jobHistory', 'jobRun'])
  const { order, title, status, skipReason } = step
  const numberedTitle = t('step.title', { order, title })
  const statusLabel = t(`step.status.${status}`)
  const workText = describeStepWork(job, step)
  const isPending = isStepPending(step)

  return (
    <View
      role="group"
      aria-label={`${numberedTitle}, ${statusLabel}`}
      className="flex-row gap-3 px-3.5 py-3"
    >
      <View className="pt-1">
        <StepNumber order={order} variant={status} />
      </View>
      <View className="flex-1 gap-2">
        <View>
          <Text variant="label">{isPending ? title : numberedTitle}</Text>
          <Text variant="caption" color="foreground-muted">
            {isPending ? `${statusLabel} · ${workText}` : workText}
          </Text>
        </View>
        <BadgeRow badges={listStepBadges(step)} />
        {skipReason !== null && (
          <Notice tone="caution" title={t('jobRun:summary.skipReason')} message={skipReason} />
        )}
        <ReadingRow step={step} />
        <EvidenceList
          step={step}
          thumbnailClassName="h-20 w-20"
          getCaption={(evidence) => describeEvidence(job, evidence)}
        />
      </View>
    </View>
  )
}

export function StepsSection({ work }: { work: JobWork }): ReactNode {
  const { t } = useTranslation('jobHistory')
  const { job, state } = work
  const caption = t('record.dateAndTimeZone', {
    date: formatStartDate(job),
    city: getTimeZoneCity(job.siteTimeZone)
  })
  return (
    <RecordSection title={t('sections.steps')} caption={caption}>
      {state.steps.map(({ order }) => (
        <StepRecord key={order} job={job} step={getRunStep(work, order)} />
      ))}
    </RecordSection>
  )
}
