import type { JobEvent } from '@domain/jobs/events'

import { applyAction, getOfferRejection } from './actionRules'
import { createModelJob, type ModelJob, type Outcome, type StepDefinition } from './modelJob'
import { applyStatusEvent } from './statusRules'
import { applyStepEvent } from './stepRules'

function applyEvent(job: ModelJob, event: JobEvent): Outcome {
  if (!('seenRevision' in event)) return applyAction(job, event)
  switch (event.type) {
    case 'jobPaused':
    case 'jobResumed':
    case 'problemReported':
    case 'jobSignedOff':
      return applyStatusEvent(job, event)
    default:
      return applyStepEvent(job, event)
  }
}

/**
 * The expected outcome of each event on a network without faults. It shares no code with
 * `domain/jobs`, so that a defect there shows as a mismatch.
 */
export class ReferenceModel {
  readonly job: ModelJob
  /** By event id. */
  readonly outcomes = new Map<string, Outcome>()

  constructor(steps: StepDefinition[], holderId: string) {
    this.job = createModelJob(steps, holderId)
  }

  /** Only the first delivery of an event has an effect. */
  receiveEvent(event: JobEvent): void {
    if (this.outcomes.has(event.id)) return
    const { job } = this
    const outcome = applyEvent(job, event)
    this.outcomes.set(event.id, outcome)
    if (outcome !== 'applied') return
    job.revision++
    job.offers = job.offers.filter((offer) => getOfferRejection(job, offer) === null)
  }
}
