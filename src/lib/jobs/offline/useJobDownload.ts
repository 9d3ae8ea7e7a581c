import { useIsOnline } from '@/state/connectionStore'

import { WAITING_DOWNLOAD } from './JobDownloader'
import type { JobDownload } from './jobsStore'
import { useJobsEngine, useJobsState } from './useJobsEngine'

function getVisibleStatus(
  { status, error }: JobDownload,
  isOnline: boolean
): JobDownload['status'] {
  if (status === 'ready') return status
  if (!isOnline) return 'waiting'
  return error === null ? 'downloading' : 'failed'
}

/** For one of the user's active jobs. `waiting` means that it needs a connection. */
export function useJobDownload(
  jobId: string
): JobDownload & { isRetrying: boolean; retry(): void } {
  const { downloader } = useJobsEngine()
  const isOnline = useIsOnline()
  const download = useJobsState((state) => state.downloads[jobId] ?? WAITING_DOWNLOAD)
  return {
    ...download,
    status: getVisibleStatus(download, isOnline),
    isRetrying: download.status === 'downloading' && download.error !== null,
    retry: () => void downloader.downloadJob(jobId)
  }
}
