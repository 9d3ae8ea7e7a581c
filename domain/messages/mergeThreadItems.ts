import type { JobEvent, JobLogEntry } from '@domain/jobs/events'

import type { Message } from './types'

/** The events that a thread shows between its messages. */
export const THREAD_EVENT_TYPES: JobEvent['type'][] = [
  'jobAccepted',
  'jobAssigned',
  'jobEdited',
  'jobPaused',
  'jobResumed',
  'jobSignedOff',
  'jobCancelled',
  'problemReported',
  'stepCompleted',
  'stepSkipped',
  'stepReopened',
  'stepsReassigned',
  'handoffOffered',
  'handoffAccepted',
  'handoffDeclined',
  'handoffWithdrawn',
  'handoffExpired'
]

export type ThreadItem = { key: string; timeMs: number } & (
  { type: 'message'; message: Message } | { type: 'event'; entry: JobLogEntry }
)

/** Newest first. */
interface LoadedItems<Item> {
  items: Item[]
  hasNextPage: boolean
}

interface MergedThread {
  /** Newest first. */
  items: ThreadItem[]
  /** The source whose next page extends `items`; null once both are fully loaded. */
  nextSource: ThreadItem['type'] | null
}

function createMessageItem(message: Message): ThreadItem {
  return { type: 'message', key: `message/${message.id}`, timeMs: message.createdAt, message }
}

function getCutoffMs(items: ThreadItem[], hasNextPage: boolean): number {
  return hasNextPage ? (items.at(-1)?.timeMs ?? Infinity) : -Infinity
}

/** Omits items older than either source has loaded, so that no page is inserted between shown items. */
export function mergeThreadItems(
  messages: LoadedItems<Message>,
  entries: LoadedItems<JobLogEntry>,
  sentMessages: Message[] = []
): MergedThread {
  const messageItems = messages.items.map(createMessageItem)
  const sentItems = sentMessages
    .filter((sentMessage) => messages.items.every(({ id }) => id !== sentMessage.id))
    .map(createMessageItem)
  const eventItems = entries.items.map((entry): ThreadItem => ({
    type: 'event',
    key: `event/${entry.id}`,
    timeMs: entry.receivedAt,
    entry
  }))
  const messageCutoffMs = getCutoffMs(messageItems, messages.hasNextPage)
  const eventCutoffMs = getCutoffMs(eventItems, entries.hasNextPage)
  const items = [...sentItems, ...messageItems, ...eventItems]
    .filter(({ timeMs }) => timeMs >= Math.max(messageCutoffMs, eventCutoffMs))
    .sort((first, second) => second.timeMs - first.timeMs)

  if (!messages.hasNextPage && !entries.hasNextPage) return { items, nextSource: null }
  return { items, nextSource: messageCutoffMs >= eventCutoffMs ? 'message' : 'event' }
}
