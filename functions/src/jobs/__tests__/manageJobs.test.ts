import { createEvent, createStepEvent, MINUTE_MS } from '@domain/jobs/__tests__/fixtures'
import {
  acceptJobCallable,
  assignJobCallable,
  cancelJobCallable,
  createJobCallable,
  dismissJobAttentionCallable,
  reassignStepsCallable,
  updateJobCallable
} from '@domain/jobs/callables'
import { STEP_MAX_COUNT } from '@domain/procedures/limits'
import { describeCallableAccess } from '@functions/__tests__/support/describeCallableAccess'
import {
  addJob,
  createJobRequest,
  getResultCode,
  listPushRecipientIds,
  readJobLog,
  setUpAssignedJob,
  setUpOpenJob,
  setUpProcedure,
  storePublishedVersion,
  submitEvents
} from '@functions/__tests__/support/jobs'
import {
  createMember,
  readDocument,
  server,
  serverClock
} from '@functions/__tests__/support/members'

const URGENT_DETAILS = { priority: 'urgent', dueSiteTime: null, note: 'Leaking' }

describe('createJob', () => {
  describeCallableAccess(createJobCallable, async () => {
    const setup = await setUpProcedure()
    return { caller: setup.manager, request: createJobRequest(setup) }
  })

  it('stores what the job card shows', async () => {
    const { jobId, siteId } = await setUpOpenJob({
      steps: [{ warning: 'danger' }, {}],
      priority: 'high'
    })

    expect(await readDocument(`jobs/${jobId}`)).toMatchObject({
      status: 'open',
      procedureTitle: 'Replace the seal',
      equipmentName: 'Feed pump',
      tagCode: 'P-101',
      siteId,
      siteName: 'North plant',
      stepCount: 2,
      dangerStepCount: 1,
      priorityRank: 1,
      searchPrefixes: expect.arrayContaining(['seal', 'p101'])
    })
  })

  it('stores the step runs of the longest procedure', async () => {
    const { jobId } = await setUpAssignedJob({ steps: STEP_MAX_COUNT })

    expect((await server.firestore.collection(`jobs/${jobId}/stepRuns`).get()).size).toBe(
      STEP_MAX_COUNT
    )
  })

  it.each([
    ['draft', 'jobs.procedure_not_published'],
    ['archived', 'jobs.procedure_archived']
  ])('rejects a procedure with status %s', async (status, expectedCode) => {
    const setup = await setUpProcedure()
    await server.firestore.doc(`procedures/${setup.procedureId}`).update({ status })

    expect(await getResultCode(addJob(setup))).toBe(expectedCode)
  })

  it('notifies each operator of an urgent job once, also after a retry', async () => {
    const setup = await setUpOpenJob(URGENT_DETAILS)

    await addJob(setup, { jobId: setup.jobId, ...URGENT_DETAILS })

    expect(await listPushRecipientIds(setup.orgId, 'job_urgent')).toEqual(
      [setup.operator.id, setup.teammate.id].sort()
    )
  })

  it('keeps a running job on its version after a republish', async () => {
    const setup = await setUpAssignedJob({ steps: 1 })
    await storePublishedVersion(setup, 2, [{ evidenceRequired: 'photo' }, {}])

    await submitEvents(setup.operator, setup.jobId, [
      createStepEvent('stepCompleted', 1),
      createEvent('jobSignedOff')
    ])

    expect(await readDocument(`jobs/${setup.jobId}`)).toMatchObject({
      status: 'done',
      procedureVersion: 1
    })
  })

  it('uses the latest published version', async () => {
    const setup = await setUpProcedure()
    await storePublishedVersion(setup, 2, 5)

    const { jobId } = await addJob(setup)

    expect(await readDocument(`jobs/${jobId}`)).toMatchObject({ procedureVersion: 2, stepCount: 5 })
  })

  it('takes typicalDurationSec from earlier done jobs', async () => {
    const setup = await setUpAssignedJob({ steps: 1 })
    const startedAt = Date.now()
    serverClock.offsetMs = 10 * MINUTE_MS
    await submitEvents(setup.operator, setup.jobId, [
      createStepEvent('stepCompleted', 1, { occurredAt: startedAt }),
      createEvent('jobSignedOff', { occurredAt: startedAt + 10 * MINUTE_MS })
    ])

    const { jobId } = await addJob(setup)

    expect((await readDocument(`jobs/${jobId}`)).typicalDurationSec).toBe(600)
  })
})

describe('updateJob', () => {
  describeCallableAccess(updateJobCallable, async () => {
    const { manager, jobId } = await setUpOpenJob()
    return { caller: manager, request: { jobId, ...URGENT_DETAILS } }
  })

  it('keeps a due date at the same site time over repeated edits', async () => {
    const { manager, jobId } = await setUpOpenJob({ dueSiteTime: '2027-03-20T09:00' })

    for (const note of ['First', 'Second', 'Third']) {
      const { priority, dueSiteTime } = await readDocument(`jobs/${jobId}`)
      await manager.callFunction(updateJobCallable, { jobId, priority, dueSiteTime, note })
    }

    expect(await readDocument(`jobs/${jobId}`)).toMatchObject({
      note: 'Third',
      dueSiteTime: '2027-03-20T09:00',
      dueAt: Date.parse('2027-03-20T09:00-07:00'),
      siteTimeZone: 'America/Los_Angeles'
    })
  })

  it('notifies the assignee once when the job becomes urgent', async () => {
    const { orgId, manager, operator, jobId } = await setUpAssignedJob()

    await manager.callFunction(updateJobCallable, { jobId, ...URGENT_DETAILS })
    await manager.callFunction(updateJobCallable, {
      jobId,
      ...URGENT_DETAILS,
      note: 'Still leaking'
    })

    expect(await listPushRecipientIds(orgId, 'job_urgent')).toEqual([operator.id])
  })
})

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
