import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Transaction
} from 'firebase-admin/firestore'

import { DomainError } from '@domain/common/errors'

export interface TransactionScope {
  firestore: Firestore
  transaction: Transaction
}

/** Stored documents are validated when they are written, so their type is trusted here. */
export function getCollection<Data>(firestore: Firestore, path: string): CollectionReference<Data> {
  return firestore.collection(path) as CollectionReference<Data>
}

/** Takes one round trip. Two parallel `get` calls take two, if the first begins `transaction`. */
export async function readDocumentPair<First, Second>(
  transaction: Transaction,
  first: DocumentReference<First>,
  second: DocumentReference<Second>
): Promise<[DocumentSnapshot<First>, DocumentSnapshot<Second>]> {
  const snapshots = await transaction.getAll<unknown, DocumentData>(first, second)
  return snapshots as [DocumentSnapshot<First>, DocumentSnapshot<Second>]
}

/** Reports another organisation's document as missing, so that its existence is not disclosed. */
export function requireDocument<Data extends { orgId: string }>(
  snapshot: DocumentSnapshot<Data>,
  orgId: string
): Data {
  const data = snapshot.data()
  if (data?.orgId !== orgId) {
    throw new DomainError('common.not_found', `Document ${snapshot.ref.path} does not exist`)
  }
  return data
}

/** For a client-generated id: returns the document that an earlier attempt created, or null. */
export function findExistingDocument<Data extends { orgId: string }>(
  snapshot: DocumentSnapshot<Data>,
  orgId: string
): Data | null {
  const data = snapshot.data()
  if (data && data.orgId !== orgId) {
    throw new DomainError('common.id_conflict', `The id of ${snapshot.ref.path} is in use`)
  }
  return data ?? null
}
