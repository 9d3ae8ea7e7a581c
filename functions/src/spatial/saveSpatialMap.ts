import type { EmptyObject } from '@domain/common/callable'
import { DomainError } from '@domain/common/errors'
import { parseMediaKey } from '@domain/media/mediaKey'
import type { MediaPurpose } from '@domain/media/types'
import type { SaveSpatialMapRequest } from '@domain/spatial/callables'
import { MIN_SAVE_COVERAGE } from '@domain/spatial/coverage'
import { getCoverKeyframe, parseMapFile } from '@domain/spatial/mapFile'
import type { SpatialMapFile } from '@domain/spatial/types'
import type { MemberContext } from '@functions/common/createCallable'
import { findExistingDocument, requireDocument } from '@functions/common/documents'
import { getEquipmentCollection } from '@functions/equipment/references'
import { readConfirmedUploads } from '@functions/media/readConfirmedUploads'

import { getSpatialMapsCollection } from './references'

async function assertUploadsConfirmed(
  keys: string[],
  expectedPurpose: MediaPurpose,
  { firestore, caller }: MemberContext
): Promise<void> {
  for (const key of keys) {
    const { orgId, purpose } = parseMediaKey(key)
    if (orgId !== caller.orgId) {
      throw new DomainError('common.permission_denied', `Key ${key} is another organisation's`)
    }
    if (purpose !== expectedPurpose) {
      throw new DomainError('common.invalid_request', `Key ${key} is not a ${expectedPurpose} key`)
    }
  }
  const uploads = await readConfirmedUploads({ firestore }, caller.orgId, keys)
  const pendingCount = keys.length - uploads.length
  if (pendingCount > 0) {
    throw new DomainError(
      'spatial.uploads_pending',
      `${pendingCount} of ${keys.length} ${expectedPurpose} uploads are not confirmed`
    )
  }
}

async function readUploadedMap(fileKey: string, context: MemberContext): Promise<SpatialMapFile> {
  await assertUploadsConfirmed([fileKey], 'map', context)
  const mapFile = parseMapFile(await context.objectStore.readText(fileKey))
  const keyframeKeys = mapFile.keyframes.map(({ mediaKey }) => mediaKey)
  await assertUploadsConfirmed(keyframeKeys, 'keyframe', context)
  return mapFile
}

export async function saveSpatialMap(
  request: SaveSpatialMapRequest,
  context: MemberContext
): Promise<EmptyObject> {
  const { id, equipmentId, fileKey, coverage } = request
  const { firestore, caller } = context
  if (coverage < MIN_SAVE_COVERAGE) {
    throw new DomainError(
      'spatial.coverage_too_low',
      `coverage (${coverage}) must be at least ${MIN_SAVE_COVERAGE}`,
      { coverage, minCoverage: MIN_SAVE_COVERAGE }
    )
  }
  // Confirmed uploads are immutable, so the transaction need not hold locks during the download.
  const mapFile = await readUploadedMap(fileKey, context)

  const mapReference = getSpatialMapsCollection(firestore).doc(id)
  const equipmentReference = getEquipmentCollection(firestore).doc(equipmentId)
  await firestore.runTransaction(async (transaction) => {
    const existingMap = findExistingDocument(await transaction.get(mapReference), caller.orgId)
    if (existingMap) {
      if (existingMap.equipmentId === equipmentId && existingMap.fileKey === fileKey) return
      throw new DomainError('common.id_conflict', `id (${id}) belongs to a different map`)
    }
    const equipment = requireDocument(await transaction.get(equipmentReference), caller.orgId)
    if (equipment.isTagMoved) {
      throw new DomainError('spatial.tag_moved', `Equipment ${equipmentId} has isTagMoved set`)
    }
    transaction.create(mapReference, {
      ...request,
      orgId: caller.orgId,
      createdBy: caller.id,
      createdAt: context.getNowMs()
    })
    transaction.update(equipmentReference, {
      spatialMapId: id,
      coverMediaKey: getCoverKeyframe(mapFile).mediaKey,
      gravity: equipment.gravity ?? mapFile.gravity
    })
  })
  return {}
}
