import Message01Icon from '@hugeicons/core-free-icons/Message01Icon'
import { millisecondsInMinute } from 'date-fns/constants'
import { isSameDay } from 'date-fns/isSameDay'
import { type ReactNode, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, FlatList, ScrollView, View } from 'react-native'

import { Badge } from '@/components/core/Badge'
import { EmptyState } from '@/components/core/EmptyState'
import { LoadableView } from '@/components/core/LoadableView'
import { Text } from '@/components/core/Text'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { describeLogEntry } from '@/lib/messages/describeLogEntry'
import { formatDay } from '@/lib/messages/formatThreadTime'
import { useThreadItems } from '@/lib/messages/useThreadItems'
import { useVisibleThread } from '@/lib/messages/useVisibleThread'
import type { PagedItems } from '@/lib/query/usePagedQuery'
import { formatClockTime, formatDateTime } from '@/lib/time/formatTime'
import type { JobLogEntry } from '@domain/jobs/events'
import type { JobRecord } from '@domain/jobs/jobDocument'
import type { ThreadItem } from '@domain/messages/mergeThreadItems'
import type { Message } from '@domain/messages/types'

import { MessageBubble } from './MessageBubble'

const GROUP_MAX_GAP_MS = 5 * millisecondsInMinute

function continuesGroup(message: Message, previousItem: ThreadItem | undefined): boolean {
  return (
    previousItem?.type === 'message' &&
    previousItem.message.authorId === message.authorId &&
    message.createdAt - previousItem.timeMs < GROUP_MAX_GAP_MS
  )
}

function EventLine({ entry, record }: { entry: JobLogEntry; record: JobRecord }): ReactNode {
  const { t } = useTranslation('messages')
  const occurredAt = entry.event?.occurredAt ?? entry.receivedAt
  // Offline work is listed under the day on which the server received it.
  const formatTime = isSameDay(occurredAt, entry.receivedAt) ? formatClockTime : formatDateTime
  return (
    <Text variant="caption" color="foreground-muted" className="px-2 pb-0.5 pt-2.5 text-center">
      {t('withTime', { text: describeLogEntry(entry, record), time: formatTime(occurredAt) })}
    </Text>
  )
}

function LoadedThread({
  thread,
  record
}: {
  thread: PagedItems<ThreadItem>
  record: JobRecord
}): ReactNode {
  const { t } = useTranslation()
  const { items, hasNextPage, loadNextPage } = thread
  const { id: userId } = useCurrentUser()
  const listRef = useRef<FlatList<ThreadItem>>(null)
  useVisibleThread(record.job.id)

  const [newestItem] = items
  const isOwnMessage = newestItem?.type === 'message' && newestItem.message.authorId === userId
  const sentItemKey = isOwnMessage ? newestItem.key : null
  useEffect(() => {
    if (sentItemKey) listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [sentItemKey])

  return (
    <FlatList
      ref={listRef}
      inverted
      data={items}
      renderItem={({ item, index }) => {
        const previousItem = items[index + 1]
        const startsDay = previousItem ? !isSameDay(previousItem.timeMs, item.timeMs) : !hasNextPage
        return (
          <View>
            {startsDay && <Badge label={formatDay(item.timeMs)} className="mt-3 self-center" />}
            {item.type === 'message' ? (
              <MessageBubble
                message={item.message}
                hasHeading={!continuesGroup(item.message, previousItem)}
              />
            ) : (
              <EventLine entry={item.entry} record={record} />
            )}
          </View>
        )
      }}
      ListFooterComponent={
        hasNextPage ? <ActivityIndicator aria-label={t('loading')} className="py-4" /> : null
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-end px-4 pt-3"
    />
  )
}

/** A job's messages with its events in line. It opens at the newest and pages backwards. */
export function ThreadList({ record }: { record: JobRecord }): ReactNode {
  const { t } = useTranslation('messages')
  const thread = useThreadItems(record.job.id)
  if (thread.data?.items.length) return <LoadedThread thread={thread.data} record={record} />

  return (
    <ScrollView contentContainerClassName="grow px-4 pb-4">
      <LoadableView loadable={thread} skeletonLayout="thread">
        {() => (
          <EmptyState icon={Message01Icon} title={t('empty.title')} message={t('empty.message')} />
        )}
      </LoadableView>
    </ScrollView>
  )
}
