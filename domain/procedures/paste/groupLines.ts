import type { ListMarker } from './findListMarkers'
import { isWrappedText } from './lineWrapping'
import { isSuccessor, type Line } from './parseLines'

/** The lines of one step. */
export interface ListItem {
  firstLine: Line
  bodyLines: Line[]
  /** The indent of the latest nested line of each marker style. */
  nestedIndents: Map<string, number>
}

/** A difference of one column is the alignment of " 9." with "10.", not nesting. */
const NESTING_MIN_INDENT = 2
const SECOND_LEVEL_BULLETS = ['o', '◦', '○', '§']

export function isWrappedLine(previousLine: Line, line: Line): boolean {
  if (line.marker || line.followsBlankLine || previousLine.isHeading) return false
  return isWrappedText(previousLine.text, line.text)
}

function isIndentedUnder(parentLine: Line, line: Line): boolean {
  return line.indent - parentLine.indent >= NESTING_MIN_INDENT
}

function isTextContinuation(item: ListItem, line: Line, nextLine: Line | undefined): boolean {
  const { firstLine, bodyLines } = item
  if (isIndentedUnder(firstLine, line)) return true
  if (firstLine.marker) {
    const isSectionTitle =
      nextLine?.marker?.ordinal === 1 && nextLine.marker.style === firstLine.marker.style
    return !(line.followsBlankLine && isSectionTitle)
  }
  if (firstLine.isHeading) return true
  // In a list typed without capitals, a lower-case start is no sign of wrapping.
  return !/^\p{Ll}/u.test(firstLine.text) && isWrappedLine(bodyLines.at(-1) ?? firstLine, line)
}

/** Bullets under plain text are steps, unless they detail that text or precede the numbered steps. */
function isNestedUnderText(parentLine: Line, line: Line, marker: ListMarker): boolean {
  if (marker.ordinal !== null) return false
  if (parentLine.isHeading || parentLine.text.endsWith(':')) return line.precedesNumbering
  return isIndentedUnder(parentLine, line) && !line.followsBlankLine
}

function isNestedItem(
  item: ListItem,
  line: Line,
  marker: ListMarker,
  nestedStyles: Set<string>
): boolean {
  const { firstLine } = item
  if (item.nestedIndents.get(marker.style) === line.indent) return true
  if (!firstLine.marker) return isNestedUnderText(firstLine, line, marker)
  if (firstLine.isHeading) return true
  // A selection often omits the first line's indent, so the next number outranks indentation.
  if (marker.ordinal !== null && isSuccessor(firstLine.marker, marker)) return false
  if (isIndentedUnder(firstLine, line)) return true
  if (marker.style === firstLine.marker.style || isIndentedUnder(line, firstLine)) return false
  // Word and PDF readers drop indentation, which leaves only the change of style.
  return (
    firstLine.hasSuccessor ||
    firstLine.text.endsWith(':') ||
    nestedStyles.has(marker.style) ||
    (marker.ordinal === 1 && line.hasSuccessor && firstLine.marker.ordinal !== null)
  )
}

/** Groups each top-level line with the nested items and the text that belong to it. */
export function groupLines(lines: Line[]): ListItem[] {
  const items: ListItem[] = []
  const nestedStyles = new Set(SECOND_LEVEL_BULLETS)

  function isPartOfItem(item: ListItem, line: Line, index: number): boolean {
    if (line.isHeading) return false
    return line.marker
      ? isNestedItem(item, line, line.marker, nestedStyles)
      : isTextContinuation(item, line, lines[index + 1])
  }

  for (const [index, line] of lines.entries()) {
    const item = items.at(-1)
    if (!item || !isPartOfItem(item, line, index)) {
      items.push({ firstLine: line, bodyLines: [], nestedIndents: new Map() })
      continue
    }
    item.bodyLines.push(line)
    if (!line.marker) continue
    item.nestedIndents.set(line.marker.style, line.indent)
    nestedStyles.add(line.marker.style)
  }
  return items
}
