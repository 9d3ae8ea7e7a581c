import type { QueryDescription } from '@/lib/query/organisationQuery'
import { getSiteDate } from '@/lib/time/siteDate'
import { idSchema } from '@domain/common/schemas'
import { parseSiteTime, siteTimeSchema } from '@domain/common/siteTime'
import { ACTIVE_JOB_STATUSES, CLOSED_JOB_STATUSES, type Job } from '@domain/jobs/types'

export const HISTORY_SCOPES = ['closed', 'active'] as const
export type HistoryScope = (typeof HISTORY_SCOPES)[number]

/** Inclusive dates as `YYYY-MM-DD`. An absent date leaves that end open. */
export interface Period {
  from?: string
  to?: string
}

export interface HistoryFilters extends Period {
  scope: HistoryScope
  /** Never set together with `equipmentId`, which implies its site. */
  siteId?: string
  equipmentId?: string
  userId?: string
}

export type HistoryParams = Partial<Record<keyof HistoryFilters, string>>

function parseId(param: string | undefined): string | undefined {
  return idSchema.validate(param).error ? undefined : param
}

function parseDate(param: string | undefined): string | undefined {
  return siteTimeSchema.validate(`${param}T00:00`).error ? undefined : param
}

/** Ignores each route parameter that is malformed. */
export function parseHistoryParams(params: HistoryParams): HistoryFilters {
  const equipmentId = parseId(params.equipmentId)
  return {
    scope: params.scope === 'active' ? 'active' : 'closed',
    siteId: equipmentId ? undefined : parseId(params.siteId),
    equipmentId,
    userId: parseId(params.userId),
    from: parseDate(params.from),
    to: parseDate(params.to)
  }
}

export function hasFilters({ scope, ...filters }: HistoryFilters): boolean {
  return Object.values(filters).some(Boolean)
}

/** The time by which the history orders, groups and filters `job`. */
export function getHistoryTimeMs(job: Job): number {
  return job.closedAt ?? job.createdAt
}

function getDayStartMs(date: string, timeZone: string): number {
  return parseSiteTime(`${date}T00:00`, timeZone)
}

function getDayEndMs(date: string, timeZone: string): number {
  return getDayStartMs(getSiteDate(getDayStartMs(date, timeZone), timeZone, 1), timeZone)
}

/** Newest first. The days of the period are those of `timeZone`. */
export function describeHistory(filters: HistoryFilters, timeZone: string): QueryDescription<Job> {
  const { scope, siteId, equipmentId, userId, from, to } = filters
  const timeField = scope === 'closed' ? 'closedAt' : 'createdAt'
  return {
    collectionPath: 'jobs',
    filters: [
      ['status', 'in', scope === 'closed' ? CLOSED_JOB_STATUSES : ACTIVE_JOB_STATUSES],
      ['siteId', '==', siteId],
      ['equipmentId', '==', equipmentId],
      ['assigneeIds', 'array-contains', userId],
      [timeField, '>=', from && getDayStartMs(from, timeZone)],
      [timeField, '<', to && getDayEndMs(to, timeZone)]
    ],
    order: [[timeField, 'desc']]
  }
}
