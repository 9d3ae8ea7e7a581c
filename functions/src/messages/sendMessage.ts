import { FieldValue, type WithFieldValue } from 'firebase-admin/firestore'

import { DomainError } from '@domain/common/errors'
import type { Job } from '@domain/jobs/types'
import { parseMediaKey } from '@domain/media/mediaKey'
import type { SendMessageRequest } from '@domain/messages/callables'
import { createMessageNotification, createPreviewText } from '@domain/messages/messageNotification'
import type { Message, Thread } from '@domain/messages/types'
import type { User } from '@domain/team/types'
import type { MemberContext } from '@functions/common/createCallable'
import { requireDocument } from '@functions/common/documents'
import { getJobsCollection } from '@functions/jobs/references'
import { enqueuePush } from '@functions/push/enqueuePush'

import { listThreadUserIds } from './listThreadUserIds'
import { getMessagesCollection, getThreadsCollection } from './references'

function assertOwnPhoto(mediaKey: string, caller: User): void {
  const { orgId, uploaderId, purpose, contentType } = parseMediaKey(mediaKey)
  const isOwnFile = orgId === caller.orgId && uploaderId === caller.id
  if (isOwnFile && purpose === 'message' && contentType === 'image/jpeg') return
  throw new DomainError(
    'common.invalid_request',
    `mediaKey (${mediaKey}) is not a message photo of user ${caller.id}`
  )
}

/** Ignores `mediaKey`, because a retry may import the same photo under a new key. */
function assertIsRetry(existing: Message, message: Message): void {
  const keys = ['authorId', 'jobId', 'text'] as const
  if (keys.every((key) => existing[key] === message[key])) return
  throw new DomainError(
    'common.id_conflict',
    `messageId (${message.id}) belongs to a different message`
  )
}

function createThreadUpdate(
  job: Job,
  message: Message,
  userId: string
): WithFieldValue<Thread> & { id: string } {
  const isAuthor = userId === message.authorId
  return {
    id: `${job.id}:${userId}`,
    orgId: job.orgId,
    jobId: job.id,
    userId,
    procedureTitle: job.procedureTitle,
    tagCode: job.tagCode,
    coverMediaKey: job.coverMediaKey,
    postedCount: FieldValue.increment(isAuthor ? 1 : 0),
    unreadCount: FieldValue.increment(isAuthor ? 0 : 1),
    lastMessageId: message.id,
    lastMessageAt: message.createdAt,
    lastAuthorId: message.authorId,
    lastAuthorName: message.authorName,
    previewText: createPreviewText(message.text)
  }
}

/** A retry changes nothing, so the message keeps its position and is counted once. */
export async function sendMessage(
  { messageId, ...content }: SendMessageRequest,
  { caller, firestore, getNowMs }: MemberContext
): Promise<Message> {
  const { id: authorId, displayName: authorName, orgId } = caller
  if (content.mediaKey !== null) assertOwnPhoto(content.mediaKey, caller)
  // The job is read outside the transaction, so that a message never locks it against step events.
  const job = requireDocument(await getJobsCollection(firestore).doc(content.jobId).get(), orgId)
  const message = { ...content, id: messageId, orgId, authorId, authorName, createdAt: getNowMs() }
  const userIds = await listThreadUserIds(firestore, job, message)
  const reference = getMessagesCollection(firestore).doc(messageId)

  return firestore.runTransaction(async (transaction) => {
    const existing = (await transaction.get(reference)).data()
    if (existing) {
      assertIsRetry(existing, message)
      return existing
    }

    transaction.create(reference, message)
    for (const userId of userIds) {
      const update = createThreadUpdate(job, message, userId)
      transaction.set(getThreadsCollection(firestore).doc(update.id), update, { merge: true })
    }
    enqueuePush({ firestore, transaction }, orgId, createMessageNotification(job, message, userIds))
    return message
  })
}
