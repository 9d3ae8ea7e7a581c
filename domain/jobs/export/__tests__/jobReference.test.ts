import { getJobReference } from '@domain/jobs/export/jobReference'

const JOB = {
  tagCode: 'P-101',
  createdAt: Date.parse('2027-01-09T01:03:07Z'),
  siteTimeZone: 'America/Los_Angeles'
}

it('joins the tag code and the site time of creation', () => {
  expect(getJobReference(JOB)).toBe('P101-20270108-170307')
})

it('keeps only the letters and digits of the tag code', () => {
  expect(getJobReference({ ...JOB, tagCode: '=Ñ 4/"b"' })).toBe('Ñ4b-20270108-170307')
})
