import { AwsClient } from 'aws4fetch'

import type { ObjectStore } from '@functions/media/objectStore'

export interface S3Config {
  /** Path-style or virtual-hosted address of the bucket, without a trailing slash. */
  bucketUrl: string
  region: string
  accessKeyId: string
  secretAccessKey: string
}

const SIGNED_URL_LIFETIME_SEC = 3600

/** `getConfig` is called per request, because secrets are not available at module load. */
export function createS3ObjectStore(getConfig: () => S3Config): ObjectStore {
  async function signUrl(
    method: string,
    key: string,
    headers: Record<string, string> = {}
  ): Promise<string> {
    const { bucketUrl, ...credentials } = getConfig()
    const client = new AwsClient({ ...credentials, service: 's3' })
    const url = `${bucketUrl}/${key}?X-Amz-Expires=${SIGNED_URL_LIFETIME_SEC}`
    const aws = { signQuery: true, allHeaders: true }
    return (await client.sign(url, { method, headers, aws })).url
  }

  /** Resolves to null if the object does not exist. */
  async function sendRequest(
    method: string,
    key: string,
    headers?: Record<string, string>
  ): Promise<Response | null> {
    const response = await fetch(await signUrl(method, key), { method, headers })
    if (response.status === 404) return null
    if (!response.ok) throw new Error(`${method} ${key} failed with status ${response.status}`)
    return response
  }

  async function getObject(key: string, headers?: Record<string, string>): Promise<Response> {
    const response = await sendRequest('GET', key, headers)
    if (!response) throw new Error(`Object ${key} does not exist`)
    return response
  }

  return {
    async signUpload(key, { contentType, sizeBytes }) {
      const headers = { 'Content-Type': contentType, 'If-None-Match': '*' }
      const url = await signUrl('PUT', key, { ...headers, 'Content-Length': String(sizeBytes) })
      return { url, headers }
    },
    signDownload: (key) => signUrl('GET', key),
    async getMetadata(key) {
      const response = await sendRequest('HEAD', key)
      if (!response) return null
      return {
        contentType: response.headers.get('Content-Type') ?? '',
        sizeBytes: Number(response.headers.get('Content-Length'))
      }
    },
    readText: async (key) => (await getObject(key)).text(),
    async readRange(key, startOffset, endOffset) {
      const response = await getObject(key, { Range: `bytes=${startOffset}-${endOffset - 1}` })
      return new Uint8Array(await response.arrayBuffer())
    },
    async deleteObject(key) {
      await sendRequest('DELETE', key)
    }
  }
}
