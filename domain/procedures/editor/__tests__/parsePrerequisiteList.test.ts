import { parsePrerequisiteList } from '@domain/procedures/editor/parsePrerequisiteList'

it('reads a pasted list like a typed one', () => {
  const list = parsePrerequisiteList('• Grease gun\r\n\r\n-\t19 mm socket\u0000 \r\n')

  expect(list).toEqual({ items: ['Grease gun', '19 mm socket'], error: null })
})

it('names the first overlong line', () => {
  const { error } = parsePrerequisiteList(`Gloves\n${'x'.repeat(81)}`)

  expect(error).toEqual({ type: 'lineTooLong', limit: 80, lineNumber: 2 })
})

it('rejects more than 30 items', () => {
  const { error } = parsePrerequisiteList('Bolt\n'.repeat(31))

  expect(error).toEqual({ type: 'tooManyItems', limit: 30 })
})
