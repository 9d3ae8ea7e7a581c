import { formatDue } from '@/lib/jobs/formatDue'
import { parseSiteTime } from '@domain/common/siteTime'

const DEVICE_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone

function formatSiteDue(dueSiteTime, { siteTimeZone = DEVICE_TIME_ZONE, status = 'open' } = {}) {
  const dueAt = dueSiteTime && parseSiteTime(dueSiteTime, siteTimeZone)
  const nowMs = parseSiteTime('2027-06-07T22:00', siteTimeZone)
  return formatDue({ status, dueAt, dueSiteTime, siteTimeZone }, nowMs)
}

it.each([
  [null, 'No due date'],
  ['2027-06-07T21:20', 'Overdue by 40 min'],
  ['2027-06-07T22:00', 'Due now'],
  ['2027-06-07T23:30', 'Due today, 23:30'],
  ['2027-06-08T00:30', 'Due tomorrow, 00:30'],
  ['2027-06-11T09:00', 'Due Friday, 09:00'],
  ['2027-06-14T09:00', 'Due 14 Jun, 09:00'],
  ['2028-01-03T09:00', 'Due 3 Jan 2028, 09:00']
])('formats %s as "%s"', (dueSiteTime, expectedText) => {
  expect(formatSiteDue(dueSiteTime)).toBe(expectedText)
})

it("uses the site's day and names its zone when the device is in another zone", () => {
  const text = formatSiteDue('2027-06-07T23:30', { siteTimeZone: 'Pacific/Pago_Pago' })

  expect(text).toBe('Due today, 23:30 Pago Pago time')
})

it('does not call a done job overdue', () => {
  expect(formatSiteDue('2027-06-04T09:00', { status: 'done' })).toBe('Due 4 Jun, 09:00')
})
