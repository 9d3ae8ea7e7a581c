import {
  type DocumentReference,
  onSnapshot,
  type Query,
  type QueryDocumentSnapshot,
  type Unsubscribe
} from 'firebase/firestore'

import { DomainError } from '@domain/common/errors'

import { getErrorCode } from './getErrorCode'

export interface Observer<Data> {
  onData(data: Data): void
  onError(error: unknown): void
}

// Offline, Firestore reports an empty or partial result with `fromCache`. These listeners skip such
// snapshots, and need metadata changes to detect when the server confirms an unchanged result.
const LISTEN_OPTIONS = { includeMetadataChanges: true }

/** Reports null for a document that does not exist. */
export function listenToDocument<Data>(
  reference: DocumentReference<Data>,
  { onData, onError }: Observer<Data | null>
): Unsubscribe {
  return onSnapshot(reference, LISTEN_OPTIONS, {
    next(snapshot) {
      if (!snapshot.metadata.fromCache) onData(snapshot.data() ?? null)
    },
    error: onError
  })
}

/**
 * Reports `common.not_found` for a missing document, and for a denied one: the security rules deny
 * a document of another organisation.
 */
export function listenToRequiredDocument<Data>(
  reference: DocumentReference<Data>,
  { onData, onError }: Observer<Data>
): Unsubscribe {
  function reportNotFound(): void {
    onError(new DomainError('common.not_found', `${reference.path} is missing or denied`))
  }
  return listenToDocument(reference, {
    onData: (data) => (data === null ? reportNotFound() : onData(data)),
    onError: (error) =>
      getErrorCode(error) === 'common.permission_denied' ? reportNotFound() : onError(error)
  })
}

export function listenToSnapshots<Data>(
  query: Query<Data>,
  { onData, onError }: Observer<QueryDocumentSnapshot<Data>[]>
): Unsubscribe {
  return onSnapshot(query, LISTEN_OPTIONS, {
    next(snapshot) {
      if (!snapshot.metadata.fromCache) onData(snapshot.docs)
    },
    error: onError
  })
}

export function getSnapshotData<Data>(snapshot: QueryDocumentSnapshot<Data>): Data {
  return snapshot.data({ serverTimestamps: 'estimate' })
}

export function listenToQuery<Data>(
  query: Query<Data>,
  { onData, onError }: Observer<Data[]>
): Unsubscribe {
  return listenToSnapshots(query, {
    onData: (snapshots) => onData(snapshots.map(getSnapshotData)),
    onError
  })
}
