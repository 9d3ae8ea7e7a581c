import { applyJobEvent } from '../applyJobEvent'
import {
  applyEvents,
  createEvent,
  createHandoffEvents,
  createManagerReopenEvent,
  createPhotoEvidence,
  createStateFixture,
  createStepEvent,
  getRejection,
  MANAGER_ID,
  OPERATOR_ID,
  TEAMMATE_ID
} from './fixtures'

const AS_TEAMMATE = { actorId: TEAMMATE_ID }

/** `OPERATOR_ID` has done step 1 and `TEAMMATE_ID` steps 2 and 3. */
const finishedState = createStateFixture({
  events: [
    ...createHandoffEvents(),
    createStepEvent('stepCompleted', 1),
    createStepEvent('stepCompleted', 2, AS_TEAMMATE),
    createStepEvent('stepSkipped', 3, AS_TEAMMATE)
  ]
})
const OFFLINE = { seenRevision: finishedState.revision }

describe('jobAccepted', () => {
  const state = createStateFixture()

  it('makes the operator the holder of every step', () => {
    expect(state.steps.map((step) => step.holderId)).toEqual(Array(3).fill(OPERATOR_ID))
  })

  it('is redundant when the winner repeats it', () => {
    expect(applyJobEvent(state, createEvent('jobAccepted')).state).toBe(state)
  })
})

describe('stepsReassigned', () => {
  const createReassignment = (...orders) =>
    createEvent('stepsReassigned', { stepIds: orders.map((order) => `step-${order}`) })

  it('moves only pending steps', () => {
    const state = createStateFixture({
      events: [createStepEvent('stepCompleted', 1), createReassignment(1, 2)]
    })

    expect(state.steps.map((step) => step.holderId)).toEqual([
      OPERATOR_ID,
      TEAMMATE_ID,
      OPERATOR_ID
    ])
  })

  it('clears startedAt of a moved step', () => {
    const state = createStateFixture({
      events: [createStepEvent('stepStarted', 1), createReassignment(1)]
    })

    expect(state.steps[0].startedAt).toBeNull()
  })

  it('removes an assignee who is left with no step', () => {
    expect(createStateFixture({ events: [createReassignment(1, 2, 3)] }).assigneeIds).toEqual([
      TEAMMATE_ID
    ])
  })

  it('keeps an assignee who finished a step', () => {
    const state = createStateFixture({
      events: [createStepEvent('stepCompleted', 1), createReassignment(2, 3)]
    })

    expect(state.assigneeIds).toEqual([OPERATOR_ID, TEAMMATE_ID])
  })

  it('is redundant when repeated', () => {
    const state = createStateFixture({ events: [createReassignment(1)] })

    expect(applyJobEvent(state, createReassignment(1)).state).toBe(state)
  })

  it('is rejected without a pending step', () => {
    expect(getRejection(finishedState, createReassignment(1))).toBe('no_pending_step')
  })

  it('is rejected for a step that is not in the job', () => {
    expect(getRejection(createStateFixture(), createReassignment(1, 9))).toBe('unknown_step')
  })
})

it.each(['jobPaused', 'jobResumed', 'problemReported', 'jobSignedOff'])(
  'rejects %s by a user who is not an assignee',
  (type) => {
    expect(getRejection(finishedState, createEvent(type, { actorId: MANAGER_ID }))).toBe(
      'not_assignee'
    )
  }
)

it('rejects jobCancelled without a reason', () => {
  expect(getRejection(finishedState, createEvent('jobCancelled', { reason: ' ' }))).toBe(
    'reason_required'
  )
})

describe('problemReported', () => {
  it('needs a note or a photo', () => {
    expect(getRejection(finishedState, createEvent('problemReported', { text: '' }))).toBe(
      'note_required'
    )
  })

  it('accepts a photo without a note', () => {
    const event = createEvent('problemReported', {
      text: '',
      photoKey: createPhotoEvidence().fileKey
    })

    expect(getRejection(finishedState, event)).toBeNull()
  })

  it("keeps the job paused when a teammate's offline pause and resume arrive", () => {
    const state = applyEvents(finishedState, [
      createEvent('problemReported', AS_TEAMMATE),
      createEvent('jobPaused', OFFLINE),
      createEvent('jobResumed', OFFLINE)
    ])

    expect(state.status).toBe('paused')
  })

  it('is not overridden by an offline resume of the pause during which it was reported', () => {
    const state = applyEvents(finishedState, [
      createEvent('jobPaused'),
      createEvent('problemReported', AS_TEAMMATE),
      createEvent('jobResumed', OFFLINE)
    ])

    expect(state.status).toBe('paused')
  })
})

describe('jobSignedOff', () => {
  const offlineSignOff = createEvent('jobSignedOff', OFFLINE)

  it.each([OPERATOR_ID, TEAMMATE_ID])('is open to assignee %s', (actorId) => {
    expect(applyEvents(finishedState, [createEvent('jobSignedOff', { actorId })]).status).toBe(
      'done'
    )
  })

  it('is rejected if someone else changed a step after seenRevision', () => {
    const state = applyEvents(finishedState, [
      createManagerReopenEvent(2),
      createStepEvent('stepCompleted', 2, AS_TEAMMATE)
    ])

    expect(getRejection(state, offlineSignOff)).toBe('steps_changed')
  })

  it("is rejected if the signer's own change follows someone else's", () => {
    const state = applyEvents(finishedState, [
      createStepEvent('evidenceAdded', 2, AS_TEAMMATE),
      createStepEvent('evidenceAdded', 1)
    ])

    expect(getRejection(state, offlineSignOff)).toBe('steps_changed')
  })

  it.each([
    [
      "the signer's own step changes",
      [createStepEvent('stepReopened', 1), createStepEvent('stepCompleted', 1)]
    ],
    ["a teammate's pause", [createEvent('jobPaused', AS_TEAMMATE)]],
    ["a teammate's redundant event", [createStepEvent('stepCompleted', 2, AS_TEAMMATE)]],
    ["a manager's edit", [createEvent('jobEdited')]]
  ])('is applied after %s', (_, events) => {
    expect(applyEvents(finishedState, [...events, offlineSignOff]).status).toBe('done')
  })

  it("is rejected after a teammate's sign-off", () => {
    const state = applyEvents(finishedState, [createEvent('jobSignedOff', AS_TEAMMATE)])

    expect(getRejection(state, offlineSignOff)).toBe('job_done')
  })
})
