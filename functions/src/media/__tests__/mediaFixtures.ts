import { randomUUID } from 'node:crypto'

import { createMediaKey } from '@domain/media/mediaKey'

export const FILE_CONTENT = 'original bytes'

export function createOwnKey(member, fields = {}) {
  return createMediaKey({
    orgId: member.orgId,
    uploaderId: member.id,
    purpose: 'evidence',
    fileId: randomUUID(),
    contentType: 'image/jpeg',
    ...fields
  })
}
