import type { HandoffOffer } from '@domain/handoffs/types'
import type { ActionEvent, JobEventOf } from '@domain/jobs/events'

import { getClosedRejection, type ModelJob, type ModelStep, type Outcome } from './modelJob'

type OfferEvent = Extract<ActionEvent, { offer: HandoffOffer }>

function listOfferedSteps(job: ModelJob, { fromOrder, toOrder }: HandoffOffer): ModelStep[] {
  return job.steps.slice(fromOrder - 1, toOrder)
}

/** An offer closes by itself as soon as this is not null. */
export function getOfferRejection(job: ModelJob, offer: HandoffOffer): Outcome | null {
  const steps = listOfferedSteps(job, offer)
  const rejection = getClosedRejection(job)
  if (rejection) return rejection
  if (steps.some(({ holderId }) => holderId !== offer.fromId)) return 'not_holder'
  return steps.some(({ status }) => status === 'pending') ? null : 'no_pending_step'
}

function moveSteps(job: ModelJob, steps: ModelStep[], holderId: string): void {
  job.assigneeIds.add(holderId)
  for (const step of steps) {
    step.holderId = holderId
    if (step.status === 'pending') step.isStarted = false
  }
}

function reassignSteps(
  job: ModelJob,
  { stepIds, assigneeId }: JobEventOf<'stepsReassigned'>
): Outcome {
  const pendingSteps = job.steps.filter(
    ({ id, status }) => stepIds.includes(id) && status === 'pending'
  )
  if (pendingSteps.length === 0) return 'no_pending_step'
  const movedSteps = pendingSteps.filter(({ holderId }) => holderId !== assigneeId)
  if (movedSteps.length === 0) return 'redundant'

  const previousIds = movedSteps.map(({ holderId }) => holderId)
  moveSteps(job, movedSteps, assigneeId)
  const involvedIds = job.steps.flatMap(({ holderId, doneBy }) => [holderId, doneBy])
  for (const userId of previousIds) {
    if (!involvedIds.includes(userId)) job.assigneeIds.delete(userId)
  }
  return 'applied'
}

function openOffer(job: ModelJob, { offer, occurredAt }: OfferEvent): Outcome {
  const rejection = getOfferRejection(job, offer)
  if (rejection) return rejection
  const stepsOnOffer = job.offers
    .filter(({ expiresAt }) => occurredAt < expiresAt)
    .flatMap((otherOffer) => listOfferedSteps(job, otherOffer))
  if (listOfferedSteps(job, offer).some((step) => stepsOnOffer.includes(step)))
    return 'offer_overlaps'
  job.offers.push(offer)
  return 'applied'
}

function closeOffer(job: ModelJob, { type, offer, occurredAt }: OfferEvent): Outcome {
  if (job.offers.every(({ id }) => id !== offer.id)) return 'offer_closed'
  if (type === 'handoffAccepted') {
    if (occurredAt >= offer.expiresAt) return 'offer_closed'
    moveSteps(job, listOfferedSteps(job, offer), offer.toId)
  }
  job.offers = job.offers.filter(({ id }) => id !== offer.id)
  return 'applied'
}

function cancelJob(job: ModelJob): Outcome {
  if (job.status === 'cancelled') return 'redundant'
  if (job.status === 'done') return 'job_done'
  job.status = 'cancelled'
  return 'applied'
}

export function applyAction(job: ModelJob, event: ActionEvent): Outcome {
  if (event.type === 'handoffOffered') return openOffer(job, event)
  if ('offer' in event) return closeOffer(job, event)
  if (event.type === 'stepsReassigned') return getClosedRejection(job) ?? reassignSteps(job, event)
  if (event.type === 'jobCancelled') return cancelJob(job)
  throw new RangeError(`event.type (${event.type}) is not in the model`)
}
