import { isReturnOnEmptyLine } from '@domain/procedures/editor/fieldInput'

describe('isReturnOnEmptyLine', () => {
  it.each([
    ['Return in an empty field', '', '\n', true],
    ['a second Return', 'Turn it.\n', 'Turn it.\n\n', true],
    ['the first Return after text', 'Turn it.', 'Turn it.\n', false],
    ['a blank line between paragraphs', 'One\nTwo', 'One\n\nTwo', false],
    ['pasted text that ends in blank lines', '', 'Turn it.\n\n', false]
  ])('classifies %s', (_, previousText, text, expectedResult) => {
    expect(isReturnOnEmptyLine(previousText, text)).toBe(expectedResult)
  })
})
