import fc from 'fast-check'

import { formatSiteTime, parseSiteTime, siteTimeSchema } from '@domain/common/siteTime'

describe('formatSiteTime', () => {
  function rejectNextTimeZone() {
    const { DateTimeFormat } = Intl
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation((locale, options) => new DateTimeFormat(locale, options))
      .mockImplementationOnce(() => {
        throw new RangeError('Invalid timeZone')
      })
  }

  afterEach(() => jest.restoreAllMocks())

  it.each([
    ['America/Ciudad_Juarez', '2027-07-15T06:00'],
    ['America/Coyhaique', '2027-07-15T09:00'],
    ['Asia/Kolkata', '2027-07-15T17:30'],
    ['Asia/Qostanay', '2027-07-15T17:00'],
    ['Europe/Kyiv', '2027-07-15T15:00']
  ])('formats in %s on a device that lacks the zone', (timeZone, expectedTime) => {
    rejectNextTimeZone()

    expect(formatSiteTime(Date.parse('2027-07-15T12:00Z'), timeZone)).toBe(expectedTime)
  })
})

describe('parseSiteTime', () => {
  it.each([
    ['standard time', '2027-01-15T09:00', 'America/Los_Angeles', '2027-01-15T17:00Z'],
    [
      'the first day of summer time',
      '2027-03-14T09:00',
      'America/Los_Angeles',
      '2027-03-14T16:00Z'
    ],
    ['a skipped time', '2027-03-28T02:30', 'Europe/Berlin', '2027-03-28T01:30Z'],
    ['a repeated time', '2027-10-31T02:30', 'Europe/Berlin', '2027-10-31T00:30Z'],
    ['a fractional offset', '2027-01-15T09:00', 'Asia/Kathmandu', '2027-01-15T03:15Z']
  ])('converts %s', (_, siteTime, timeZone, expectedUtc) => {
    expect(parseSiteTime(siteTime, timeZone)).toBe(Date.parse(expectedUtc))
  })

  it('keeps every existing wall-clock time over a round trip', () => {
    const property = fc.property(
      fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) }),
      fc.constantFrom(
        'America/Los_Angeles',
        'Europe/Berlin',
        'Australia/Lord_Howe',
        'Pacific/Kiritimati'
      ),
      (timeMs, timeZone) => {
        const siteTime = formatSiteTime(timeMs, timeZone)

        expect(formatSiteTime(parseSiteTime(siteTime, timeZone), timeZone)).toBe(siteTime)
      }
    )

    fc.assert(property, { seed: 1 })
  })
})

describe('siteTimeSchema', () => {
  it.each([
    '2027-02-30T09:00',
    '2027-01-15T24:00',
    '2027-13-01T09:00',
    '2027-01-15',
    '2027-01-15T09:00Z'
  ])('rejects %s', (text) => {
    expect(siteTimeSchema.validate(text).error).toBeDefined()
  })
})
