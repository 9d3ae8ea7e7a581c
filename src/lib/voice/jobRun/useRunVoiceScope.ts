import { useTranslation } from 'react-i18next'

import { openJobSummary } from '@/lib/jobs/run/runRoutes'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { listNearbyOrders } from '@/lib/voice/commandGroups'
import { stopSpeaking, useIsSpeaking } from '@/lib/voice/speechOutput'
import type { ActionResult, CommandAction, CommandTable, VoiceScope } from '@/lib/voice/voiceScope'
import { useIsOnline } from '@/state/connectionStore'
import { DomainError } from '@domain/common/errors'
import { isDangerStep, isStepPending } from '@domain/jobs/selectors'

import { useRunPrompt } from './useRunPrompt'

/**
 * The commands of Job run, for the touch view and the head-mounted view alike. `blockerText` says
 * why the shown step cannot be completed.
 */
export function useRunVoiceScope(run: JobRun, blockerText: string | undefined): VoiceScope {
  const { t } = useTranslation(['voice', 'errors', 'common'])
  const isOnline = useIsOnline()
  const isSpeaking = useIsSpeaking()
  const { prompt, openPrompt } = useRunPrompt(run, blockerText)
  const { step, order, blocker, arSession, call } = run
  const { jobId, steps, status } = run.work.state
  if (run.isBriefingShown) return { commands: { startWork: { runCommand: run.dismissBriefing } } }

  function completeStep(): ActionResult {
    if (run.confirmation) return false
    return isDangerStep(step) ? openPrompt('danger') : run.completeStep()
  }

  function goToStep(targetOrder: number): void {
    if (targetOrder > steps.length) {
      const message = `targetOrder (${targetOrder}) exceeds the step count (${steps.length})`
      throw new DomainError('procedures.step_out_of_range', message, { order: targetOrder })
    }
    run.goToStep(targetOrder)
  }

  function createWorkAction(runAction: CommandAction['runCommand']): CommandAction {
    return { runCommand: runAction, disabledReason: run.canWork ? undefined : blockerText }
  }

  const skipAction = createWorkAction(() => openPrompt('skip'))
  const commands: CommandTable = {
    completeStep: { runCommand: completeStep, disabledReason: blockerText },
    skipStep: isDangerStep(step)
      ? { ...skipAction, disabledReason: t('errors:jobs.danger_step_not_skippable') }
      : skipAction,
    reopenStep: run.canReopen ? { runCommand: () => openPrompt('reopen') } : undefined,
    workAnyway:
      blocker?.type === 'offer_unconfirmed'
        ? { runCommand: () => run.dismissOfferWarning(blocker.offer.id) }
        : undefined,
    takePhoto: createWorkAction(run.addPhoto),
    recordVideo: createWorkAction(run.addVideo),
    recordNote: createWorkAction(() => openPrompt('note')),
    recordReading: step.reading ? createWorkAction(() => openPrompt('reading')) : undefined,
    nextStep: {
      runCommand: () => run.goToStep(order + 1),
      disabledReason: order === steps.length ? t('refusal.lastStep') : undefined
    },
    previousStep: {
      runCommand: () => run.goToStep(order - 1),
      disabledReason: order === 1 ? t('refusal.firstStep') : undefined
    },
    goToStep: { runCommand: goToStep, labeledArguments: listNearbyOrders(order, steps.length) },
    readAloud: { runCommand: isSpeaking ? stopSpeaking : run.readAloud },
    realign: arSession.isAligned ? { runCommand: arSession.realign } : undefined,
    pauseJob: status === 'in_progress' ? { runCommand: run.pauseJob } : undefined,
    resumeJob: status === 'paused' ? { runCommand: run.resumeJob } : undefined,
    reportProblem: { runCommand: () => openPrompt('problem') },
    getExpert: call.session
      ? undefined
      : {
          runCommand: call.requestExpert,
          disabledReason: isOnline ? undefined : t('common:needsConnection')
        },
    endCall: call.session ? { runCommand: call.endCall } : undefined,
    signOff: {
      runCommand: () => openJobSummary(jobId),
      disabledReason: steps.some(isStepPending) ? t('errors:jobs.steps_pending') : undefined
    }
  }
  return { commands, prompt, isPaused: run.isCapturing || run.dialog !== null }
}
