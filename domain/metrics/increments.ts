import { groupItems } from '@domain/common/groupItems'
import { ACTIVE_JOB_STATUSES, type Job } from '@domain/jobs/types'

import type { Contribution } from './contributions'
import { getMonth } from './period'
import { diffTotals, sumTotals } from './totals'
import type { DailyMetrics, DatedMetrics, PersonMetrics, SiteWorkload, StepMetrics } from './types'

/** The contributions of one record before and after a transaction. */
export interface ContributionChange {
  before: Contribution[]
  after: Contribution[]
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

/** Returns the increments for all sites and for the site of the contribution. */
function listDatedIncrements(
  orgId: string,
  key: string,
  { siteId, date, timeZone, totals }: Contribution
): DatedMetrics[] {
  const days = [{ date, timeZone, totals }]
  return [
    { id: `${orgId}:${key}`, orgId, siteId: null, days },
    { id: `${orgId}:${key}:${siteId}`, orgId, siteId, days }
  ]
}

function getSiteDayKey({ siteId, date, timeZone }: Contribution): string {
  return `${siteId} ${date} ${timeZone}`
}

export function listDailyIncrements(orgId: string, change: ContributionChange): DailyMetrics[] {
  return diffContributions(change, getSiteDayKey).flatMap((difference) => {
    const { date } = difference
    return listDatedIncrements(orgId, date, difference).map((increment) => ({ ...increment, date }))
  })
}

export function listPersonIncrements(orgId: string, change: ContributionChange): PersonMetrics[] {
  const differences = diffContributions(change, (item) => `${getSiteDayKey(item)} ${item.userId}`)
  return differences.flatMap((difference) => {
    const { date, userId, userName, totals } = difference
    const month = getMonth(date)
    return listDatedIncrements(orgId, `${userId}:${month}`, difference).map((increment) => ({
      ...increment,
      userId,
      userName,
      month,
      periodKeys: [month, date],
      finishedStepCount: totals.finishedStepCount ?? 0
    }))
  })
}

export function listStepIncrements(
  { orgId, siteId, procedureId, procedureTitle, tagCode }: Job,
  change: ContributionChange,
  updatedAt: number
): StepMetrics[] {
  const steps = diffContributions(change, ({ step }) => step?.stepId ?? '').flatMap(
    ({ step, totals }) => (step ? { stepId: step.stepId, title: step.title, totals } : [])
  )
  if (steps.length === 0) return []
  const id = `${procedureId}:${siteId}`
  return [{ id, orgId, siteId, procedureId, procedureTitle, tagCode, updatedAt, steps }]
}

function getActiveSiteId(job: Job | null): string | null {
  return job && ACTIVE_JOB_STATUSES.includes(job.status) ? job.siteId : null
}

/** `jobBefore` is null for a new job. */
export function listSiteIncrements(jobBefore: Job | null, jobAfter: Job): SiteWorkload[] {
  const siteIdBefore = getActiveSiteId(jobBefore)
  const siteIdAfter = getActiveSiteId(jobAfter)
  if (siteIdBefore === siteIdAfter) return []

  const { orgId } = jobAfter
  const increments: SiteWorkload[] = []
  if (siteIdBefore) increments.push({ id: siteIdBefore, orgId, activeJobCount: -1 })
  if (siteIdAfter) increments.push({ id: siteIdAfter, orgId, activeJobCount: 1 })
  return increments
}
