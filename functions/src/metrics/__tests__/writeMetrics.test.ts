import { randomUUID } from 'node:crypto'

import { startHelpCallCallable } from '@domain/calls/callables'
import { saveSiteCallable } from '@domain/equipment/callables'
import { createEvent, createStepEvent, MINUTE_MS } from '@domain/jobs/__tests__/fixtures'
import { cancelJobCallable } from '@domain/jobs/callables'
import {
  addJob,
  setUpAssignedJob,
  setUpProcedure,
  submitEvents
} from '@functions/__tests__/support/jobs'
import { createMember, server, serverClock } from '@functions/__tests__/support/members'
import { readAggregates } from '@functions/__tests__/support/metrics'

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

async function readDayTotals({ orgId }) {
  return (await readAggregates(orgId, 'dailyMetrics'))[`${orgId}:${SITE_DATE}`].days[0].totals
}

async function readStepTotals({ orgId, procedureId, siteId }) {
  return (await readAggregates(orgId, 'stepMetrics'))[`${procedureId}:${siteId}`].steps[0].totals
}

async function readSiteMetrics({ orgId, siteId }) {
  return (await readAggregates(orgId, 'siteMetrics'))[siteId]
}

describe('a completed step', () => {
  let setup

  beforeAll(async () => {
    setup = await setUpJob()
    await submitEvents(setup.operator, setup.jobId, createFourMinuteStepEvents())
  })

  it("counts for the organisation on the site's date", async () => {
    expect(await readDayTotals(setup)).toEqual(ONE_STEP_TOTALS)
  })

  it('counts for its site', async () => {
    const { orgId, siteId } = setup

    const documents = await readAggregates(orgId, 'dailyMetrics')

    expect(documents[`${orgId}:${SITE_DATE}:${siteId}`]).toMatchObject({
      siteId,
      days: [{ totals: ONE_STEP_TOTALS }]
    })
  })

  it('counts for the operator', async () => {
    const { orgId, operator } = setup

    const documents = await readAggregates(orgId, 'personMetrics')

    expect(documents[`${orgId}:${operator.id}:2026-06`]).toMatchObject({
      userName: 'Ana',
      periodKeys: ['2026-06', SITE_DATE],
      days: [{ totals: ONE_STEP_TOTALS }]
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

  expect(await readDayTotals(setup)).toEqual(ONE_STEP_TOTALS)
})

it('subtracts a reopened step from the day on which it was completed', async () => {
  const setup = await setUpJob()
  await submitEvents(setup.operator, setup.jobId, createFourMinuteStepEvents())
  setServerTime(Date.now())

  const reopenEvent = createStepEvent('stepReopened', 1, { occurredAt: Date.now() })
  await submitEvents(setup.manager, setup.jobId, [reopenEvent])

  expect(await readDayTotals(setup)).toEqual({})
})

it('counts every one of several concurrent sign-offs', async () => {
  const setup = await setUpJob()
  const assignment = { assigneeId: setup.operator.id }
  const jobs = await Promise.all([1, 2, 3].map(() => addJob(setup, assignment)))
  const events = [createStepEvent('stepCompleted', 1), createEvent('jobSignedOff')]

  await Promise.all(jobs.map(({ jobId }) => submitEvents(setup.operator, jobId, events)))

  expect(await readDayTotals(setup)).toMatchObject({ firstTimeRightJobCount: 3 })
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

  expect(await readDayTotals(setup)).toEqual({ passedAssignmentCount: 1 })
})

describe('siteMetrics', () => {
  async function saveSite({ orgId, siteId }, name) {
    const admin = await createMember({ orgId })
    const site = { siteId, name, timeZone: 'America/Los_Angeles', lat: null, lng: null }
    await admin.callFunction(saveSiteCallable, site)
  }

  it('lists a new site without jobs', async () => {
    const key = { orgId: randomUUID(), siteId: randomUUID() }

    await saveSite(key, 'South plant')

    expect(await readSiteMetrics(key)).toMatchObject({ name: 'South plant', activeJobCount: 0 })
  })

  it('keeps the count of a renamed site', async () => {
    const setup = await setUpJob()
    await readSiteMetrics(setup)

    await saveSite(setup, 'West plant')

    expect(await readSiteMetrics(setup)).toMatchObject({ name: 'West plant', activeJobCount: 1 })
  })

  it('drops a cancelled job', async () => {
    const setup = await setUpJob()
    const request = { jobId: setup.jobId, reason: 'No longer needed' }

    await setup.manager.callFunction(cancelJobCallable, request)

    expect((await readSiteMetrics(setup)).activeJobCount).toBe(0)
  })
})
