import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { ProgressBar } from '@/components/core/ProgressBar'
import { FailedUploadsNotice } from '@/components/media/FailedUploadsNotice'
import { Thumbnail } from '@/components/media/Thumbnail'
import { hasUploadFailed } from '@/lib/media/UploadQueue'
import { useSyncState } from '@/lib/sync/useSyncEngine'
import { groupItems } from '@domain/common/groupItems'
import { isVideoKey, parseMediaKey } from '@domain/media/mediaKey'

import { SyncRow } from './SyncRow'

function getFileKind(mediaKey: string): 'photo' | 'video' | 'map' {
  if (parseMediaKey(mediaKey).purpose === 'map') return 'map'
  return isVideoKey(mediaKey) ? 'video' : 'photo'
}

function UploadThumbnail({ mediaKey }: { mediaKey: string }): ReactNode {
  const imageKey = getFileKind(mediaKey) === 'map' ? null : mediaKey
  return <Thumbnail mediaKey={imageKey} className="h-12 w-12" />
}

export function FailedUploadsSection(): ReactNode {
  const { t } = useTranslation(['media', 'sync'])
  const failedUploads = useSyncState(({ uploads }) => uploads.filter(hasUploadFailed))
  if (failedUploads.length === 0) return null

  return (
    <LabeledGroup label={t('notUploaded')}>
      {groupItems(failedUploads, (upload) => upload.ownerId).map((uploads) => (
        <FailedUploadsNotice
          key={uploads[0].ownerId}
          title={uploads[0].title || t('sync:untitled')}
          uploads={uploads}
          className="rounded-card px-4 py-3"
        />
      ))}
    </LabeledGroup>
  )
}

export function RunningUploadsSection(): ReactNode {
  const { t } = useTranslation('sync')
  const uploadProgress = useSyncState((state) => state.uploadProgress)
  const uploads = useSyncState((state) => state.uploads)
  const runningUploads = uploads.filter(({ mediaKey }) => mediaKey in uploadProgress)
  if (runningUploads.length === 0) return null

  return (
    <LabeledGroup label={t('uploading.title')}>
      <ListGroup>
        {runningUploads.map(({ mediaKey, title }) => {
          const fraction = uploadProgress[mediaKey] ?? 0
          const percent = Math.round(fraction * 100)
          return (
            <SyncRow
              key={mediaKey}
              title={title}
              subtitle={t(`uploading.${getFileKind(mediaKey)}`, { percent })}
              leading={<UploadThumbnail mediaKey={mediaKey} />}
            >
              <ProgressBar label={t('uploading.title')} fraction={fraction} />
            </SyncRow>
          )
        })}
      </ListGroup>
    </LabeledGroup>
  )
}
