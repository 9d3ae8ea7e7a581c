import fc from 'fast-check'

import { applyJobEvent } from '../applyJobEvent'
import { applyPendingEvents } from '../applyPendingEvents'
import { findStep, isJobClosed } from '../selectors'
import {
  CREATED_AT,
  createEvent,
  createHandoffEvents,
  createManagerReopenEvent,
  createStateFixture,
  createStepEvent,
  decideBatch,
  OPERATOR_ID,
  RECEIVED_AT,
  TEAMMATE_ID
} from './fixtures'

const RUN_OPTIONS = { seed: 1, numRuns: 200 }
const initialState = createStateFixture({
  steps: [{ warning: 'danger' }, { evidenceRequired: 'note' }, {}]
})

const orders = fc.integer({ min: 1, max: 3 })
const userIds = fc.constantFrom(OPERATOR_ID, TEAMMATE_ID)

function createWorkArbitrary(metadata) {
  const stepTypes = fc.constantFrom(
    'stepStarted',
    'evidenceAdded',
    'stepCompleted',
    'stepSkipped',
    'stepReopened'
  )
  const jobTypes = fc.constantFrom('jobPaused', 'jobResumed', 'problemReported', 'jobSignedOff')
  return fc.oneof(
    fc.tuple(stepTypes, orders, metadata).map((args) => [createStepEvent(...args)]),
    fc.tuple(jobTypes, metadata).map((args) => [createEvent(...args)]),
    metadata.map((fields) =>
      [1, 2, 3].map((order) => createStepEvent('stepCompleted', order, fields))
    )
  )
}

function createEventListArbitrary(eventGroups) {
  return fc.array(eventGroups, { maxLength: 40, size: 'max' }).map((groups) => groups.flat())
}

const teamWork = createWorkArbitrary(
  fc.record({
    actorId: userIds,
    occurredAt: fc.integer({ min: CREATED_AT, max: RECEIVED_AT }),
    seenRevision: fc.nat(20)
  })
)
const teamActions = fc.oneof(
  fc
    .record({ fromId: userIds, toId: userIds, fromOrder: orders, toOrder: orders })
    .map(createHandoffEvents),
  fc
    .tuple(orders, userIds)
    .map(([order, assigneeId]) => [
      createEvent('stepsReassigned', { stepIds: [`step-${order}`], assigneeId })
    ]),
  orders.map((order) => [createManagerReopenEvent(order)])
)
const teamEvents = createEventListArbitrary(
  fc.oneof(
    { weight: 60, arbitrary: teamWork },
    { weight: 12, arbitrary: teamActions },
    { weight: 1, arbitrary: fc.constant([createEvent('jobCancelled')]) }
  )
)

/** Checks every applied event that `isRelevant` selects, and fails if it selects none. */
function checkTransitions(isRelevant, checkTransition) {
  let checkedCount = 0
  const property = fc.property(teamEvents, (events) => {
    let before = initialState
    for (const event of events) {
      const after = applyJobEvent(before, event).state ?? before
      if (after !== before && isRelevant(event)) {
        checkTransition({ before, event, after })
        checkedCount++
      }
      before = after
    }
  })
  fc.assert(property, RUN_OPTIONS)
  expect(checkedCount).toBeGreaterThan(0)
}

const isAnyEvent = () => true
const isFinishEvent = ({ type }) => type === 'stepCompleted' || type === 'stepSkipped'
const isSignOffEvent = ({ type }) => type === 'jobSignedOff'

describe('for any events of several users', () => {
  it('only the holder finishes a step', () => {
    checkTransitions(isFinishEvent, ({ before, event }) => {
      expect(findStep(before, event.stepId).holderId).toBe(event.actorId)
    })
  })

  it('a step finished before the danger step is flagged', () => {
    checkTransitions(isFinishEvent, ({ after, event }) => {
      expect(findStep(after, event.stepId).isOutOfOrder).toBe(after.steps[0].status === 'pending')
    })
  })

  it('a done job has its danger step done and no pending step', () => {
    checkTransitions(isSignOffEvent, ({ after }) => {
      expect(after.steps[0].status).toBe('done')
      expect(after.steps.map((step) => step.status)).not.toContain('pending')
    })
  })

  it('a closed job never changes', () => {
    checkTransitions(isAnyEvent, ({ before }) => expect(isJobClosed(before)).toBe(false))
  })

  it('no duration is negative', () => {
    checkTransitions(isAnyEvent, ({ after }) => {
      const finishedSteps = after.steps.filter((step) => step.doneAt !== null)
      const durationsMs = finishedSteps.map((step) => step.doneAt - step.startedAt)
      expect(Math.min(after.workedMs, ...durationsMs)).toBeGreaterThanOrEqual(0)
    })
  })
})

describe("for any of one user's offline events", () => {
  const offlineEvents = createEventListArbitrary(
    createWorkArbitrary(fc.constant({ seenRevision: initialState.revision }))
  )

  it("the phone predicts the server's result, however many of them were delivered", () => {
    const listVisibleFields = ({ status, steps }) => [
      status,
      ...steps.map(({ lastReopening, ...step }) => step)
    ]
    const property = fc.property(offlineEvents, fc.nat(40), (events, deliveredCount) => {
      const partialState = decideBatch(initialState, events.slice(0, deliveredCount)).state
      const finalState = decideBatch(partialState, events.slice(deliveredCount)).state

      expect(listVisibleFields(applyPendingEvents(partialState, events))).toEqual(
        listVisibleFields(finalState)
      )
    })

    fc.assert(property, RUN_OPTIONS)
  })

  it('no sign-off is rejected for changed steps', () => {
    const property = fc.property(offlineEvents, (events) => {
      const { entries } = decideBatch(initialState, events)

      expect(entries.map((entry) => entry.rejectionReason)).not.toContain('steps_changed')
    })

    fc.assert(property, RUN_OPTIONS)
  })
})
