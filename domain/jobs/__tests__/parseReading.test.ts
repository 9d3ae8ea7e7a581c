import fc from 'fast-check'

import { parseReading, validateReading } from '../parseReading'

describe.each(['en-GB', 'es', 'de-DE'])('in locale %s', (locale) => {
  it.each([
    ['1,5', 1.5],
    ['-0.3', -0.3],
    [' 12 ', 12],
    ['−0,3', -0.3],
    ['+ 4', 4],
    ['.5', 0.5],
    ['5,', 5],
    ['-0', 0],
    ['007', 7],
    ['0,125', 0.125],
    ['0.125', 0.125],
    ['1234,567', 1234.567],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1\u202f234,5', 1234.5],
    ['1,234,567', 1234567],
    ['－１２．５', -12.5],
    ['١٢٫٥', 12.5],
    ['\u200e12\n', 12]
  ])('parses %j as %d', (text, expectedValue) => {
    expect(parseReading(text, locale)).toBe(expectedValue)
  })

  it.each([
    '',
    '1.2.3',
    '1,2,3',
    '1,23.4',
    '.',
    '-',
    '--1',
    '1-',
    '1 5',
    '1e3',
    '0x10',
    'Infinity',
    '12 bar',
    '10²',
    '½',
    '9'.repeat(20)
  ])('returns null for %j', (text) => {
    expect(parseReading(text, locale)).toBeNull()
  })

  it('parses every number that the locale formats with a fraction', () => {
    const format = new Intl.NumberFormat(locale, { minimumFractionDigits: 1 })
    const property = fc.property(fc.integer(), (thousandths) => {
      expect(parseReading(format.format(thousandths / 1000), locale)).toBe(thousandths / 1000)
    })

    fc.assert(property, { seed: 1 })
  })
})

describe('validateReading', () => {
  it.each([
    ['1.500', 'en', { value: 1.5 }],
    ['1,500', 'es', { value: 1.5 }],
    ['1,500', 'en', { error: 'reading_ambiguous' }],
    ['-1.500', 'es', { error: 'reading_ambiguous' }],
    [' ', 'en', { error: 'reading_empty' }],
    ['1.2.3', 'en', { error: 'reading_invalid' }]
  ])('reads %j in locale %s as %j', (text, locale, expectedResult) => {
    expect(validateReading(text, locale)).toEqual(expectedResult)
  })
})

it.each([
  ['0,4 bar', 'bar', { value: 0.4 }],
  ['-5°C\n', '°C', { value: -5 }],
  ['400 mbar', 'bar', { error: 'reading_invalid' }],
  ['4 mPa', 'MPa', { error: 'reading_invalid' }],
  ['21', '1', { value: 21 }]
])('reads %j for a step in %s as %j', (text, unit, expectedResult) => {
  expect(validateReading(text, 'en', unit)).toEqual(expectedResult)
})
