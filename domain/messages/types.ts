import type { Job } from '@domain/jobs/types'

/** The `messages` document. It has text, a photo or both, and never changes. */
export interface Message {
  id: string
  orgId: string
  jobId: string
  authorId: string
  authorName: string
  text: string
  mediaKey: string | null
  /** A question that was sent to every expert. */
  isForExperts: boolean
  createdAt: number
}

/** The `threads/{jobId}:{userId}` document: one user's summary of one job's messages. */
export interface Thread extends Pick<Job, 'procedureTitle' | 'tagCode' | 'coverMediaKey'> {
  id: string
  orgId: string
  jobId: string
  userId: string
  /** A user who has posted receives every later message of the job. */
  postedCount: number
  /** The server increments it, and the user resets it. */
  unreadCount: number
  lastMessageId: string
  lastMessageAt: number
  lastAuthorId: string
  lastAuthorName: string
  /** Empty for a photo without text. */
  previewText: string
}
