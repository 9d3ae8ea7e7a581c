import CloudUploadIcon from '@hugeicons/core-free-icons/CloudUploadIcon'
import { router } from 'expo-router'
import type { ComponentProps, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/core/Notice'
import { useNotAppliedWork } from '@/lib/jobs/offline/useNotAppliedWork'
import { hasUploadFailed } from '@/lib/media/UploadQueue'
import { useSyncState } from '@/lib/sync/useSyncEngine'
import { useUnreadableRecords } from '@/lib/sync/useUnreadableRecords'
import { useIsOnline } from '@/state/connectionStore'
import { selectUnsentCount } from '@/state/syncStore'

/** Returns the most urgent status. Work that is being sent normally has none. */
function useSyncNotice(): ComponentProps<typeof Notice> | null {
  const { t } = useTranslation(['sync', 'media'])
  const isOnline = useIsOnline()
  const notAppliedCount = useNotAppliedWork().length
  const unreadableCount = useUnreadableRecords().recordCount
  const { unsentCount, failedCount, hasStreamError } = useSyncState((state) => ({
    unsentCount: selectUnsentCount(state),
    failedCount: state.uploads.filter(hasUploadFailed).length,
    hasStreamError: Object.keys(state.streamErrorCodes).length > 0
  }))

  if (notAppliedCount > 0) {
    return { tone: 'caution', title: t('notApplied.count', { count: notAppliedCount }) }
  }
  if (failedCount > 0) {
    const message = t('media:notUploadedMessage', { count: failedCount })
    return { tone: 'caution', icon: CloudUploadIcon, title: t('media:notUploaded'), message }
  }
  if (unreadableCount > 0) {
    return { tone: 'caution', title: t('unreadable.count', { count: unreadableCount }) }
  }
  if (unsentCount > 0 && (!isOnline || hasStreamError)) {
    const message = t('waiting.count', { count: unsentCount })
    return { icon: CloudUploadIcon, title: t('waiting.title'), message }
  }
  return null
}

/** Links to the Sync screen, and renders nothing when all is well. */
export function SyncStatusNotice({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation('sync')
  const notice = useSyncNotice()
  const action = { label: t('view'), onPress: () => router.push('/settings/sync') }
  return notice && <Notice {...notice} action={action} className={className} />
}
