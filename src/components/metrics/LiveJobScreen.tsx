import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { LoadableView } from '@/components/core/LoadableView'
import { Screen } from '@/components/core/Screen'
import { JobManagerMenu } from '@/components/jobs/detail/JobManagerMenu'
import { MessagesButton } from '@/components/messages/MessagesButton'
import { AssignButton } from '@/components/metrics/liveJob/AssignButton'
import { LiveJobBody } from '@/components/metrics/liveJob/LiveJobBody'
import { useJobWork } from '@/lib/jobs/offline/useJobWork'
import { useLayout } from '@/lib/layout/useLayout'

export function LiveJobScreen({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation('dashboard')
  const { isTablet } = useLayout()
  const work = useJobWork(jobId)
  if (!work.data) {
    return (
      <Screen title={t('job.title')}>
        <LoadableView loadable={work} skeletonLayout="photoDetail" />
      </Screen>
    )
  }

  const { job, state } = work.data
  const actions = (
    <>
      {isTablet && <AssignButton job={job} state={state} />}
      <MessagesButton jobId={jobId} />
      <JobManagerMenu job={job} state={state} />
    </>
  )
  return (
    <Screen
      isScrollable={false}
      title={job.procedureTitle}
      subtitle={t('job.location', {
        site: job.siteName,
        equipment: job.equipmentName,
        tagCode: job.tagCode
      })}
      offlineMessage={t('job.offline')}
      actions={actions}
    >
      <LiveJobBody work={work.data} />
    </Screen>
  )
}
