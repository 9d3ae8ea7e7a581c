import { type Angle, parseAngle } from './parseAngle'

export type AnglePair = [Angle, Angle]

/** Punctuation, a space, or the position beside a hemisphere letter. */
const SEPARATOR_PATTERN = / ?[,;/] ?| |(?=[NSEW])|(?<=[NSEW])/g
const LABELLED_PAIR_PATTERN = /^LAT[A-Z]*[ :=]*(.+?)[,; ]+(?:LON[A-Z]*|LNG)[ :=]*(.+)$/

function normalizeNotation(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .normalize('NFKC')
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .replace(/[\p{Cf}()]/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/ ?[.,;]$/, '')
    .toUpperCase()
    .replace(LABELLED_PAIR_PATTERN, '$1; $2')
}

/** Rules out a split inside one angle, as in `51° 55`, or before an altitude, as in `51.9,4,12`. */
function hasSameNotation(firstText: string, secondText: string): boolean {
  const combinedText = firstText + secondText
  const hasMixedDecimalMarks = combinedText.includes('.') && combinedText.includes(',')
  return (
    !hasMixedDecimalMarks &&
    [/°/, /[NSEW]/].every((pattern) => pattern.test(firstText) === pattern.test(secondText))
  )
}

/** Returns every way to read `text` as two angles; a comma can be a separator or a decimal mark. */
export function listAnglePairs(text: string): AnglePair[] {
  const normalizedText = normalizeNotation(text)
  return [...normalizedText.matchAll(SEPARATOR_PATTERN)].flatMap((separator): AnglePair[] => {
    const firstText = normalizedText.slice(0, separator.index)
    const secondText = normalizedText.slice(separator.index + separator[0].length)
    const first = parseAngle(firstText)
    const second = parseAngle(secondText)
    return first && second && hasSameNotation(firstText, secondText) ? [[first, second]] : []
  })
}
