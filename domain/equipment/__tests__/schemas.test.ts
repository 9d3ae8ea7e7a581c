import { parseInput } from '@domain/common/schemas'
import { siteFormSchema, timeZoneSchema } from '@domain/equipment/schemas'

describe('timeZoneSchema', () => {
  it.each([
    [' europe/berlin ', 'Europe/Berlin'],
    ['Asia/Calcutta', 'Asia/Calcutta'],
    ['utc', 'UTC']
  ])('converts %j to %s', (input, expectedName) => {
    expect(parseInput(timeZoneSchema, input)).toBe(expectedName)
  })

  it.each(['', '+01:00', 'Berlin', 'Europe/Rotterdam'])('rejects %j', (input) => {
    expect(() => parseInput(timeZoneSchema, input)).toThrow('must be an IANA time zone name')
  })
})

describe('siteFormSchema', () => {
  const site = { name: 'Rotterdam', timeZone: 'Europe/Amsterdam', lat: null, lng: null }

  it('accepts a site without a location', () => {
    expect(parseInput(siteFormSchema, site)).toEqual(site)
  })

  it.each([
    [51.9, null],
    [null, 4.5],
    [90.1, 4.5],
    [51.9, -180.1]
  ])('rejects lat %s with lng %s', (lat, lng) => {
    expect(() => parseInput(siteFormSchema, { ...site, lat, lng })).toThrow(/"(lat|lng)"/)
  })
})
