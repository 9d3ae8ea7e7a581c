import { applyMetricsUpdates } from '@functions/metrics/applyMetricsUpdates'

import { readQuery } from './jobs'
import { server } from './members'

/** Applies the queued updates of `orgId`, and returns its documents in `collectionPath` by id. */
export async function readAggregates(orgId, collectionPath) {
  await applyMetricsUpdates(server.firestore, orgId)
  const query = server.firestore.collection(collectionPath).where('orgId', '==', orgId)
  return Object.fromEntries((await readQuery(query)).map((document) => [document.id, document]))
}
