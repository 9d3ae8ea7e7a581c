import type { SyncEngine } from '@/lib/sync/syncEngine'
import type { Job } from '@domain/jobs/types'
import type { CapturedMedia } from '@domain/media/types'
import { sendMessageCallable, type SendMessageRequest } from '@domain/messages/callables'
import type { Message } from '@domain/messages/types'
import { formatJobLabel } from '@domain/push/jobNotifications'

type MessageJob = Pick<Job, 'id' | 'procedureTitle' | 'tagCode'>

interface Question {
  /** Create it once per form, so that a retry posts no second question. */
  messageId: string
  text: string
  photo: CapturedMedia | null
}

/** Resolves once the message is in the thread. Its photo uploads in the background. */
export async function postMessage(
  { uploadQueue, callFunction }: SyncEngine,
  job: MessageJob,
  content: Omit<SendMessageRequest, 'jobId'>
): Promise<Message> {
  const { mediaKey } = content
  if (mediaKey) await uploadQueue.enqueue({ mediaKey, ownerId: job.id, title: formatJobLabel(job) })
  return callFunction(sendMessageCallable, { ...content, jobId: job.id })
}

/** Posts in the job's thread, and puts that thread in the inbox of every expert. */
export async function postQuestion(
  engine: SyncEngine,
  job: MessageJob,
  { messageId, text, photo }: Question
): Promise<void> {
  const mediaKey = photo && (await engine.mediaImporter.importCapture(photo, 'message'))
  await postMessage(engine, job, { messageId, text, mediaKey, isForExperts: true })
}
