import { getDateInZone } from '@domain/common/dateRange'

import type { TrainingAssignment, TrainingRun } from './types'

export type AssignmentState = 'overdue' | 'due' | 'passed'

const STATE_RANKS: Record<AssignmentState, number> = { overdue: 0, due: 1, passed: 2 }

export function getAssignmentState(assignment: TrainingAssignment, nowMs: number): AssignmentState {
  if (assignment.status === 'passed') return 'passed'
  return getDateInZone(nowMs, assignment.siteTimeZone) > assignment.dueDate ? 'overdue' : 'due'
}

/** Overdue, then due, each by `dueDate`; then passed, latest first. */
export function sortAssignments(
  assignments: TrainingAssignment[],
  nowMs: number
): TrainingAssignment[] {
  return assignments
    .map((assignment) => ({ assignment, rank: STATE_RANKS[getAssignmentState(assignment, nowMs)] }))
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        (second.assignment.passedAt ?? 0) - (first.assignment.passedAt ?? 0) ||
        first.assignment.dueDate.localeCompare(second.assignment.dueDate)
    )
    .map(({ assignment }) => assignment)
}

/** Passes an open assignment at `timeMs` if its `bestScore` reaches its `passScore`. */
export function updatePassStatus(
  assignment: TrainingAssignment,
  timeMs: number
): TrainingAssignment {
  const { status, bestScore, passScore } = assignment
  if (status === 'passed' || bestScore === null || bestScore < passScore) return assignment
  return { ...assignment, status: 'passed', passedAt: Math.max(timeMs, assignment.assignedAt) }
}

/** Idempotent. Returns the same object unless `run` improves `bestScore`. */
export function applyTrainingRun(
  assignment: TrainingAssignment,
  run: TrainingRun
): TrainingAssignment {
  const isForAssignment =
    run.assignmentId === assignment.id &&
    run.userId === assignment.userId &&
    run.procedureId === assignment.procedureId
  const isImprovement = assignment.bestScore === null || run.score > assignment.bestScore
  if (!isForAssignment || !run.isFinished || !isImprovement) return assignment
  return updatePassStatus({ ...assignment, bestScore: run.score }, run.completedAt)
}

export type RunOutcome = 'passed' | 'failed' | 'practice' | 'unfinished'

/** `assignment` is as it was before `run`. */
export function getRunOutcome(run: TrainingRun, assignment: TrainingAssignment | null): RunOutcome {
  if (!run.isFinished) return 'unfinished'
  if (assignment?.status !== 'open') return 'practice'
  return applyTrainingRun(assignment, run).status === 'passed' ? 'passed' : 'failed'
}

export type Qualification =
  'none' | 'due' | 'overdue' | 'trained' | 'refresher_due' | 'refresher_overdue'

/** Describes a user's training on a procedure from their latest assignment of it. */
export function getQualification(latest: TrainingAssignment | null, nowMs: number): Qualification {
  if (!latest) return 'none'
  const state = getAssignmentState(latest, nowMs)
  if (state === 'passed') return 'trained'
  return latest.previousId === null ? state : `refresher_${state}`
}
