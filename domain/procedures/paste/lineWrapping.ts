const WRAPPED_LINE_MIN_LENGTH = 40
/** A comma, or an English or Spanish word that cannot end a sentence. */
const INCOMPLETE_ENDING_PATTERN =
  /(?:,| (?:the|an?|and|or|to|of|with|for|at|than|is|until|el|la|los|las|de|del|con|y|en|que|hasta))$/

/** Whether `line` continues a sentence that a mail client or a PDF broke after `previousLine`. */
export function isWrappedText(previousLine: string, line: string): boolean {
  const isPreviousLineLong = previousLine.length >= WRAPPED_LINE_MIN_LENGTH
  const startsInLowerCase = /^\p{Ll}/u.test(line)
  if (INCOMPLETE_ENDING_PATTERN.test(previousLine)) {
    return isPreviousLineLong || startsInLowerCase || /^\d/.test(line)
  }
  return startsInLowerCase && isIncompleteLine(previousLine)
}

export function isIncompleteLine(line: string): boolean {
  if (INCOMPLETE_ENDING_PATTERN.test(line)) return true
  return line.length >= WRAPPED_LINE_MIN_LENGTH && !/[.!?:]$/.test(line)
}
