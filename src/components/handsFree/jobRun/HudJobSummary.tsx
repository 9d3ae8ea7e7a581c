import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { HudScreen } from '@/components/handsFree/hud/HudScreen'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { createSummaryPage } from '@/lib/handsFree/createSummaryPage'
import { returnToHandsFreeStart } from '@/lib/handsFree/handsFreeMode'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { useJobRecorder } from '@/lib/jobs/offline/useJobRecorder'
import { useJobsEngine } from '@/lib/jobs/offline/useJobsEngine'
import { openJobRun } from '@/lib/jobs/run/runRoutes'
import type { CommandTable, QuestionPrompt } from '@/lib/voice/voiceScope'
import { getSignOffRejection } from '@domain/jobs/permissions'
import { isJobClosed } from '@domain/jobs/selectors'

export function HudJobSummary({ work }: { work: JobWork }): ReactNode {
  const { t } = useTranslation(['handsFree', 'errors'])
  const { state } = work
  const { recordEvent } = useJobRecorder(state.jobId)
  const [isConfirming, setIsConfirming] = useState(false)
  const rejection = getSignOffRejection(state, useCurrentUser().id)
  const disabledReason = rejection ? t(`errors:jobs.${rejection}`) : undefined
  const content = createSummaryPage(work, useJobsEngine().clock.getNowMs())
  const closePrompt = (): void => setIsConfirming(false)

  if (isJobClosed(state)) {
    const commands = { showMyJobs: { runCommand: returnToHandsFreeStart } }
    return (
      <HudScreen
        scope={{ commands }}
        content={content}
        primaryName="showMyJobs"
        barNames={['exit']}
      />
    )
  }

  const prompt: QuestionPrompt = {
    type: 'question',
    title: t('summary.signOffTitle'),
    paragraphs: [
      { text: work.job.procedureTitle, variant: 'title' },
      { text: t('summary.signOffAdvice') }
    ],
    commands: {
      confirm: {
        runCommand: () => recordEvent({ type: 'jobSignedOff' }).then(closePrompt),
        disabledReason
      }
    },
    cancelPrompt: closePrompt
  }
  const commands: CommandTable = {
    signOff: { runCommand: () => setIsConfirming(true), disabledReason },
    resumeJob:
      state.status === 'paused'
        ? { runCommand: () => recordEvent({ type: 'jobResumed' }) }
        : undefined,
    previousStep: { runCommand: () => openJobRun(state.jobId) }
  }
  return (
    <HudScreen
      scope={{ commands, prompt: isConfirming ? prompt : null }}
      content={content}
      primaryName="signOff"
      barNames={['resumeJob', 'previousStep', 'goBack']}
    />
  )
}
