import { parse } from 'papaparse'

import { MAX_CELL_LENGTH, serializeCsv } from '@domain/jobs/export/serializeCsv'

const OPTIONS = { decimalSeparator: '.', truncationNotice: '(truncated)' }

function roundTripCell(cell) {
  return parse(serializeCsv([[cell]], OPTIONS), { delimiter: ',' }).data[0][0]
}

it('keeps accents, quotes, commas and line breaks', () => {
  const text = 'Válvula "B", cerrada\nRevisión mañana'

  expect(roundTripCell(text)).toBe(text)
})

it.each(['=1+1', '+1', '-1', '@A1', '\t1', '\r1', ' =1+1', '＝1+1', '=Válvula "B"\nmañana'])(
  'marks %j as text',
  (text) => {
    expect(roundTripCell(text)).toBe(`'${text}`)
  }
)

it('writes a byte order mark, bare numbers and empty cells', () => {
  expect(serializeCsv([['a', -1, null]], OPTIONS)).toBe('\uFEFF"a",-1,')
})

it('separates cells with semicolons where the decimal separator is a comma', () => {
  expect(serializeCsv([['a', 1]], { ...OPTIONS, decimalSeparator: ',' })).toBe('\uFEFF"a";1')
})

it('ends a cell that exceeds MAX_CELL_LENGTH with the notice', () => {
  const expectedCell = `${'a'.repeat(MAX_CELL_LENGTH)}… (truncated)`

  expect(roundTripCell('a'.repeat(40_000))).toBe(expectedCell)
})
