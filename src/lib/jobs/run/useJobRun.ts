import { useEffect, useEffectEvent, useMemo, useState } from 'react'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { type JobCall, useJobCall } from '@/lib/calls/useJobCall'
import { showError } from '@/lib/feedback/toast'
import { useIsHandsFree } from '@/lib/handsFree/handsFreeMode'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { useJobRecorder } from '@/lib/jobs/offline/useJobRecorder'
import { useJobsEngine } from '@/lib/jobs/offline/useJobsEngine'
import { type ArSession, useArSession } from '@/lib/spatial/useArSession'
import type { RunInputKind } from '@/lib/sync/inputDraft'
import { useIsOnline } from '@/state/connectionStore'
import { getAssigneeRejection } from '@domain/jobs/permissions'
import { findStep, getCurrentStep, getStepToStart, isDangerStep } from '@domain/jobs/selectors'
import type { Marker } from '@domain/spatial/types'

import { findInterruptedInput } from './findInterruptedInput'
import { findUnansweredOffer, getRunStep, hasBriefing, type RunStep } from './runSteps'
import { canWorkDespite, findStepBlocker, type StepBlocker } from './stepBlocker'
import { createStepMarkers } from './stepMarkers'
import { type EvidenceCapture, useEvidenceCapture } from './useEvidenceCapture'
import { useReadAloud } from './useReadAloud'
import { type RunActions, useRunActions } from './useRunActions'
import { type RunEntry, type RunNavigation, useRunNavigation } from './useRunNavigation'

/** `shutter` replaces the panel over the camera; the others are sheets. */
export type RunDialog =
  'evidence' | 'shutter' | RunInputKind | 'messages' | 'holders' | 'briefing' | 'tagMoved'

export interface JobRun extends RunNavigation, RunActions, EvidenceCapture {
  work: JobWork
  arSession: ArSession
  call: JobCall
  /** The shown step, to which every step action applies. */
  step: RunStep
  markers: Marker[]
  /** Null if `step` can be completed. */
  blocker: StepBlocker | null
  /** The user may add evidence and a reading to `step`. */
  canWork: boolean
  canSkip: boolean
  canReopen: boolean
  /** "Before you start" is shown instead of `step`, until `dismissBriefing`. */
  isBriefingShown: boolean
  dialog: RunDialog | null
  openDialog(dialog: RunDialog): void
  closeDialog(): void
  dismissBriefing(): void
  /** Lifts the `offer_unconfirmed` blocker from the steps of one offer. */
  dismissOfferWarning(offerId: string): void
  selectMarker(markerId: string): void
  readAloud(): void
}

function isBriefingDue(work: JobWork, userId: string): boolean {
  const hasWorkedOnJob = userId in work.state.stepChangeRevisions
  return hasBriefing(work) && !hasWorkedOnJob && getCurrentStep(work.state, userId) !== null
}

/** The state and actions that all views of Job run share. */
export function useJobRun(work: JobWork, entry: RunEntry): JobRun {
  const { state } = work
  const { id: userId } = useCurrentUser()
  const isOnline = useIsOnline()
  const { recordEvent } = useJobRecorder(state.jobId)
  const { inputDrafts } = useJobsEngine()
  const isHandsFree = useIsHandsFree()
  const [interruptedInput] = useState(() =>
    findInterruptedInput(inputDrafts.listDrafts(state.jobId))
  )
  const requestedStepId = interruptedInput?.stepId ?? entry.requestedStepId
  const arSession = useArSession(work.equipment)
  const navigation = useRunNavigation(state, { ...entry, requestedStepId }, arSession.isUnavailable)
  const [isBriefingShown, setIsBriefingShown] = useState(() => isBriefingDue(work, userId))
  const [dismissedOfferIds, setDismissedOfferIds] = useState<string[]>([])
  const [dialog, setDialog] = useState<RunDialog | null>(
    interruptedInput && !isHandsFree ? interruptedInput.kind : null
  )

  const { order, goToStep } = navigation
  const step = useMemo(() => getRunStep(work, order), [work, order])
  const isArShown = navigation.view === 'ar'
  const call = useJobCall({ work, step, arSession, isArShown })
  const markers = useMemo(
    () => [...createStepMarkers(work, step), ...call.markers],
    [work, step, call.markers]
  )
  const offer = isOnline ? null : findUnansweredOffer(state, order)
  const unconfirmedOffer = offer && !dismissedOfferIds.includes(offer.id) ? offer : null
  const blocker = findStepBlocker(step, { state, userId, unconfirmedOffer })
  const isAssignee = getAssigneeRejection(state, userId) === null
  const canWork = isAssignee && !isBriefingShown && canWorkDespite(blocker)

  const actions = useRunActions({ state, step, canComplete: canWork && !blocker, goToStep })
  const readAloud = useReadAloud(step, !isBriefingShown)
  const capture = useEvidenceCapture({
    jobId: state.jobId,
    stepId: step.id,
    arSession,
    isArShown,
    onSaved: () => actions.showConfirmation('saved')
  })
  if (dialog === 'shutter' && !capture.isArRunning) setDialog(null)

  const isStartDue = canWork && getStepToStart(state, userId)?.stepId === step.id
  const startStep = useEffectEvent((stepId: string) => {
    recordEvent({ type: 'stepStarted', stepId }).catch(showError)
  })
  useEffect(() => {
    if (isStartDue) startStep(step.id)
  }, [isStartDue, step.id])

  return {
    ...navigation,
    ...actions,
    ...capture,
    work,
    arSession,
    call,
    step,
    markers,
    blocker,
    canWork,
    canSkip: canWork && !isDangerStep(step),
    canReopen: blocker?.type === 'step_not_pending' && step.holderId === userId,
    isBriefingShown,
    dialog,
    openDialog: setDialog,
    closeDialog: () => setDialog(null),
    readAloud,
    dismissBriefing: () => setIsBriefingShown(false),
    dismissOfferWarning: (offerId) => setDismissedOfferIds([...dismissedOfferIds, offerId]),
    selectMarker: (markerId) => goToStep(findStep(state, markerId)?.order ?? order)
  }
}
