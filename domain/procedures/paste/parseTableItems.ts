import Papa from 'papaparse'

import { joinNonEmptyLines } from '@domain/procedures/splitText'

import { findListMarkers } from './findListMarkers'
import { collapseSpaces } from './normalizePastedText'

type Row = string[]

/** Column headers in the order that their columns are read: number, title, then body. */
const HEADER_CELL_PATTERNS = [
  /^(?:step[ _]?)?(?:#|no\.?|nr\.?|n\.?[º°]|id|number|número):?$/i,
  /^(?:step|item|paso)s?:?$/i,
  /^(?:step[ _]?)?(?:title|name|task|action|operation|título|tarea|acción|operación)s?:?$/i,
  /^(?:step[ _]?)?(?:text|texto|description|descripción|instruction|instrucci(?:ón|one))s?:?$/i,
  /^(?:step[ _]?)?(?:body|detail|note|comment|remark|detalle|nota)s?:?$/i
]
const NUMBER_CELL_PATTERN = /^(?:step |paso |#)?(\d{1,4})(?:\.\d+)*[.):]?$/i
/** What Word puts before the tab of a list item: a bullet, or punctuated numbering. */
const LIST_MARKER_CELL_PATTERN =
  /^(?:[^\p{L}\d#]|o|\(?(?:\d+|[a-z]|[ivx]+)[.)]|\d+(?:\.\d+)+\.?)$/iu

/** Commas and semicolons are common in prose, so they delimit cells only under a header row. */
function detectDelimiter(text: string): string {
  const [firstLine = ''] = text.trimStart().split('\n', 1)
  const header = firstLine.replaceAll('"', '')
  return [',', ';'].find((delimiter) => isHeaderRow(header.split(delimiter))) ?? '\t'
}

function parseRows(text: string): Row[] {
  const config = { delimiter: detectDelimiter(text), newline: '\n' } as const
  const { data, errors } = Papa.parse<Row>(text, config)
  // Unbalanced quotes are the author's own, as in `"Open" position`; fast mode keeps them as text.
  const rows =
    errors.length === 0 ? data : Papa.parse<Row>(text, { ...config, fastMode: true }).data
  return rows.map((row) => row.map(collapseSpaces)).filter((row) => row.some(Boolean))
}

function removeEmptyLeadingColumns(rows: Row[]): Row[] {
  const columnCount = rows.reduce((count, row) => Math.min(count, row.findIndex(Boolean)), Infinity)
  return rows.map((row) => row.slice(columnCount))
}

/** Tabs also indent lines and follow Word's list markers; neither makes a table. */
function isTable(rows: Row[]): boolean {
  const unindentedRows = rows.filter(([firstCell]) => firstCell)
  const tableRows = unindentedRows.filter(
    ([firstCell = '', ...otherCells]) =>
      otherCells.length > (LIST_MARKER_CELL_PATTERN.test(firstCell) ? 1 : 0)
  )
  return tableRows.some(hasMultipleValues) && tableRows.length >= unindentedRows.length / 2
}

function hasMultipleValues(row: Row): boolean {
  return row.filter(Boolean).length > 1
}

/** Returns the index of the matching header pattern, or the pattern count for any other cell. */
function getColumnRank(cell: string): number {
  const index = HEADER_CELL_PATTERNS.findIndex((pattern) => pattern.test(cell.trim()))
  return index === -1 ? HEADER_CELL_PATTERNS.length : index
}

function isHeaderRow(row: Row): boolean {
  return row.filter((cell) => getColumnRank(cell) < HEADER_CELL_PATTERNS.length).length > 1
}

/** Removes the header row and sorts the columns by it. */
function applyHeaderRow(rows: Row[]): Row[] {
  const columns = (rows.find(isHeaderRow) ?? [])
    .map((cell, index) => ({ rank: getColumnRank(cell), index }))
    .sort((first, second) => first.rank - second.rank)
  return rows
    .filter((row) => !isHeaderRow(row))
    .map((row) => [...columns.map(({ index }) => row[index] ?? ''), ...row.slice(columns.length)])
}

/** Numbers that neither ascend nor restart at 1 are data, such as quantities. */
function hasNumberColumn(rows: Row[]): boolean {
  const numbers = rows
    .filter((row) => row[0] && hasMultipleValues(row))
    .map(([firstCell = '']) => Number(NUMBER_CELL_PATTERN.exec(firstCell)?.[1]))
  return (
    numbers.length > 0 &&
    numbers.every((number, index) => number === 1 || number >= (numbers[index - 1] ?? 0))
  )
}

function removeNumbering(rows: Row[]): Row[] {
  if (hasNumberColumn(rows)) {
    return rows.map((row) => (!row[0] || NUMBER_CELL_PATTERN.test(row[0]) ? row.slice(1) : row))
  }
  const markers = findListMarkers(rows.map(([firstCell = '']) => firstCell))
  return rows.map(([firstCell = '', ...otherCells], index) => {
    const title = firstCell.slice(markers[index]?.length).trimStart()
    return markers[index] && title === '' ? otherCells : [title, ...otherCells]
  })
}

/**
 * Returns the text of each row, one cell per line, or null if `text` is not a tab-separated table.
 * A row without a title, as under a merged cell, continues the previous row.
 */
export function parseTableItems(text: string): string[] | null {
  const rows = removeEmptyLeadingColumns(parseRows(text))
  if (!isTable(rows)) return null
  const items: Row[] = []
  for (const row of removeNumbering(applyHeaderRow(rows))) {
    const previousItem = items.at(-1)
    if (previousItem && !row[0]) previousItem.push(joinNonEmptyLines(row))
    else items.push(row)
  }
  return items.map(joinNonEmptyLines)
}
