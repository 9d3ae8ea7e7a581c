import type { EmptyObject } from '@domain/common/callable'
import { DomainError } from '@domain/common/errors'
import type { Equipment } from '@domain/equipment/types'
import type { ReportTagMovedRequest, SaveTagPoseRequest } from '@domain/spatial/callables'
import type { MemberContext } from '@functions/common/createCallable'
import { requireDocument } from '@functions/common/documents'
import { getEquipmentCollection } from '@functions/equipment/references'

/** Refuses unmapped equipment, which has no reference points with which to clear `isTagMoved`. */
function updateMappedEquipment(
  equipmentId: string,
  fields: Partial<Pick<Equipment, 'isTagMoved' | 'tagPose'>>,
  { firestore, caller }: MemberContext
): Promise<EmptyObject> {
  const reference = getEquipmentCollection(firestore).doc(equipmentId)
  return firestore.runTransaction(async (transaction) => {
    const equipment = requireDocument(await transaction.get(reference), caller.orgId)
    if (!equipment.spatialMapId) {
      throw new DomainError('spatial.not_mapped', `Equipment ${equipmentId} has no spatialMapId`)
    }
    transaction.update(reference, fields)
    return {}
  })
}

export function reportTagMoved(
  { equipmentId }: ReportTagMovedRequest,
  context: MemberContext
): Promise<EmptyObject> {
  return updateMappedEquipment(equipmentId, { isTagMoved: true }, context)
}

export function saveTagPose(
  { equipmentId, tagPose }: SaveTagPoseRequest,
  context: MemberContext
): Promise<EmptyObject> {
  return updateMappedEquipment(equipmentId, { isTagMoved: false, tagPose }, context)
}
