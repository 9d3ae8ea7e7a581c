import { createJobReport } from '@/lib/jobs/history/export/createJobReport'
import { createJobWork } from '@/lib/jobs/offline/jobWork'
import { CALLER, createActiveCall } from '@domain/calls/__tests__/fixtures'
import { leaveCall } from '@domain/calls/transitions'
import {
  CREATED_AT,
  createEvent,
  createJobRecordFixture,
  createPhotoEvidence,
  createStepEvent,
  MINUTE_MS
} from '@domain/jobs/__tests__/fixtures'
import { logEvent } from '@domain/jobs/jobLog'
import { createDraftFixture } from '@domain/procedures/__tests__/support/fixtures'

/** The site is in Los Angeles, where `CREATED_AT` is midnight on 4 January. */
function createReport(events, steps = [{}], calls = []) {
  const record = createJobRecordFixture({ steps })
  let { state } = record
  const log = events.map((event) => {
    const result = logEvent(state, event, event.occurredAt)
    state = result.state
    return result.entry
  })
  const version = { ...createDraftFixture({ steps }), version: 1, publishedAt: CREATED_AT }
  const work = createJobWork({ job: record.job, state, version, evidence: [] }, [])
  const author = { displayName: 'Mara', orgName: 'Clearwell' }
  return createJobReport({ work, log, calls, author, nowMs: CREATED_AT })
}

function getItems(report, sectionTitle) {
  return report.sections.find(({ title }) => title === sectionTitle).items
}

it('names the signer, with site time and its zone', () => {
  const report = createReport([createStepEvent('stepCompleted', 1), createEvent('jobSignedOff')])

  expect(report.outcome).toMatchObject({
    title: 'Signed off by Ana',
    message: '4 Jan 2027, 00:00 Los Angeles time'
  })
})

it('gives the reason for a cancellation', () => {
  const report = createReport([createEvent('jobCancelled', { reason: 'Pump replaced' })])

  expect(report.outcome).toMatchObject({
    title: 'Cancelled by Mara',
    message: expect.stringContaining('Pump replaced')
  })
})

it('states that a running job is not signed off', () => {
  expect(createReport([]).outcome.title).toBe('Not signed off yet')
})

it('adds the day to a step time after the day on which the job started', () => {
  const report = createReport([
    createStepEvent('stepStarted', 1, { occurredAt: CREATED_AT + 1430 * MINUTE_MS }),
    createStepEvent('stepCompleted', 1, { occurredAt: CREATED_AT + 1450 * MINUTE_MS })
  ])

  expect(getItems(report, 'Steps')[0].result).toBe('Ana · 23:50–5 Jan, 00:10 · 20 min')
})

it('flags a reading outside its limits', () => {
  const steps = [{ reading: { unit: 'bar', min: 0, max: 0.2 } }]

  const report = createReport([createStepEvent('readingRecorded', 1, { value: 0.5 })], steps)

  expect(getItems(report, 'Steps')[0].callouts).toEqual([
    { title: '0.5 bar', message: 'Out of limits: 0 to 0.2 bar', tone: 'caution' }
  ])
})

it('counts the exceptions for the first page', () => {
  const report = createReport([
    createStepEvent('stepCompleted', 1),
    createStepEvent('stepReopened', 1),
    createStepEvent('stepSkipped', 1)
  ])

  expect(report.badges.map(({ label }) => label)).toEqual(['1 skipped', '1 reopened'])
})

it('lists a rejected photo under "Not applied" and not under its step', () => {
  const evidence = createPhotoEvidence()

  const report = createReport([
    createEvent('jobCancelled'),
    createStepEvent('evidenceAdded', 1, { evidence })
  ])

  expect(getItems(report, 'Steps')[0].media).toEqual([])
  expect(getItems(report, 'Not applied')).toMatchObject([
    { details: ['Reason: This job has been cancelled.'], media: { mediaKey: evidence.fileKey } }
  ])
})

it('lists a help call with its expert and its duration', () => {
  const call = leaveCall(createActiveCall(), CALLER, CREATED_AT + 4 * MINUTE_MS)

  const [entry] = getItems(createReport([], [{}], [call]), 'Calls')

  expect(entry).toMatchObject({
    text: 'Ana called Eva',
    details: expect.arrayContaining(['4 min'])
  })
})
