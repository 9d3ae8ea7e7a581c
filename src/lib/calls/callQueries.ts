import type { Loadable } from '@/lib/query/loadable'
import type { QueryDescription } from '@/lib/query/organisationQuery'
import { useLiveQuery } from '@/lib/query/useLiveQuery'
import { type PagedItems, usePagedQuery } from '@/lib/query/usePagedQuery'
import { type HelpCall, OPEN_CALL_STATUSES } from '@domain/calls/types'
import type { Job } from '@domain/jobs/types'

const COLLECTION_PATH = 'helpCalls'
const MAX_OPEN_CALL_COUNT = 50

/** The organisation's ringing and active calls. */
export function useActiveCalls(): Loadable<HelpCall[]> {
  return useLiveQuery<HelpCall>(
    { collectionPath: COLLECTION_PATH, filters: [['status', 'in', OPEN_CALL_STATUSES]] },
    { maxCount: MAX_OPEN_CALL_COUNT, isCached: false }
  )
}

export function useRingingCalls(): Loadable<HelpCall[]> {
  return useLiveQuery<HelpCall>(
    { collectionPath: COLLECTION_PATH, filters: [['status', '==', 'ringing']] },
    { maxCount: MAX_OPEN_CALL_COUNT, isCached: false }
  )
}

/** The organisation's missed calls, latest first. */
export function useMissedCalls(): Loadable<PagedItems<HelpCall>> {
  return usePagedQuery<HelpCall>({
    collectionPath: COLLECTION_PATH,
    filters: [['status', '==', 'missed']],
    order: [['startedAt', 'desc']]
  })
}

export function describeJobCalls(jobId: string): QueryDescription<HelpCall> {
  return { collectionPath: COLLECTION_PATH, filters: [['jobId', '==', jobId]] }
}

/** In no particular order. A job without calls costs no read. */
export function useJobCalls({ id, helpCallCount }: Job): Loadable<HelpCall[]> {
  const isEnabled = helpCallCount > 0
  const calls = useLiveQuery(describeJobCalls(id), { maxCount: helpCallCount, isEnabled })
  return isEnabled ? calls : { status: 'ready', data: [] }
}
