import { PREREQUISITE_MAX_COUNT, PREREQUISITE_MAX_LENGTH } from '@domain/procedures/limits'
import { normalizePastedText } from '@domain/procedures/paste/normalizePastedText'

const BULLET_PATTERN = /^\s*[-*•–]\s+/

interface PrerequisiteList {
  items: string[]
  error: { type: 'lineTooLong' | 'tooManyItems'; limit: number; lineNumber?: number } | null
}

/** Reads one item from each line of `text`, without bullets, control characters and blank lines. */
export function parsePrerequisiteList(text: string): PrerequisiteList {
  const lines = normalizePastedText(text)
    .split('\n')
    .map((line) =>
      line
        .replace(/\p{Cc}/gu, ' ')
        .replace(BULLET_PATTERN, '')
        .trim()
    )
  const items = lines.filter((line) => line !== '')
  const lineNumber = lines.findIndex((line) => line.length > PREREQUISITE_MAX_LENGTH) + 1
  if (lineNumber > 0) {
    return { items, error: { type: 'lineTooLong', limit: PREREQUISITE_MAX_LENGTH, lineNumber } }
  }
  if (items.length > PREREQUISITE_MAX_COUNT) {
    return { items, error: { type: 'tooManyItems', limit: PREREQUISITE_MAX_COUNT } }
  }
  return { items, error: null }
}
