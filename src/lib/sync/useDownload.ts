import { useEffect, useEffectEvent } from 'react'

import { useIsOnline } from '@/state/connectionStore'

import type { Download, DownloadView } from './download'
import { getRetryDelayMs } from './retryDelay'

function getVisibleStatus({ status, error }: Download, isOnline: boolean): Download['status'] {
  if (status === 'ready') return status
  if (!isOnline) return 'waiting'
  return error === null ? 'downloading' : 'failed'
}

export function useDownloadView(download: Download, retry: () => void): DownloadView {
  return {
    ...download,
    status: getVisibleStatus(download, useIsOnline()),
    isRetrying: download.status === 'downloading' && download.error !== null,
    retry
  }
}

/** Starts `download` whenever `contentKey` or the connection changes, and retries with backoff. */
export function useDownloadScheduler(download: DownloadView, contentKey: string | null): void {
  const { status, failureCount } = download
  const isOnline = useIsOnline()
  const startDownload = useEffectEvent(download.retry)

  useEffect(() => {
    if (contentKey !== null) startDownload()
  }, [contentKey, isOnline])

  useEffect(() => {
    if (status !== 'failed') return
    const timer = setTimeout(() => startDownload(), getRetryDelayMs(failureCount))
    return () => clearTimeout(timer)
  }, [status, failureCount])
}
