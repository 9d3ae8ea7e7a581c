import type { QueryDescription } from '@/lib/query/organisationQuery'
import { shiftDate } from '@domain/common/dateRange'
import { ACTIVE_JOB_STATUSES, type Job, NO_DUE_DATE_SORT_AT } from '@domain/jobs/types'
import type { ReportPeriod } from '@domain/metrics/period'
import type { DailyMetrics, SiteMetrics, StepMetrics } from '@domain/metrics/types'

// In each query, an undefined `siteId` means all sites.

/** Covers `period` and the period before it. */
export function describeDailyMetrics(
  siteId: string | undefined,
  { range, dayCount }: ReportPeriod
): QueryDescription<DailyMetrics> {
  return {
    collectionPath: 'dailyMetrics',
    filters: [
      ['siteId', '==', siteId ?? null],
      ['date', '>=', shiftDate(range.from, -dayCount)],
      ['date', '<=', range.to]
    ],
    order: [['date', 'asc']]
  }
}

export function describeStepMetrics(siteId: string | undefined): QueryDescription<StepMetrics> {
  return {
    collectionPath: 'stepMetrics',
    filters: [['siteId', '==', siteId]],
    order: [['updatedAt', 'desc']]
  }
}

export function describeSiteMetrics(siteId: string | undefined): QueryDescription<SiteMetrics> {
  return { collectionPath: 'siteMetrics', filters: [['siteId', '==', siteId]] }
}

export function describeFlaggedJobs(siteId: string | undefined): QueryDescription<Job> {
  return {
    collectionPath: 'jobs',
    filters: [
      ['siteId', '==', siteId],
      ['attentionAt', '>', 0]
    ],
    order: [['attentionAt', 'desc']]
  }
}

/** Unfinished jobs with a due date before `dueBeforeMs`, earliest first. */
export function describeDueJobs(
  siteId: string | undefined,
  dueBeforeMs = NO_DUE_DATE_SORT_AT
): QueryDescription<Job> {
  return {
    collectionPath: 'jobs',
    filters: [
      ['status', 'in', ['open', ...ACTIVE_JOB_STATUSES]],
      ['siteId', '==', siteId],
      ['dueSortAt', '<', dueBeforeMs]
    ],
    order: [['dueSortAt', 'asc']]
  }
}
