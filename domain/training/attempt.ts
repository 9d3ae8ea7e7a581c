import { millisecondsInSecond } from 'date-fns/constants'

import type { ProcedureVersion, PublishedStep } from '@domain/procedures/types'
import type { MarkerVariant } from '@domain/spatial/types'

import { groupStepsByLocation, type StepLocation } from './locations'
import { calculateScore, type MistakeType } from './score'
import type { TrainingRun } from './types'

export const DOUBLE_TAP_INTERVAL_MS = 400

export interface Mistake {
  type: MistakeType
  expectedStep: PublishedStep
  /** For a wrong tap, the next step at the tapped location. */
  tappedStep: PublishedStep | null
}

interface AttemptSetup extends Pick<TrainingRun, 'id' | 'userId' | 'assignmentId'> {
  version: ProcedureVersion
  startedAt: number
}

/** A run in progress. */
export interface Attempt extends AttemptSetup {
  locations: StepLocation[]
  completedStepCount: number
  /** Oldest first. */
  mistakes: Mistake[]
  /** Cleared by a hint. */
  lastTap: { locationId: string; outcome: 'correct' | 'wrong' | 'already_done' } | null
  updatedAt: number
}

export function createAttempt(setup: AttemptSetup): Attempt {
  return {
    ...setup,
    locations: groupStepsByLocation(setup.version.steps),
    completedStepCount: 0,
    mistakes: [],
    lastTap: null,
    updatedAt: setup.startedAt
  }
}

/** Returns null once every step is completed. */
export function getExpectedStep(attempt: Attempt): PublishedStep | null {
  return attempt.version.steps[attempt.completedStepCount] ?? null
}

function findPendingStep(attempt: Attempt, locationId: string): PublishedStep | undefined {
  const location = attempt.locations.find(({ id }) => id === locationId)
  return location?.steps.find(({ order }) => order > attempt.completedStepCount)
}

/** Returns the location of the expected step if a hint has revealed it. */
export function findHintedLocation(attempt: Attempt): StepLocation | null {
  const step = getExpectedStep(attempt)
  const isHinted = attempt.mistakes.some(
    ({ type, expectedStep }) => type === 'hint' && expectedStep === step
  )
  if (!step || !isHinted) return null
  return attempt.locations.find(({ steps }) => steps.includes(step)) ?? null
}

/** A double tap counts once, and a location without a pending step costs nothing. */
export function applyTap(attempt: Attempt, locationId: string, nowMs: number): Attempt {
  const expectedStep = getExpectedStep(attempt)
  const isDoubleTap =
    attempt.lastTap?.locationId === locationId &&
    Math.abs(nowMs - attempt.updatedAt) < DOUBLE_TAP_INTERVAL_MS
  if (!expectedStep || isDoubleTap) return attempt

  const tappedStep = findPendingStep(attempt, locationId)
  const updatedAttempt = { ...attempt, updatedAt: nowMs }
  if (!tappedStep) return { ...updatedAttempt, lastTap: { locationId, outcome: 'already_done' } }
  if (tappedStep === expectedStep) {
    const completedStepCount = attempt.completedStepCount + 1
    return { ...updatedAttempt, completedStepCount, lastTap: { locationId, outcome: 'correct' } }
  }
  const mistakes: Mistake[] = [...attempt.mistakes, { type: 'wrong_tap', expectedStep, tappedStep }]
  return { ...updatedAttempt, mistakes, lastTap: { locationId, outcome: 'wrong' } }
}

/** A step is charged for at most one hint. */
export function applyHint(attempt: Attempt, nowMs: number): Attempt {
  const expectedStep = getExpectedStep(attempt)
  if (!expectedStep || findHintedLocation(attempt)) return attempt
  const hint: Mistake = { type: 'hint', expectedStep, tappedStep: null }
  return { ...attempt, mistakes: [...attempt.mistakes, hint], lastTap: null, updatedAt: nowMs }
}

type LocationVariant = Extract<MarkerVariant, 'pending' | 'current' | 'done' | 'danger'>

export function getLocationVariant(attempt: Attempt, locationId: string): LocationVariant {
  const { lastTap } = attempt
  if (!findPendingStep(attempt, locationId)) return 'done'
  if (findHintedLocation(attempt)?.id === locationId) return 'current'
  return lastTap?.locationId === locationId && lastTap.outcome === 'wrong' ? 'danger' : 'pending'
}

/** Never negative, although the device's clock can be set back during a run. */
export function calculateDurationSec({ startedAt }: Attempt, nowMs: number): number {
  return Math.max(0, Math.floor((nowMs - startedAt) / millisecondsInSecond))
}

/** Returns the run that is recorded if `attempt` ends at its `updatedAt`. */
export function createTrainingRun(attempt: Attempt): TrainingRun {
  const { id, userId, assignmentId, version, mistakes, updatedAt } = attempt
  const hintCount = mistakes.filter(({ type }) => type === 'hint').length
  const counts = { hintCount, wrongTapCount: mistakes.length - hintCount }
  return {
    id,
    orgId: version.orgId,
    userId,
    procedureId: version.procedureId,
    procedureVersion: version.version,
    assignmentId,
    ...counts,
    score: calculateScore(counts),
    completedStepCount: attempt.completedStepCount,
    isFinished: getExpectedStep(attempt) === null,
    durationSec: calculateDurationSec(attempt, updatedAt),
    completedAt: updatedAt
  }
}
