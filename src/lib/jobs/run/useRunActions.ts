import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { playSuccessHaptic } from '@/lib/feedback/haptics'
import { useJobRecorder } from '@/lib/jobs/offline/useJobRecorder'
import { DomainError } from '@domain/common/errors'
import type { WorkEventPayload } from '@domain/jobs/events'
import { validateReading } from '@domain/jobs/parseReading'
import { isStepPending } from '@domain/jobs/selectors'
import type { JobState, StepState } from '@domain/jobs/types'

import { openJobSummary } from './runRoutes'
import { findFollowingStep } from './runSteps'

/** Longer than the gap between the two taps of a double tap, also with gloves. */
export const CONFIRMATION_DURATION_MS = 700

/** The action that was just recorded, and the order of its step. */
export interface Confirmation {
  type: 'done' | 'skipped' | 'reopened' | 'saved' | 'reported'
  order: number
}

/** Each action resolves once it is stored on the device, or rejects with a `DomainError`. */
export interface RunActions {
  /** Replaces "Complete step" briefly, so that the second tap of a double tap completes nothing. */
  confirmation: Confirmation | null
  showConfirmation(type: Confirmation['type']): void
  completeStep(): Promise<void>
  skipStep(reason: string): Promise<void>
  reopenStep(reason: string): Promise<void>
  addNote(text: string): Promise<void>
  recordReading(text: string): Promise<void>
  reportProblem(text: string, photoKey: string | null): Promise<void>
  pauseJob(): Promise<void>
  resumeJob(): Promise<void>
}

interface RunActionsOptions {
  state: JobState
  step: StepState
  canComplete: boolean
  goToStep(order: number): void
}

export function useRunActions({
  state,
  step,
  canComplete,
  goToStep
}: RunActionsOptions): RunActions {
  const { t, i18n } = useTranslation('jobRun')
  const { id: userId } = useCurrentUser()
  const { recordEvent, reportProblem } = useJobRecorder(state.jobId)
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null)
  const { stepId, order } = step

  // The summary opens after the confirmation, because "Sign off job" has the same position.
  const endConfirmation = useEffectEvent(({ type }: Confirmation) => {
    const hasFinishedStep = type === 'done' || type === 'skipped'
    if (hasFinishedStep && !state.steps.some(isStepPending)) openJobSummary(state.jobId)
    else setConfirmation(null)
  })

  useEffect(() => {
    if (!confirmation) return
    const timer = setTimeout(() => endConfirmation(confirmation), CONFIRMATION_DURATION_MS)
    return () => clearTimeout(timer)
  }, [confirmation])

  function showConfirmation(type: Confirmation['type']): void {
    setConfirmation({ type, order })
    playSuccessHaptic()
    AccessibilityInfo.announceForAccessibility(t(`confirmation.${type}`, { order }))
  }

  async function finishStep(payload: WorkEventPayload, type: 'done' | 'skipped'): Promise<void> {
    await recordEvent(payload)
    showConfirmation(type)
    goToStep(findFollowingStep(state, userId, order)?.order ?? order)
  }

  return {
    confirmation,
    showConfirmation,
    async completeStep() {
      if (canComplete && !confirmation) await finishStep({ type: 'stepCompleted', stepId }, 'done')
    },
    skipStep: (reason) => finishStep({ type: 'stepSkipped', stepId, reason }, 'skipped'),
    async reopenStep(reason) {
      await recordEvent({ type: 'stepReopened', stepId, reason, isByManager: false })
      showConfirmation('reopened')
    },
    async addNote(text) {
      await recordEvent({ type: 'evidenceAdded', stepId, evidence: { kind: 'note', text } })
      showConfirmation('saved')
    },
    async recordReading(text) {
      const result = validateReading(text, i18n.language, step.reading?.unit)
      if ('error' in result) {
        throw new DomainError(`jobs.${result.error}`, `text (${text}) is not a valid reading`)
      }
      await recordEvent({ type: 'readingRecorded', stepId, value: result.value })
      showConfirmation('saved')
    },
    async reportProblem(text, photoKey) {
      await reportProblem({ stepId, text, photoKey })
      showConfirmation('reported')
    },
    pauseJob: () => recordEvent({ type: 'jobPaused' }),
    resumeJob: () => recordEvent({ type: 'jobResumed' })
  }
}
