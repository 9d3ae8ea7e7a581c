import type { Firestore } from 'firebase-admin/firestore'

import { listOpenOffers } from '@domain/handoffs/offers'
import type { Job } from '@domain/jobs/types'
import type { Message } from '@domain/messages/types'
import { requireDocument } from '@functions/common/documents'
import { getJobStateReference } from '@functions/jobs/references'
import { listExpertIds } from '@functions/team/listExpertIds'

import { getThreadsCollection } from './references'

async function listAuthorIds(firestore: Firestore, jobId: string): Promise<string[]> {
  const threads = await getThreadsCollection(firestore).where('jobId', '==', jobId).get()
  return threads.docs
    .map((snapshot) => snapshot.data())
    .filter(({ postedCount }) => postedCount > 0)
    .map(({ userId }) => userId)
}

/** The users whose inbox gets `message`, including its author. */
export async function listThreadUserIds(
  firestore: Firestore,
  job: Job,
  message: Message
): Promise<string[]> {
  const [stateSnapshot, authorIds, expertIds] = await Promise.all([
    getJobStateReference(firestore, job.id).get(),
    listAuthorIds(firestore, job.id),
    message.isForExperts ? listExpertIds(firestore, job.orgId) : []
  ])
  const offers = listOpenOffers(requireDocument(stateSnapshot, job.orgId), message.createdAt)
  const workerIds = [...job.assigneeIds, ...offers.map(({ toId }) => toId)]
  return [...new Set([message.authorId, job.createdBy, ...workerIds, ...authorIds, ...expertIds])]
}
