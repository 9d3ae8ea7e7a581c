/** The limit of 30 is that of Unicode's Stream-Safe Text Format; no language needs more. */
const LONG_MARK_SEQUENCE_PATTERN = /(\p{M}{30})\p{M}+/gu

/** Truncates long runs of combining marks, which `String.normalize` sorts in quadratic time. */
export function normalizeUnicode(text: string, form: 'NFC' | 'NFKD'): string {
  return text.replace(LONG_MARK_SEQUENCE_PATTERN, '$1').normalize(form)
}
