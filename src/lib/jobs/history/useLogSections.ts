import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { listenToQuery } from '@/lib/query/listeners'
import { combineLoadables, type Loadable, mapLoadable } from '@/lib/query/loadable'
import { createOrganisationQuery, type QueryFilter } from '@/lib/query/organisationQuery'
import { useSubscription } from '@/lib/query/useSubscription'
import { useServices } from '@/services/services'
import type { JobLogEntry } from '@domain/jobs/events'
import {
  listLogSections,
  type LogSection,
  SECTION_EVENT_TYPES
} from '@domain/jobs/export/logSections'

/** Declares the nested field path, so that a filter can name it. */
type LogFilter = QueryFilter<JobLogEntry & { 'event.type'?: never }>

/** Has no limit, because a record must be complete. One job bounds the result. */
function useLogEntries(jobId: string, filters: LogFilter[]): Loadable<JobLogEntry[]> {
  const { firestore } = useServices()
  const { orgId } = useCurrentUser()
  const description = { collectionPath: `jobs/${jobId}/events`, filters }
  return useSubscription<JobLogEntry[]>({ queryKey: ['logEntries', description] }, (observer) =>
    listenToQuery(createOrganisationQuery(firestore, orgId, description), observer)
  )
}

/** Reads only the entries that the sections show, not the whole log. */
export function useLogSections(jobId: string): Loadable<LogSection[]> {
  const appliedEntries = useLogEntries(jobId, [
    ['status', '==', 'applied'],
    ['event.type', 'in', SECTION_EVENT_TYPES]
  ])
  const rejectedEntries = useLogEntries(jobId, [['status', '==', 'rejected']])
  return mapLoadable(combineLoadables(appliedEntries, rejectedEntries), (entries) =>
    listLogSections(entries.flat())
  )
}
