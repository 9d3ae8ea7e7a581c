import { splitIntoWords } from '@domain/common/search'
import { parseReading } from '@domain/jobs/parseReading'

import { parseSpokenNumber } from './parseSpokenNumber'
import { getVocabulary } from './phrases'
import type { Vocabulary } from './types'

/** Any other character, as in "1/2" or "3-4", carries a meaning that splitting would drop. */
const NUMBER_WORDS_PATTERN = /^(?:\d+|\p{L}+(?:-\p{L}+)*)$/u

function removeUnit(text: string, unit: string): string {
  return unit !== '' && text.endsWith(unit) ? text.slice(0, -unit.length).trim() : text
}

function parseDigits(words: string[], vocabulary: Vocabulary): string | null {
  const text = words.join(' ')
  if (/^\d+$/.test(text)) return text
  if (vocabulary.zeroWords.includes(text)) return '0'
  return parseSpokenNumber(words, vocabulary)?.toString() ?? null
}

/** Accepts "two five" and "twenty five" alike. */
function parseFractionDigits(words: string[], vocabulary: Vocabulary): string | null {
  const digits = words.map((word) => parseDigits([word], vocabulary))
  const isDigitSequence = digits.length > 0 && digits.every((digit) => digit?.length === 1)
  return isDigitSequence ? digits.join('') : parseDigits(words, vocabulary)
}

function parseNumberWords(tokens: string[], vocabulary: Vocabulary): number | null {
  if (!tokens.every((token) => NUMBER_WORDS_PATTERN.test(token))) return null
  const words = splitIntoWords(tokens.join(' '))
  const separatorIndex = words.findIndex((word) => vocabulary.decimalWords.includes(word))
  if (separatorIndex === -1) {
    const digits = parseDigits(words, vocabulary)
    return digits === null ? null : Number(digits)
  }
  const integerDigits =
    separatorIndex === 0 ? '0' : parseDigits(words.slice(0, separatorIndex), vocabulary)
  const fractionDigits = parseFractionDigits(words.slice(separatorIndex + 1), vocabulary)
  return integerDigits && fractionDigits ? Number(`${integerDigits}.${fractionDigits}`) : null
}

/**
 * Parses the whole of `transcript` as one number in digits or words, optionally followed by `unit`.
 * Returns null for anything else, including a number in another unit.
 */
export function parseSpokenReading(
  transcript: string,
  unit: string,
  language: string
): number | null {
  const vocabulary = getVocabulary(language)
  const sentence = transcript
    .trim()
    .toLowerCase()
    .replace(/[.!?]$/, '')
  const tokens = removeUnit(sentence, unit.toLowerCase()).split(/\s+/)
  const isNegative = vocabulary.minusWords.includes(tokens[0] ?? '')
  const unsignedTokens = isNegative ? tokens.slice(1) : tokens
  const value =
    parseReading(unsignedTokens.join(' '), language) ?? parseNumberWords(unsignedTokens, vocabulary)
  return value && isNegative ? -Math.abs(value) : value
}
