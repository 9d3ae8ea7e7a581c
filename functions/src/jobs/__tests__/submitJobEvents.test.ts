import {
  createEvent,
  createPhotoEvidence,
  createStepEvent,
  MINUTE_MS
} from '@domain/jobs/__tests__/fixtures'
import {
  cancelJobCallable,
  MAX_EVENTS_PER_REQUEST,
  submitJobEventsCallable
} from '@domain/jobs/callables'
import { describeCallableAccess } from '@functions/__tests__/support/describeCallableAccess'
import {
  getResultCode,
  listPushRecipientIds,
  readEvidence,
  readJobLog,
  setUpAssignedJob,
  submitEvents
} from '@functions/__tests__/support/jobs'
import { readDocument, serverClock } from '@functions/__tests__/support/members'

const listStatuses = ({ outcomes }) => outcomes.map((outcome) => outcome.status)

function createPhotoStepEvents(member) {
  return [
    createStepEvent('evidenceAdded', 1, { evidence: createPhotoEvidence(member) }),
    createStepEvent('stepCompleted', 1)
  ]
}

describeCallableAccess(submitJobEventsCallable, async () => {
  const { operator, jobId } = await setUpAssignedJob()
  return { caller: operator, request: { jobId, events: [createStepEvent('stepStarted', 1)] } }
})

describe('a step completed with a photo', () => {
  let operator, jobId, events, response

  beforeAll(async () => {
    const setup = await setUpAssignedJob({ steps: [{ evidenceRequired: 'photo' }, {}] })
    operator = setup.operator
    jobId = setup.jobId
    events = createPhotoStepEvents(operator)
    response = await submitEvents(operator, jobId, events)
  })

  it('writes the step run', async () => {
    expect(await readDocument(`jobs/${jobId}/stepRuns/step-1`)).toMatchObject({
      status: 'done',
      doneBy: operator.id
    })
  })

  it('writes the evidence', async () => {
    expect(await readEvidence(jobId)).toMatchObject([
      { ...events[0].evidence, stepRunId: 'step-1', byUserId: operator.id, rejectionReason: null }
    ])
  })

  it('updates the job', async () => {
    expect(await readDocument(`jobs/${jobId}`)).toMatchObject({
      status: 'in_progress',
      finishedStepCount: 1,
      nextStep: { order: 2 }
    })
  })

  it('returns the stored state', async () => {
    expect(response.state).toEqual(await readDocument(`jobs/${jobId}/state/current`))
  })

  it('counts once when the response is lost and the user taps again', async () => {
    const retry = await submitEvents(operator, jobId, [
      ...events,
      createStepEvent('stepCompleted', 1)
    ])

    expect(listStatuses(retry)).toEqual(['applied', 'applied', 'redundant'])
    expect(await readEvidence(jobId)).toHaveLength(1)
    expect(await readDocument(`jobs/${jobId}`)).toMatchObject({
      revision: response.revision,
      evidenceCount: 1,
      notAppliedCount: 0
    })
  })
})

describe('work that arrives after a cancellation', () => {
  let setup

  beforeAll(async () => {
    setup = await setUpAssignedJob()
    const { manager, operator, jobId } = setup
    await manager.callFunction(cancelJobCallable, { jobId, reason: 'Pump replaced' })
    await submitEvents(operator, jobId, createPhotoStepEvents(operator))
  })

  it('leaves the step run pending', async () => {
    expect((await readDocument(`jobs/${setup.jobId}/stepRuns/step-1`)).status).toBe('pending')
  })

  it('keeps its evidence with the reason', async () => {
    expect(await readEvidence(setup.jobId)).toMatchObject([
      { kind: 'photo', rejectionReason: 'job_cancelled' }
    ])
  })

  it('notifies the operator and the managers once', async () => {
    expect(await listPushRecipientIds(setup.orgId, 'work_not_applied')).toEqual(
      [setup.manager.id, setup.operator.id].sort()
    )
  })
})

describe('submitJobEvents', () => {
  it('applies a batch once when its retry overlaps it', async () => {
    const { operator, jobId } = await setUpAssignedJob()
    const events = createPhotoStepEvents(operator)

    await Promise.all([
      submitEvents(operator, jobId, events),
      submitEvents(operator, jobId, events)
    ])

    expect((await readDocument(`jobs/${jobId}`)).evidenceCount).toBe(1)
  })

  it('logs a malformed event and applies the next one', async () => {
    const { operator, jobId } = await setUpAssignedJob()

    await submitEvents(operator, jobId, [{ id: [[1]] }, createStepEvent('stepCompleted', 1)])

    expect((await readJobLog(jobId)).slice(1)).toMatchObject([
      { rejectionReason: 'invalid_event', malformedJson: '{"id":[[1]]}' },
      { status: 'applied' }
    ])
  })

  it('keeps the order and stores no negative duration when the clock jumps back', async () => {
    const { operator, jobId } = await setUpAssignedJob()
    serverClock.offsetMs = 180 * MINUTE_MS
    const startedAt = Date.now() + 150 * MINUTE_MS

    await submitEvents(operator, jobId, [
      createStepEvent('stepStarted', 1, { occurredAt: startedAt }),
      createStepEvent('stepCompleted', 1, { occurredAt: startedAt - 120 * MINUTE_MS })
    ])

    expect(await readDocument(`jobs/${jobId}/stepRuns/step-1`)).toMatchObject({
      startedAt,
      doneAt: startedAt
    })
    expect((await readJobLog(jobId)).map(({ event }) => event.type)).toEqual([
      'jobAssigned',
      'stepStarted',
      'stepCompleted'
    ])
  })

  it('lets a manager reopen a step', async () => {
    const { manager, operator, jobId } = await setUpAssignedJob()
    await submitEvents(operator, jobId, [createStepEvent('stepCompleted', 1)])

    await submitEvents(manager, jobId, [createStepEvent('stepReopened', 1)])

    expect(await readDocument(`jobs/${jobId}`)).toMatchObject({
      status: 'in_progress',
      finishedStepCount: 0
    })
  })

  it('notifies the managers of a problem', async () => {
    const { orgId, manager, operator, jobId } = await setUpAssignedJob()

    await submitEvents(operator, jobId, [createEvent('problemReported')])

    expect(await listPushRecipientIds(orgId, 'problem_reported')).toEqual([manager.id])
  })

  it.each([
    [MAX_EVENTS_PER_REQUEST, 'ok'],
    [MAX_EVENTS_PER_REQUEST + 1, 'common.invalid_request']
  ])('answers %d events with %s', async (length, expectedCode) => {
    const { operator, jobId } = await setUpAssignedJob({ steps: length })
    const events = Array.from({ length }, (_, index) => createStepEvent('evidenceAdded', index + 1))

    expect(await getResultCode(submitEvents(operator, jobId, events))).toBe(expectedCode)
  })
})
