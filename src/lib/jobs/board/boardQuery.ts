import { addDays } from 'date-fns/addDays'
import { startOfDay } from 'date-fns/startOfDay'

import type { QueryDescription } from '@/lib/query/organisationQuery'
import { getSiteDate } from '@/lib/time/siteDate'
import { parseSiteTime } from '@domain/common/siteTime'
import type { Site } from '@domain/equipment/types'
import { type Job, type JobPriority, PRIORITY_RANKS } from '@domain/jobs/types'

/** Each period includes overdue jobs. */
export const DUE_PERIODS = ['overdue', 'today', 'week'] as const
export type DuePeriod = (typeof DUE_PERIODS)[number]

const PERIOD_DAY_COUNTS = { today: 1, week: 7 }
const SORT_FIELDS = ['priorityRank', 'dueSortAt', 'createdAt'] as const

export interface BoardFilters {
  site?: Pick<Site, 'id' | 'name' | 'timeZone'>
  priority?: JobPriority
  duePeriod?: DuePeriod
}

/** Days end in the zone of the chosen site, or in the device's zone for all sites. */
function getDueBeforeMs({ duePeriod, site }: BoardFilters, nowMs: number): number | undefined {
  if (duePeriod === undefined) return undefined
  if (duePeriod === 'overdue') return nowMs
  const dayCount = PERIOD_DAY_COUNTS[duePeriod]
  if (!site) return startOfDay(addDays(nowMs, dayCount)).getTime()
  return parseSiteTime(`${getSiteDate(nowMs, site.timeZone, dayCount)}T00:00`, site.timeZone)
}

/** Priority and due date are ranges over the sort fields, so they need no index of their own. */
export function describeOpenJobs(
  filters: BoardFilters = {},
  nowMs = Date.now()
): QueryDescription<Job> {
  const priorityRank = filters.priority && PRIORITY_RANKS[filters.priority]
  return {
    collectionPath: 'jobs',
    filters: [
      ['status', '==', 'open'],
      ['siteId', '==', filters.site?.id],
      ['priorityRank', '>=', priorityRank],
      ['priorityRank', '<=', priorityRank],
      ['dueSortAt', '<', getDueBeforeMs(filters, nowMs)]
    ],
    order: SORT_FIELDS.map((field) => [field, 'asc'])
  }
}

/** The order of `describeOpenJobs`, including Firestore's final ordering by id. */
export function compareJobs(first: Job, second: Job): number {
  const field = SORT_FIELDS.find((name) => first[name] !== second[name])
  if (field) return first[field] - second[field]
  return Number(first.id > second.id) - Number(first.id < second.id)
}
