import CloudUploadIcon from '@hugeicons/core-free-icons/CloudUploadIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { Notice } from '@/components/core/Notice'
import { ProgressBar } from '@/components/core/ProgressBar'
import { Thumbnail } from '@/components/media/Thumbnail'
import { hasUploadFailed } from '@/lib/media/UploadQueue'
import { useSyncEngine, useSyncState } from '@/lib/sync/useSyncEngine'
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
  const { t } = useTranslation(['media', 'common', 'sync'])
  const { uploadQueue } = useSyncEngine()
  const failedUploads = useSyncState(({ uploads }) => uploads.filter(hasUploadFailed))
  if (failedUploads.length === 0) return null

  return (
    <LabeledGroup label={t('notUploaded')}>
      {groupItems(failedUploads, (upload) => upload.ownerId).map((uploads) => (
        <Notice
          key={uploads[0].ownerId}
          tone="caution"
          icon={CloudUploadIcon}
          title={uploads[0].title || t('sync:untitled')}
          message={t('notUploadedMessage', { count: uploads.length })}
          action={{ label: t('common:retry'), onPress: () => uploadQueue.retryUploads(uploads) }}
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
