import type { CollectionReference, Firestore } from 'firebase-admin/firestore'

import type { SpatialMap } from '@domain/spatial/types'
import { getCollection } from '@functions/common/documents'

export function getSpatialMapsCollection(firestore: Firestore): CollectionReference<SpatialMap> {
  return getCollection(firestore, 'spatialMaps')
}
