import {
  type Firestore,
  getDocFromServer,
  getDocsFromServer,
  getCountFromServer,
  limit,
  query,
  type Timestamp
} from 'firebase/firestore'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { useJobsEngine } from '@/lib/jobs/offline/useJobsEngine'
import { getDocument } from '@/lib/query/documents'
import type { Loadable } from '@/lib/query/loadable'
import { createOrganisationQuery, type QueryDescription } from '@/lib/query/organisationQuery'
import { useFetchedData } from '@/lib/query/useFetchedData'
import { HEARTBEAT_INTERVAL_MS } from '@/lib/sync/ConnectionMonitor'
import { useServices } from '@/services/services'
import { ACTIVE_JOB_STATUSES, type Job } from '@domain/jobs/types'
import { hasAnyRole, STEP_HOLDER_ROLES } from '@domain/team/roles'
import type { User } from '@domain/team/types'

const SUGGESTION_COUNT = 3
const RECENT_PRESENCE_COUNT = 8
const ONLINE_MAX_AGE_MS = 3 * HEARTBEAT_INTERVAL_MS
const ACTIVITY_STALE_TIME_MS = 15_000

interface Presence {
  lastSeenAt: Timestamp
}

interface TeammateActivity {
  /** At the time of the read. */
  isOnline: boolean
  lastSeenAt: number | null
  activeJobCount: number
}

const RECENT_PRESENCE_QUERY: QueryDescription<Presence> = {
  collectionPath: 'presence',
  order: [['lastSeenAt', 'desc']]
}

const STEP_HOLDERS_QUERY: QueryDescription<User> = {
  collectionPath: 'users',
  filters: [
    ['active', '==', true],
    ['roles', 'array-contains-any', STEP_HOLDER_ROLES]
  ],
  order: [['sortName', 'asc']]
}

export function canReceiveOffer(member: User, fromId: string): boolean {
  return member.active && member.id !== fromId && hasAnyRole(member, STEP_HOLDER_ROLES)
}

/** In order of preference: the job's assignees, the members seen last, and then any step holder. */
async function fetchSuggestions(
  firestore: Firestore,
  sender: User,
  assigneeIds: string[]
): Promise<User[]> {
  async function fetchIds<Item>(
    description: QueryDescription<Item>,
    maxCount: number
  ): Promise<string[]> {
    const baseQuery = createOrganisationQuery(firestore, sender.orgId, description)
    return (await getDocsFromServer(query(baseQuery, limit(maxCount)))).docs.map(({ id }) => id)
  }

  const candidateIds = await Promise.all([
    assigneeIds,
    fetchIds(RECENT_PRESENCE_QUERY, RECENT_PRESENCE_COUNT),
    fetchIds(STEP_HOLDERS_QUERY, SUGGESTION_COUNT + 1)
  ])
  // The read is denied for an assignee who has deleted their account.
  const results = await Promise.allSettled(
    [...new Set(candidateIds.flat())].map((id) =>
      getDocFromServer(getDocument<User>(firestore, 'users', id))
    )
  )
  return results
    .filter((result) => result.status === 'fulfilled')
    .flatMap(({ value }) => value.data() ?? [])
    .filter((member) => canReceiveOffer(member, sender.id))
    .slice(0, SUGGESTION_COUNT)
}

export function useSuggestedTeammates(assigneeIds: string[]): Loadable<User[]> {
  const { firestore } = useServices()
  const user = useCurrentUser()
  return useFetchedData({ queryKey: ['suggestedTeammates', assigneeIds] }, () =>
    fetchSuggestions(firestore, user, assigneeIds)
  )
}

export function useTeammateActivity(userId: string): TeammateActivity | undefined {
  const { firestore } = useServices()
  const { orgId } = useCurrentUser()
  const { clock } = useJobsEngine()
  const options = { queryKey: ['teammateActivity', userId], staleTimeMs: ACTIVITY_STALE_TIME_MS }

  return useFetchedData(options, async () => {
    const activeJobs = createOrganisationQuery<Job>(firestore, orgId, {
      collectionPath: 'jobs',
      filters: [
        ['assigneeIds', 'array-contains', userId],
        ['status', 'in', ACTIVE_JOB_STATUSES]
      ]
    })
    const [presence, jobCount] = await Promise.all([
      getDocFromServer(getDocument<Presence>(firestore, 'presence', userId)),
      getCountFromServer(activeJobs)
    ])
    const lastSeenAt = presence.data()?.lastSeenAt.toMillis() ?? null
    const isOnline = lastSeenAt !== null && clock.getNowMs() - lastSeenAt < ONLINE_MAX_AGE_MS
    return { isOnline, lastSeenAt, activeJobCount: jobCount.data().count }
  }).data
}
