import CloudUploadIcon from '@hugeicons/core-free-icons/CloudUploadIcon'
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, type ButtonProps } from '@/components/core/Button'
import { Notice } from '@/components/core/Notice'
import { TapGuard } from '@/components/core/TapGuard'
import { Text } from '@/components/core/Text'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { playSuccessHaptic } from '@/lib/feedback/haptics'
import { showError } from '@/lib/feedback/toast'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { useJobRecorder } from '@/lib/jobs/offline/useJobRecorder'
import { openJobRun } from '@/lib/jobs/run/runRoutes'
import { useLayout } from '@/lib/layout/useLayout'
import { formatDateTime } from '@/lib/time/formatTime'
import type { RejectionReason } from '@domain/jobs/errorCodes'
import { getParticipantName } from '@domain/jobs/jobDocument'
import { getSignOffRejection } from '@domain/jobs/permissions'

function SignOffStatus({ work: { job, state, isSignOffPending } }: { work: JobWork }): ReactNode {
  const { t } = useTranslation('jobRun')
  if (isSignOffPending) {
    return (
      <Notice
        icon={CloudUploadIcon}
        title={t('summary.waitingToSync')}
        message={t('summary.waitingToSyncMessage')}
      />
    )
  }
  const name = getParticipantName(job, job.signedOffBy)
  const time = formatDateTime(state.lastStatusChange.occurredAt, job.siteTimeZone)
  return (
    <Notice
      tone="success"
      title={t('summary.signedOff')}
      message={t('summary.signedOffBy', { name, time })}
    />
  )
}

export function SignOffFooter({ work }: { work: JobWork }): ReactNode {
  const { t } = useTranslation(['jobRun', 'common', 'errors'])
  const { id: userId } = useCurrentUser()
  const { recordEvent } = useJobRecorder(work.job.id)
  const { isTextLarge } = useLayout()
  const rejection = getSignOffRejection(work.state, userId)

  if (rejection === 'job_done') {
    return (
      <>
        <SignOffStatus work={work} />
        <TapGuard key="goHome">
          <Button size="large" label={t('common:goHome')} onPress={() => router.dismissTo('/')} />
        </TapGuard>
      </>
    )
  }

  const remedies: Partial<Record<RejectionReason, ButtonProps>> = {
    steps_pending: { label: t('summary.continue'), onPress: () => openJobRun(work.job.id) },
    job_paused: {
      label: t('blocker.resume'),
      onPress: () => recordEvent({ type: 'jobResumed' }).catch(showError)
    }
  }
  const remedy = rejection ? remedies[rejection] : undefined
  // At a large text size, a notice and a disabled button would take a third of the screen.
  if (rejection && remedy && isTextLarge) {
    return (
      <>
        <Text variant="caption" color="caution" className="text-center">
          {t(`errors:jobs.${rejection}`)}
        </Text>
        <Button size="large" {...remedy} />
      </>
    )
  }
  return (
    <>
      {rejection && <Notice tone="caution" title={t(`errors:jobs.${rejection}`)} action={remedy} />}
      <TapGuard key="signOff">
        <Button
          size="large"
          icon={Tick02Icon}
          label={t('summary.signOff')}
          disabled={rejection !== null}
          onPress={() => recordEvent({ type: 'jobSignedOff' }).then(playSuccessHaptic, showError)}
        />
      </TapGuard>
    </>
  )
}
