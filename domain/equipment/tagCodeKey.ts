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
