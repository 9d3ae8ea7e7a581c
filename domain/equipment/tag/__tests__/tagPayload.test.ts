import { createTagPayload, parseTagPayload } from '@domain/equipment/tag/tagPayload'

it('returns the equipment id of a tag', () => {
  expect(parseTagPayload(createTagPayload('pump-1'))).toBe('pump-1')
})

it('ignores surrounding whitespace', () => {
  expect(parseTagPayload(` ${createTagPayload('pump-1')}\n`)).toBe('pump-1')
})

it.each([
  ['a web address', 'https://example.com/equipment/pump-1'],
  ['a serial number', 'SN-004711'],
  ['a Wi-Fi code', 'WIFI:S:Plant;T:WPA;P:secret;;'],
  ['empty text', ''],
  ['an empty id', createTagPayload('')],
  ['an id with a path separator', createTagPayload('pump-1/steps')],
  ['an overlong id', createTagPayload('x'.repeat(129))]
])('returns null for %s', (_name, text) => {
  expect(parseTagPayload(text)).toBeNull()
})
