import type { DocumentReference, Firestore } from 'firebase-admin/firestore'

import { getMediaDocumentId } from '@domain/media/mediaKey'
import type { MediaDocument } from '@domain/media/types'
import { getCollection } from '@functions/common/documents'

export function getMediaReference(
  firestore: Firestore,
  key: string
): DocumentReference<MediaDocument> {
  return getCollection<MediaDocument>(firestore, 'media').doc(getMediaDocumentId(key))
}

/** The tombstone of a deleted upload. A key that has one can never be confirmed. */
export function getDeletedUploadReference(
  firestore: Firestore,
  key: string
): DocumentReference<{ orgId: string }> {
  return getCollection<{ orgId: string }>(firestore, 'deletedUploads').doc(getMediaDocumentId(key))
}
