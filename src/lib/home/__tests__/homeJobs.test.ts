import { countDueJobs, selectCurrentJob } from '@/lib/home/homeJobs'
import { parseSiteTime } from '@domain/common/siteTime'
import {
  createHandoffEvents,
  createJobRecordFixture,
  createStepEvent,
  OPERATOR_ID
} from '@domain/jobs/__tests__/fixtures'

describe('selectCurrentJob', () => {
  const firstStepEvents = [createStepEvent('stepStarted', 1), createStepEvent('stepCompleted', 1)]

  it('prefers a started job to a more urgent one that is only accepted', () => {
    const startedJob = createJobRecordFixture({ steps: 3, events: firstStepEvents })

    expect(selectCurrentJob([createJobRecordFixture(), startedJob], OPERATOR_ID)).toBe(startedJob)
  })

  it('returns a job that only needs its sign-off', () => {
    const finishedJob = createJobRecordFixture({ steps: 1, events: firstStepEvents })

    expect(selectCurrentJob([finishedJob], OPERATOR_ID)).toBe(finishedJob)
  })

  it('omits a job whose pending steps are all handed off', () => {
    const events = [...firstStepEvents, ...createHandoffEvents()]

    expect(
      selectCurrentJob([createJobRecordFixture({ steps: 3, events })], OPERATOR_ID)
    ).toBeUndefined()
  })
})

describe('countDueJobs', () => {
  const siteTimeZone = 'America/Los_Angeles'
  const nowMs = parseSiteTime('2027-01-04T20:00', siteTimeZone)

  it.each([
    ['2027-01-04T19:00', { overdueCount: 1, dueTodayCount: 0 }],
    ['2027-01-04T23:00', { overdueCount: 0, dueTodayCount: 1 }],
    ['2027-01-05T01:00', { overdueCount: 0, dueTodayCount: 0 }]
  ])('at 20:00 site time counts a job due at %s as %j', (dueSiteTime, expectedCounts) => {
    const dueAt = parseSiteTime(dueSiteTime, siteTimeZone)
    const job = { status: 'accepted', siteTimeZone, dueSiteTime, dueAt }

    expect(countDueJobs([job], nowMs)).toEqual(expectedCounts)
  })
})
