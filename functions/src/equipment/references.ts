import type { CollectionReference, Firestore } from 'firebase-admin/firestore'

import type { Equipment, Site } from '@domain/equipment/types'
import { getCollection } from '@functions/common/documents'

export function getSitesCollection(firestore: Firestore): CollectionReference<Site> {
  return getCollection(firestore, 'sites')
}

export function getEquipmentCollection(firestore: Firestore): CollectionReference<Equipment> {
  return getCollection(firestore, 'equipment')
}
