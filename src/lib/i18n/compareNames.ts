/** Hermes supports `numeric` through ICU on Android and `NSNumericSearch` on iOS. */
const collator = new Intl.Collator(undefined, { numeric: true })

/** Natural order, in which "Line 2" precedes "Line 10". */
export function compareNames(first: string, second: string): number {
  return collator.compare(first, second)
}
