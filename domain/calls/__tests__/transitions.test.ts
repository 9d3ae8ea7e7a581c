import { CALL_HEARTBEAT_TIMEOUT_MS, MAX_ANNOTATION_COUNT, RING_TIMEOUT_MS } from '../limits'
import { isRingingFor } from '../selectors'
import {
  addViewer,
  answerCall,
  appendAnnotations,
  declineCall,
  expireCall,
  leaveCall,
  rejoinCall,
  renewCall,
  withdrawAnswer
} from '../transitions'
import {
  CALLER,
  createActiveCall,
  createRingingCall,
  createStrokeFixture,
  EXPERT,
  STARTED_AT,
  VIEWER
} from './fixtures'

const OTHER_USER = { id: 'other', displayName: 'Omar' }

function expectErrorCode(action, code) {
  expect(action).toThrow(expect.objectContaining({ code }))
}

function createWatchedCall() {
  return addViewer(createActiveCall(), VIEWER, STARTED_AT)
}

describe('answerCall', () => {
  it('changes nothing when the winner retries', () => {
    const call = createActiveCall()

    expect(answerCall(call, EXPERT, STARTED_AT + 1)).toBe(call)
  })

  it('refuses an answer after 60 s although the status is still ringing', () => {
    expectErrorCode(
      () => answerCall(createRingingCall(), EXPERT, STARTED_AT + RING_TIMEOUT_MS),
      'calls.ended'
    )
  })

  it('refuses the caller', () => {
    expectErrorCode(
      () => answerCall(createRingingCall(), CALLER, STARTED_AT),
      'calls.already_in_call'
    )
  })
})

describe('declineCall', () => {
  it('stops the ringing for that expert only', () => {
    const call = declineCall(createRingingCall(), EXPERT)

    expect([EXPERT, OTHER_USER].map(({ id }) => isRingingFor(call, id))).toEqual([false, true])
  })

  it('keeps the answer of an expert whose decline arrives late', () => {
    const call = createActiveCall()

    expect(declineCall(call, EXPERT)).toBe(call)
  })
})

describe('withdrawAnswer', () => {
  it('rings again for every expert', () => {
    const call = withdrawAnswer(createActiveCall(), EXPERT)

    expect([EXPERT, OTHER_USER].map(({ id }) => isRingingFor(call, id))).toEqual([true, true])
  })

  it('keeps the original ring timeout', () => {
    expect(withdrawAnswer(createActiveCall(), EXPERT).expiresAt).toBe(createRingingCall().expiresAt)
  })

  it('requests a new offer from the caller', () => {
    expect(withdrawAnswer(createActiveCall(), EXPERT).rejoinCounts.expert).toBe(1)
  })

  it("refuses to withdraw a colleague's answer", () => {
    expectErrorCode(
      () => withdrawAnswer(createActiveCall(), OTHER_USER),
      'common.permission_denied'
    )
  })
})

describe('addViewer', () => {
  it('refuses a call that is still ringing', () => {
    expectErrorCode(() => addViewer(createRingingCall(), VIEWER, STARTED_AT), 'calls.not_answered')
  })

  it('lists a viewer who joins twice once', () => {
    const call = addViewer(createWatchedCall(), VIEWER, STARTED_AT)

    expect(call.participantIds).toEqual([CALLER.id, EXPERT.id, VIEWER.id])
  })

  it('refuses a fifth participant', () => {
    const call = addViewer(createWatchedCall(), OTHER_USER, STARTED_AT)

    expectErrorCode(
      () => addViewer(call, { id: 'fifth', displayName: 'Fay' }, STARTED_AT),
      'calls.full'
    )
  })
})

describe('renewCall', () => {
  it('does not extend the ringing time', () => {
    const call = createRingingCall()

    expect(renewCall(call, CALLER, STARTED_AT + 1)).toBe(call)
  })

  it('does not extend the call for a viewer', () => {
    const call = createWatchedCall()

    expect(renewCall(call, VIEWER, STARTED_AT + 1).expiresAt).toBe(call.expiresAt)
  })

  it('removes a viewer whose heartbeats have stopped', () => {
    const call = renewCall(createWatchedCall(), EXPERT, STARTED_AT + CALL_HEARTBEAT_TIMEOUT_MS)

    expect(call.participantIds).toEqual([CALLER.id, EXPERT.id])
  })
})

describe('leaveCall', () => {
  it('cancels a ringing call', () => {
    const call = leaveCall(createRingingCall(), CALLER, STARTED_AT)

    expect(call).toMatchObject({ status: 'ended', endCause: 'cancelled', expiresAt: null })
  })

  it('keeps the call active and the name on record when a viewer leaves', () => {
    expect(leaveCall(createWatchedCall(), VIEWER, STARTED_AT)).toMatchObject({
      status: 'active',
      viewerIds: [],
      viewerNames: { [VIEWER.id]: VIEWER.displayName }
    })
  })

  it('refuses a user who is not in the call', () => {
    expectErrorCode(
      () => leaveCall(createActiveCall(), OTHER_USER, STARTED_AT),
      'common.permission_denied'
    )
  })
})

describe('rejoinCall', () => {
  it('refuses a viewer', () => {
    expectErrorCode(
      () => rejoinCall(createWatchedCall(), VIEWER, STARTED_AT),
      'common.permission_denied'
    )
  })

  it('refuses a call whose heartbeats have timed out', () => {
    const call = createActiveCall()

    expectErrorCode(() => rejoinCall(call, CALLER, call.expiresAt), 'calls.ended')
  })
})

describe('expireCall', () => {
  it('keeps a call ringing until 60 s have passed', () => {
    const call = createRingingCall()

    expect(expireCall(call, STARTED_AT + RING_TIMEOUT_MS - 1)).toBe(call)
  })

  it('ends an abandoned call at its last heartbeat', () => {
    const heartbeatAt = STARTED_AT + 30_000
    const call = renewCall(createActiveCall(), CALLER, heartbeatAt)

    expect(expireCall(call, call.expiresAt + 45_000).endedAt).toBe(heartbeatAt)
  })
})

describe('appendAnnotations', () => {
  const request = {
    author: EXPERT,
    batch: { annotations: [createStrokeFixture()], removedIds: [] }
  }

  it('stores a retried batch once', () => {
    const call = appendAnnotations(createActiveCall(), request, STARTED_AT)

    expect(appendAnnotations(call, request, STARTED_AT).annotations).toEqual(
      request.batch.annotations
    )
  })

  it('accepts the last batch after a hang-up', () => {
    const call = leaveCall(createActiveCall(), CALLER, STARTED_AT)

    expect(appendAnnotations(call, request, STARTED_AT + 1000).annotations).toEqual(
      request.batch.annotations
    )
  })

  it('refuses a viewer', () => {
    const viewerRequest = { ...request, author: VIEWER }

    expectErrorCode(
      () => appendAnnotations(createWatchedCall(), viewerRequest, STARTED_AT),
      'common.permission_denied'
    )
  })

  it('refuses an annotation past the limit', () => {
    const annotations = Array.from({ length: MAX_ANNOTATION_COUNT }, (_, index) =>
      createStrokeFixture({ id: `stored-${index}` })
    )
    const call = { ...createActiveCall(), annotations }

    expectErrorCode(
      () => appendAnnotations(call, request, STARTED_AT),
      'calls.annotation_limit_reached'
    )
  })
})
