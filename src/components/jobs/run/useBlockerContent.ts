import AlertDiamondIcon from '@hugeicons/core-free-icons/AlertDiamondIcon'
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon'
import NextIcon from '@hugeicons/core-free-icons/NextIcon'
import PauseIcon from '@hugeicons/core-free-icons/PauseIcon'
import UserIcon from '@hugeicons/core-free-icons/UserIcon'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type { ButtonProps } from '@/components/core/Button'
import type { IconSource } from '@/components/core/Icon'
import { showError } from '@/lib/feedback/toast'
import { useNotAppliedWork } from '@/lib/jobs/offline/useNotAppliedWork'
import { describePause } from '@/lib/jobs/run/describePause'
import { formatReadingLimits } from '@/lib/jobs/run/formatReading'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import type { Tone } from '@/lib/theme/tokens'
import { getParticipantName } from '@domain/jobs/jobDocument'

import { EVIDENCE_ICONS } from './evidenceIcons'

interface BlockerContent {
  tone: Tone
  title: string
  message?: string | null
  icon?: IconSource
  /** Removes the blocker, or leads to its cause. */
  action?: ButtonProps
}

export function useBlockerContent(run: JobRun): BlockerContent | null {
  const { t } = useTranslation(['jobRun', 'sync'])
  const { blocker, step, openDialog } = run
  const { job } = run.work
  const notAppliedCount = useNotAppliedWork(job.id).length
  if (!blocker) return null

  switch (blocker.type) {
    case 'job_paused':
      return {
        tone: 'caution',
        icon: PauseIcon,
        title: t('blocker.paused'),
        message: describePause(run.work),
        action: { label: t('blocker.resume'), onPress: () => run.resumeJob().catch(showError) }
      }
    case 'step_not_pending': {
      const name = getParticipantName(job, step.doneBy)
      const reopenAction: ButtonProps = {
        label: t('reopen.action'),
        variant: 'secondary',
        onPress: () => openDialog('reopen')
      }
      const details = { message: step.skipReason, action: run.canReopen ? reopenAction : undefined }
      return step.status === 'done'
        ? {
            ...details,
            tone: 'success',
            icon: CheckmarkCircle02Icon,
            title: t('blocker.done', { name })
          }
        : { ...details, tone: 'caution', icon: NextIcon, title: t('blocker.skipped', { name }) }
    }
    case 'not_holder': {
      const title = t('blocker.notHolder', { name: getParticipantName(job, step.holderId) })
      if (notAppliedCount === 0) {
        return { tone: 'info', icon: UserIcon, title, message: t('blocker.notHolderAdvice') }
      }
      // The toast about rejected work is brief, and the banner about the new holder can replace it.
      return {
        tone: 'caution',
        icon: UserIcon,
        title,
        message: t('sync:notApplied.count', { count: notAppliedCount }),
        action: {
          label: t('sync:view'),
          variant: 'secondary',
          onPress: () => router.push('/settings/sync')
        }
      }
    }
    case 'danger_step_pending': {
      const { order, holderId, title: message } = blocker.dangerStep
      const details = { tone: 'danger', icon: AlertDiamondIcon, message } as const
      if (holderId !== step.holderId) {
        const name = getParticipantName(job, holderId)
        return { ...details, title: t('blocker.teammateDangerStep', { order, name }) }
      }
      return {
        ...details,
        title: t('blocker.dangerStep', { order }),
        action: {
          label: t('blocker.showStep'),
          variant: 'secondary',
          onPress: () => run.goToStep(order)
        }
      }
    }
    case 'offer_unconfirmed':
      return {
        tone: 'caution',
        title: t('blocker.offered', { name: getParticipantName(job, blocker.offer.toId) }),
        message: t('blocker.offeredAdvice'),
        action: {
          label: t('blocker.workAnyway'),
          variant: 'secondary',
          className: 'w-full',
          onPress: () => run.dismissOfferWarning(blocker.offer.id)
        }
      }
    case 'evidence_required':
      return {
        tone: 'info',
        title: t(`blocker.evidence.${blocker.kind}`),
        action: {
          label: t('evidence.add'),
          icon: EVIDENCE_ICONS[blocker.kind],
          isLoading: run.isCapturing,
          onPress: () => openDialog('evidence')
        }
      }
    case 'reading_required':
      return {
        tone: 'info',
        title: t('blocker.reading'),
        message: step.reading && formatReadingLimits(step.reading),
        action: {
          label: t('reading.enter'),
          onPress: () => openDialog('reading')
        }
      }
    case 'reading_out_of_limits':
      return {
        tone: 'danger',
        title: t('blocker.readingOutOfLimits'),
        message: t('blocker.readingOutOfLimitsAdvice'),
        action: {
          label: t('blocker.report'),
          variant: 'secondary',
          onPress: () => openDialog('problem')
        }
      }
  }
}
