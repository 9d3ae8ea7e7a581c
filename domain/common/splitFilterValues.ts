/** Firestore's limit for the values of an `in` filter. */
const MAX_VALUE_COUNT = 30

/** Splits `values` into lists that each fit one `in` filter. */
export function splitFilterValues<Value>(values: Value[]): Value[][] {
  return Array.from({ length: Math.ceil(values.length / MAX_VALUE_COUNT) }, (_, index) =>
    values.slice(index * MAX_VALUE_COUNT, (index + 1) * MAX_VALUE_COUNT)
  )
}
