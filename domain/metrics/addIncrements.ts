import { groupItems } from '@domain/common/groupItems'

import { diffTotals, sumTotals, type Totals, ZERO_TOTALS } from './totals'
import type { DatedMetrics, PersonMetrics, SiteWorkload, StepMetrics } from './types'

// Each function sums the counters, and takes names and titles from `increment`, which is newer.

/** Merges the rows that have the same key, and omits their counters that are 0. */
function mergeRows<Row extends { totals: Partial<Totals> }>(
  rows: Row[],
  getKey: (row: Row) => string
): Row[] {
  return groupItems(rows, getKey).map((group) =>
    group.reduce((sum, row) => ({
      ...row,
      totals: diffTotals(ZERO_TOTALS, sumTotals([sum.totals, row.totals]))
    }))
  )
}

export function addDatedMetrics<Metrics extends DatedMetrics>(
  stored: Metrics,
  increment: Metrics
): Metrics {
  const days = [...stored.days, ...increment.days]
  return { ...increment, days: mergeRows(days, ({ date, timeZone }) => `${date} ${timeZone}`) }
}

export function addPersonMetrics(stored: PersonMetrics, increment: PersonMetrics): PersonMetrics {
  return {
    ...addDatedMetrics(stored, increment),
    periodKeys: [...new Set([...stored.periodKeys, ...increment.periodKeys])],
    finishedStepCount: stored.finishedStepCount + increment.finishedStepCount
  }
}

export function addStepMetrics(stored: StepMetrics, increment: StepMetrics): StepMetrics {
  const steps = [...stored.steps, ...increment.steps]
  return { ...increment, steps: mergeRows(steps, ({ stepId }) => stepId) }
}

export function addSiteWorkload(stored: SiteWorkload, increment: SiteWorkload): SiteWorkload {
  return { ...stored, activeJobCount: stored.activeJobCount + increment.activeJobCount }
}
