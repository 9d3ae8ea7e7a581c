import { createDefaultSelection, selectStep } from '@domain/handoffs/rangeSelection'
import {
  CREATED_AT,
  createHandoffEvents,
  createOffer,
  createOfferEvent,
  createStateFixture,
  createStepEvent,
  OPERATOR_ID
} from '@domain/jobs/__tests__/fixtures'

const STEP_4 = { fromOrder: 4, toOrder: 4 }

function createContext(events = []) {
  return { state: createStateFixture({ steps: 6, events }), fromId: OPERATOR_ID, nowMs: CREATED_AT }
}

describe('createDefaultSelection', () => {
  it('covers the remaining steps', () => {
    const context = createContext([createStepEvent('stepCompleted', 1)])

    expect(createDefaultSelection(context)).toMatchObject({ fromOrder: 2, toOrder: 6 })
  })

  it.each([
    ['that a teammate holds', createHandoffEvents(STEP_4)],
    ['in an open offer', [createOfferEvent(createOffer(STEP_4))]]
  ])('ends before a step %s', (_name, events) => {
    expect(createDefaultSelection(createContext(events))).toMatchObject({
      fromOrder: 1,
      toOrder: 3
    })
  })

  it('is null if the user holds no pending step', () => {
    expect(
      createDefaultSelection(createContext(createHandoffEvents({ fromOrder: 1, toOrder: 6 })))
    ).toBeNull()
  })
})

describe('selectStep', () => {
  function selectSteps(context, orders) {
    return orders.reduce(
      (selection, order) => selectStep(context, selection, order),
      createDefaultSelection(context)
    )
  }

  it.each([
    [[3], 3, 3],
    [[2, 5], 2, 5],
    [[5, 2], 2, 5],
    [[2, 5, 6], 6, 6]
  ])('turns the choices %j into steps %i to %i', (orders, fromOrder, toOrder) => {
    expect(selectSteps(createContext(), orders)).toMatchObject({ fromOrder, toOrder })
  })

  it("starts a new range instead of spanning a teammate's step", () => {
    expect(selectSteps(createContext(createHandoffEvents(STEP_4)), [2, 5])).toEqual({
      fromOrder: 5,
      toOrder: 5,
      isPartial: true
    })
  })
})
