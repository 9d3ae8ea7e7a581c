import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { isDangerStep, isStepPending } from '@domain/jobs/selectors'
import { calculateDistance } from '@domain/spatial/pose'
import type { Marker, MarkerVariant } from '@domain/spatial/types'

import { getRunStep, type RunStep } from './runSteps'

/** Steps further from the selected one get no marker, so that a long procedure stays legible. */
const MAX_ORDER_DISTANCE = 8
const MIN_SEPARATION_M = 0.03

function getMarkerVariant(step: RunStep, selectedStep: RunStep): MarkerVariant {
  if (step.id === selectedStep.id) return 'current'
  return isStepPending(step) && isDangerStep(step) ? 'danger' : step.status
}

function isCoveringSelectedStep(step: RunStep, selectedStep: RunStep): boolean {
  const distanceM = calculateDistance(step.anchor, selectedStep.anchor)
  return step.id !== selectedStep.id && distanceM < MIN_SEPARATION_M
}

/** A marker's id is its step's id. */
export function createStepMarkers(work: JobWork, selectedStep: RunStep): Marker[] {
  return work.state.steps
    .filter(({ order }) => Math.abs(order - selectedStep.order) <= MAX_ORDER_DISTANCE)
    .map(({ order }) => getRunStep(work, order))
    .filter((step) => !isCoveringSelectedStep(step, selectedStep))
    .map((step) => ({
      id: step.id,
      position: step.anchor,
      label: String(step.order),
      variant: getMarkerVariant(step, selectedStep)
    }))
}
