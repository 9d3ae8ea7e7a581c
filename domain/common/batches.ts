/** Firestore's limit for the values of an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30

/** Every batch but the last has `batchSize` items. */
export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize)
  )
}

/** Splits `values` into lists that each fit one `in` filter. */
export function splitFilterValues<Value>(values: Value[]): Value[][] {
  return splitIntoBatches(values, MAX_FILTER_VALUE_COUNT)
}
