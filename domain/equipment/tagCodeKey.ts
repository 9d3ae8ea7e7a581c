import { splitIntoWords } from '@domain/common/search'

/** Gives the same key to tag codes that differ only in case, dash variant or invisible characters. */
export function createTagCodeKey(tagCode: string): string {
  return tagCode
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase()
}

/** The texts to index, so that a search for "P-101", "P 101" or "P101" finds each of the three. */
export function listTagCodeSpellings(tagCode: string): string[] {
  const joinedCode = splitIntoWords(tagCode).join('')
  return [tagCode, joinedCode, joinedCode.replace(/\d+/g, ' $& ')]
}
