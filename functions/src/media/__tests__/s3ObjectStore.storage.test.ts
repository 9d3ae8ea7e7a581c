import { AwsClient } from 'aws4fetch'

import { createInProcessServer } from '@dev/functions/createInProcessServer'
import { createMember } from '@functions/__tests__/support/members'
import { createS3ObjectStore } from '@functions/adapters/s3ObjectStore'

import { describeMediaStoreContract, signFileUpload } from './describeMediaStoreContract'
import { createOwnKey, FILE_CONTENT } from './mediaFixtures'

const BUCKET_EXISTS_STATUS = 409

function requireVariable(name) {
  if (!process.env[name]) throw new Error(`The environment variable ${name} must be set`)
  return process.env[name]
}

const config = {
  bucketUrl: new URL('/stepmark-test', requireVariable('S3_ENDPOINT')).href,
  region: 'us-east-1',
  accessKeyId: requireVariable('S3_ACCESS_KEY_ID'),
  secretAccessKey: requireVariable('S3_SECRET_ACCESS_KEY')
}
const server = createInProcessServer({ objectStore: createS3ObjectStore(() => config) })

let uploader

beforeAll(async () => {
  const client = new AwsClient({ ...config, service: 's3' })
  const { ok, status } = await client.fetch(config.bucketUrl, { method: 'PUT' })
  if (!ok && status !== BUCKET_EXISTS_STATUS) {
    throw new Error(`Creating bucketUrl (${config.bucketUrl}) failed with status ${status}`)
  }
  const member = await createMember({ roles: ['operator'] })
  uploader = { ...member, callFunction: server.createClient(member) }
})

describeMediaStoreContract(() => uploader)

describe('a signed upload URL', () => {
  let key
  let upload

  async function putObject({
    url = upload.url,
    headers = upload.headers,
    body = FILE_CONTENT
  } = {}) {
    return (await fetch(url, { method: 'PUT', headers, body })).status
  }

  beforeEach(async () => {
    key = createOwnKey(uploader)
    upload = await signFileUpload(uploader, key)
  })

  it('rejects a different length', async () => {
    expect(await putObject({ body: `${FILE_CONTENT}!` })).toBe(403)
  })

  it('rejects a different content type', async () => {
    const headers = { ...upload.headers, 'Content-Type': 'text/html' }

    expect(await putObject({ headers })).toBe(403)
  })

  it('rejects a different key', async () => {
    expect(await putObject({ url: upload.url.replace(key, createOwnKey(uploader)) })).toBe(403)
  })

  it('rejects an overwrite', async () => {
    await putObject()

    expect(await putObject()).toBe(412)
  })

  it('rejects a request without the overwrite condition', async () => {
    const { 'If-None-Match': condition, ...headers } = upload.headers

    expect([400, 403]).toContain(await putObject({ headers }))
  })

  it('stores an object of which the server can read a range', async () => {
    await putObject()

    const bytes = await server.objectStore.readRange(key, 2, 5)

    expect(Buffer.from(bytes).toString()).toBe(FILE_CONTENT.slice(2, 5))
  })

  it('stores an object that cannot be read without a signature', async () => {
    await putObject()

    expect((await fetch(`${config.bucketUrl}/${key}`)).status).toBe(403)
  })
})
