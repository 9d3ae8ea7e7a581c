import type { ReactNode } from 'react'

import { useNotificationBanners } from '@/lib/push/useNotificationBanners'
import { PushRegistrationContext, usePushRegistration } from '@/lib/push/usePushRegistration'
import { usePushTaps } from '@/lib/push/usePushTaps'

/** Notifies the user with a banner in the foreground, and with a system notification otherwise. */
export function NotificationsProvider({ children }: { children: ReactNode }): ReactNode {
  const registration = usePushRegistration()
  usePushTaps()
  useNotificationBanners()
  return <PushRegistrationContext value={registration}>{children}</PushRegistrationContext>
}
