import CloudUploadIcon from '@hugeicons/core-free-icons/CloudUploadIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/core/Notice'
import { hasUploadFailed } from '@/lib/media/UploadQueue'
import { useSyncState } from '@/lib/sync/useSyncEngine'
import { useIsOnline } from '@/state/connectionStore'

import { FailedUploadsNotice } from './FailedUploadsNotice'

interface UploadNoticeProps {
  /** The job, draft or equipment whose files are reported. */
  ownerId: string
  /** Shows only "Not uploaded", for screens where running uploads would distract. */
  isFailureOnly?: boolean
}

export function UploadNotice({ ownerId, isFailureOnly = false }: UploadNoticeProps): ReactNode {
  const { t } = useTranslation('media')
  const isOnline = useIsOnline()
  const uploads = useSyncState((state) =>
    state.uploads.filter((entry) => entry.ownerId === ownerId)
  )
  const failedUploads = uploads.filter(hasUploadFailed)

  if (failedUploads.length > 0) {
    return <FailedUploadsNotice title={t('notUploaded')} uploads={failedUploads} />
  }
  if (isFailureOnly || uploads.length === 0) return null
  const title = t(isOnline ? 'uploading' : 'waiting', { count: uploads.length })
  return <Notice icon={CloudUploadIcon} title={title} />
}
