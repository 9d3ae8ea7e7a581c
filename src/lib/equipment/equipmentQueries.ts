import type { QueryDescription } from '@/lib/query/organisationQuery'
import type { Equipment, Site } from '@domain/equipment/types'
import { ACTIVE_JOB_STATUSES, CLOSED_JOB_STATUSES, type Job } from '@domain/jobs/types'

export const SITES_QUERY: QueryDescription<Site> = {
  collectionPath: 'sites',
  order: [['name', 'asc']]
}

export const MOVED_TAGS_QUERY: QueryDescription<Equipment> = {
  collectionPath: 'equipment',
  filters: [['isTagMoved', '==', true]]
}

/** The list and the picker share this description, and so share one offline copy. */
export function describeEquipment(siteId?: string): QueryDescription<Equipment> {
  return {
    collectionPath: 'equipment',
    filters: [['siteId', '==', siteId]],
    order: [['tagCodeKey', 'asc']]
  }
}

export function describeUnfinishedJobs(equipmentId: string): QueryDescription<Job> {
  return {
    collectionPath: 'jobs',
    filters: [
      ['equipmentId', '==', equipmentId],
      ['status', 'in', ['open', ...ACTIVE_JOB_STATUSES]]
    ],
    order: [
      ['priorityRank', 'asc'],
      ['dueSortAt', 'asc']
    ]
  }
}

export function describeClosedJobs(equipmentId: string): QueryDescription<Job> {
  return {
    collectionPath: 'jobs',
    filters: [
      ['equipmentId', '==', equipmentId],
      ['status', 'in', CLOSED_JOB_STATUSES]
    ],
    order: [['closedAt', 'desc']]
  }
}
