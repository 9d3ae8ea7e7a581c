import {
  applyEvents,
  createEvent,
  createHandoffEvents,
  createOffer,
  createOfferEvent,
  createStateFixture,
  createStepEvent,
  getRejection,
  OPERATOR_ID,
  TEAMMATE_ID
} from '@domain/jobs/__tests__/fixtures'

import { findOfferForStep, findUserOffer } from '../offers'

const THIRD_USER_ID = 'expert'
const offer = createOffer()
const offeredState = createStateFixture({ events: [createOfferEvent(offer)] })

const createAcceptance = (fields = {}) =>
  createEvent('handoffAccepted', { actorId: TEAMMATE_ID, offer, ...fields })
const listHolderIds = (state) => state.steps.map((step) => step.holderId)

describe('offering steps', () => {
  it('leaves them with the sender', () => {
    expect(listHolderIds(offeredState)).toEqual(Array(3).fill(OPERATOR_ID))
  })

  it.each([
    [{ fromOrder: 3, toOrder: 2 }, 'invalid_step_range'],
    [{ toOrder: 4 }, 'invalid_step_range'],
    [{ toId: OPERATOR_ID }, 'offer_to_self'],
    [{ fromId: THIRD_USER_ID }, 'not_holder'],
    [{ fromOrder: 1, toOrder: 1 }, 'no_pending_step']
  ])('with %j is rejected with %s', (fields, expectedReason) => {
    const state = createStateFixture({ events: [createStepEvent('stepCompleted', 1)] })

    expect(getRejection(state, createOfferEvent(createOffer(fields)))).toBe(expectedReason)
  })

  it('cannot overlap an open offer', () => {
    const event = createOfferEvent(createOffer({ fromOrder: 1, toOrder: 2 }))

    expect(getRejection(offeredState, event)).toBe('offer_overlaps')
  })

  it('can be adjacent to an open offer', () => {
    const event = createOfferEvent(createOffer({ fromOrder: 1, toOrder: 1 }))

    expect(getRejection(offeredState, event)).toBeNull()
  })

  it('can overlap an offer that has timed out', () => {
    const event = createOfferEvent(createOffer(), { occurredAt: offer.expiresAt })

    expect(getRejection(offeredState, event)).toBeNull()
  })
})

describe('accepting an offer', () => {
  it('moves the range and adds the receiver to the assignees', () => {
    const state = applyEvents(offeredState, [createAcceptance()])

    expect(listHolderIds(state)).toEqual([OPERATOR_ID, TEAMMATE_ID, TEAMMATE_ID])
    expect(state.assigneeIds).toEqual([OPERATOR_ID, TEAMMATE_ID])
  })

  it('moves a finished step without changing doneBy', () => {
    const state = applyEvents(offeredState, [
      createStepEvent('stepCompleted', 2),
      createAcceptance()
    ])

    expect(state.steps[1]).toMatchObject({
      holderId: TEAMMATE_ID,
      doneBy: OPERATOR_ID,
      startedAt: expect.any(Number)
    })
  })

  it('clears startedAt of a pending step', () => {
    const state = applyEvents(offeredState, [createStepEvent('stepStarted', 2), createAcceptance()])

    expect(state.steps[1].startedAt).toBeNull()
  })

  it.each([
    [-1, null],
    [0, 'offer_closed']
  ])('at expiresAt + %d ms gives the rejection %s', (offsetMs, expectedReason) => {
    expect(
      getRejection(offeredState, createAcceptance({ occurredAt: offer.expiresAt + offsetMs }))
    ).toBe(expectedReason)
  })

  it('lets steps go onward and back', () => {
    const state = applyEvents(offeredState, [
      createAcceptance(),
      ...createHandoffEvents({ fromId: TEAMMATE_ID, toId: THIRD_USER_ID }),
      ...createHandoffEvents({ fromId: THIRD_USER_ID, toId: OPERATOR_ID, fromOrder: 3 })
    ])

    expect(listHolderIds(state)).toEqual([OPERATOR_ID, THIRD_USER_ID, OPERATOR_ID])
  })
})

describe('an open offer', () => {
  it.each([
    ['handoffAccepted', OPERATOR_ID],
    ['handoffDeclined', OPERATOR_ID],
    ['handoffWithdrawn', TEAMMATE_ID],
    ['handoffExpired', OPERATOR_ID]
  ])('rejects %s by %s', (type, actorId) => {
    expect(getRejection(offeredState, createEvent(type, { actorId, offer }))).toBe(
      'not_offer_party'
    )
  })

  it.each([
    ['it is declined', [createEvent('handoffDeclined', { actorId: TEAMMATE_ID, offer })]],
    ['it is withdrawn', [createEvent('handoffWithdrawn', { offer })]],
    ['the job is cancelled', [createEvent('jobCancelled')]],
    [
      'all its steps are finished',
      [createStepEvent('stepCompleted', 2), createStepEvent('stepSkipped', 3)]
    ],
    [
      'one of its steps is reassigned',
      [createEvent('stepsReassigned', { stepIds: ['step-3'], assigneeId: THIRD_USER_ID })]
    ]
  ])('closes when %s', (_, events) => {
    expect(getRejection(applyEvents(offeredState, events), createAcceptance())).toBe('offer_closed')
  })

  it('is found for the steps in its range', () => {
    const offers = [1, 2, 3].map((order) =>
      findOfferForStep(offeredState, order, offer.expiresAt - 1)
    )

    expect(offers).toEqual([null, offer, offer])
  })
})

it("finds a user's newest offer", () => {
  const newerOffer = { ...offer, id: 'newer' }

  expect(findUserOffer({ offers: [offer, newerOffer] }, OPERATOR_ID)).toBe(newerOffer)
})
