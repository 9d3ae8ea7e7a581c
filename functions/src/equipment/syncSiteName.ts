import { splitIntoBatches } from '@domain/common/batches'
import type { Site } from '@domain/equipment/types'
import type { ServerDependencies } from '@functions/common/dependencies'
import { requireDocument } from '@functions/common/documents'

import { getEquipmentCollection, getSitesCollection } from './references'

const BATCH_SIZE = 200

/** Copies a site's current name to its equipment. It is safe to repeat and to run out of order. */
export async function syncSiteName(
  { firestore }: ServerDependencies,
  { id: siteId, orgId }: Pick<Site, 'id' | 'orgId'>
): Promise<void> {
  const siteReference = getSitesCollection(firestore).doc(siteId)
  const equipment = await getEquipmentCollection(firestore)
    .where('siteId', '==', siteId)
    .select()
    .get()

  for (const batch of splitIntoBatches(equipment.docs, BATCH_SIZE)) {
    const references = batch.map(({ ref }) => ref)
    await firestore.runTransaction(async (transaction) => {
      const { name: siteName } = requireDocument(await transaction.get(siteReference), orgId)
      for (const snapshot of await transaction.getAll(...references)) {
        if (snapshot.get('siteId') === siteId) transaction.update(snapshot.ref, { siteName })
      }
    })
  }
}
