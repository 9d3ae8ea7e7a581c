import type { HandoffOffer } from '@domain/handoffs/types'
import type { WorkEvent } from '@domain/jobs/events'

export interface StepDefinition {
  id: string
  isDanger: boolean
  requiresNote: boolean
  /** Null for a step that takes no reading. */
  maxReading: number | null
}

interface Change {
  actorId: string
  revision: number
}

export interface ModelStep extends StepDefinition {
  holderId: string
  status: 'pending' | 'done' | 'skipped'
  isStarted: boolean
  doneBy: string | null
  noteCount: number
  readingValue: number | null
  reopening: Change | null
}

/** The rules change it in place. */
export interface ModelJob {
  status: 'accepted' | 'in_progress' | 'paused' | 'done' | 'cancelled'
  revision: number
  steps: ModelStep[]
  assigneeIds: Set<string>
  offers: HandoffOffer[]
  stepChanges: Change[]
  /** The pause and the problem reports for which the job is paused now. */
  pauses: Change[]
  signerId: string | null
}

/** `applied`, `redundant` or a rejection reason. */
export type Outcome = string

export const UNTOUCHED_STEP_FIELDS = {
  status: 'pending',
  isStarted: false,
  doneBy: null,
  readingValue: null
} as const

export function createModelJob(steps: StepDefinition[], holderId: string): ModelJob {
  const initialFields = { ...UNTOUCHED_STEP_FIELDS, holderId, noteCount: 0, reopening: null }
  return {
    status: 'accepted',
    revision: 1,
    steps: steps.map((step) => ({ ...step, ...initialFields })),
    assigneeIds: new Set([holderId]),
    offers: [],
    stepChanges: [],
    pauses: [],
    signerId: null
  }
}

export function getStep(job: ModelJob, stepId: string): ModelStep {
  const step = job.steps.find(({ id }) => id === stepId)
  if (!step) throw new RangeError(`stepId (${stepId}) is not in the model`)
  return step
}

export function getClosedRejection({ status }: ModelJob): Outcome | null {
  return status === 'done' || status === 'cancelled' ? `job_${status}` : null
}

export function createChange(job: ModelJob, { actorId }: WorkEvent): Change {
  return { actorId, revision: job.revision + 1 }
}

export function isUnseen(change: Change | null, event: WorkEvent): boolean {
  return change !== null && change.actorId !== event.actorId && change.revision > event.seenRevision
}
