import { dismissAttention } from '../attention'
import { applyDecisionToJob, setJobDetails } from '../jobDocument'
import {
  CREATED_AT,
  createEvent,
  createJobRecordFixture,
  createManagerReopenEvent,
  createOpenJobRecord,
  createStepEvent,
  decideBatch,
  MINUTE_MS,
  OPERATOR_ID,
  RECEIVED_AT
} from './fixtures'

function applyBatch(events, fixtureOptions = {}) {
  const { job, state } = createJobRecordFixture(fixtureOptions)
  return applyDecisionToJob(job, decideBatch(state, events))
}

describe('the job document', () => {
  it.each([
    [[], null],
    [[600, 50_000], 600],
    [[900, 50_000, 600], 900]
  ])('derives typicalDurationSec from %j as %s', (recentDurationsSec, expectedDurationSec) => {
    expect(createOpenJobRecord({ recentDurationsSec }).job.typicalDurationSec).toBe(
      expectedDurationSec
    )
  })

  it('sorts a job without a due date last', () => {
    const { job } = createOpenJobRecord()

    const dueJob = setJobDetails(job, {
      priority: 'low',
      dueSiteTime: '2199-01-01T00:00',
      note: ''
    })

    expect(dueJob.dueSortAt).toBeLessThan(job.dueSortAt)
  })

  it('records the sign-off', () => {
    const doneAt = CREATED_AT + 5 * MINUTE_MS

    const job = applyBatch(
      [createStepEvent('stepCompleted', 1), createEvent('jobSignedOff', { occurredAt: doneAt })],
      { steps: 1 }
    )

    expect(job).toMatchObject({
      status: 'done',
      signedOffBy: OPERATOR_ID,
      doneAt,
      closedAt: doneAt,
      workingDurationSec: 300,
      nextStep: null
    })
  })
})

describe('attention', () => {
  const CANCELLED = { events: [createEvent('jobCancelled')] }
  const WITH_READING = { steps: [{ reading: { unit: 'bar', min: null, max: 2 } }] }

  it('is raised by a problem', () => {
    expect(applyBatch([createStepEvent('problemReported', 2)])).toMatchObject({
      problemCount: 1,
      attentionAt: RECEIVED_AT,
      attentionItems: [
        { reason: 'problem_reported', userId: OPERATOR_ID, stepOrder: 2, detail: 'Valve is stuck' }
      ]
    })
  })

  it('is raised by a reading out of limits, even if a later one is within them', () => {
    const readings = [2.5, 1].map((value) => createStepEvent('readingRecorded', 1, { value }))

    expect(applyBatch(readings, WITH_READING).attentionItems).toMatchObject([
      { reason: 'reading_out_of_limits', detail: '2.5 bar' }
    ])
  })

  it('is raised by work that was not applied', () => {
    expect(applyBatch([createStepEvent('stepCompleted', 1)], CANCELLED)).toMatchObject({
      notAppliedCount: 1,
      attentionItems: [{ reason: 'work_not_applied' }]
    })
  })

  it('is not raised by a rejected start', () => {
    expect(applyBatch([createStepEvent('stepStarted', 1)], CANCELLED).attentionItems).toEqual([])
  })

  it('is raised by work that follows an unseen reopening of a danger step', () => {
    const job = applyBatch([createStepEvent('stepCompleted', 2, { seenRevision: 2 })], {
      steps: [{ warning: 'danger' }, {}],
      events: [createStepEvent('stepCompleted', 1), createManagerReopenEvent(1)]
    })

    expect(job.attentionItems).toMatchObject([{ reason: 'work_out_of_order', stepOrder: 2 }])
  })

  it('keeps the latest item of a reason', () => {
    const problems = ['First', 'Second'].map((text) => createEvent('problemReported', { text }))

    expect(applyBatch(problems).attentionItems).toMatchObject([{ detail: 'Second' }])
  })

  it('is dismissed for one reason at a time', () => {
    const job = applyBatch([createEvent('problemReported'), createEvent('jobSignedOff')])

    expect(dismissAttention(job, 'problem_reported').attentionItems).toMatchObject([
      { reason: 'work_not_applied' }
    ])
  })
})
