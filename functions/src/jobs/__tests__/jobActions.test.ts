import { createEvent } from '@domain/jobs/__tests__/fixtures'
import {
  acceptJobCallable,
  assignJobCallable,
  cancelJobCallable,
  dismissJobAttentionCallable,
  reassignStepsCallable
} from '@domain/jobs/callables'
import { describeCallableAccess } from '@functions/__tests__/support/describeCallableAccess'
import {
  getResultCode,
  listPushRecipientIds,
  readJobLog,
  setUpAssignedJob,
  setUpOpenJob,
  submitEvents
} from '@functions/__tests__/support/jobs'
import { createMember, readDocument } from '@functions/__tests__/support/members'

describe('acceptJob', () => {
  describeCallableAccess(acceptJobCallable, async () => {
    const { operator, jobId } = await setUpOpenJob()
    return { caller: operator, request: { jobId } }
  })

  it("answers the winner's retry without a second log entry", async () => {
    const { operator, jobId } = await setUpOpenJob()

    await operator.callFunction(acceptJobCallable, { jobId })
    await operator.callFunction(acceptJobCallable, { jobId })

    expect(await readJobLog(jobId)).toMatchObject([
      { actorId: operator.id, event: { type: 'jobAccepted' } }
    ])
  })

  it('has one winner among ten simultaneous operators', async () => {
    const { orgId, jobId } = await setUpOpenJob()
    const operators = await Promise.all(Array.from({ length: 10 }, () => createMember({ orgId })))

    const codes = await Promise.all(
      operators.map((operator) =>
        getResultCode(operator.callFunction(acceptJobCallable, { jobId }))
      )
    )

    expect([...codes].sort()).toEqual([...Array(9).fill('jobs.already_taken'), 'ok'])
    expect(await readDocument(`jobs/${jobId}`)).toMatchObject({
      status: 'accepted',
      assigneeIds: [operators[codes.indexOf('ok')].id]
    })
  })
})

describe('assignJob', () => {
  describeCallableAccess(assignJobCallable, async () => {
    const { manager, operator, jobId } = await setUpOpenJob()
    return { caller: manager, request: { jobId, assigneeId: operator.id } }
  })

  it("records the assignee's name", async () => {
    const { manager, operator, jobId } = await setUpOpenJob()

    await manager.callFunction(assignJobCallable, { jobId, assigneeId: operator.id })

    expect(await readDocument(`jobs/${jobId}`)).toMatchObject({
      assigneeIds: [operator.id],
      participantNames: { [operator.id]: 'Ana' }
    })
  })

  it('notifies the assignee once, also after a retry', async () => {
    const { orgId, manager, operator, jobId } = await setUpAssignedJob()

    await manager.callFunction(assignJobCallable, { jobId, assigneeId: operator.id })

    expect(await listPushRecipientIds(orgId, 'job_assigned')).toEqual([operator.id])
  })

  it.each([
    [{ roles: ['trainee'] }, 'jobs.holder_not_eligible'],
    [{ active: false }, 'jobs.holder_not_eligible'],
    [{ orgId: 'other-organisation' }, 'common.not_found']
  ])('rejects an assignee with %j', async (fields, expectedCode) => {
    const { orgId, manager, jobId } = await setUpOpenJob()
    const assignee = await createMember({ orgId, ...fields })

    const response = manager.callFunction(assignJobCallable, { jobId, assigneeId: assignee.id })

    expect(await getResultCode(response)).toBe(expectedCode)
  })
})

describe('reassignSteps', () => {
  const createRequest = ({ jobId, teammate }) => ({
    jobId,
    assigneeId: teammate.id,
    stepIds: ['step-2']
  })

  describeCallableAccess(reassignStepsCallable, async () => {
    const setup = await setUpAssignedJob()
    return { caller: setup.manager, request: createRequest(setup) }
  })

  it('changes the holder of the step run', async () => {
    const setup = await setUpAssignedJob()

    await setup.manager.callFunction(reassignStepsCallable, createRequest(setup))

    expect((await readDocument(`jobs/${setup.jobId}/stepRuns/step-2`)).holderId).toBe(
      setup.teammate.id
    )
  })

  it('notifies the new and the previous holder', async () => {
    const setup = await setUpAssignedJob()

    await setup.manager.callFunction(reassignStepsCallable, createRequest(setup))

    expect(await listPushRecipientIds(setup.orgId, 'steps_assigned')).toEqual([setup.teammate.id])
    expect(await listPushRecipientIds(setup.orgId, 'steps_removed')).toEqual([setup.operator.id])
  })
})

describe('cancelJob', () => {
  const reason = 'Pump replaced'

  describeCallableAccess(cancelJobCallable, async () => {
    const { manager, jobId } = await setUpOpenJob()
    return { caller: manager, request: { jobId, reason } }
  })

  it('records the manager and the reason', async () => {
    const { manager, jobId } = await setUpAssignedJob()

    await manager.callFunction(cancelJobCallable, { jobId, reason })

    expect(await readDocument(`jobs/${jobId}`)).toMatchObject({
      status: 'cancelled',
      cancelledBy: manager.id,
      cancelReason: reason,
      closedAt: expect.any(Number)
    })
  })

  it('notifies the assignee once, also after a retry', async () => {
    const { orgId, manager, operator, jobId } = await setUpAssignedJob()

    await manager.callFunction(cancelJobCallable, { jobId, reason })
    await manager.callFunction(cancelJobCallable, { jobId, reason })

    expect(await listPushRecipientIds(orgId, 'job_cancelled')).toEqual([operator.id])
  })
})

describe('dismissJobAttention', () => {
  describeCallableAccess(dismissJobAttentionCallable, async () => {
    const { manager, jobId } = await setUpOpenJob()
    return { caller: manager, request: { jobId, reason: 'problem_reported' } }
  })

  it('clears the item and keeps the count', async () => {
    const { manager, operator, jobId } = await setUpAssignedJob()
    await submitEvents(operator, jobId, [createEvent('problemReported')])

    await manager.callFunction(dismissJobAttentionCallable, { jobId, reason: 'problem_reported' })

    expect(await readDocument(`jobs/${jobId}`)).toMatchObject({
      attentionItems: [],
      attentionAt: null,
      problemCount: 1
    })
  })
})
