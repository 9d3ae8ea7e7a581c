import {
  collection,
  type CollectionReference,
  doc,
  type DocumentReference,
  type Firestore
} from 'firebase/firestore'

/** Rules and callables validate documents when they are written, so their type is trusted here. */
export function getCollection<Data>(firestore: Firestore, path: string): CollectionReference<Data> {
  return collection(firestore, path) as CollectionReference<Data>
}

export function getDocument<Data>(
  firestore: Firestore,
  collectionPath: string,
  id: string
): DocumentReference<Data> {
  return doc(getCollection<Data>(firestore, collectionPath), id)
}
