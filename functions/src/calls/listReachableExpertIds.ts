import type { Firestore, Timestamp } from 'firebase-admin/firestore'

import { isExpertReachable } from '@domain/calls/selectors'
import { splitFilterValues } from '@domain/common/batches'
import type { ServerDependencies } from '@functions/common/dependencies'
import { getPushTokensCollection } from '@functions/push/references'
import { listExpertIds } from '@functions/team/listExpertIds'
import { getPresenceCollection } from '@functions/team/references'

interface StoredPresence {
  lastSeenAt?: Timestamp
  isAvailableForCalls?: boolean
}

async function listPushTokenOwnerIds(firestore: Firestore, userIds: string[]): Promise<string[]> {
  const results = await Promise.all(
    splitFilterValues(userIds).map((queriedIds) =>
      getPushTokensCollection(firestore).where('userId', 'in', queriedIds).get()
    )
  )
  return results.flatMap(({ docs }) => docs.map((snapshot) => snapshot.data().userId))
}

export async function listReachableExpertIds(
  { firestore, getNowMs }: ServerDependencies,
  orgId: string
): Promise<string[]> {
  const expertIds = await listExpertIds(firestore, orgId)
  if (expertIds.length === 0) return []
  const [presenceSnapshots, tokenOwnerIds] = await Promise.all([
    firestore.getAll(...expertIds.map((id) => getPresenceCollection(firestore).doc(id))),
    listPushTokenOwnerIds(firestore, expertIds)
  ])

  return expertIds.filter((id, index) => {
    const presence: StoredPresence = presenceSnapshots[index]?.data() ?? {}
    return isExpertReachable(
      {
        isAvailableForCalls: presence.isAvailableForCalls ?? true,
        lastSeenAt: presence.lastSeenAt?.toMillis() ?? null,
        hasPushToken: tokenOwnerIds.includes(id)
      },
      getNowMs()
    )
  })
}
