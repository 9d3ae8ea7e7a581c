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
  if (run.isBriefingShown) return { commands: { startWork: { run: run.dismissBriefing } } }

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

  function createWorkAction(runAction: CommandAction['run']): CommandAction {
    return { run: runAction, disabledReason: run.canWork ? undefined : blockerText }
  }

  const skipAction = createWorkAction(() => openPrompt('skip'))
  const commands: CommandTable = {
    completeStep: { run: completeStep, disabledReason: blockerText },
    skipStep: isDangerStep(step)
      ? { ...skipAction, disabledReason: t('errors:jobs.danger_step_not_skippable') }
      : skipAction,
    reopenStep: run.canReopen ? { run: () => openPrompt('reopen') } : undefined,
    workAnyway:
      blocker?.type === 'offer_unconfirmed'
        ? { run: () => run.dismissOfferWarning(blocker.offer.id) }
        : undefined,
    takePhoto: createWorkAction(run.addPhoto),
    recordVideo: createWorkAction(run.addVideo),
    recordNote: createWorkAction(() => openPrompt('note')),
    recordReading: step.reading ? createWorkAction(() => openPrompt('reading')) : undefined,
    nextStep: {
      run: () => run.goToStep(order + 1),
      disabledReason: order === steps.length ? t('refusal.lastStep') : undefined
    },
    previousStep: {
      run: () => run.goToStep(order - 1),
      disabledReason: order === 1 ? t('refusal.firstStep') : undefined
    },
    goToStep: { run: goToStep, labeledArguments: listNearbyOrders(order, steps.length) },
    readAloud: { run: isSpeaking ? stopSpeaking : run.readAloud },
    realign: arSession.isAligned ? { run: arSession.realign } : undefined,
    pauseJob: status === 'in_progress' ? { run: run.pauseJob } : undefined,
    resumeJob: status === 'paused' ? { run: run.resumeJob } : undefined,
    reportProblem: { run: () => openPrompt('problem') },
    getExpert: call.session
      ? undefined
      : {
          run: call.requestExpert,
          disabledReason: isOnline ? undefined : t('common:needsConnection')
        },
    endCall: call.session ? { run: call.endCall } : undefined,
    signOff: {
      run: () => openJobSummary(jobId),
      disabledReason: steps.some(isStepPending) ? t('errors:jobs.steps_pending') : undefined
    }
  }
  return { commands, prompt, isPaused: run.isCapturing || run.dialog !== null }
}
