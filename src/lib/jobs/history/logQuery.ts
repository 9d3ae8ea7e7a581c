import type { QueryDescription } from '@/lib/query/organisationQuery'
import type { JobLogEntry } from '@domain/jobs/events'

/** Oldest first, up to and including `lastSequenceNumber` if it is given. */
export function describeJobLog(
  jobId: string,
  lastSequenceNumber?: number
): QueryDescription<JobLogEntry> {
  return {
    collectionPath: `jobs/${jobId}/events`,
    filters: [['sequenceNumber', '<=', lastSequenceNumber]],
    order: [['sequenceNumber', 'asc']]
  }
}
