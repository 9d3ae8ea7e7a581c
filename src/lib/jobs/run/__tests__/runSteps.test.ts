import { findFollowingStep } from '@/lib/jobs/run/runSteps'
import {
  createHandoffEvents,
  createStateFixture,
  OPERATOR_ID
} from '@domain/jobs/__tests__/fixtures'

describe('findFollowingStep', () => {
  it('continues forwards past an earlier pending step', () => {
    expect(findFollowingStep(createStateFixture(), OPERATOR_ID, 2).order).toBe(3)
  })

  it('returns to an earlier pending step after the last one', () => {
    expect(findFollowingStep(createStateFixture(), OPERATOR_ID, 3).order).toBe(1)
  })

  it("passes over a teammate's steps", () => {
    const state = createStateFixture({ steps: 4, events: createHandoffEvents() })

    expect(findFollowingStep(state, OPERATOR_ID, 1).order).toBe(4)
  })

  it("shows a teammate's step once the user has none left", () => {
    const state = createStateFixture({ events: createHandoffEvents() })

    expect(findFollowingStep(state, OPERATOR_ID, 1).order).toBe(2)
  })

  it('returns null after the only pending step', () => {
    expect(findFollowingStep(createStateFixture({ steps: 1 }), OPERATOR_ID, 1)).toBeNull()
  })
})
