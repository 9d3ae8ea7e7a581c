import { listTransferableOffers } from '@domain/handoffs/offers'

import type { JobEvent, JobEventResult } from './events'
import { closeOffer, openOffer } from './transitions/handoffTransitions'
import {
  assignJob,
  cancelJob,
  editJob,
  pauseJob,
  reassignSteps,
  reportProblem,
  resumeJob,
  signOffJob
} from './transitions/jobTransitions'
import type { TransitionResult } from './transitions/stateChanges'
import { applyStepEvent } from './transitions/stepTransitions'
import type { JobState } from './types'

function runTransition(state: JobState, event: JobEvent): TransitionResult {
  switch (event.type) {
    case 'jobAccepted':
      return assignJob(state, event.actorId, event)
    case 'jobAssigned':
      return assignJob(state, event.assigneeId, event)
    case 'jobEdited':
      return editJob(state)
    case 'stepsReassigned':
      return reassignSteps(state, event)
    case 'jobCancelled':
      return cancelJob(state, event)
    case 'jobPaused':
      return pauseJob(state, event)
    case 'jobResumed':
      return resumeJob(state, event)
    case 'problemReported':
      return reportProblem(state, event)
    case 'jobSignedOff':
      return signOffJob(state, event)
    case 'handoffOffered':
      return openOffer(state, event)
    case 'handoffAccepted':
    case 'handoffDeclined':
    case 'handoffWithdrawn':
    case 'handoffExpired':
      return closeOffer(state, event)
    default:
      return applyStepEvent(state, event)
  }
}

/**
 * Decides one event, on the phone and on the server alike. An applied event increments `revision`;
 * a redundant event returns the same `state` object.
 */
export function applyJobEvent(state: JobState, event: JobEvent): JobEventResult {
  const result = runTransition(state, event)
  if (typeof result === 'string') return { rejectionReason: result }
  if (result === state) return { state }
  return {
    state: { ...result, revision: state.revision + 1, offers: listTransferableOffers(result) }
  }
}
