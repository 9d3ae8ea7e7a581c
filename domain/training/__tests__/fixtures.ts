import { createStepFixture } from '@domain/procedures/__tests__/support/fixtures'
import {
  applyTap,
  createAttempt,
  createTrainingRun,
  DOUBLE_TAP_INTERVAL_MS
} from '@domain/training/attempt'

export const STARTED_AT = Date.UTC(2027, 0, 4, 8)

/** Has one step for each x coordinate in `anchorXs`. */
export function createAttemptFixture(anchorXs = [2, 0, 1]) {
  const steps = anchorXs.map((x, index) =>
    createStepFixture({ order: index + 1, anchor: { x, y: 0, z: 0 } })
  )
  const version = {
    orgId: 'org-1',
    procedureId: 'procedure-1',
    version: 1,
    spatialMapId: 'map-1',
    title: 'Pump service',
    steps
  }
  const setup = { id: 'run-1', userId: 'trainee', assignmentId: 'assignment-1' }
  return createAttempt({ ...setup, version, startedAt: STARTED_AT })
}

export function getLocationId(attempt, order) {
  return attempt.locations.find(({ steps }) => steps.some((step) => step.order === order)).id
}

export function tapSteps(initialAttempt, orders, intervalMs = DOUBLE_TAP_INTERVAL_MS) {
  return orders.reduce(
    (attempt, order) =>
      applyTap(attempt, getLocationId(attempt, order), attempt.updatedAt + intervalMs),
    initialAttempt
  )
}

/** A finished run of three steps with one wrong tap. */
export function createRunFixture(fields = {}) {
  return { ...createTrainingRun(tapSteps(createAttemptFixture(), [1, 3, 2, 3])), ...fields }
}
