import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/core/Card'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { LoadableView } from '@/components/core/LoadableView'
import { Notice } from '@/components/core/Notice'
import { Screen } from '@/components/core/Screen'
import { Text } from '@/components/core/Text'
import { UnsentDraftList } from '@/components/jobs/UnsentDraftList'
import { MessagesButton } from '@/components/messages/MessagesButton'
import { PrerequisitesList } from '@/components/procedures/PrerequisitesList'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { useJobWork } from '@/lib/jobs/offline/useJobWork'
import { useHasColumns } from '@/lib/layout/useHasColumns'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { formatDateTime } from '@/lib/time/formatTime'
import { getParticipantName } from '@domain/jobs/jobDocument'

import { JobAttentionList } from './JobAttentionList'
import { JobMainAction } from './JobMainAction'
import { JobManagerMenu } from './JobManagerMenu'
import { JobOverview } from './JobOverview'
import { JobStepList } from './JobStepList'

function JobDetailBody({ work }: { work: JobWork }): ReactNode {
  const { t } = useTranslation('jobBoard')
  const hasColumns = useHasColumns()
  const columnClassName = hasColumns ? 'flex-1 gap-4' : 'gap-4'
  const { job, state, version } = work

  return (
    <View className={hasColumns ? 'flex-row gap-4' : 'gap-4'}>
      <View className={columnClassName}>
        <JobOverview work={work} />
        {job.cancelReason !== null && (
          <Notice
            tone="danger"
            title={t('detail.cancelled', { name: getParticipantName(job, job.cancelledBy) })}
            message={job.cancelReason}
          />
        )}
        <UnsentDraftList state={state} />
        <JobAttentionList job={job} />
        {job.note !== '' && (
          <LabeledGroup label={t('detail.note')}>
            <Card className="py-3">
              <Text variant="secondary">{job.note}</Text>
            </Card>
          </LabeledGroup>
        )}
        <PrerequisitesList prerequisites={version.prerequisites} />
      </View>
      <View className={columnClassName}>
        <JobStepList job={job} state={state} />
        <Text variant="caption" color="foreground-muted" className="text-center">
          {t('detail.created', {
            name: getParticipantName(job, job.createdBy),
            date: formatDateTime(job.createdAt)
          })}
        </Text>
      </View>
    </View>
  )
}

export function JobDetailScreen({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation('jobBoard')
  const hasColumns = useHasColumns()
  const loadable = useJobWork(jobId)
  const work = loadable.data

  const actions = work && (
    <>
      <MessagesButton jobId={jobId} />
      <JobManagerMenu job={work.job} state={work.state} />
    </>
  )

  return (
    <Screen
      title={t('detail.title')}
      subtitle={work && t('detail.version', { version: work.job.procedureVersion })}
      actions={actions}
      footer={
        work && (
          <View className={mergeClasses('gap-2', hasColumns && 'ml-auto w-1/2 pl-2')}>
            <JobMainAction job={work.job} />
          </View>
        )
      }
    >
      <LoadableView loadable={loadable} skeletonLayout="detail">
        {(data) => <JobDetailBody work={data} />}
      </LoadableView>
    </Screen>
  )
}
