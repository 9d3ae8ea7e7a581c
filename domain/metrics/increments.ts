import { groupItems } from '@domain/common/groupItems'
import type { Job } from '@domain/jobs/types'

import { type Contribution, getSiteCounts } from './contributions'
import { diffTotals, sumTotals, type Totals } from './totals'
import type { SiteCounts } from './types'

/** The contributions of one record before and after a transaction. */
export interface ContributionChange {
  before: Contribution[]
  after: Contribution[]
}

export type DailyIncrement = Omit<Contribution, 'step'>

interface StepIncrement {
  stepId: string
  title: string
  totals: Partial<Totals>
}

/** Returns one item for each key whose totals differ, with the difference as its `totals`. */
function diffContributions(
  { before, after }: ContributionChange,
  getKey: (contribution: Contribution) => string
): Contribution[] {
  const entries = [
    ...after.map((contribution) => ({ contribution, before: {}, after: contribution.totals })),
    ...before.map((contribution) => ({ contribution, before: contribution.totals, after: {} }))
  ]
  return groupItems(entries, ({ contribution }) => getKey(contribution))
    .map((group) => ({
      ...group[0].contribution,
      totals: diffTotals(
        sumTotals(group.map((entry) => entry.before)),
        sumTotals(group.map((entry) => entry.after))
      )
    }))
    .filter(({ totals }) => Object.keys(totals).length > 0)
}

export function listDailyIncrements(change: ContributionChange): DailyIncrement[] {
  return diffContributions(change, ({ siteId, date, userId }) => `${siteId}/${date}/${userId}`)
}

export function listStepIncrements(change: ContributionChange): StepIncrement[] {
  const differences = diffContributions(change, ({ step }) => step?.stepId ?? '')
  return differences.flatMap(({ step, totals }) =>
    step ? { stepId: step.stepId, title: step.title, totals } : []
  )
}

export function calculateSiteIncrements(jobBefore: Job | null, jobAfter: Job | null): SiteCounts {
  const before = getSiteCounts(jobBefore)
  const after = getSiteCounts(jobAfter)
  return {
    activeJobCount: after.activeJobCount - before.activeJobCount,
    flaggedJobCount: after.flaggedJobCount - before.flaggedJobCount
  }
}
