import type { JobEvent, JobEventOf } from '@domain/jobs/events'
import type { JobChange } from '@domain/jobs/jobChange'
import { getParticipantName, type JobRecord } from '@domain/jobs/jobDocument'
import { listAppliedEvents } from '@domain/jobs/jobLog'
import {
  listDoneDangerSteps,
  listPendingDangerSteps,
  listStepsInRange
} from '@domain/jobs/selectors'
import type { StepState } from '@domain/jobs/types'

import type { HandoffErrorCode } from './errorCodes'
import { isOfferExpired } from './offers'
import type { Handoff, HandoffExpiryCause, HandoffOffer, HandoffStep } from './types'

export type HandoffOutcome = 'accepted' | 'declined' | HandoffExpiryCause

type HandoffStepLists = Pick<Handoff, 'offeredSteps' | 'doneDangerSteps' | 'pendingDangerSteps'>
type HandoffClosure = Pick<Handoff, 'status' | 'expiryCause' | 'withdrawnAt' | 'closedAt'>

export const OUTCOMES_BY_EVENT_TYPE: Partial<Record<JobEvent['type'], HandoffOutcome>> = {
  handoffAccepted: 'accepted',
  handoffDeclined: 'declined',
  handoffWithdrawn: 'withdrawn',
  handoffExpired: 'timeout'
}

/** The error for answering an offer that already has a different outcome. */
export const ERROR_CODES_BY_OUTCOME: Record<HandoffOutcome, HandoffErrorCode> = {
  accepted: 'handoffs.already_accepted',
  declined: 'handoffs.already_declined',
  withdrawn: 'handoffs.withdrawn',
  timeout: 'handoffs.expired',
  job_changed: 'handoffs.job_changed'
}

/** Returns null while `handoff` can still be answered. */
export function getHandoffOutcome(handoff: Handoff, nowMs: number): HandoffOutcome | null {
  if (handoff.status === 'offered') return isOfferExpired(handoff, nowMs) ? 'timeout' : null
  return handoff.status === 'expired' ? handoff.expiryCause : handoff.status
}

export function createHandoffStepLists(
  { job, state }: JobRecord,
  offer: HandoffOffer
): HandoffStepLists {
  function describeStep(step: StepState): HandoffStep {
    return {
      order: step.order,
      title: step.title,
      warning: step.warning,
      holderName: getParticipantName(job, step.holderId),
      doneByName: getParticipantName(job, step.doneBy),
      doneAt: step.doneAt
    }
  }

  return {
    offeredSteps: listStepsInRange(state, offer).map(describeStep),
    doneDangerSteps: listDoneDangerSteps(state).map(describeStep),
    pendingDangerSteps: listPendingDangerSteps(state, offer.fromOrder).map(describeStep)
  }
}

export function createHandoff(record: JobRecord, event: JobEventOf<'handoffOffered'>): Handoff {
  const { job } = record
  const { offer } = event
  return {
    ...offer,
    ...createHandoffStepLists(record, offer),
    orgId: job.orgId,
    jobId: job.id,
    partyIds: [offer.fromId, offer.toId],
    fromName: getParticipantName(job, offer.fromId) ?? '',
    toName: getParticipantName(job, offer.toId) ?? '',
    note: event.note,
    procedureTitle: job.procedureTitle,
    equipmentName: job.equipmentName,
    tagCode: job.tagCode,
    coverMediaKey: job.coverMediaKey,
    siteName: job.siteName,
    siteTimeZone: job.siteTimeZone,
    status: 'offered',
    expiryCause: null,
    createdAt: event.occurredAt,
    withdrawnAt: null,
    closedAt: null
  }
}

export function createHandoffClosure(outcome: HandoffOutcome, closedAt: number): HandoffClosure {
  if (outcome === 'accepted' || outcome === 'declined') {
    return { status: outcome, expiryCause: null, withdrawnAt: null, closedAt }
  }
  const withdrawnAt = outcome === 'withdrawn' ? closedAt : null
  return { status: 'expired', expiryCause: outcome, withdrawnAt, closedAt }
}

/** An offer that left the state without an event of its own has the outcome `job_changed`. */
export function listClosedOffers(
  change: JobChange
): { offer: HandoffOffer; outcome: HandoffOutcome }[] {
  const events = listAppliedEvents(change.entries)
  return (change.before?.state.offers ?? [])
    .filter((offer) => !change.after.state.offers.some(({ id }) => id === offer.id))
    .map((offer) => {
      const closingEvent = events.find((event) => 'offer' in event && event.offer.id === offer.id)
      const outcome = closingEvent && OUTCOMES_BY_EVENT_TYPE[closingEvent.type]
      return { offer, outcome: outcome ?? 'job_changed' }
    })
}
