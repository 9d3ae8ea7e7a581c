import { runInNewContext } from 'node:vm'

import fc from 'fast-check'

export const PROPERTY_SEED = 20270108

/** At this length, linear work takes milliseconds and quadratic work exceeds `HANG_TIMEOUT_MS`. */
const LONG_TEXT_LENGTH = 200_000
const HANG_TIMEOUT_MS = 10_000
const LONG_ARRAY_LENGTH = 1000

export function createLongText([prefix, repeatedText, suffix]) {
  return prefix + repeatedText.repeat(LONG_TEXT_LENGTH / repeatedText.length) + suffix
}

/** Joi's conversion to a number and Unicode normalization are quadratic in the first two. */
export const OVERSIZED_TEXTS = [
  ['1.', '0', '10'],
  ['a', '\u0301\u0316', 'a'],
  ['a', ' ', '!'],
  ['', 'a', '@']
].map(createLongText)

/** Interrupts `task` with an error, because Jest's timeout cannot stop synchronous code. */
export function runWithTimeout(task) {
  return runInNewContext('task()', { task }, { timeout: HANG_TIMEOUT_MS })
}

function getJsonType(value) {
  if (value === null) return 'null'
  return Array.isArray(value) ? 'array' : typeof value
}

/**
 * Lists `sample` and every value nested in it. `replaceValue` returns a copy of `sample` with that
 * value replaced. The items of a field named `opaqueKey` are not listed.
 */
export function listFields(sample, opaqueKey = null) {
  const root = { path: [], value: sample, replaceValue: (replacement) => replacement }
  if (typeof sample !== 'object' || sample === null) return [root]
  const nestedFields = Object.entries(sample).flatMap(([key, child]) =>
    listFields(child, opaqueKey)
      .filter(({ path }) => key !== opaqueKey || path.length === 0)
      .map(({ path, value, replaceValue }) => ({
        path: [key, ...path],
        value,
        replaceValue: (replacement) =>
          Object.assign(Array.isArray(sample) ? [] : {}, sample, {
            [key]: replaceValue(replacement)
          })
      }))
  )
  return [root, ...nestedFields]
}

/** Generates undefined and JSON values of another type than `value`. Null can be valid, so never null. */
export function createWrongTypeArbitrary(value) {
  const excludedTypes = ['null', getJsonType(value)]
  return fc
    .oneof(fc.constant(undefined), fc.jsonValue({ maxDepth: 2 }))
    .filter((candidate) => !excludedTypes.includes(getJsonType(candidate)))
}

export function listOversizedValues(value) {
  switch (getJsonType(value)) {
    case 'number':
      return [1e300, -1e300, Infinity, NaN, ...OVERSIZED_TEXTS]
    case 'array':
      return [
        Array(LONG_ARRAY_LENGTH).fill(value[0]),
        Array.from({ length: LONG_ARRAY_LENGTH }, (_, index) => `id-${index}`)
      ]
    case 'object':
      return [{ ...value, [OVERSIZED_TEXTS[0]]: true }]
    default:
      return OVERSIZED_TEXTS
  }
}
