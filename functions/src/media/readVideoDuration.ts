import * as logger from 'firebase-functions/logger'
import { CustomSource, Input, MP4, QTFF } from 'mediabunny'

import type { ObjectStore } from './objectStore'

/**
 * Reads only the index of the MP4 or MOV file `key`, through range requests. Returns null if the
 * file is not such a video, and throws if `objectStore` fails.
 */
export async function readVideoDurationMs(
  objectStore: Pick<ObjectStore, 'readRange'>,
  key: string,
  sizeBytes: number
): Promise<number | null> {
  const requests: Promise<Uint8Array>[] = []
  const source = new CustomSource({
    getSize: () => sizeBytes,
    read(startOffset, endOffset) {
      const request = objectStore.readRange(key, startOffset, endOffset)
      requests.push(request)
      return request
    },
    prefetchProfile: 'network',
    handleUnhandledError: (error) => logger.warn(`A prefetch of key (${key}) failed`, error)
  })
  const input = new Input({ formats: [MP4, QTFF], source })
  try {
    const durationSec = await input.computeDuration(await input.getVideoTracks())
    return durationSec > 0 ? Math.round(durationSec * 1000) : null
  } catch {
    // Rethrows a failure of the store, which says nothing about the file.
    await Promise.all(requests)
    return null
  } finally {
    input.dispose()
  }
}
