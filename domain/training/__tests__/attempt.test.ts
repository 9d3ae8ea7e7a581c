import {
  applyHint,
  createTrainingRun,
  DOUBLE_TAP_INTERVAL_MS,
  getLocationVariant
} from '@domain/training/attempt'

import { createAttemptFixture, getLocationId, STARTED_AT, tapSteps } from './fixtures'

function getVariant(attempt, order) {
  return getLocationVariant(attempt, getLocationId(attempt, order))
}

describe('the score', () => {
  it.each([
    ['no mistake', [1, 2, 3], 100],
    ['one wrong tap', [1, 3, 2, 3], 90],
    ['a tap on a completed step', [1, 1, 2, 3], 100],
    ['eleven wrong taps', [...Array(11).fill(3), 1, 2, 3], 0]
  ])('with %s', (_name, orders, expectedScore) => {
    const run = createTrainingRun(tapSteps(createAttemptFixture(), orders))

    expect(run).toMatchObject({ score: expectedScore, isFinished: true })
  })

  it('counts a double tap once', () => {
    const attempt = tapSteps(createAttemptFixture(), [3, 3], DOUBLE_TAP_INTERVAL_MS - 1)

    expect(createTrainingRun(attempt).wrongTapCount).toBe(1)
  })

  it('charges a step for one hint', () => {
    const attempt = applyHint(applyHint(createAttemptFixture(), STARTED_AT), STARTED_AT)

    expect(createTrainingRun(attempt)).toMatchObject({ score: 95, hintCount: 1 })
  })
})

it('names the expected and the tapped step of a wrong tap', () => {
  expect(tapSteps(createAttemptFixture(), [1, 3]).mistakes).toMatchObject([
    { type: 'wrong_tap', expectedStep: { order: 2 }, tappedStep: { order: 3 } }
  ])
})

it('reveals only the step that a hint was requested for', () => {
  const attempt = applyHint(createAttemptFixture(), STARTED_AT)

  expect(getVariant(attempt, 1)).toBe('current')
  expect(getVariant(tapSteps(attempt, [1]), 2)).toBe('pending')
})

it('keeps a shared marker pending until its last step is completed', () => {
  const attempt = createAttemptFixture([0, 1, 0.01])

  expect(getVariant(tapSteps(attempt, [1, 2]), 1)).toBe('pending')
  expect(getVariant(tapSteps(attempt, [1, 2, 1]), 1)).toBe('done')
})

it('records an attempt that ends early as unfinished, with its score', () => {
  const run = createTrainingRun(tapSteps(createAttemptFixture(), [1, 3]))

  expect(run).toMatchObject({ isFinished: false, completedStepCount: 1, score: 90 })
})

it('records a duration of 0 when the clock is set back', () => {
  expect(createTrainingRun(tapSteps(createAttemptFixture(), [1], -5000)).durationSec).toBe(0)
})
