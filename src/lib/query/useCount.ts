import { useIsFocused } from 'expo-router'
import { getCountFromServer, limit, query, type Query } from 'firebase/firestore'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { useServices } from '@/services/services'
import { useIsOnline } from '@/state/connectionStore'

import { createOrganisationQuery, type QueryDescription } from './organisationQuery'
import { useFetchedData } from './useFetchedData'

/** Firestore bills a count of up to 1,000 entries as one read. */
const MAX_COUNT = 1000

export const COUNT_QUERY_KEY = 'count'

/** Stops at `MAX_COUNT`; show the result with `formatCount`. */
export async function fetchCount<Item>(baseQuery: Query<Item>): Promise<number> {
  return (await getCountFromServer(query(baseQuery, limit(MAX_COUNT)))).data().count
}

/** Counts again when the screen regains focus and after each `useCallable` action. */
export function useCount<Item>(
  description: QueryDescription<Item>,
  { isEnabled = true }: { isEnabled?: boolean } = {}
): number | undefined {
  const { firestore } = useServices()
  const { orgId } = useCurrentUser()
  const isFocused = useIsFocused()
  const isOnline = useIsOnline()
  const options = {
    queryKey: [COUNT_QUERY_KEY, description],
    isEnabled: isEnabled && isFocused && isOnline
  }

  return useFetchedData(options, () =>
    fetchCount(createOrganisationQuery(firestore, orgId, description))
  ).data
}

export function formatCount(count: number): string {
  return count < MAX_COUNT ? String(count) : `${MAX_COUNT - 1}+`
}
