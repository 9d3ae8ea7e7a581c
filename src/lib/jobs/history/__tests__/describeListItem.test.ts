import { findDayStarts } from '@/lib/jobs/history/describeListItem'

it('starts a new day at midnight in the given time zone', () => {
  const jobs = ['09:00', '08:00', '07:59'].map((time) => ({
    id: time,
    closedAt: Date.parse(`2027-01-05T${time}Z`)
  }))

  expect([...findDayStarts(jobs, 'America/Los_Angeles')]).toEqual([
    ['09:00', '2027-01-05'],
    ['07:59', '2027-01-04']
  ])
})
