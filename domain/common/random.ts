/** Returns a number in [0, 1). */
export type RandomSource = () => number

/**
 * Returns a deterministic generator (FNV-1a seed, Mulberry32 sequence). Printed tags depend on this
 * exact sequence, so it is fixed here and not taken from a library.
 */
export function createSeededRandom(seed: string): RandomSource {
  let state = 0x811c9dc5
  for (let index = 0; index < seed.length; index++) {
    state = Math.imul(state ^ seed.charCodeAt(index), 0x01000193)
  }
  return () => {
    state = (state + 0x6d2b79f5) | 0
    let mixed = Math.imul(state ^ (state >>> 15), state | 1)
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61)
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32
  }
}
