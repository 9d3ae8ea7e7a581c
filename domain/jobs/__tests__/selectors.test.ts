import {
  calculateProgress,
  calculateWorkingMs,
  getCurrentStep,
  getStepToStart,
  listHolderRanges
} from '../selectors'
import {
  CREATED_AT,
  createEvent,
  createHandoffEvents,
  createStateFixture,
  createStepEvent,
  MINUTE_MS,
  OPERATOR_ID,
  TEAMMATE_ID
} from './fixtures'

const steps = [{ warning: 'danger' }, {}, {}]
const sharedState = createStateFixture({ steps, events: createHandoffEvents() })

describe('getCurrentStep', () => {
  it('returns the first pending step that the user holds', () => {
    expect(getCurrentStep(sharedState, TEAMMATE_ID).order).toBe(2)
  })
})

describe('getStepToStart', () => {
  it('returns the current step before it is started', () => {
    expect(getStepToStart(sharedState, OPERATOR_ID).order).toBe(1)
  })

  it('returns null while the step waits for a danger step', () => {
    expect(getStepToStart(sharedState, TEAMMATE_ID)).toBeNull()
  })

  it.each([
    ['the step is started', [createStepEvent('stepStarted', 1)]],
    ['the job is paused', [createStepEvent('stepCompleted', 1), createEvent('jobPaused')]]
  ])('returns null when %s', (_, events) => {
    expect(getStepToStart(createStateFixture({ events }), OPERATOR_ID)).toBeNull()
  })
})

describe('listHolderRanges', () => {
  it('groups consecutive steps by holder', () => {
    const state = createStateFixture({ steps: 4, events: createHandoffEvents() })

    expect(listHolderRanges(state)).toMatchObject([
      { holderId: OPERATOR_ID, fromOrder: 1, toOrder: 1 },
      { holderId: TEAMMATE_ID, fromOrder: 2, toOrder: 3 },
      { holderId: OPERATOR_ID, fromOrder: 4, toOrder: 4 }
    ])
  })

  it('names the danger step that a holder waits for', () => {
    expect(listHolderRanges(sharedState)).toMatchObject([
      { awaitedStep: null },
      { awaitedStep: { order: 1 } }
    ])
  })
})

describe('calculateProgress', () => {
  it('counts a skipped step as finished', () => {
    const events = [
      createStepEvent('evidenceAdded', 1),
      createStepEvent('stepCompleted', 1),
      createStepEvent('stepSkipped', 2)
    ]

    expect(calculateProgress(createStateFixture({ steps, events }))).toEqual({
      stepCount: 3,
      dangerStepCount: 1,
      finishedStepCount: 2,
      skippedStepCount: 1,
      doneDangerStepCount: 1,
      evidenceCount: 1
    })
  })
})

describe('calculateWorkingMs', () => {
  const getTime = (minute) => CREATED_AT + minute * MINUTE_MS
  const createPauseEvents = (fromMinute, toMinute) => [
    createEvent('jobPaused', { occurredAt: getTime(fromMinute) }),
    createEvent('jobResumed', { occurredAt: getTime(toMinute) })
  ]
  const events = [createStepEvent('stepStarted', 1), ...createPauseEvents(10, 40)]

  it('excludes pauses', () => {
    expect(calculateWorkingMs(createStateFixture({ events }), getTime(45))).toBe(15 * MINUTE_MS)
  })

  it('excludes overlapping pauses once', () => {
    const state = createStateFixture({ events: [...events, ...createPauseEvents(20, 30)] })

    expect(calculateWorkingMs(state, getTime(45))).toBe(15 * MINUTE_MS)
  })
})
