import type { Equipment, Site } from '@domain/equipment/types'
import type { Procedure, ProcedureVersion } from '@domain/procedures/types'
import { requireDocument, type TransactionScope } from '@functions/common/documents'
import { getEquipmentCollection, getSitesCollection } from '@functions/equipment/references'

import { getProcedureVersionReference } from './references'

export interface PublishedSources {
  version: ProcedureVersion
  equipment: Equipment
  site: Site
}

/** Reads the latest published version of `procedure`, with its equipment and site. */
export async function readPublishedSources(
  { firestore, transaction }: TransactionScope,
  { id, orgId, version, equipmentId }: Procedure
): Promise<PublishedSources> {
  const [versionSnapshot, equipmentSnapshot] = await Promise.all([
    transaction.get(getProcedureVersionReference(firestore, id, version)),
    transaction.get(getEquipmentCollection(firestore).doc(equipmentId))
  ])
  const equipment = requireDocument(equipmentSnapshot, orgId)
  const siteSnapshot = await transaction.get(getSitesCollection(firestore).doc(equipment.siteId))
  return {
    version: requireDocument(versionSnapshot, orgId),
    equipment,
    site: requireDocument(siteSnapshot, orgId)
  }
}
