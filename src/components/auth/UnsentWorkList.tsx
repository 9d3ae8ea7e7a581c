import CloudUploadIcon from '@hugeicons/core-free-icons/CloudUploadIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { IconTile } from '@/components/core/IconTile'
import { ListGroup } from '@/components/core/ListGroup'
import { ListRow } from '@/components/core/ListRow'
import { Notice } from '@/components/core/Notice'
import { groupUnsentWork, type UnsentWork } from '@/lib/auth/groupUnsentWork'
import { useSyncState } from '@/lib/sync/useSyncEngine'
import { selectUnsentCount } from '@/state/syncStore'

export function UnsentWorkList(): ReactNode {
  const { t } = useTranslation('auth', { keyPrefix: 'deactivated' })
  const syncState = useSyncState((state) => state)
  const unsentCount = selectUnsentCount(syncState)
  if (unsentCount === 0) return <Notice tone="success" title={t('nothingUnsent')} />

  function formatCounts({ changeCount, fileCount }: UnsentWork): string {
    return [
      changeCount > 0 && t('changeCount', { count: changeCount }),
      fileCount > 0 && t('fileCount', { count: fileCount })
    ]
      .filter(Boolean)
      .join(' · ')
  }

  return (
    <>
      <Notice
        tone="caution"
        title={t('unsentTitle', { count: unsentCount })}
        message={t('unsentMessage')}
      />
      <ListGroup>
        {groupUnsentWork(syncState).map((work) => (
          <ListRow
            key={work.ownerId}
            title={work.title || t('untitled')}
            subtitle={formatCounts(work)}
            leading={<IconTile icon={CloudUploadIcon} />}
          />
        ))}
      </ListGroup>
    </>
  )
}
