import { STEP_TITLE_MAX_LENGTH } from './limits'

interface SplitText {
  head: string
  remainder: string
}

/** The minimum length and the capital letter exclude abbreviations, as in "approx. 5 bar". */
const FIRST_SENTENCE_PATTERN = /^.{10,}?[.!?](?= +[¿¡\p{Lu}])/u
const HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]/

function splitAtIndex(text: string, index: number): SplitText {
  return { head: text.slice(0, index).trim(), remainder: text.slice(index).trim() }
}

/** Splits at the last whitespace within `maxLength`, or between code points if there is none. */
export function splitAtWordBoundary(text: string, maxLength: number): SplitText {
  if (text.length <= maxLength) return splitAtIndex(text, maxLength)
  const whitespaceIndex = text.slice(0, maxLength + 1).search(/\s\S*$/)
  if (whitespaceIndex > 0) return splitAtIndex(text, whitespaceIndex)
  const isInsideCodePoint = HIGH_SURROGATE_PATTERN.test(text.charAt(maxLength - 1))
  return splitAtIndex(text, isInsideCodePoint ? maxLength - 1 : maxLength)
}

/** `head` is the first of these that fits a step title: the first line, sentence or words. */
export function splitStepTitle(text: string): SplitText {
  const [firstLine = ''] = text.slice(0, 2 * STEP_TITLE_MAX_LENGTH).split('\n')
  const title = [firstLine, FIRST_SENTENCE_PATTERN.exec(firstLine)?.[0]].find(
    (candidate) => candidate && candidate.length <= STEP_TITLE_MAX_LENGTH
  )
  return title ? splitAtIndex(text, title.length) : splitAtWordBoundary(text, STEP_TITLE_MAX_LENGTH)
}

export function joinNonEmptyLines(lines: string[]): string {
  return lines.filter((line) => line !== '').join('\n')
}
