import { uploadBytes } from '@dev/seed/builders/media'
import {
  confirmUploadCallable,
  deleteUploadCallable,
  signDownloadsCallable,
  signUploadCallable
} from '@domain/media/callables'
import { BYTES_PER_MB } from '@domain/media/limits'
import { getMediaDocumentId } from '@domain/media/mediaKey'
import { describeCallableAccess } from '@functions/__tests__/support/describeCallableAccess'
import {
  createMember,
  readDocument,
  server,
  serverClock
} from '@functions/__tests__/support/members'

import { confirmUpload } from '../uploads'
import { describeMediaStoreContract } from './describeMediaStoreContract'
import { createOwnKey, FILE_CONTENT } from './mediaFixtures'

let operator

async function uploadFile(fields) {
  const key = createOwnKey(operator, fields)
  await uploadBytes(operator, key, Buffer.from(FILE_CONTENT))
  return key
}

async function signDownloadAs(role, purpose) {
  const reader = await createMember({ orgId: operator.orgId, roles: [role] })
  return reader.callFunction(signDownloadsCallable, { keys: [await uploadFile({ purpose })] })
}

beforeAll(async () => {
  operator = await createMember({ roles: ['operator'] })
})

describeMediaStoreContract(() => operator)

describeCallableAccess(signUploadCallable, () => ({
  caller: operator,
  request: { key: createOwnKey(operator), sizeBytes: 1 }
}))
describeCallableAccess(confirmUploadCallable, async () => ({
  caller: operator,
  request: { key: await uploadFile() }
}))
describeCallableAccess(deleteUploadCallable, () => ({
  caller: operator,
  request: { key: createOwnKey(operator) }
}))
describeCallableAccess(signDownloadsCallable, async () => ({
  caller: operator,
  request: { keys: [await uploadFile()] }
}))

it.each([
  { definition: signUploadCallable, fields: { sizeBytes: 1 } },
  { definition: confirmUploadCallable },
  { definition: deleteUploadCallable }
])("$definition.name refuses a teammate's key", async ({ definition, fields }) => {
  const key = createOwnKey(operator, { uploaderId: 'teammate' })

  await expect(operator.callFunction(definition, { key, ...fields })).rejects.toMatchObject({
    code: 'common.permission_denied'
  })
})

describe('signUpload', () => {
  it.each([
    ['image/jpeg', 25, 'media.photo_too_large'],
    ['video/mp4', 200, 'media.video_too_large'],
    ['application/json', 5, 'media.map_too_large']
  ])('limits %s to %i MB', async (contentType, limitMb, code) => {
    const key = createOwnKey(operator, { contentType })
    const signUpload = (sizeBytes) => operator.callFunction(signUploadCallable, { key, sizeBytes })

    await expect(signUpload(limitMb * BYTES_PER_MB)).resolves.toHaveProperty('url')
    await expect(signUpload(limitMb * BYTES_PER_MB + 1)).rejects.toMatchObject({
      code,
      params: { limitMb }
    })
  })

  it('rejects a key with an unsupported extension', async () => {
    const request = { key: createOwnKey(operator).replace('.jpg', '.html'), sizeBytes: 1 }

    await expect(operator.callFunction(signUploadCallable, request)).rejects.toMatchObject({
      code: 'common.invalid_request'
    })
  })
})

describe('confirmUpload', () => {
  it('records the size of the stored object', async () => {
    const key = await uploadFile()

    expect(await readDocument(`media/${getMediaDocumentId(key)}`)).toMatchObject({
      orgId: operator.orgId,
      uploadedBy: operator.id,
      sizeBytes: FILE_CONTENT.length
    })
  })

  it('refuses an object that is deleted after its metadata was read', async () => {
    const key = createOwnKey(operator)
    async function getMetadata() {
      await operator.callFunction(deleteUploadCallable, { key })
      return { contentType: 'image/jpeg', sizeBytes: 1 }
    }

    const response = confirmUpload(
      { key },
      { ...server, caller: operator, objectStore: { ...server.objectStore, getMetadata } }
    )

    await expect(response).rejects.toMatchObject({ code: 'media.upload_failed' })
  })

  it('leaves the document unchanged on a retry', async () => {
    const key = await uploadFile()
    const path = `media/${getMediaDocumentId(key)}`
    const expectedDocument = await readDocument(path)
    serverClock.offsetMs = 60_000

    await operator.callFunction(confirmUploadCallable, { key })

    expect(await readDocument(path)).toEqual(expectedDocument)
  })
})

describe('signDownloads', () => {
  it.each(['evidence', 'message'])('refuses %s media to a trainee', async (purpose) => {
    await expect(signDownloadAs('trainee', purpose)).rejects.toMatchObject({
      code: 'common.permission_denied'
    })
  })

  it.each([
    ['trainee', 'step'],
    ['manager', 'evidence']
  ])('lets a %s download %s media', async (role, purpose) => {
    const { urls } = await signDownloadAs(role, purpose)

    expect(await (await fetch(urls[0])).text()).toBe(FILE_CONTENT)
  })

  it('returns null at the index of each unconfirmed key', async () => {
    const keys = [createOwnKey(operator), await uploadFile()]

    const { urls } = await operator.callFunction(signDownloadsCallable, { keys })

    expect(urls).toEqual([null, expect.stringContaining(keys[1])])
  })
})
