import type { Firestore, Transaction } from 'firebase-admin/firestore'

import type { EmptyObject } from '@domain/common/callable'
import { DomainError } from '@domain/common/errors'
import { createSearchPrefixes } from '@domain/common/search'
import type { SaveEquipmentRequest } from '@domain/equipment/callables'
import { createTagCodeKey, listTagCodeSpellings } from '@domain/equipment/tagCodeKey'
import type { Equipment } from '@domain/equipment/types'
import { IDENTITY_POSE } from '@domain/spatial/types'
import type { MemberContext } from '@functions/common/createCallable'
import {
  findExistingDocument,
  readDocumentPair,
  requireDocument
} from '@functions/common/documents'

import { getEquipmentCollection, getSitesCollection } from './references'

const UNMAPPED_EQUIPMENT_FIELDS = {
  spatialMapId: null,
  coverMediaKey: null,
  gravity: null,
  tagPose: IDENTITY_POSE,
  isTagMoved: false
}

async function assertTagCodeIsUnique(
  transaction: Transaction,
  firestore: Firestore,
  { id, orgId, siteId, tagCodeKey }: Equipment
): Promise<void> {
  const matches = await transaction.get(
    getEquipmentCollection(firestore)
      .where('orgId', '==', orgId)
      .where('siteId', '==', siteId)
      .where('tagCodeKey', '==', tagCodeKey)
  )
  const duplicate = matches.docs.find((match) => match.id !== id)?.data()
  if (duplicate) {
    throw new DomainError(
      'equipment.duplicate_tag_code',
      `tagCode (${duplicate.tagCode}) belongs to equipment ${duplicate.id}`,
      { tagCode: duplicate.tagCode, name: duplicate.name }
    )
  }
}

export async function saveEquipment(
  { equipmentId, ...fields }: SaveEquipmentRequest,
  { firestore, caller, getNowMs }: MemberContext
): Promise<EmptyObject> {
  const { orgId } = caller
  const reference = getEquipmentCollection(firestore).doc(equipmentId)
  const siteReference = getSitesCollection(firestore).doc(fields.siteId)

  await firestore.runTransaction(async (transaction) => {
    const [siteSnapshot, snapshot] = await readDocumentPair(transaction, siteReference, reference)
    const site = requireDocument(siteSnapshot, orgId)
    const existingEquipment = findExistingDocument(snapshot, orgId)
    const equipment: Equipment = {
      ...(existingEquipment ?? { ...UNMAPPED_EQUIPMENT_FIELDS, createdAt: getNowMs() }),
      ...fields,
      id: equipmentId,
      orgId,
      siteName: site.name,
      tagCodeKey: createTagCodeKey(fields.tagCode),
      searchPrefixes: createSearchPrefixes([
        fields.name,
        fields.model,
        ...listTagCodeSpellings(fields.tagCode)
      ])
    }
    await assertTagCodeIsUnique(transaction, firestore, equipment)
    transaction.set(reference, equipment)
  })
  return {}
}
