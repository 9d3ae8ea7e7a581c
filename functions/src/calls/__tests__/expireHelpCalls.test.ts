import { renewHelpCallCallable } from '@domain/calls/callables'
import { CALL_HEARTBEAT_TIMEOUT_MS, RING_TIMEOUT_MS } from '@domain/calls/limits'
import { listPushRecipientIds } from '@functions/__tests__/support/jobs'
import { readDocument, server, serverClock } from '@functions/__tests__/support/members'

import { readCall, setUpActiveCall, setUpRingingCall } from './callSetup'

/** Starts the call in the past, because a sweep in the future would expire other tests' calls. */
async function setUpWithAge(setUpCall, ageMs) {
  serverClock.offsetMs = -ageMs
  const setup = await setUpCall()
  serverClock.offsetMs = 0
  return setup
}

function runTimeoutTask({ callId }) {
  return server.runFunction('timeOutHelpCall', { data: { callId } })
}

describe('timeOutHelpCall', () => {
  it('waits for the remaining time and then marks the call missed', async () => {
    const setup = await setUpWithAge(setUpRingingCall, RING_TIMEOUT_MS - 1000)

    await runTimeoutTask(setup)

    const call = await readCall(setup)
    expect(call).toMatchObject({ status: 'missed', endCause: 'timeout' })
    expect(Date.now()).toBeGreaterThanOrEqual(call.startedAt + RING_TIMEOUT_MS)
  })

  it('flags the job for a manager', async () => {
    const setup = await setUpWithAge(setUpRingingCall, RING_TIMEOUT_MS)

    await runTimeoutTask(setup)

    expect((await readDocument(`jobs/${setup.jobId}`)).attentionItems).toMatchObject([
      { reason: 'call_missed', userId: setup.operator.id, stepOrder: 2 }
    ])
  })

  it('notifies the experts once if it runs twice', async () => {
    const setup = await setUpWithAge(setUpRingingCall, RING_TIMEOUT_MS)

    await runTimeoutTask(setup)
    await runTimeoutTask(setup)

    expect(await listPushRecipientIds(setup.orgId, 'call_missed')).toEqual([setup.expert.id])
  })

  it('leaves an answered call active', async () => {
    const setup = await setUpWithAge(setUpActiveCall, RING_TIMEOUT_MS)

    await runTimeoutTask(setup)

    expect(await readCall(setup)).toMatchObject({ status: 'active' })
  })
})

describe('expireHelpCalls', () => {
  it('is a scheduled function', () => {
    expect(server.scheduledFunctionNames).toContain('expireHelpCalls')
  })

  it('ends a call without heartbeats', async () => {
    const setup = await setUpWithAge(setUpActiveCall, CALL_HEARTBEAT_TIMEOUT_MS)

    await server.runFunction('expireHelpCalls')

    expect(await readCall(setup)).toMatchObject({ status: 'ended', endCause: 'abandoned' })
  })

  it('keeps a call in which one participant sends heartbeats', async () => {
    const setup = await setUpWithAge(setUpActiveCall, CALL_HEARTBEAT_TIMEOUT_MS)
    await setup.expert.callFunction(renewHelpCallCallable, { callId: setup.callId })

    await server.runFunction('expireHelpCalls')

    expect(await readCall(setup)).toMatchObject({ status: 'active' })
  })

  it('marks a call missed whose timeout task was lost', async () => {
    const setup = await setUpWithAge(setUpRingingCall, RING_TIMEOUT_MS)

    await server.runFunction('expireHelpCalls')

    expect(await readCall(setup)).toMatchObject({ status: 'missed' })
  })
})
