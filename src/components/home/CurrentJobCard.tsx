import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { StepProgress } from '@/components/core/StepProgress'
import { Text } from '@/components/core/Text'
import { Thumbnail } from '@/components/media/Thumbnail'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { getOwnStepOrder } from '@/lib/home/homeJobs'
import type { MyJob } from '@/lib/jobs/offline/jobWork'
import { useLayout } from '@/lib/layout/useLayout'
import { ThemeScope } from '@/providers/ThemeScope'
import type { Job } from '@domain/jobs/types'

interface JobPrompt {
  statusText: string
  actionLabel: string
  path: string
}

function useJobPrompt({ id, status, stepCount }: Job, order: number | null): JobPrompt {
  const { t } = useTranslation(['home', 'jobs'])
  if (order === null) {
    return {
      statusText: t('currentJob.readyForSignOff'),
      actionLabel: t('currentJob.signOff'),
      path: `/jobs/${id}/summary`
    }
  }
  const path = `/jobs/${id}/run`
  if (status === 'accepted') {
    return {
      statusText: t('currentJob.notStarted', { count: stepCount }),
      actionLabel: t('currentJob.start'),
      path
    }
  }
  return {
    statusText: t('currentJob.step', { status: t(`jobs:status.${status}`), order, stepCount }),
    actionLabel: t('currentJob.continue'),
    path
  }
}

export function CurrentJobCard({ myJob }: { myJob: MyJob }): ReactNode {
  const { job, state } = myJob
  const { isTablet } = useLayout()
  const currentOrder = getOwnStepOrder(myJob, useCurrentUser().id)
  const { statusText, actionLabel, path } = useJobPrompt(job, currentOrder)

  return (
    <ThemeScope scheme="dark" className="grow justify-between gap-3 rounded-card bg-brand p-4">
      <View className="flex-row items-center gap-3">
        <Thumbnail mediaKey={job.coverMediaKey} className={isTablet ? 'h-24 w-24' : 'h-14 w-14'} />
        <View className="flex-1">
          <Text variant="caption" color="primary">
            {statusText}
          </Text>
          <Text variant={isTablet ? 'title' : 'heading'} numberOfLines={2}>
            {job.procedureTitle}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {job.equipmentName} <Text variant="mono">{job.tagCode}</Text>
          </Text>
        </View>
      </View>
      {state && (
        <StepProgress
          variants={state.steps.map(({ order, status }) =>
            order === currentOrder ? 'current' : status
          )}
        />
      )}
      <ThemeScope scheme="light">
        <Button
          variant="plain"
          icon={ArrowRight01Icon}
          label={actionLabel}
          className="flex-row-reverse bg-surface"
          onPress={() => router.push(path)}
        />
      </ThemeScope>
    </ThemeScope>
  )
}
