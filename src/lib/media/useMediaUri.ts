import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import type { Loadable } from '@/lib/query/loadable'
import { useFetchedData } from '@/lib/query/useFetchedData'
import { useLiveDocument } from '@/lib/query/useLiveDocument'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import { hasErrorCode } from '@domain/common/errors'
import { getMediaDocumentId, isVideoKey } from '@domain/media/mediaKey'

export function isUploadPending(uri: Loadable<string>): boolean {
  return uri.status === 'error' && hasErrorCode(uri.error, 'media.upload_pending')
}

/** A URI that displays `mediaKey`. A file that is still uploading loads as soon as it arrives. */
export function useMediaUri(mediaKey: string): Loadable<string> {
  const { mediaCache } = useSyncEngine()
  const queryClient = useQueryClient()
  const uri = useFetchedData({ queryKey: ['mediaUri', mediaKey] }, () =>
    isVideoKey(mediaKey) ? mediaCache.getPlaybackUri(mediaKey) : mediaCache.getFileUri(mediaKey)
  )
  const pendingDocumentId = isUploadPending(uri) ? getMediaDocumentId(mediaKey) : null
  const hasArrived = useLiveDocument('media', pendingDocumentId).status === 'ready'

  useEffect(() => {
    if (hasArrived) void queryClient.invalidateQueries({ queryKey: ['mediaUri', mediaKey] })
  }, [hasArrived, mediaKey, queryClient])

  return uri
}
