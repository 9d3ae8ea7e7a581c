export const ZERO_TOTALS = {
  // Each done job counts in exactly one of these four.
  firstTimeRightJobCount: 0,
  skipOnlyJobCount: 0,
  callOnlyJobCount: 0,
  skipAndCallJobCount: 0,
  /** Step runs that are done or skipped. */
  finishedStepCount: 0,
  skippedStepCount: 0,
  /** The sum of `doneAt - startedAt` over the finished step runs. */
  stepDurationMs: 0,
  helpCallCount: 0,
  passedAssignmentCount: 0,
  pendingAssignmentCount: 0
}

export type Totals = typeof ZERO_TOTALS
export type CounterName = keyof Totals

const COUNTER_NAMES = Object.keys(ZERO_TOTALS) as CounterName[]

export function sumTotals(addends: Partial<Totals>[]): Totals {
  const sum = { ...ZERO_TOTALS }
  for (const addend of addends) {
    for (const name of COUNTER_NAMES) sum[name] += addend[name] ?? 0
  }
  return sum
}

/** Returns `after - before` for each counter that differs. */
export function diffTotals(before: Totals, after: Totals): Partial<Totals> {
  const changedNames = COUNTER_NAMES.filter((name) => before[name] !== after[name])
  return Object.fromEntries(changedNames.map((name) => [name, after[name] - before[name]]))
}
