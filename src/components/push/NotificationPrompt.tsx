import Notification03Icon from '@hugeicons/core-free-icons/Notification03Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/core/Notice'
import { showError } from '@/lib/feedback/toast'
import { usePushPermission } from '@/lib/push/usePushPermission'

/** Explains notifications before the system asks. Renders nothing once they are allowed. */
export function NotificationPrompt({
  isShownWhenDenied = false
}: {
  isShownWhenDenied?: boolean
}): ReactNode {
  const { t } = useTranslation(['messages', 'common'])
  const { status, requestPermission } = usePushPermission()
  const isShown = status === 'undetermined' || (status === 'denied' && isShownWhenDenied)
  if (!isShown) return null

  return (
    <Notice
      icon={Notification03Icon}
      title={t('notifications.title')}
      message={t('notifications.message')}
      action={{
        label: t(status === 'denied' ? 'common:openSettings' : 'notifications.turnOn'),
        onPress: () => requestPermission().catch(showError)
      }}
    />
  )
}
