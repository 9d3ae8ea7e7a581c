import { NOTE_MAX_LENGTH } from '@domain/common/schemas'

import { applyJobEvent } from '../applyJobEvent'
import {
  applyEvents,
  CREATED_AT,
  createEvent,
  createHandoffEvents,
  createManagerReopenEvent,
  createPhotoEvidence,
  createStateFixture,
  createStepEvent,
  getRejection,
  MINUTE_MS,
  OPERATOR_ID,
  TEAMMATE_ID
} from './fixtures'

const READING = { unit: 'bar', min: 1, max: 2 }
const DANGER_FIRST = [{ warning: 'danger' }, {}, {}]

const createCompletion = (order, fields = {}) => createStepEvent('stepCompleted', order, fields)
const createReading = (value) => createStepEvent('readingRecorded', 1, { value })
const createPhotoEvent = () =>
  createStepEvent('evidenceAdded', 1, { evidence: createPhotoEvidence() })

describe.each([
  'stepStarted',
  'evidenceAdded',
  'readingRecorded',
  'stepCompleted',
  'stepSkipped',
  'stepReopened'
])('%s', (type) => {
  it('is rejected for a user who does not hold the step', () => {
    const event = createStepEvent(type, 1, { actorId: TEAMMATE_ID })

    expect(getRejection(createStateFixture(), event)).toBe('not_holder')
  })

  it('is rejected for a step that is not in the job', () => {
    expect(getRejection(createStateFixture(), createStepEvent(type, 9))).toBe('unknown_step')
  })
})

describe('finishing a step', () => {
  it('records the start time, the finish time and the user', () => {
    const state = createStateFixture({
      events: [
        createStepEvent('stepStarted', 1),
        createCompletion(1, { occurredAt: CREATED_AT + MINUTE_MS })
      ]
    })

    expect(state.steps[0]).toMatchObject({
      status: 'done',
      startedAt: CREATED_AT,
      doneAt: CREATED_AT + MINUTE_MS,
      doneBy: OPERATOR_ID
    })
  })

  it('never stores a doneAt before startedAt', () => {
    const start = createStepEvent('stepStarted', 1, { occurredAt: CREATED_AT + MINUTE_MS })

    const state = createStateFixture({ events: [start, createCompletion(1)] })

    expect(state.steps[0].doneAt).toBe(start.occurredAt)
  })

  it.each(['stepStarted', 'stepCompleted', 'stepSkipped'])(
    'treats a second %s as redundant',
    (type) => {
      const state = createStateFixture({ events: [createStepEvent(type, 1)] })

      expect(applyJobEvent(state, createStepEvent(type, 1)).state).toBe(state)
    }
  )

  it('rejects completing a skipped step', () => {
    const state = createStateFixture({ events: [createStepEvent('stepSkipped', 1)] })

    expect(getRejection(state, createCompletion(1))).toBe('step_not_pending')
  })

  it('applies to a paused job and leaves it paused', () => {
    const events = [
      createStepEvent('stepStarted', 1),
      createEvent('jobPaused'),
      createCompletion(1)
    ]

    const state = createStateFixture({ events })

    expect([state.status, state.steps[0].status]).toEqual(['paused', 'done'])
  })

  it('stores the trimmed reason of a skip', () => {
    const events = [createStepEvent('stepSkipped', 1, { reason: ' No guard fitted ' })]

    expect(createStateFixture({ events }).steps[0]).toMatchObject({
      status: 'skipped',
      skipReason: 'No guard fitted'
    })
  })

  it.each([
    ['reason_required', ' \n'],
    ['text_too_long', 'x'.repeat(NOTE_MAX_LENGTH + 1)]
  ])('rejects a skip with %s', (expectedReason, reason) => {
    expect(getRejection(createStateFixture(), createStepEvent('stepSkipped', 1, { reason }))).toBe(
      expectedReason
    )
  })
})

describe('a danger step', () => {
  it('cannot be skipped', () => {
    const state = createStateFixture({ steps: DANGER_FIRST })

    expect(getRejection(state, createStepEvent('stepSkipped', 1))).toBe('danger_step_not_skippable')
  })

  it.each(['stepCompleted', 'stepSkipped'])("blocks %s on another holder's later step", (type) => {
    const state = createStateFixture({ steps: DANGER_FIRST, events: createHandoffEvents() })

    expect(getRejection(state, createStepEvent(type, 2, { actorId: TEAMMATE_ID }))).toBe(
      'danger_step_pending'
    )
  })

  it('does not block an earlier step', () => {
    const state = createStateFixture({ steps: [{}, { warning: 'danger' }] })

    expect(getRejection(state, createCompletion(1))).toBeNull()
  })

  describe('that is reopened', () => {
    const seenState = createStateFixture({ steps: DANGER_FIRST, events: [createCompletion(1)] })
    const reopenedState = applyEvents(seenState, [createManagerReopenEvent(1)])

    it('flags work recorded before the reopening was seen', () => {
      const state = applyEvents(reopenedState, [
        createCompletion(2, { seenRevision: seenState.revision })
      ])

      expect(state.steps[1]).toMatchObject({ status: 'done', isOutOfOrder: true })
    })

    it('blocks work recorded after the reopening was seen', () => {
      const event = createCompletion(2, { seenRevision: reopenedState.revision })

      expect(getRejection(reopenedState, event)).toBe('danger_step_pending')
    })

    it('blocks the user who reopened it offline', () => {
      const state = applyEvents(seenState, [createStepEvent('stepReopened', 1)])

      expect(getRejection(state, createCompletion(2, { seenRevision: seenState.revision }))).toBe(
        'danger_step_pending'
      )
    })
  })
})

describe('reopening a step', () => {
  const doneState = createStateFixture({
    steps: [{ reading: READING }],
    events: [createPhotoEvent(), createReading(1), createCompletion(1)]
  })

  it('clears its times and reading and keeps its evidence', () => {
    const state = applyEvents(doneState, [createStepEvent('stepReopened', 1)])

    expect(state.steps[0]).toMatchObject({
      status: 'pending',
      startedAt: null,
      doneAt: null,
      doneBy: null,
      readingValue: null,
      evidenceCounts: { photo: 1 }
    })
  })

  it('as a manager leaves it with its holder', () => {
    const state = applyEvents(doneState, [createManagerReopenEvent(1)])

    expect(state.steps[0]).toMatchObject({ status: 'pending', holderId: OPERATOR_ID })
  })

  it('requires a reason', () => {
    expect(getRejection(doneState, createStepEvent('stepReopened', 1, { reason: '' }))).toBe(
      'reason_required'
    )
  })

  it('is rejected after sign-off', () => {
    const state = applyEvents(doneState, [createEvent('jobSignedOff')])

    expect(getRejection(state, createManagerReopenEvent(1))).toBe('job_done')
  })
})
