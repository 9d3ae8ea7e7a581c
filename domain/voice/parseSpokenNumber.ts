import type { Vocabulary } from './types'

/** Returns `total` extended by the next word's `value`, or null if no number is spoken that way. */
function appendValue(total: number, value: number): number | null {
  if (total === 0) return value
  if (value === 100 && total < 10) return total * 100
  const followsHundreds = total % 100 === 0 && value < 100
  const followsTens = total % 10 === 0 && total % 100 >= 20 && value < 10
  return followsHundreds || followsTens ? total + value : null
}

/** Parses all of `words` as one positive integer, in digits or in words. */
export function parseSpokenNumber(words: string[], vocabulary: Vocabulary): number | null {
  const text = words.join(' ')
  if (/^\d{1,4}$/.test(text)) return Number(text) || null

  let total: number | null = 0
  for (const word of text.replace(` ${vocabulary.numberConjunction} `, ' ').split(' ')) {
    const value = vocabulary.numberWords.get(word)
    if (value === undefined || total === null) return null
    total = appendValue(total, value)
  }
  return total
}
