import { VIOLATION_KINDS } from '@dev/faultSimulation/findViolations'
import { runFaultSchedule, runFaultSchedules } from '@dev/faultSimulation/runFaultSchedule'

const SCHEDULE_COUNT = 240

let results

beforeAll(async () => {
  results = await runFaultSchedules(SCHEDULE_COUNT)
})

it.each(VIOLATION_KINDS)('finds no %s in any schedule', (kind) => {
  const failedSeeds = results
    .filter(({ violations }) => violations.some((violation) => violation.kind === kind))
    .map(({ seed }) => seed)

  expect(failedSeeds).toEqual([])
})

it('injects every kind of fault', () => {
  expect(new Set(results.flatMap(({ injectedFaults }) => injectedFaults))).toEqual(
    new Set(['lostRequest', 'lostResponse', 'duplicateRequest', 'failedWrite', 'restart'])
  )
})

it('applies every kind of work event and hand-off action', () => {
  expect(new Set(results.flatMap(({ appliedEventTypes }) => appliedEventTypes))).toEqual(
    new Set([
      'stepStarted',
      'evidenceAdded',
      'readingRecorded',
      'stepCompleted',
      'stepSkipped',
      'stepReopened',
      'jobPaused',
      'jobResumed',
      'problemReported',
      'jobSignedOff',
      'stepsReassigned',
      'jobCancelled',
      'handoffOffered',
      'handoffAccepted',
      'handoffDeclined',
      'handoffWithdrawn',
      'handoffExpired'
    ])
  )
})

it('produces conflicts between users', () => {
  expect([...new Set(results.flatMap(({ outcomes }) => outcomes))]).toEqual(
    expect.arrayContaining([
      'applied',
      'not_holder',
      'job_cancelled',
      'job_done',
      'steps_changed',
      'redundant',
      'offer_closed',
      'offer_overlaps'
    ])
  )
})

it('repeats a schedule from its seed', async () => {
  expect(await runFaultSchedule(results[0].seed)).toEqual(results[0])
})
