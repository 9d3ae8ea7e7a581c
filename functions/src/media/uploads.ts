import type { EmptyObject } from '@domain/common/callable'
import { DomainError } from '@domain/common/errors'
import type { MediaKeyRequest, SignedUpload, SignUploadRequest } from '@domain/media/callables'
import { assertFileSize } from '@domain/media/limits'
import { isVideoKey, type MediaKeyParts, parseMediaKey } from '@domain/media/mediaKey'
import type { User } from '@domain/team/types'
import type { MemberContext } from '@functions/common/createCallable'

import { readVideoDurationMs } from './readVideoDuration'
import { getDeletedUploadReference, getMediaReference } from './references'

function parseOwnKey(key: string, caller: User): MediaKeyParts {
  const parts = parseMediaKey(key)
  if (parts.orgId !== caller.orgId || parts.uploaderId !== caller.id) {
    throw new DomainError('common.permission_denied', `key (${key}) is not of user ${caller.id}`)
  }
  return parts
}

export async function signUpload(
  { key, sizeBytes }: SignUploadRequest,
  { caller, objectStore }: MemberContext
): Promise<SignedUpload> {
  const { contentType } = parseOwnKey(key, caller)
  assertFileSize(contentType, sizeBytes)
  return objectStore.signUpload(key, { contentType, sizeBytes })
}

export async function confirmUpload(
  { key }: MediaKeyRequest,
  { caller, firestore, objectStore, getNowMs }: MemberContext
): Promise<EmptyObject> {
  const { contentType, purpose } = parseOwnKey(key, caller)
  const reference = getMediaReference(firestore, key)
  const [snapshot, metadata] = await Promise.all([reference.get(), objectStore.getMetadata(key)])
  if (snapshot.exists) return {}

  if (metadata?.contentType !== contentType) {
    throw new DomainError('media.upload_failed', `key (${key}) has no object of ${contentType}`)
  }
  assertFileSize(contentType, metadata.sizeBytes)
  // Evidence is never refused for its content, because the work cannot be recorded again.
  const durationMs =
    purpose === 'step' && isVideoKey(key)
      ? await readVideoDurationMs(objectStore, key, metadata.sizeBytes)
      : null
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(getDeletedUploadReference(firestore, key))).exists) {
      throw new DomainError('media.upload_failed', `key (${key}) is deleted`)
    }
    transaction.set(reference, {
      orgId: caller.orgId,
      key,
      uploadedBy: caller.id,
      contentType,
      sizeBytes: metadata.sizeBytes,
      durationMs,
      confirmedAt: getNowMs()
    })
  })
  return {}
}

/** Commits the tombstone first, so that a concurrent `confirmUpload` cannot also succeed. */
export async function deleteUpload(
  { key }: MediaKeyRequest,
  { caller, firestore, objectStore }: MemberContext
): Promise<EmptyObject> {
  parseOwnKey(key, caller)
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(getMediaReference(firestore, key))).exists) {
      throw new DomainError('media.already_confirmed', `key (${key}) is confirmed`)
    }
    transaction.set(getDeletedUploadReference(firestore, key), { orgId: caller.orgId })
  })
  await objectStore.deleteObject(key)
  return {}
}
