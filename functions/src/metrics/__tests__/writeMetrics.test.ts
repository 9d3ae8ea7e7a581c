import { randomUUID } from 'node:crypto'

import { startHelpCallCallable } from '@domain/calls/callables'
import { createEvent, createStepEvent, MINUTE_MS } from '@domain/jobs/__tests__/fixtures'
import { cancelJobCallable, dismissJobAttentionCallable } from '@domain/jobs/callables'
import {
  addJob,
  setUpAssignedJob,
  setUpProcedure,
  submitEvents
} from '@functions/__tests__/support/jobs'
import { readDocument, server, serverClock } from '@functions/__tests__/support/members'

import { writeTrainingMetrics } from '../writeMetrics'

/** 19:00 on `SITE_DATE` at the Los Angeles site. */
const START_MS = Date.UTC(2026, 5, 11, 2)
const SITE_DATE = '2026-06-10'
const ONE_STEP_TOTALS = { finishedStepCount: 1, stepDurationMs: 4 * MINUTE_MS }

function setServerTime(timeMs) {
  serverClock.offsetMs = timeMs - Date.now()
}

async function setUpJob(fields = {}) {
  setServerTime(START_MS - 10 * MINUTE_MS)
  const setup = await setUpAssignedJob({ steps: [{}], ...fields })
  setServerTime(START_MS + 10 * MINUTE_MS)
  return setup
}

function createFourMinuteStepEvents() {
  return [
    createStepEvent('stepStarted', 1, { occurredAt: START_MS }),
    createStepEvent('stepCompleted', 1, { occurredAt: START_MS + 4 * MINUTE_MS })
  ]
}

async function readOperatorTotals({ orgId, siteId, operator }) {
  const { totals } = await readDocument(`dailyMetrics/${orgId}:${SITE_DATE}`)
  return totals[siteId][operator.id]
}

async function readStepTotals({ procedureId, siteId }) {
  return (await readDocument(`stepMetrics/${procedureId}:${siteId}`)).steps['step-1'].totals
}

describe('a completed step', () => {
  let setup

  beforeAll(async () => {
    setup = await setUpJob()
    await submitEvents(setup.operator, setup.jobId, createFourMinuteStepEvents())
  })

  it("counts for the organisation on the site's date", async () => {
    expect(await readOperatorTotals(setup)).toEqual(ONE_STEP_TOTALS)
  })

  it('counts for its site', async () => {
    const { orgId, siteId, operator } = setup

    expect(await readDocument(`dailyMetrics/${orgId}:${SITE_DATE}:${siteId}`)).toMatchObject({
      siteId,
      totals: { [siteId]: { [operator.id]: ONE_STEP_TOTALS } },
      userNames: { [operator.id]: 'Ana' }
    })
  })

  it("counts for the procedure's step", async () => {
    expect(await readStepTotals(setup)).toEqual(ONE_STEP_TOTALS)
  })
})

it('counts a step once when the response is lost and the user taps again', async () => {
  const setup = await setUpJob()
  const events = createFourMinuteStepEvents()
  await submitEvents(setup.operator, setup.jobId, events)

  await submitEvents(setup.operator, setup.jobId, [...events, createStepEvent('stepCompleted', 1)])

  expect(await readOperatorTotals(setup)).toEqual(ONE_STEP_TOTALS)
})

it('subtracts a reopened step from the day on which it was completed', async () => {
  const setup = await setUpJob()
  await submitEvents(setup.operator, setup.jobId, createFourMinuteStepEvents())
  setServerTime(Date.now())

  const reopenEvent = createStepEvent('stepReopened', 1, { occurredAt: Date.now() })
  await submitEvents(setup.manager, setup.jobId, [reopenEvent])

  expect(await readOperatorTotals(setup)).toEqual({ finishedStepCount: 0, stepDurationMs: 0 })
})

it('counts every one of several concurrent sign-offs', async () => {
  const setup = await setUpJob()
  const assignment = { assigneeId: setup.operator.id }
  const jobs = await Promise.all([1, 2, 3].map(() => addJob(setup, assignment)))
  const events = [createStepEvent('stepCompleted', 1), createEvent('jobSignedOff')]

  await Promise.all(jobs.map(({ jobId }) => submitEvents(setup.operator, jobId, events)))

  expect(await readOperatorTotals(setup)).toMatchObject({ firstTimeRightJobCount: 3 })
})

it('counts a repeated request for a help call once', async () => {
  const setup = await setUpJob()
  const request = { callId: randomUUID(), jobId: setup.jobId, stepOrder: 1 }
  await setup.operator.callFunction(startHelpCallCallable, request)

  await setup.operator.callFunction(startHelpCallCallable, request)

  expect(await readStepTotals(setup)).toEqual({ helpCallCount: 1 })
})

it('moves a passed assignment from pending to passed', async () => {
  const setup = await setUpProcedure()
  const { firestore } = server
  const assignment = {
    siteId: setup.siteId,
    siteTimeZone: 'America/Los_Angeles',
    userId: setup.operator.id,
    userName: 'Ana',
    assignedAt: START_MS,
    isPassed: false
  }
  const commitChange = (change) =>
    firestore.runTransaction(async (transaction) =>
      writeTrainingMetrics({ firestore, transaction }, setup.orgId, change)
    )
  await commitChange({ before: [], after: [assignment] })

  await commitChange({ before: [assignment], after: [{ ...assignment, isPassed: true }] })

  expect(await readOperatorTotals(setup)).toEqual({
    passedAssignmentCount: 1,
    pendingAssignmentCount: 0
  })
})

describe('siteMetrics', () => {
  const dueSiteTime = `${SITE_DATE}T19:00`

  it('holds the count and the due time of an active job', async () => {
    const { siteId, jobId } = await setUpJob({ dueSiteTime })

    expect(await readDocument(`siteMetrics/${siteId}`)).toMatchObject({
      activeJobCount: 1,
      dueTimes: { [jobId]: START_MS }
    })
  })

  it('drops a cancelled job', async () => {
    const { siteId, jobId, manager } = await setUpJob({ dueSiteTime })

    await manager.callFunction(cancelJobCallable, { jobId, reason: 'No longer needed' })

    const { activeJobCount, dueTimes } = await readDocument(`siteMetrics/${siteId}`)
    expect({ activeJobCount, dueTimes }).toEqual({ activeJobCount: 0, dueTimes: {} })
  })

  it('counts a job as flagged until its problem is dismissed', async () => {
    const { siteId, jobId, manager, operator } = await setUpJob()
    await submitEvents(operator, jobId, [createEvent('problemReported')])
    const metricsBefore = await readDocument(`siteMetrics/${siteId}`)

    await manager.callFunction(dismissJobAttentionCallable, { jobId, reason: 'problem_reported' })

    const metricsAfter = await readDocument(`siteMetrics/${siteId}`)
    expect([metricsBefore.flaggedJobCount, metricsAfter.flaggedJobCount]).toEqual([1, 0])
  })
})
