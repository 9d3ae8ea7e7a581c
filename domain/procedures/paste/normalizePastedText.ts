import { normalizeUnicode } from '@domain/common/normalizeUnicode'

const QUOTE_MAX_DEPTH = 8
/** Byte order mark, zero-width space, word joiner, soft hyphen, NUL and the DOS end-of-file mark. */
const INVISIBLE_PATTERN = /[\uFEFF\u200B\u2060\u00AD\0\x1A]/g
const LINE_ENDING_PATTERN = /\r{1,2}\n|[\r\v\f\u0085\u2028\u2029]/g
const QUOTED_BLOCK_PATTERN = /(?:^ *>.*\n?)+/gm
/** Matches "> 5 bar" and ">= 5 bar", but not the quoted list item "> 5. Close the valve". */
const COMPARISON_PATTERN = /^ *>(?:=| ?-?\d+(?:[.,]\d+)?(?![\d.):]))/
const MARKDOWN_BOLD_PATTERN = /\*\*([^\s*][^*\n]*)\*\*/g
/** A horizontal rule, or the delimiter row of a Markdown table. */
const RULE_PATTERN = /^[ |:]*[-=_*]{3}[-=_*|: ]*$/gm
const CODE_FENCE_PATTERN = /^```\w* *$/gm
const MARKDOWN_ROW_PATTERN = /^ *\|(.*)\| *$/gm

function removeEmailQuoting(text: string, depth = 0): string {
  if (depth === QUOTE_MAX_DEPTH) return text
  return text.replace(QUOTED_BLOCK_PATTERN, (block) => {
    const lines = block.trimEnd().split('\n')
    if (lines.every((line) => COMPARISON_PATTERN.test(line))) return block
    return removeEmailQuoting(block.replace(/^ *> ?/gm, ''), depth + 1)
  })
}

/** Returns plain text with `\n` line endings, ordinary spaces and tab-separated table cells. */
export function normalizePastedText(text: string): string {
  const plainText = text
    .replace(INVISIBLE_PATTERN, '')
    .replace(LINE_ENDING_PATTERN, '\n')
    .replace(/\p{Zs}/gu, ' ')
  return removeEmailQuoting(normalizeUnicode(plainText, 'NFC'))
    .replace(MARKDOWN_BOLD_PATTERN, '$1')
    .replace(RULE_PATTERN, '')
    .replace(CODE_FENCE_PATTERN, '')
    .replace(MARKDOWN_ROW_PATTERN, (_row, cells: string) => cells.replaceAll('|', '\t'))
}

export function collapseSpaces(text: string): string {
  return text.replace(/[ \t]+/g, ' ').trim()
}
