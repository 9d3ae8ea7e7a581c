import { isStepPending } from '@domain/jobs/selectors'
import type { JobState, StepState } from '@domain/jobs/types'

import { findOfferForStep, getOfferRangeRejection } from './offers'
import type { StepRange } from './types'

export interface OfferContext {
  state: JobState
  fromId: string
  nowMs: number
}

export interface RangeSelection extends StepRange {
  /** One end is chosen, and the next choice sets the other. */
  isPartial: boolean
}

function isStepAvailable({ state, fromId, nowMs }: OfferContext, step: StepState): boolean {
  return step.holderId === fromId && !findOfferForStep(state, step.order, nowMs)
}

/** The steps at which an offer can start or end. */
export function listOfferableSteps(context: OfferContext): StepState[] {
  return context.state.steps.filter((step) => isStepPending(step) && isStepAvailable(context, step))
}

/** The longest range from the first offerable step, or null if there is nothing to offer. */
export function createDefaultSelection(context: OfferContext): RangeSelection | null {
  const orders = listOfferableSteps(context).map(({ order }) => order)
  const [fromOrder] = orders
  if (fromOrder === undefined) return null

  const boundaryStep = context.state.steps.find(
    (step) => step.order > fromOrder && !isStepAvailable(context, step)
  )
  const toOrder = Math.max(...orders.filter((order) => order < (boundaryStep?.order ?? Infinity)))
  return { fromOrder, toOrder, isPartial: false }
}

/** Completes a partial `selection` at `order` if that range can be offered, or else starts a new one. */
export function selectStep(
  context: OfferContext,
  selection: RangeSelection,
  order: number
): RangeSelection {
  const { state, fromId, nowMs } = context
  const range = {
    fromOrder: Math.min(selection.fromOrder, order),
    toOrder: Math.max(selection.toOrder, order)
  }
  return selection.isPartial && !getOfferRangeRejection(state, { ...range, fromId }, nowMs)
    ? { ...range, isPartial: false }
    : { fromOrder: order, toOrder: order, isPartial: true }
}
