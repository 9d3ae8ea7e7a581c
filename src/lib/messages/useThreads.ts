import { useCurrentUser, useHasRole } from '@/lib/auth/useCurrentUser'
import type { Loadable } from '@/lib/query/loadable'
import { useLiveQuery } from '@/lib/query/useLiveQuery'
import { type PagedItems, usePagedQuery } from '@/lib/query/usePagedQuery'
import type { Thread } from '@domain/messages/types'
import { JOB_READER_ROLES } from '@domain/team/roles'

/** The user's threads, latest first. */
export function useThreads(): Loadable<PagedItems<Thread>> {
  const { id: userId } = useCurrentUser()
  return usePagedQuery<Thread>({
    collectionPath: 'threads',
    filters: [['userId', '==', userId]],
    order: [['lastMessageAt', 'desc']]
  })
}

/** Undefined until the user has sent or received a message about the job. */
export function useJobThread(jobId: string): Thread | undefined {
  const { id: userId } = useCurrentUser()
  return useLiveQuery<Thread>(
    {
      collectionPath: 'threads',
      filters: [
        ['userId', '==', userId],
        ['jobId', '==', jobId]
      ]
    },
    { maxCount: 1 }
  ).data?.[0]
}

/** Sums at most `maxThreadCount` threads, so the result is exact below that number. */
export function useUnreadMessageCount(maxThreadCount: number): number {
  const { id: userId } = useCurrentUser()
  const { data: threads = [] } = useLiveQuery<Thread>(
    {
      collectionPath: 'threads',
      filters: [
        ['userId', '==', userId],
        ['unreadCount', '>', 0]
      ]
    },
    { maxCount: maxThreadCount, isEnabled: useHasRole(...JOB_READER_ROLES) }
  )
  return threads.reduce((total, { unreadCount }) => total + unreadCount, 0)
}
