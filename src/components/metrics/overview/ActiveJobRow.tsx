import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Icon } from '@/components/core/Icon'
import { Text } from '@/components/core/Text'
import { JobStatusBadge } from '@/components/jobs/JobStatusBadge'
import { Thumbnail } from '@/components/media/Thumbnail'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { HelpCall } from '@domain/calls/types'
import { getParticipantName } from '@domain/jobs/jobDocument'

import { CallBadge } from './CallBadge'
import type { JobRowProps } from './JobListSheet'

interface ActiveJobRowProps extends JobRowProps {
  /** May include the calls of other jobs. */
  openCalls: HelpCall[]
}

export function ActiveJobRow({
  job,
  openCalls,
  className,
  onOpenJob
}: ActiveJobRowProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const { equipmentName: equipment, tagCode, finishedStepCount, stepCount } = job
  const people = job.assigneeIds.map((userId) => getParticipantName(job, userId)).join(', ')

  return (
    <Pressable
      role="button"
      className={mergeClasses(
        'flex-row items-center gap-3 bg-surface px-4 py-3 active:bg-surface-muted',
        className
      )}
      onPress={() => onOpenJob(job.id)}
    >
      <Thumbnail mediaKey={job.coverMediaKey} className="h-16 w-16" />
      <View className="flex-1">
        <Text variant="label">{job.procedureTitle}</Text>
        <Text variant="caption" color="foreground-muted" numberOfLines={2}>
          {t('jobs.summary', { equipment, tagCode, people })}
        </Text>
        <View className="flex-row flex-wrap items-center gap-1.5 pt-1.5">
          <JobStatusBadge status={job.status} />
          <CallBadge openCalls={openCalls.filter(({ jobId }) => jobId === job.id)} />
          <Text variant="caption" color="foreground-muted">
            {t('jobs.progress', { finishedStepCount, stepCount })}
          </Text>
        </View>
      </View>
      <Icon icon={ArrowRight01Icon} size={20} color="foreground-muted" />
    </Pressable>
  )
}
