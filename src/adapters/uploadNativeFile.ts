import { File } from 'expo-file-system'

import type { FileUpload } from './httpMediaStore'
import { runTransfer } from './runTransfer'

/** Streams a file from disk in an HTTP PUT. Resolves for every response status. */
export async function uploadNativeFile(upload: FileUpload): Promise<{ status: number }> {
  const { url, headers, fileUri, onProgress } = upload
  const { status } = await runTransfer(({ signal, resetStallTimer }) =>
    new File(fileUri).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => {
        resetStallTimer()
        if (totalBytes > 0) onProgress?.(bytesSent / totalBytes)
      }
    })
  )
  return { status }
}
