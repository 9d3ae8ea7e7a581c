import { groupLines, isWrappedLine, type ListItem } from './groupLines'
import { type Line, parseLines } from './parseLines'

function removeMarker({ text, marker }: Line): string {
  return text.slice(marker?.length).trimStart()
}

/** Nested numbering stays, because the text may refer to it. Bullets become one common character. */
function formatBodyLine(line: Line): string {
  return line.marker?.ordinal === null ? `• ${removeMarker(line)}` : line.text
}

function formatItem({ firstLine, bodyLines }: ListItem): string {
  const bodyParts = bodyLines.map((line, index) => {
    const separator = isWrappedLine(bodyLines[index - 1] ?? firstLine, line) ? ' ' : '\n'
    return separator + formatBodyLine(line)
  })
  return removeMarker(firstLine) + bodyParts.join('')
}

/** Returns the text of each top-level item, without its marker and with wrapped lines joined. */
export function parseListItems(text: string): string[] {
  return groupLines(parseLines(text)).map(formatItem)
}
