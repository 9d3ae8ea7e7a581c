import type { InputDraft } from '@/lib/sync/inputDraft'
import type { SyncEngine } from '@/lib/sync/syncEngine'
import type { Job } from '@domain/jobs/types'
import { sendMessageCallable } from '@domain/messages/callables'
import type { Message } from '@domain/messages/types'
import { formatJobLabel } from '@domain/push/jobNotifications'

/**
 * Resolves once the message is in the thread; its photo uploads in the background. A `question`
 * also puts that thread in the inbox of every expert.
 */
export async function postMessage(
  { uploadQueue, callFunction }: SyncEngine,
  job: Pick<Job, 'id' | 'procedureTitle' | 'tagCode'>,
  { kind, contentId, text, mediaKey }: InputDraft
): Promise<Message> {
  if (mediaKey)
    await uploadQueue.enqueueUpload({ mediaKey, ownerId: job.id, title: formatJobLabel(job) })
  return callFunction(sendMessageCallable, {
    messageId: contentId,
    jobId: job.id,
    text,
    mediaKey,
    isForExperts: kind === 'question'
  })
}
