import type { ReadingError } from './errorCodes'

type ReadingResult = { value: number } | { error: ReadingError }

/** One separator before exactly three digits, such as `1,500`: thousands or a fraction. */
const THOUSANDS_OR_FRACTION_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/

/** Each captures the integer digits, with any group separators, and the fraction digits. */
const NUMBER_PATTERNS = [
  /^(?=.*\d)(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d*))?$/
]

/** Converts what other keyboards and pasted text use for digits, signs and separators to ASCII. */
function normalizeNumberText(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(/[＋-９]/g, (fullWidthCharacter) => fullWidthCharacter.normalize('NFKC'))
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (arabicDigit) =>
      String(arabicDigit.charCodeAt(0) % 16)
    )
    .replace(/\u066b/g, '.')
    .replace(/[\u2010-\u2014\u2212]/g, '-')
    .trim()
}

/** A `unit` that starts with a digit or a separator could be the end of the number. */
function removeUnit(text: string, unit: string): string {
  return /^[^\d.,]/.test(unit) && text.endsWith(unit) ? text.slice(0, -unit.length) : text
}

function getDecimalSeparator(locale: string): string {
  return new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.'
}

/**
 * Accepts a point or a comma as the decimal separator in every locale. `locale` decides only texts
 * such as `1,500`: a fraction with the locale's own decimal separator, and otherwise ambiguous.
 * `text` may end in `unit`, as a pasted value often does. Case matters, as in mPa and MPa.
 */
export function validateReading(text: string, locale: string, unit = ''): ReadingResult {
  const signedText = removeUnit(normalizeNumberText(text), unit).trim()
  if (signedText === '') return { error: 'reading_empty' }
  const unsignedText = signedText.replace(/^[+-]\s*/, '')

  const separator = THOUSANDS_OR_FRACTION_PATTERN.exec(unsignedText)?.[1]
  if (separator && separator !== getDecimalSeparator(locale)) return { error: 'reading_ambiguous' }

  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(unsignedText)).find(Boolean)
  if (!match) return { error: 'reading_invalid' }
  const [, integerPart = '', fractionPart = ''] = match
  const magnitude = Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`)
  if (magnitude > Number.MAX_SAFE_INTEGER) return { error: 'reading_invalid' }
  return { value: signedText.startsWith('-') && magnitude > 0 ? -magnitude : magnitude }
}

/** Returns null for invalid or ambiguous text; `validateReading` names the cause. */
export function parseReading(text: string, locale: string): number | null {
  const result = validateReading(text, locale)
  return 'value' in result ? result.value : null
}
