import {
  answerHelpCallCallable,
  appendAnnotationsCallable,
  declineHelpCallCallable,
  leaveHelpCallCallable,
  rejoinHelpCallCallable,
  renewHelpCallCallable,
  watchHelpCallCallable
} from '@domain/calls/callables'
import { createStrokeFixture } from '@domain/calls/__tests__/fixtures'
import { MAX_ANNOTATION_COUNT, MAX_STROKE_POINT_COUNT } from '@domain/calls/limits'
import { describeCallableAccess } from '@functions/__tests__/support/describeCallableAccess'
import { getResultCode } from '@functions/__tests__/support/jobs'
import { server } from '@functions/__tests__/support/members'

import { getSignalingCollection } from '../references'
import { addExpert, readCall, setUpActiveCall, setUpRingingCall } from './callSetup'

const ACCESS_CASES = [
  [answerHelpCallCallable, 'expert'],
  [declineHelpCallCallable, 'expert'],
  [watchHelpCallCallable, 'manager'],
  [rejoinHelpCallCallable, 'operator'],
  [renewHelpCallCallable, 'operator'],
  [leaveHelpCallCallable, 'operator'],
  [appendAnnotationsCallable, 'expert', { annotations: [createStrokeFixture()], removedIds: [] }]
]

for (const [definition, callerName, fields] of ACCESS_CASES) {
  describeCallableAccess(definition, async () => {
    const setup = await setUpActiveCall()
    return { caller: setup[callerName], request: { callId: setup.callId, ...fields } }
  })
}

const CALLER_OFFER = { fromRole: 'caller', toPeerId: 'expert' }
const EXPERT_ANSWER = { fromRole: 'expert', toPeerId: 'caller' }
const VIEWER_OFFER = { fromRole: 'viewer', toPeerId: 'caller' }

async function addSignalingMessages(callId) {
  const messages = getSignalingCollection(server.firestore, callId)
  await Promise.all([CALLER_OFFER, EXPERT_ANSWER, VIEWER_OFFER].map((data) => messages.add(data)))
}

async function listSignalingMessages(callId) {
  const snapshot = await getSignalingCollection(server.firestore, callId).orderBy('fromRole').get()
  return snapshot.docs.map((message) => message.data())
}

describe('answerHelpCall', () => {
  it('has one winner when two experts answer at once', async () => {
    const setup = await setUpRingingCall()
    const experts = [setup.expert, await addExpert(setup)]

    const codes = await Promise.all(
      experts.map((expert) =>
        getResultCode(expert.callFunction(answerHelpCallCallable, { callId: setup.callId }))
      )
    )

    expect([...codes].sort()).toEqual(['calls.already_answered', 'ok'])
    expect((await readCall(setup)).expertId).toBe(experts[codes.indexOf('ok')].id)
  })

  it('returns the signaling messages to the expert', async () => {
    const { expert, callId } = await setUpRingingCall()
    await addSignalingMessages(callId)

    const { signalingMessages } = await expert.callFunction(answerHelpCallCallable, { callId })

    expect(signalingMessages).toEqual([CALLER_OFFER])
  })
})

describe('rejoinHelpCall', () => {
  it.each([
    ['operator', [CALLER_OFFER, EXPERT_ANSWER]],
    ['expert', [EXPERT_ANSWER, VIEWER_OFFER]]
  ])('deletes only the offers to the %s who rejoins', async (speakerName, expectedMessages) => {
    const setup = await setUpActiveCall()
    const { callId } = setup
    await addSignalingMessages(callId)

    await setup[speakerName].callFunction(rejoinHelpCallCallable, { callId })

    expect(await listSignalingMessages(callId)).toEqual(expectedMessages)
  })

  it('refuses a member who is not in the call, and deletes nothing', async () => {
    const { teammate, callId } = await setUpActiveCall()
    await addSignalingMessages(callId)

    const response = teammate.callFunction(rejoinHelpCallCallable, { callId })

    expect(await getResultCode(response)).toBe('common.permission_denied')
    expect(await listSignalingMessages(callId)).toHaveLength(3)
  })
})

describe('renewHelpCall', () => {
  it('gives no ICE servers to a member who is not in the call', async () => {
    const { teammate, callId } = await setUpActiveCall()

    const response = teammate.callFunction(renewHelpCallCallable, { callId })

    expect(await getResultCode(response)).toBe('common.permission_denied')
  })
})

describe('leaveHelpCall', () => {
  it('schedules the timeout again when an answer is withdrawn', async () => {
    const { expert, callId } = await setUpActiveCall()

    await expert.callFunction(leaveHelpCallCallable, { callId, isWithdrawal: true })

    const tasks = server.taskScheduler.scheduledTasks.filter(({ data }) => data.callId === callId)
    expect(tasks).toEqual([tasks[0], tasks[0]])
  })

  it('deletes the signaling messages', async () => {
    const { expert, callId } = await setUpActiveCall()
    const messages = getSignalingCollection(server.firestore, callId)
    await messages.add({ payload: '{}' })

    await expert.callFunction(leaveHelpCallCallable, { callId })

    expect((await messages.get()).size).toBe(0)
  })
})

describe('appendAnnotations', () => {
  it('fits the largest permitted annotations in the call document', async () => {
    const setup = await setUpActiveCall()
    const coordinates = Array(2 * (MAX_STROKE_POINT_COUNT - 1)).fill(0.1234)
    const annotations = Array.from({ length: MAX_ANNOTATION_COUNT }, (_, index) =>
      createStrokeFixture({ id: `stroke-${index}`, coordinates })
    )

    await setup.expert.callFunction(appendAnnotationsCallable, {
      callId: setup.callId,
      annotations,
      removedIds: []
    })

    expect((await readCall(setup)).annotations).toEqual(annotations)
  })
})
