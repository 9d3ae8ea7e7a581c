/** Neither rounds nor groups digits, so that `parseReading` returns `value` for the result. */
export function formatDecimal(value: number, locale: string): string {
  return value.toLocaleString(locale, { useGrouping: false, maximumSignificantDigits: 15 })
}
