import type { FileUpload } from '@/adapters/httpMediaStore'

import { fetchBlob } from './fetchBlob'

/** Uses XMLHttpRequest, because `fetch` does not report upload progress. */
export async function uploadBrowserFile({
  url,
  headers,
  fileUri,
  onProgress
}: FileUpload): Promise<{ status: number }> {
  const body = await fetchBlob(fileUri)
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest()
    request.open('PUT', url)
    for (const [name, value] of Object.entries(headers)) {
      // The browser sets Content-Length itself and logs an error if a script does.
      if (name.toLowerCase() !== 'content-length') request.setRequestHeader(name, value)
    }
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total)
    request.onloadend = () => {
      if (request.status === 0) reject(new TypeError(`PUT ${url} received no response`))
      else resolve({ status: request.status })
    }
    request.send(body)
  })
}
