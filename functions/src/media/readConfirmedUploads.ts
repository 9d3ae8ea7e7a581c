import type { Firestore, Transaction } from 'firebase-admin/firestore'

import type { MediaDocument } from '@domain/media/types'

import { getMediaReference } from './references'

/** Omits the `keys` that have no confirmed upload in the organisation `orgId`. */
export async function readConfirmedUploads(
  { firestore, transaction }: { firestore: Firestore; transaction?: Transaction },
  orgId: string,
  keys: string[]
): Promise<MediaDocument[]> {
  if (keys.length === 0) return []
  const references = keys.map((key) => getMediaReference(firestore, key))
  const snapshots = await (transaction ?? firestore).getAll(...references)
  const uploads = snapshots.flatMap((snapshot) => snapshot.data() ?? [])
  return uploads.filter((upload) => upload.orgId === orgId)
}
