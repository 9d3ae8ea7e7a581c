function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null
}

/** Compares JSON values. Key order is ignored, because Firestore does not preserve it. */
export function isDeepEqual(first: unknown, second: unknown): boolean {
  if (first === second) return true
  if (!isObject(first) || !isObject(second)) return false
  const keys = Object.keys(first)
  return (
    keys.length === Object.keys(second).length &&
    keys.every((key) => isDeepEqual(first[key], second[key]))
  )
}
