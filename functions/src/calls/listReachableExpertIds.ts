import type { Timestamp } from 'firebase-admin/firestore'

import { isExpertReachable } from '@domain/calls/selectors'
import type { ServerDependencies } from '@functions/common/dependencies'
import { queryPushTokens } from '@functions/push/references'
import { listExpertIds } from '@functions/team/listExpertIds'
import { getPresenceCollection } from '@functions/team/references'

interface StoredPresence {
  lastSeenAt?: Timestamp
  isAvailableForCalls?: boolean
}

export async function listReachableExpertIds(
  { firestore, getNowMs }: ServerDependencies,
  orgId: string
): Promise<string[]> {
  async function isReachable(expertId: string): Promise<boolean> {
    const [presenceSnapshot, tokens] = await Promise.all([
      getPresenceCollection(firestore).doc(expertId).get(),
      queryPushTokens(firestore, expertId).limit(1).get()
    ])
    const { lastSeenAt, isAvailableForCalls = true }: StoredPresence = presenceSnapshot.data() ?? {}
    return isExpertReachable(
      {
        isAvailableForCalls,
        lastSeenAt: lastSeenAt?.toMillis() ?? null,
        hasPushToken: !tokens.empty
      },
      getNowMs()
    )
  }

  const expertIds = await listExpertIds(firestore, orgId)
  const results = await Promise.all(expertIds.map(isReachable))
  return expertIds.filter((_, index) => results[index])
}
