import { unparse } from 'papaparse'

export type CsvCell = string | number | null

interface CsvOptions {
  /** Spreadsheets expect semicolons between cells where this is a comma. */
  decimalSeparator: string | null
  /** Ends a cell that exceeds `MAX_CELL_LENGTH`. */
  truncationNotice: string
}

/** Excel moves any text after a cell's 32,767th character into a new row. */
export const MAX_CELL_LENGTH = 32_000

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF'

/** Papa Parse's default pattern misses multiline text, leading spaces and full-width signs. */
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/

function truncateCell(cell: CsvCell, notice: string): CsvCell {
  if (typeof cell !== 'string' || cell.length <= MAX_CELL_LENGTH) return cell
  return `${cell.slice(0, MAX_CELL_LENGTH)}… ${notice}`
}

/** Text that a spreadsheet would evaluate as a formula gets a leading apostrophe. */
export function serializeCsv(rows: CsvCell[][], options: CsvOptions): string {
  const cells = rows.map((row) => row.map((cell) => truncateCell(cell, options.truncationNotice)))
  const csv = unparse(cells, {
    delimiter: options.decimalSeparator === ',' ? ';' : ',',
    quotes: (cell) => typeof cell === 'string',
    escapeFormulae: FORMULA_PATTERN
  })
  return BYTE_ORDER_MARK + csv
}
