import { useCurrentUser, useHasRole } from '@/lib/auth/useCurrentUser'
import { type Loadable, mapLoadable } from '@/lib/query/loadable'
import { useLiveQuery } from '@/lib/query/useLiveQuery'
import { type PagedItems, usePagedQuery } from '@/lib/query/usePagedQuery'
import type { Handoff } from '@domain/handoffs/types'
import { STEP_HOLDER_ROLES } from '@domain/team/roles'

const MAX_OPEN_OFFER_COUNT = 50

/** Sent and received. Oldest first, so that a new offer never moves another one's Accept button. */
export function useOpenOffers(): Loadable<Handoff[]> {
  const { id: userId } = useCurrentUser()
  return useLiveQuery<Handoff>(
    {
      collectionPath: 'handoffs',
      filters: [
        ['partyIds', 'array-contains', userId],
        ['status', '==', 'offered']
      ],
      order: [['createdAt', 'asc']]
    },
    { maxCount: MAX_OPEN_OFFER_COUNT, isEnabled: useHasRole(...STEP_HOLDER_ROLES) }
  )
}

export function useOpenJobOffers(jobId: string): Loadable<Handoff[]> {
  return mapLoadable(useOpenOffers(), (offers) => offers.filter((offer) => offer.jobId === jobId))
}

export function usePastOffers(): Loadable<PagedItems<Handoff>> {
  const { id: userId } = useCurrentUser()
  return usePagedQuery<Handoff>({
    collectionPath: 'handoffs',
    filters: [
      ['partyIds', 'array-contains', userId],
      ['closedAt', '>', 0]
    ],
    order: [['closedAt', 'desc']]
  })
}
