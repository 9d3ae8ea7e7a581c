import { type DownloadView, WAITING_DOWNLOAD } from '@/lib/sync/download'
import { useDownloadView } from '@/lib/sync/useDownload'

import { useJobsEngine, useJobsState } from './useJobsEngine'

/** For one of the user's active jobs. */
export function useJobDownload(jobId: string): DownloadView {
  const { downloader } = useJobsEngine()
  const download = useJobsState((state) => state.downloads[jobId] ?? WAITING_DOWNLOAD)
  return useDownloadView(download, () => void downloader.downloadJob(jobId))
}
