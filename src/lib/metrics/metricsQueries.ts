import type { QueryDescription } from '@/lib/query/organisationQuery'
import { splitFilterValues } from '@domain/common/batches'
import { type DateRange, shiftDate } from '@domain/common/dateRange'
import { ACTIVE_JOB_STATUSES, type Job, NO_DUE_DATE_SORT_AT } from '@domain/jobs/types'
import { getMonth, listPeriodKeys, type ReportPeriod } from '@domain/metrics/period'
import type { DailyMetrics, PersonMetrics, SiteMetrics, StepMetrics } from '@domain/metrics/types'

import type { AttentionKind } from './attention'

export const BUSIEST_SITES_QUERY: QueryDescription<SiteMetrics> = {
  collectionPath: 'siteMetrics',
  order: [
    ['activeJobCount', 'desc'],
    ['name', 'asc']
  ]
}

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

/** The months in which people were active in `range`, those with the most steps first. */
export function describeMostActivePeople(
  siteId: string | undefined,
  range: DateRange
): QueryDescription<PersonMetrics> {
  return {
    collectionPath: 'personMetrics',
    filters: [
      ['siteId', '==', siteId ?? null],
      ['periodKeys', 'array-contains-any', listPeriodKeys(range)]
    ],
    order: [['finishedStepCount', 'desc']]
  }
}

/** Returns as many queries as `userIds` needs. */
export function describePersonMetrics(
  siteId: string | undefined,
  range: DateRange,
  userIds: string[]
): QueryDescription<PersonMetrics>[] {
  return splitFilterValues(userIds).map((queriedIds) => ({
    collectionPath: 'personMetrics',
    filters: [
      ['siteId', '==', siteId ?? null],
      ['userId', 'in', queriedIds],
      ['month', '>=', getMonth(range.from)],
      ['month', '<=', getMonth(range.to)]
    ],
    order: [['month', 'asc']]
  }))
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

export function describeAttentionJobs(
  kind: AttentionKind,
  siteId: string | undefined,
  nowMs: number
): QueryDescription<Job> {
  return kind === 'flagged' ? describeFlaggedJobs(siteId) : describeDueJobs(siteId, nowMs)
}
