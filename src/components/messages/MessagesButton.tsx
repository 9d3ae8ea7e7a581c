import Message01Icon from '@hugeicons/core-free-icons/Message01Icon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/core/IconButton'
import { useJobThread } from '@/lib/messages/useThreads'

/** A header button that opens the job's thread and shows its unread count. */
export function MessagesButton({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation('messages')
  const count = useJobThread(jobId)?.unreadCount ?? 0
  return (
    <IconButton
      icon={Message01Icon}
      label={count > 0 ? t('titleWithUnread', { count }) : t('title')}
      badgeCount={count}
      onPress={() => router.push(`/inbox/${jobId}`)}
    />
  )
}
