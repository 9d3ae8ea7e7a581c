import { randomUUID } from 'node:crypto'

import { createInProcessServer } from '@dev/functions/createInProcessServer'
import { startHelpCallCallable } from '@domain/calls/callables'
import { PRESENCE_MAX_AGE_MS, RING_TIMEOUT_MS } from '@domain/calls/limits'
import { describeCallableAccess } from '@functions/__tests__/support/describeCallableAccess'
import {
  addJob,
  getResultCode,
  listPushRecipientIds,
  setUpAssignedJob
} from '@functions/__tests__/support/jobs'
import { readDocument, server } from '@functions/__tests__/support/members'

import { addExpert, createStartRequest, readCall, setUpActiveCall, startCall } from './callSetup'

describeCallableAccess(startHelpCallCallable, async () => {
  const setup = await setUpAssignedJob()
  return { caller: setup.operator, request: createStartRequest(setup) }
})

describe('startHelpCall', () => {
  it('counts a retried call once on its job', async () => {
    const setup = await setUpAssignedJob()
    const request = createStartRequest(setup)

    await setup.operator.callFunction(startHelpCallCallable, request)
    await setup.operator.callFunction(startHelpCallCallable, request)

    expect(await readDocument(`jobs/${setup.jobId}`)).toMatchObject({ helpCallCount: 1 })
  })

  it('refuses a user who is not assigned to the job', async () => {
    const setup = await setUpAssignedJob()

    const response = setup.teammate.callFunction(startHelpCallCallable, createStartRequest(setup))

    expect(await getResultCode(response)).toBe('jobs.not_assignee')
  })

  it('schedules the timeout for 60 s after the start', async () => {
    const call = await startCall(await setUpAssignedJob())

    expect(server.taskScheduler.scheduledTasks).toContainEqual({
      functionName: 'timeOutHelpCall',
      data: { callId: call.id },
      runAtMs: call.startedAt + RING_TIMEOUT_MS
    })
  })

  it('notifies the available experts who have a recent heartbeat or a push token', async () => {
    const setup = await setUpAssignedJob()
    const [recentExpert, pushExpert] = await Promise.all([
      addExpert(setup),
      addExpert(setup, { heartbeatAgeMs: PRESENCE_MAX_AGE_MS }),
      addExpert(setup, { heartbeatAgeMs: PRESENCE_MAX_AGE_MS }),
      addExpert(setup, { isAvailableForCalls: false }),
      addExpert(setup, { active: false })
    ])
    await server.pushSender.register(pushExpert.id, { token: randomUUID(), platform: 'ios' })

    await startCall(setup)

    expect(await listPushRecipientIds(setup.orgId, 'call_ringing')).toEqual(
      [recentExpert.id, pushExpert.id].sort()
    )
  })

  it('rings without an online expert if the only one is in another call', async () => {
    const setup = await setUpActiveCall()
    const { jobId } = await addJob(setup, { assigneeId: setup.teammate.id })

    const call = await startCall({ jobId, operator: setup.teammate })

    expect(call).toMatchObject({ status: 'ringing', onlineExpertIds: [] })
  })

  it("ends the caller's earlier call and rings its expert again", async () => {
    const setup = await setUpActiveCall()

    const call = await startCall(setup)

    expect(await readCall(setup)).toMatchObject({ status: 'ended' })
    expect(call.onlineExpertIds).toEqual([setup.expert.id])
  })

  it('returns TURN credentials that name the caller and expire after 30 minutes', async () => {
    const setup = await setUpAssignedJob()
    const nowSec = Math.floor(Date.now() / 1000)
    const urls = ['turn:relay.example.com']
    const callFunction = createInProcessServer({
      getIceConfig: () => ({ stunUrls: [], turn: { urls, secret: 'secret' } }),
      getNowMs: () => nowSec * 1000
    }).createClient(setup.operator)

    const { iceServers } = await callFunction(startHelpCallCallable, createStartRequest(setup))

    expect(iceServers).toEqual([
      { urls, username: `${nowSec + 1800}:${setup.operator.id}`, credential: expect.any(String) }
    ])
  })
})
