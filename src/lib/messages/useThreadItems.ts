import { combineLoadables, type Loadable, mapLoadable } from '@/lib/query/loadable'
import { type PagedItems, usePagedQuery } from '@/lib/query/usePagedQuery'
import type { JobLogEntry } from '@domain/jobs/events'
import {
  mergeThreadItems,
  THREAD_EVENT_TYPES,
  type ThreadItem
} from '@domain/messages/mergeThreadItems'
import type { Message } from '@domain/messages/types'

import { useSentMessages } from './sentMessages'

/** Declares the nested field path, so that a filter can name it. */
type FilterableLogEntry = JobLogEntry & { 'event.type'?: never }

/** A job's messages and events, newest first. */
export function useThreadItems(jobId: string): Loadable<PagedItems<ThreadItem>> {
  const messages = usePagedQuery<Message>({
    collectionPath: 'messages',
    filters: [['jobId', '==', jobId]],
    order: [['createdAt', 'desc']]
  })
  const sentMessages = useSentMessages(jobId)
  const entries = usePagedQuery<FilterableLogEntry>({
    collectionPath: `jobs/${jobId}/events`,
    filters: [
      ['status', '==', 'applied'],
      ['event.type', 'in', THREAD_EVENT_TYPES]
    ],
    order: [['sequenceNumber', 'desc']]
  })

  return mapLoadable(combineLoadables(messages, entries), ([messagePages, entryPages]) => {
    const { items, nextSource } = mergeThreadItems(messagePages, entryPages, sentMessages)
    const { loadNextPage } = nextSource === 'event' ? entryPages : messagePages
    return { items, hasNextPage: nextSource !== null, loadNextPage }
  })
}
