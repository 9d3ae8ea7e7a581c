import { useDownloadScheduler } from '@/lib/sync/useDownload'

import { useJobDocuments } from './useJobDocuments'
import { useJobDownload } from './useJobDownload'

/** Keeps a job on the device and up to date, and retries a failed download with backoff. */
export function useAutomaticDownload(jobId: string): void {
  const hasDocuments = useJobDocuments(jobId).status === 'ready'
  useDownloadScheduler(useJobDownload(jobId), hasDocuments ? jobId : null)
}
