import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Badge } from '@/components/core/Badge'
import { Text } from '@/components/core/Text'
import { MediaButton } from '@/components/media/MediaButton'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { formatClockTime } from '@/lib/time/formatTime'
import type { Message } from '@domain/messages/types'

interface MessageBubbleProps {
  message: Message
  /** Shows the author and the time above the bubble. */
  hasHeading: boolean
}

export function MessageBubble({ message, hasHeading }: MessageBubbleProps): ReactNode {
  const { t } = useTranslation(['messages', 'common'])
  const isOwn = useCurrentUser().id === message.authorId
  const heading = t('withTime', {
    text: isOwn ? t('common:you') : message.authorName,
    time: formatClockTime(message.createdAt)
  })

  return (
    <View className={mergeClasses('gap-1 pt-1', isOwn ? 'items-end pl-10' : 'items-start pr-10')}>
      {hasHeading && (
        <Text variant="caption" color="foreground-muted" className="px-1 pt-1.5">
          {heading}
        </Text>
      )}
      {message.isForExperts && <Badge tone="info" label={t('question')} />}
      {message.mediaKey !== null && (
        <MediaButton mediaKey={message.mediaKey} className="h-40 w-52 rounded-card" />
      )}
      {message.text !== '' && (
        <View
          className={mergeClasses(
            'max-w-full rounded-card border px-3.5 py-2',
            isOwn ? 'border-primary bg-primary' : 'border-border bg-surface'
          )}
        >
          <Text selectable color={isOwn ? 'on-primary' : 'foreground'}>
            {message.text}
          </Text>
        </View>
      )}
    </View>
  )
}
