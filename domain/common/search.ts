import { normalizeUnicode } from './normalizeUnicode'

const PREFIX_MAX_LENGTH = 12

/** Lower-cases `text`, removes accents and splits it at everything except letters and digits. */
export function splitIntoWords(text: string): string[] {
  return normalizeUnicode(text, 'NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .split(/[^\p{L}\p{N}]+/u)
    .filter((token) => token !== '')
}

/** Adds each word without its punctuation, so that "p101" finds "P-101". */
function listIndexedTokens(text: string): string[] {
  const joinedWords = text.split(/\s+/).map((word) => splitIntoWords(word).join(''))
  return [...splitIntoWords(text), ...joinedWords]
}

function listPrefixes(token: string): string[] {
  const characters = Array.from(token).slice(0, PREFIX_MAX_LENGTH)
  return characters.map((_, index) => characters.slice(0, index + 1).join(''))
}

/** Builds the `searchPrefixes` field that an `array-contains` query matches. */
export function createSearchPrefixes(texts: string[]): string[] {
  return [...new Set(texts.flatMap(listIndexedTokens).flatMap(listPrefixes))]
}

/**
 * Returns the terms of `searchText`, longest first. Firestore allows one `array-contains` filter,
 * so a query uses the first term and `matchesSearchTerms` applies the others.
 */
export function parseSearchTerms(searchText: string): string[] {
  return splitIntoWords(searchText)
    .map((token) => Array.from(token).slice(0, PREFIX_MAX_LENGTH).join(''))
    .sort((first, second) => second.length - first.length)
}

export function matchesSearchTerms(searchPrefixes: string[], terms: string[]): boolean {
  return terms.every((term) => searchPrefixes.includes(term))
}
