import { getDocsFromServer, type Query, type QueryDocumentSnapshot } from 'firebase/firestore'

import { rejectAfterTimeout } from '@/lib/time/rejectAfterTimeout'

export const READ_TIMEOUT_MS = 30_000

/** Never reads the cache, whose partial results would produce an incomplete export. */
export async function fetchSnapshots<Item>(
  query: Query<Item>
): Promise<QueryDocumentSnapshot<Item>[]> {
  return (await rejectAfterTimeout(getDocsFromServer(query), READ_TIMEOUT_MS)).docs
}
