import type { Job } from '@domain/jobs/types'
import { formatJobLabel } from '@domain/push/jobNotifications'
import type { PushKind, PushNotification } from '@domain/push/types'

import type { Message } from './types'

const PREVIEW_MAX_LENGTH = 140

/** Returns `text` on one line, cut between code points so that the result is valid Unicode. */
export function createPreviewText(text: string, maxLength = PREVIEW_MAX_LENGTH): string {
  const characters = Array.from(text.replace(/\s+/g, ' '))
  const ellipsis = characters.length > maxLength ? '…' : ''
  return characters.slice(0, maxLength).join('').trimEnd() + ellipsis
}

function getPushKind({ isForExperts, text }: Message): PushKind {
  if (isForExperts) return 'question_posted'
  return text === '' ? 'photo_posted' : 'message_posted'
}

export function createMessageNotification(
  job: Job,
  message: Message,
  userIds: string[]
): PushNotification {
  return {
    kind: getPushKind(message),
    params: {
      actorName: message.authorName,
      jobLabel: formatJobLabel(job),
      previewText: createPreviewText(message.text)
    },
    target: { screen: 'inbox', jobId: job.id },
    audience: { userIds, role: null, excludedUserId: message.authorId }
  }
}
