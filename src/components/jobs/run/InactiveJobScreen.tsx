import AlertDiamondIcon from '@hugeicons/core-free-icons/AlertDiamondIcon'
import CancelCircleIcon from '@hugeicons/core-free-icons/CancelCircleIcon'
import TaskDaily01Icon from '@hugeicons/core-free-icons/TaskDaily01Icon'
import UserSwitchIcon from '@hugeicons/core-free-icons/UserSwitchIcon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { EmptyState } from '@/components/core/EmptyState'
import type { IllustrationProps } from '@/components/core/Illustration'
import { Notice } from '@/components/core/Notice'
import { Screen } from '@/components/core/Screen'
import { HudInactiveJob, type InactiveNotice } from '@/components/handsFree/jobRun/HudInactiveJob'
import { UnsentDraftList } from '@/components/jobs/UnsentDraftList'
import { MessagesButton } from '@/components/messages/MessagesButton'
import { useIsHandsFree } from '@/lib/handsFree/handsFreeMode'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { useUnsentDrafts } from '@/lib/jobs/offline/useUnsentDrafts'
import { useLayout } from '@/lib/layout/useLayout'
import { getParticipantName } from '@domain/jobs/jobDocument'
import { listDoneDangerSteps } from '@domain/jobs/selectors'

import { NotAppliedNotice } from './NotAppliedNotice'

const ILLUSTRATIONS: Record<'cancelled' | 'open' | 'reassigned', IllustrationProps> = {
  cancelled: { icon: CancelCircleIcon, tone: 'danger' },
  open: { icon: TaskDaily01Icon },
  reassigned: { icon: UserSwitchIcon }
}

/** For a job that is cancelled, still open, or assigned only to other people. */
export function InactiveJobScreen({ work: { job, state } }: { work: JobWork }): ReactNode {
  const { t } = useTranslation(['jobRun', 'common'])
  const cause = job.status === 'cancelled' || job.status === 'open' ? job.status : 'reassigned'
  const names = job.assigneeIds.map((userId) => getParticipantName(job, userId)).join(', ')
  const dangerStep = cause === 'cancelled' ? listDoneDangerSteps(state).at(-1) : undefined
  const isHandsFree = useIsHandsFree()
  const { isShort } = useLayout()
  const hasUnsentDrafts = useUnsentDrafts(state).length > 0
  const title = t(`inactive.${cause}.title`)
  const advice = t(`inactive.${cause}.message`, { names })

  const notices: InactiveNotice[] = []
  if (dangerStep) {
    notices.push({
      tone: 'danger',
      icon: AlertDiamondIcon,
      title: t('inactive.isolationTitle'),
      message: t('inactive.isolationMessage', { order: dangerStep.order, title: dangerStep.title })
    })
  }
  if (job.cancelReason) {
    const name = getParticipantName(job, job.cancelledBy)
    notices.push({
      tone: 'info',
      title: t('inactive.cancelReason', { name }),
      message: job.cancelReason
    })
  }

  if (isHandsFree) {
    const message = { ...ILLUSTRATIONS[cause], title, advice }
    return <HudInactiveJob heading={job.procedureTitle} message={message} notices={notices} />
  }
  return (
    <Screen
      isNarrow
      title={job.procedureTitle}
      subtitle={t('equipment', { name: job.equipmentName, tagCode: job.tagCode })}
      actions={<MessagesButton jobId={job.id} />}
      footer={
        <Button size="large" label={t('common:goHome')} onPress={() => router.dismissTo('/')} />
      }
    >
      {/* The illustration would push the isolation warning or a draft's buttons off screen. */}
      {hasUnsentDrafts || (isShort && dangerStep) ? (
        <Notice {...ILLUSTRATIONS[cause]} title={title} message={advice} />
      ) : (
        <View className={notices.length > 0 ? '-mb-4' : 'grow'}>
          <EmptyState {...ILLUSTRATIONS[cause]} title={title} message={advice} />
        </View>
      )}
      {notices.map((notice) => (
        <Notice key={notice.title} {...notice} />
      ))}
      <NotAppliedNotice job={job} />
      <UnsentDraftList state={state} />
    </Screen>
  )
}
