import { isIncompleteLine } from './lineWrapping'

/** The numbering or bullet at the start of a line. */
export interface ListMarker {
  /** Equal for the items of one list level: a numbering style's name or a bullet character. */
  style: string
  /** The position in its sequence; null for a bullet. */
  ordinal: number | null
  /** The number of characters before the item's text. */
  length: number
}

interface NumberingStyle {
  name: string
  /** The first group captures the numeral. */
  pattern: RegExp
  parseOrdinal(numeral: string): number
  /** Whether a match is numbering even if no other line continues its sequence. */
  isValidAlone(ordinal: number, previousLine: string): boolean
  /** The differences between two ordinals that count as a sequence. */
  increments: number[]
}

const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix']
const ROMAN_NUMERALS = ['', 'x', 'xx', 'xxx'].flatMap((tens) =>
  ROMAN_UNITS.map((units) => tens + units)
)

function parseRomanOrdinal(numeral: string): number {
  return ROMAN_NUMERALS.indexOf(numeral.toLowerCase())
}

function parseLetterOrdinal(letter: string): number {
  return letter.toLowerCase().charCodeAt(0) - 'a'.charCodeAt(0) + 1
}

/** Maps "2.3" to 203, so that consecutive sections differ by 100. */
function parseOutlineOrdinal(numeral: string): number {
  return numeral.split('.').reduce((ordinal, part) => ordinal * 100 + Number(part), 0)
}

function defineStyle(
  name: string,
  pattern: RegExp,
  options?: Partial<NumberingStyle>
): NumberingStyle {
  return {
    name,
    pattern,
    parseOrdinal: Number,
    isValidAlone: () => false,
    increments: [1],
    ...options
  }
}

/** In order of precedence: "i." is a letter next to "h." or "j.", and otherwise a roman numeral. */
const NUMBERING_STYLES = [
  defineStyle(
    'label',
    /^(?:[Ss]tep|STEP|[Pp]aso|PASO) ?#?(\d{1,3})(?: ?[:)]|\.(?!\d)| ?[-–—](?!\d)|(?= \p{Lu})|$)/u,
    { isValidAlone: () => true }
  ),
  defineStyle(
    'decimal',
    /^[([#]?(\d{1,3})(?:(?:\.-|\.?\)|[.:\]])(?= |\p{L}|$)| ?[-–—](?= \p{L}))/u,
    {
      isValidAlone: (ordinal, previousLine) => ordinal === 1 || !isIncompleteLine(previousLine),
      increments: [1, 2, 3, 10]
    }
  ),
  defineStyle('outline', /^(\d{1,2}(?:\.\d{1,2})+)[.)]?(?= \p{Lu})/u, {
    parseOrdinal: parseOutlineOrdinal,
    increments: [1, 100]
  }),
  defineStyle('unpunctuated', /^#?(\d{1,3})(?= \p{Lu}\p{L})/u),
  defineStyle('lowerLetter', /^\(?([a-z])[.)](?= |$)/, {
    parseOrdinal: parseLetterOrdinal,
    isValidAlone: (ordinal) => ordinal === 1
  }),
  defineStyle('upperLetter', /^\(?([A-Z])[.)](?= |$)/, { parseOrdinal: parseLetterOrdinal }),
  defineStyle('lowerRoman', /^\(?([ivx]+)[.)](?= |$)/, {
    parseOrdinal: parseRomanOrdinal,
    isValidAlone: (ordinal) => ordinal === 1
  }),
  defineStyle('upperRoman', /^\(?([IVX]+)[.)](?= |$)/, { parseOrdinal: parseRomanOrdinal })
]

/** A number with a capitalised unit. No style matches a number followed by a lower-case word. */
const QUANTITY_PATTERN =
  /^[\d.]*\d (?:[ACFKLNVW]|Nm|[MGK]?Pa|[MK]?Hz|[MK][VW]|V[AD]C|PSI|RPM|Bar|BAR|MM|Kg|KG|(?:Volt|Amp|Ohm|Litre|Liter)s?)(?![\p{L}\d-])/u

/** Word copies its symbol-font bullets as private-use characters, and its second level as "o". */
const BULLET_PATTERN =
  /^([•◦▪▫‣⁃·●○■□◆❖☐☑✓✔➢➤►→\uF020-\uF0FF]|[-–—*+](?= |$)|-(?=\p{L})|[o§](?= \p{Lu})|\[[ xX]?\])(?: \[[ xX]\])?/u

interface NumberingMatch {
  style: NumberingStyle
  ordinal: number
  length: number
}

function matchNumbering(line: string): NumberingMatch[] {
  if (QUANTITY_PATTERN.test(line)) return []
  return NUMBERING_STYLES.flatMap((style) => {
    const [prefix, numeral] = style.pattern.exec(line) ?? []
    if (!prefix || !numeral) return []
    return { style, ordinal: style.parseOrdinal(numeral), length: prefix.length }
  })
}

function matchBullet(line: string): ListMarker | null {
  const [prefix, bullet] = BULLET_PATTERN.exec(line) ?? []
  return prefix && bullet ? { style: bullet, ordinal: null, length: prefix.length } : null
}

/**
 * Returns the marker of each of `lines`, which have collapsed spaces. A numeral outside any
 * sequence is text, such as a wrapped line that starts with "45. Then" or the name "J. Smith".
 */
export function findListMarkers(lines: string[]): (ListMarker | null)[] {
  const matchesByLine = lines.map(matchNumbering)
  const numerals = new Set(
    matchesByLine.flat().map(({ style, ordinal }) => `${style.name}:${ordinal}`)
  )

  function isInSequence({ style, ordinal }: NumberingMatch): boolean {
    return style.increments
      .flatMap((increment) => [ordinal - increment, ordinal + increment])
      .some((adjacentOrdinal) => numerals.has(`${style.name}:${adjacentOrdinal}`))
  }

  return lines.map((line, lineIndex) => {
    const previousLine = lines[lineIndex - 1] ?? ''
    const numbering = matchesByLine[lineIndex]?.find(
      (match) => isInSequence(match) || match.style.isValidAlone(match.ordinal, previousLine)
    )
    return numbering ? { ...numbering, style: numbering.style.name } : matchBullet(line)
  })
}
