import { useEffect } from 'react'

import { useCurrentUser, useHasRole } from '@/lib/auth/useCurrentUser'
import { showToast } from '@/lib/feedback/toast'
import { i18n } from '@/lib/i18n/i18n'
import { useIsForeground } from '@/lib/lifecycle/useIsForeground'
import { visibleThreadStore } from '@/lib/messages/useVisibleThread'
import { getDocument } from '@/lib/query/documents'
import { listenToDocument } from '@/lib/query/listeners'
import { useServices } from '@/services/services'
import type { LatestNotification } from '@domain/push/types'

import { openPushTarget } from './openPushTarget'
import { shouldShowBanner } from './shouldShowBanner'

function showBanner({ title, body, data }: LatestNotification, isManager: boolean): void {
  if (!shouldShowBanner(data, { visibleJobId: visibleThreadStore.getState().jobId, isManager }))
    return
  showToast({
    type: 'info',
    message: body,
    description: title,
    action: { label: i18n.t('open'), onPress: () => openPushTarget(data) }
  })
}

/**
 * Shows the notifications that arrive in the foreground. The first snapshot is skipped, because the
 * system has already shown what arrived before it.
 */
export function useNotificationBanners(): void {
  const { firestore } = useServices()
  const { id: userId } = useCurrentUser()
  const isManager = useHasRole('manager')
  const isForeground = useIsForeground()

  useEffect(() => {
    if (!isForeground) return
    let previous: LatestNotification | null | undefined
    return listenToDocument(getDocument<LatestNotification>(firestore, 'notifications', userId), {
      onData(notification) {
        const isNew = previous !== undefined && previous?.deliveryId !== notification?.deliveryId
        previous = notification
        if (notification && isNew) showBanner(notification, isManager)
      },
      onError: console.warn
    })
  }, [firestore, isForeground, isManager, userId])
}
