import { findListMarkers, type ListMarker } from './findListMarkers'
import { collapseSpaces } from './normalizePastedText'

/** A non-blank line of pasted text. */
export interface Line {
  /** Includes the marker. */
  text: string
  indent: number
  isHeading: boolean
  followsBlankLine: boolean
  marker: ListMarker | null
  /** Whether the next marker of the same style continues this line's list. */
  hasSuccessor: boolean
  /** Whether a numbered item occurs anywhere after this line. */
  precedesNumbering: boolean
}

const HEADING_PATTERN = /^#{1,6} +(?=\S)/
const TAB_SPACES = '    '

export function isSuccessor(marker: ListMarker, nextMarker: ListMarker): boolean {
  if (marker.style !== nextMarker.style) return false
  return marker.ordinal === null || nextMarker.ordinal === marker.ordinal + 1
}

export function parseLines(text: string): Line[] {
  const plainLines = text
    .split('\n')
    .map((rawLine, index, rawLines) => ({
      text: collapseSpaces(rawLine.replace(HEADING_PATTERN, '')),
      indent: rawLine.replaceAll('\t', TAB_SPACES).search(/\S/),
      isHeading: HEADING_PATTERN.test(rawLine),
      followsBlankLine: rawLines[index - 1]?.trim() === ''
    }))
    .filter((line) => line.text !== '')
  const markers = findListMarkers(plainLines.map((line) => line.text))

  const lines: Line[] = []
  const nextMarkersByStyle = new Map<string, ListMarker>()
  let precedesNumbering = false
  for (const [index, line] of [...plainLines.entries()].reverse()) {
    const marker = markers[index] ?? null
    const nextMarker = marker && nextMarkersByStyle.get(marker.style)
    const hasSuccessor = Boolean(nextMarker && isSuccessor(marker, nextMarker))
    lines.push({ ...line, marker, hasSuccessor, precedesNumbering })
    if (!marker) continue
    nextMarkersByStyle.set(marker.style, marker)
    precedesNumbering ||= marker.ordinal !== null
  }
  return lines.reverse()
}
