import type { HelpCall } from '@domain/calls/types'
import { getDateInZone } from '@domain/common/dateRange'
import { getParticipantName, type JobRecord } from '@domain/jobs/jobDocument'
import type { Job, StepState } from '@domain/jobs/types'

import type { CounterName } from './totals'
import type { DayTotals } from './types'

/** What one step run, done job, help call or training assignment adds to the aggregates. */
export interface Contribution extends DayTotals {
  siteId: string
  userId: string
  userName: string
  step: Pick<StepState, 'stepId' | 'title'> | null
}

/** The fields of a training assignment that the metrics depend on. */
export interface AssignmentFacts {
  siteId: string
  siteTimeZone: string
  userId: string
  userName: string
  assignedAt: number
  isPassed: boolean
}

type Attribution = Omit<Contribution, 'step' | 'totals'>

function createAttribution(job: Job, userId: string, timeMs: number): Attribution {
  const { siteId, siteTimeZone: timeZone } = job
  const date = getDateInZone(timeMs, timeZone)
  return { siteId, date, timeZone, userId, userName: getParticipantName(job, userId) ?? '' }
}

function getOutcomeCounterName({ skippedStepCount, helpCallCount }: Job): CounterName {
  if (skippedStepCount > 0) return helpCallCount > 0 ? 'skipAndCallJobCount' : 'skipOnlyJobCount'
  return helpCallCount > 0 ? 'callOnlyJobCount' : 'firstTimeRightJobCount'
}

function findStepContribution(job: Job, step: StepState): Contribution | null {
  const { startedAt, doneAt, doneBy, status } = step
  if (startedAt === null || doneAt === null || doneBy === null) return null
  const totals = {
    finishedStepCount: 1,
    skippedStepCount: Number(status === 'skipped'),
    stepDurationMs: doneAt - startedAt
  }
  return { ...createAttribution(job, doneBy, doneAt), step, totals }
}

function findOutcomeContribution(job: Job): Contribution | null {
  if (job.doneAt === null || job.signedOffBy === null) return null
  const totals = { [getOutcomeCounterName(job)]: 1 }
  return { ...createAttribution(job, job.signedOffBy, job.doneAt), step: null, totals }
}

export function listJobContributions({ job, state }: JobRecord): Contribution[] {
  const stepContributions = state.steps.map((step) => findStepContribution(job, step))
  return [...stepContributions, findOutcomeContribution(job)].filter((item) => item !== null)
}

export function createCallContribution(
  { job, state }: JobRecord,
  call: Pick<HelpCall, 'callerId' | 'startedAt' | 'stepOrder'>
): Contribution {
  return {
    ...createAttribution(job, call.callerId, call.startedAt),
    step: state.steps[call.stepOrder - 1] ?? null,
    totals: { helpCallCount: 1 }
  }
}

/** A pass counts on the day of the assignment, so that no period's completion exceeds 100%. */
export function createAssignmentContribution(assignment: AssignmentFacts): Contribution {
  const { siteId, siteTimeZone: timeZone, userId, userName, assignedAt, isPassed } = assignment
  const date = getDateInZone(assignedAt, timeZone)
  const totals = isPassed ? { passedAssignmentCount: 1 } : { pendingAssignmentCount: 1 }
  return { siteId, date, timeZone, userId, userName, step: null, totals }
}
