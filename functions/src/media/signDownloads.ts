import { DomainError } from '@domain/common/errors'
import type { SignDownloadsRequest, SignDownloadsResponse } from '@domain/media/callables'
import { parseMediaKey } from '@domain/media/mediaKey'
import type { MediaPurpose } from '@domain/media/types'
import { hasAnyRole, JOB_READER_ROLES } from '@domain/team/roles'
import type { User } from '@domain/team/types'
import type { MemberContext } from '@functions/common/createCallable'

import { getMediaReference } from './references'

const JOB_MEDIA_PURPOSES: MediaPurpose[] = ['evidence', 'message']

function canReadKey(key: string, caller: User): boolean {
  const { orgId, purpose } = parseMediaKey(key)
  if (orgId !== caller.orgId) return false
  return !JOB_MEDIA_PURPOSES.includes(purpose) || hasAnyRole(caller, JOB_READER_ROLES)
}

export async function signDownloads(
  { keys }: SignDownloadsRequest,
  { caller, firestore, objectStore }: MemberContext
): Promise<SignDownloadsResponse> {
  const deniedKey = keys.find((key) => !canReadKey(key, caller))
  if (deniedKey) {
    throw new DomainError('common.permission_denied', `User ${caller.id} cannot read ${deniedKey}`)
  }
  const snapshots = await firestore.getAll(...keys.map((key) => getMediaReference(firestore, key)))
  const urls = keys.map((key, index) =>
    snapshots[index]?.exists ? objectStore.signDownload(key) : null
  )
  return { urls: await Promise.all(urls) }
}
