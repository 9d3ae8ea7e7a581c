import CloudUploadIcon from '@hugeicons/core-free-icons/CloudUploadIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/core/Notice'
import { hasUploadFailed } from '@/lib/media/UploadQueue'
import { useSyncEngine, useSyncState } from '@/lib/sync/useSyncEngine'
import { useIsOnline } from '@/state/connectionStore'

interface UploadNoticeProps {
  /** The job, draft or equipment whose files are reported. */
  ownerId: string
  /** Shows only "Not uploaded", for screens where running uploads would distract. */
  isFailureOnly?: boolean
}

export function UploadNotice({ ownerId, isFailureOnly = false }: UploadNoticeProps): ReactNode {
  const { t } = useTranslation(['media', 'common'])
  const { uploadQueue } = useSyncEngine()
  const isOnline = useIsOnline()
  const uploads = useSyncState((state) =>
    state.uploads.filter((entry) => entry.ownerId === ownerId)
  )
  const failedUploads = uploads.filter(hasUploadFailed)

  if (failedUploads.length > 0) {
    return (
      <Notice
        tone="caution"
        icon={CloudUploadIcon}
        title={t('notUploaded')}
        message={t('notUploadedMessage', { count: failedUploads.length })}
        action={{
          label: t('common:retry'),
          onPress: () => uploadQueue.retryUploads(failedUploads)
        }}
      />
    )
  }
  if (isFailureOnly || uploads.length === 0) return null
  const title = t(isOnline ? 'uploading' : 'waiting', { count: uploads.length })
  return <Notice icon={CloudUploadIcon} title={title} />
}
