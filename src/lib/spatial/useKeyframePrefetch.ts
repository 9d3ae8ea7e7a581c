import { useEffect } from 'react'

import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import { useIsOnline } from '@/state/connectionStore'
import type { Keyframe } from '@domain/spatial/types'

/** Leaves the connection to the photo that is on screen. */
const PREFETCH_DELAY_MS = 1500

/** Downloads a map's other photos, so that paging is instant and works after the signal is lost. */
export function useKeyframePrefetch(keyframes: Keyframe[]): void {
  const { mediaCache } = useSyncEngine()
  const isOnline = useIsOnline()

  useEffect(() => {
    if (!isOnline) return
    const timer = setTimeout(() => {
      // A photo that fails here is downloaded again, with an error state, when it is shown.
      void Promise.allSettled(keyframes.map(({ mediaKey }) => mediaCache.getFileUri(mediaKey)))
    }, PREFETCH_DELAY_MS)
    return () => clearTimeout(timer)
  }, [isOnline, keyframes, mediaCache])
}
