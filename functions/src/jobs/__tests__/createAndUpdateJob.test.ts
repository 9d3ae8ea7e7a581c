import { createEvent, createStepEvent, MINUTE_MS } from '@domain/jobs/__tests__/fixtures'
import { createJobCallable, updateJobCallable } from '@domain/jobs/callables'
import { STEP_MAX_COUNT } from '@domain/procedures/limits'
import { describeCallableAccess } from '@functions/__tests__/support/describeCallableAccess'
import {
  addJob,
  createJobRequest,
  getResultCode,
  listPushRecipientIds,
  setUpAssignedJob,
  setUpOpenJob,
  setUpProcedure,
  storePublishedVersion,
  submitEvents
} from '@functions/__tests__/support/jobs'
import { readDocument, server, serverClock } from '@functions/__tests__/support/members'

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
