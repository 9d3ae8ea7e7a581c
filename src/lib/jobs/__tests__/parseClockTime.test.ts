import { parseClockTime } from '@/lib/jobs/parseClockTime'

it.each([
  ['09:30', '09:30'],
  [' 9 ', '09:00'],
  ['930', '09:30'],
  ['1730', '17:30'],
  ['9.30', '09:30'],
  ['9h30', '09:30'],
  ['17:30 h', '17:30'],
  ['17:30:00', '17:30'],
  ['5 PM', '17:00'],
  ['12:15 a.m.', '00:15'],
  ['12pm', '12:00']
])('parses "%s" as %s', (text, expectedTime) => {
  expect(parseClockTime(text)).toBe(expectedTime)
})

it.each(['', '24:00', '9:60', '9.5', '13 pm', '0 am', '-9', 'noon'])('rejects "%s"', (text) => {
  expect(parseClockTime(text)).toBeNull()
})

it('ignores the direction marks of a pasted time', () => {
  expect(parseClockTime('\u200e5:30\u202fPM\u200e')).toBe('17:30')
})
