export const MAX_JOIN_FAILURES = 5
export const JOIN_FAILURE_WINDOW_MS = 15 * 60 * 1000

export function appendJoinFailure(failureTimes: number[], nowMs: number): number[] {
  return [...failureTimes, nowMs].slice(-MAX_JOIN_FAILURES)
}

/** Returns the time until the next attempt is allowed, or 0 if it is allowed at `nowMs`. */
export function getJoinRetryDelayMs(failureTimes: number[], nowMs: number): number {
  const windowStartMs = failureTimes[failureTimes.length - MAX_JOIN_FAILURES]
  if (windowStartMs === undefined) return 0
  return Math.max(0, windowStartMs + JOIN_FAILURE_WINDOW_MS - nowMs)
}
