import { useEffect } from 'react'

import { getRetryDelayMs } from '@/lib/sync/retryDelay'
import { useIsOnline } from '@/state/connectionStore'

import { useJobDocuments } from './useJobDocuments'
import { useJobDownload } from './useJobDownload'
import { useJobsEngine } from './useJobsEngine'

/** Keeps a job on the device and up to date, and retries a failed download with backoff. */
export function useAutomaticDownload(jobId: string): void {
  const { downloader } = useJobsEngine()
  const hasDocuments = useJobDocuments(jobId).status === 'ready'
  const { status, failureCount } = useJobDownload(jobId)
  const isOnline = useIsOnline()

  useEffect(() => {
    void downloader.downloadJob(jobId)
  }, [downloader, jobId, hasDocuments, isOnline])

  useEffect(() => {
    if (status !== 'failed') return
    const delayMs = getRetryDelayMs(failureCount)
    const timer = setTimeout(() => void downloader.downloadJob(jobId), delayMs)
    return () => clearTimeout(timer)
  }, [downloader, jobId, status, failureCount])
}
