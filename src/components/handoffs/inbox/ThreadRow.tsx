import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CountBadge } from '@/components/core/CountBadge'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import type { Thread } from '@domain/messages/types'

import { InboxRow, type InboxSelection } from './InboxRow'

export function ThreadRow({
  thread,
  selection
}: {
  thread: Thread
  selection: InboxSelection
}): ReactNode {
  const { t } = useTranslation(['messages', 'common'])
  const name = useCurrentUser().id === thread.lastAuthorId ? t('common:you') : thread.lastAuthorName
  const { unreadCount: count, previewText: text } = thread
  const badge = count > 0 && (
    <View role="img" aria-label={t('unread', { count })}>
      <CountBadge count={count} />
    </View>
  )

  return (
    <InboxRow
      subject={thread}
      summary={t(text === '' ? 'preview.photo' : 'preview.text', { name, text })}
      timeMs={thread.lastMessageAt}
      badge={badge}
      isUnread={count > 0}
      selection={selection}
    />
  )
}
