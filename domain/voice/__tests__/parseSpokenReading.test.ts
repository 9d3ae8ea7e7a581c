import { parseSpokenReading } from '@domain/voice/parseSpokenReading'

it.each([
  ['0.1', 'en', 0.1],
  ['0.1 bar.', 'en', 0.1],
  ['-3', 'en', -3],
  ['Zero', 'en', 0],
  ['Zero point zero five bar', 'en', 0.05],
  ['point two five', 'en', 0.25],
  ['one point twenty five', 'en', 1.25],
  ['minus 4.5', 'en', -4.5],
  ['Twenty-one', 'en', 21],
  ['one hundred and five', 'en', 105],
  ['menos uno coma cinco', 'es', -1.5],
  ['1,5', 'es', 1.5]
])('parses "%s" in %s as %d', (transcript, language, expectedValue) => {
  expect(parseSpokenReading(transcript, 'bar', language)).toBe(expectedValue)
})

it.each([
  '',
  'bar',
  'about two',
  'one two',
  '1/2',
  '3-4',
  '1.2.3',
  '1,500',
  'two point',
  '5 psi',
  '5 millibar',
  '5 mbar'
])('returns null for "%s"', (transcript) => {
  expect(parseSpokenReading(transcript, 'bar', 'en')).toBeNull()
})
