import type { ReactNode } from 'react'

import { useJobDownload } from '@/lib/jobs/offline/useJobDownload'

import { DownloadStatus } from './DownloadStatus'

/** For one of the user's active jobs. It can contain a button, so keep it out of a pressable. */
export function JobDownloadStatus({ jobId }: { jobId: string }): ReactNode {
  return <DownloadStatus download={useJobDownload(jobId)} />
}
