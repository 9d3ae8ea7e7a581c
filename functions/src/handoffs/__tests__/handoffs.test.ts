import {
  acceptHandoffCallable,
  declineHandoffCallable,
  offerHandoffCallable,
  withdrawHandoffCallable
} from '@domain/handoffs/callables'
import { HANDOFF_TIMEOUT_MS } from '@domain/handoffs/offers'
import { createStepEvent } from '@domain/jobs/__tests__/fixtures'
import { cancelJobCallable } from '@domain/jobs/callables'
import { describeCallableAccess } from '@functions/__tests__/support/describeCallableAccess'
import {
  createOfferRequest,
  getResultCode,
  listPushRecipientIds,
  setUpAssignedJob,
  setUpOffer,
  submitEvents
} from '@functions/__tests__/support/jobs'
import { readDocument, server, serverClock } from '@functions/__tests__/support/members'

describe('offerHandoff', () => {
  const steps = [{ warning: 'danger' }, {}, {}]

  describeCallableAccess(offerHandoffCallable, async () => {
    const setup = await setUpAssignedJob()
    return { caller: setup.operator, request: createOfferRequest(setup) }
  })

  it('stores what the inbox card shows', async () => {
    const { handoffId } = await setUpOffer({ steps, note: 'My shift ends' })

    expect(await readDocument(`handoffs/${handoffId}`)).toMatchObject({
      status: 'offered',
      fromName: 'Ana',
      toName: 'Ben',
      note: 'My shift ends',
      procedureTitle: 'Replace the seal',
      offeredSteps: [{ title: 'Step 2' }, { title: 'Step 3' }],
      pendingDangerSteps: [{ order: 1, holderName: 'Ana' }]
    })
  })

  it('updates the danger steps of an open offer', async () => {
    const { operator, jobId, handoffId } = await setUpOffer({ steps })

    await submitEvents(operator, jobId, [createStepEvent('stepCompleted', 1)])

    expect(await readDocument(`handoffs/${handoffId}`)).toMatchObject({
      pendingDangerSteps: [],
      doneDangerSteps: [{ order: 1, doneByName: 'Ana', doneAt: expect.any(Number) }]
    })
  })

  it('notifies the receiver once, also after a retry', async () => {
    const { orgId, operator, teammate, offerRequest } = await setUpOffer()

    await operator.callFunction(offerHandoffCallable, offerRequest)

    expect(await listPushRecipientIds(orgId, 'handoff_offered')).toEqual([teammate.id])
  })

  it('rejects the id of a different offer', async () => {
    const { handoffId } = await setUpOffer()

    expect(await getResultCode(setUpOffer({ handoffId }))).toBe('common.id_conflict')
  })

  it('rejects a receiver who is neither an operator nor an expert', async () => {
    const setup = await setUpAssignedJob()

    const response = setup.operator.callFunction(
      offerHandoffCallable,
      createOfferRequest(setup, { toId: setup.manager.id })
    )

    expect(await getResultCode(response)).toBe('jobs.holder_not_eligible')
  })
})

describe.each([
  {
    definition: acceptHandoffCallable,
    caller: 'teammate',
    otherParty: 'operator',
    expectedKind: 'handoff_accepted',
    expectedFields: { status: 'accepted' }
  },
  {
    definition: declineHandoffCallable,
    caller: 'teammate',
    otherParty: 'operator',
    expectedKind: 'handoff_declined',
    expectedFields: { status: 'declined' }
  },
  {
    definition: withdrawHandoffCallable,
    caller: 'operator',
    otherParty: 'teammate',
    expectedKind: 'handoff_withdrawn',
    expectedFields: { status: 'expired', withdrawnAt: expect.any(Number) }
  }
])('$definition.name', ({ definition, caller, otherParty, expectedKind, expectedFields }) => {
  describeCallableAccess(definition, async () => {
    const setup = await setUpOffer()
    return { caller: setup[caller], request: { handoffId: setup.handoffId } }
  })

  it('closes the offer', async () => {
    const { handoffId, ...setup } = await setUpOffer()

    await setup[caller].callFunction(definition, { handoffId })

    expect(await readDocument(`handoffs/${handoffId}`)).toMatchObject(expectedFields)
  })

  it('notifies the other party once, also after a retry', async () => {
    const { handoffId, ...setup } = await setUpOffer()

    await setup[caller].callFunction(definition, { handoffId })
    await setup[caller].callFunction(definition, { handoffId })

    expect(await listPushRecipientIds(setup.orgId, expectedKind)).toEqual([setup[otherParty].id])
  })

  it('rejects the other party', async () => {
    const { handoffId, ...setup } = await setUpOffer()

    const response = setup[otherParty].callFunction(definition, { handoffId })

    expect(await getResultCode(response)).toBe('jobs.not_offer_party')
  })
})

describe('an offer', () => {
  it('once accepted, lets the receiver and not the sender complete its steps', async () => {
    const { operator, teammate, jobId, handoffId } = await setUpOffer()
    await teammate.callFunction(acceptHandoffCallable, { handoffId })

    const senderResponse = await submitEvents(operator, jobId, [
      createStepEvent('stepCompleted', 2)
    ])
    const receiverResponse = await submitEvents(teammate, jobId, [
      createStepEvent('stepCompleted', 2)
    ])

    expect(senderResponse.outcomes).toMatchObject([{ rejectionReason: 'not_holder' }])
    expect(receiverResponse.outcomes).toMatchObject([{ status: 'applied' }])
  })

  it('cannot be accepted after its timeout, even before expireHandoffs runs', async () => {
    const { teammate, handoffId } = await setUpOffer()
    serverClock.offsetMs = HANDOFF_TIMEOUT_MS

    const response = teammate.callFunction(acceptHandoffCallable, { handoffId })

    expect(await getResultCode(response)).toBe('handoffs.expired')
  })

  it('notifies its receiver when a cancellation ends it', async () => {
    const { orgId, manager, teammate, jobId } = await setUpOffer()

    await manager.callFunction(cancelJobCallable, { jobId, reason: 'Pump replaced' })

    expect(await listPushRecipientIds(orgId, 'handoff_ended')).toEqual([teammate.id])
  })
})

describe('expireHandoffs', () => {
  let oldOffer, recentOffer

  // The offer is backdated, because advancing the clock would expire every organisation's offers.
  beforeAll(async () => {
    serverClock.offsetMs = -HANDOFF_TIMEOUT_MS
    oldOffer = await setUpOffer()
    serverClock.offsetMs = 0
    recentOffer = await setUpOffer()
    await server.runFunction('expireHandoffs')
  })

  it('expires an offer that has timed out', async () => {
    expect(await readDocument(`handoffs/${oldOffer.handoffId}`)).toMatchObject({
      status: 'expired',
      expiryCause: 'timeout',
      withdrawnAt: null
    })
  })

  it('notifies the sender', async () => {
    expect(await listPushRecipientIds(oldOffer.orgId, 'handoff_expired')).toEqual([
      oldOffer.operator.id
    ])
  })

  it('leaves a recent offer open', async () => {
    expect((await readDocument(`handoffs/${recentOffer.handoffId}`)).status).toBe('offered')
  })
})
