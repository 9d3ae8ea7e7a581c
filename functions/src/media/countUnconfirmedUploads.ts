import type { Firestore, Transaction } from 'firebase-admin/firestore'

import { getMediaReference } from './references'

/** Counts the `keys` that have no confirmed upload in the organisation `orgId`. */
export async function countUnconfirmedUploads(
  { firestore, transaction }: { firestore: Firestore; transaction?: Transaction },
  orgId: string,
  keys: string[]
): Promise<number> {
  if (keys.length === 0) return 0
  const references = keys.map((key) => getMediaReference(firestore, key))
  const snapshots = await (transaction ?? firestore).getAll(...references)
  return snapshots.filter((snapshot) => snapshot.data()?.orgId !== orgId).length
}
