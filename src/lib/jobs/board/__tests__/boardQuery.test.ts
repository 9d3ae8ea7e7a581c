import { describeOpenJobs } from '@/lib/jobs/board/boardQuery'

const SITE = { id: 'harbor', name: 'Harbor station', timeZone: 'America/Los_Angeles' }
const NOW_MS = Date.parse('2027-03-11T02:00Z')

it.each([
  ['overdue', '2027-03-11T02:00Z'],
  ['today', '2027-03-11T00:00-08:00'],
  ['week', '2027-03-17T00:00-07:00']
])("ends the period '%s' at %s for a site in Los Angeles", (duePeriod, expectedEnd) => {
  const { filters } = describeOpenJobs({ site: SITE, duePeriod }, NOW_MS)

  expect(filters).toContainEqual(['dueSortAt', '<', Date.parse(expectedEnd)])
})
