import CloudUploadIcon from '@hugeicons/core-free-icons/CloudUploadIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/core/Notice'
import { showError } from '@/lib/feedback/toast'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import type { UploadEntry } from '@/state/syncStore'

interface FailedUploadsNoticeProps {
  uploads: UploadEntry[]
  title: string
  className?: string
}

/** Offers to clear the `uploads` whose file is missing, and then to retry the others. */
export function FailedUploadsNotice({
  uploads,
  ...noticeProps
}: FailedUploadsNoticeProps): ReactNode {
  const { t } = useTranslation(['media', 'common'])
  const { uploadQueue } = useSyncEngine()
  const missingUploads = uploads.filter((upload) => upload.isFileMissing)
  const content =
    missingUploads.length > 0
      ? {
          message: t('missingMessage', { count: missingUploads.length }),
          action: {
            label: t('clearMissing'),
            onPress: () => uploadQueue.removeUploads(missingUploads).catch(showError)
          }
        }
      : {
          message: t('notUploadedMessage', { count: uploads.length }),
          action: { label: t('common:retry'), onPress: () => uploadQueue.retryUploads(uploads) }
        }
  return <Notice tone="caution" icon={CloudUploadIcon} {...content} {...noticeProps} />
}
