import type { Firestore } from 'firebase-admin/firestore'

import { DomainError } from '@domain/common/errors'
import type { CreateJobRequest, JobResponse } from '@domain/jobs/callables'
import { createJobRecord } from '@domain/jobs/jobDocument'
import type { MemberContext } from '@functions/common/createCallable'
import { requireDocument } from '@functions/common/documents'
import {
  type PublishedSources,
  readPublishedSources
} from '@functions/procedures/readPublishedSources'
import { getProcedureReference } from '@functions/procedures/references'

import { commitJobChange } from './commitJobChange'
import { applyAction, requireStepHolder } from './jobActions'
import type { JobTransaction } from './jobTransaction'
import { getJobsCollection } from './references'

const DURATION_SAMPLE_SIZE = 9

async function readRecentDurationsSec(
  firestore: Firestore,
  orgId: string,
  procedureId: string
): Promise<number[]> {
  const doneJobs = await getJobsCollection(firestore)
    .where('orgId', '==', orgId)
    .where('procedureId', '==', procedureId)
    .where('status', '==', 'done')
    .orderBy('closedAt', 'desc')
    .limit(DURATION_SAMPLE_SIZE)
    .get()
  return doneJobs.docs.flatMap((snapshot) => snapshot.data().workingDurationSec ?? [])
}

async function readJobSources(
  { firestore, transaction }: JobTransaction,
  orgId: string,
  procedureId: string
): Promise<PublishedSources> {
  const procedureReference = getProcedureReference(firestore, procedureId)
  const procedure = requireDocument(await transaction.get(procedureReference), orgId)
  if (procedure.status !== 'published') {
    throw new DomainError(
      procedure.status === 'archived' ? 'jobs.procedure_archived' : 'jobs.procedure_not_published',
      `Procedure ${procedureId} has status ${procedure.status}`
    )
  }
  return readPublishedSources({ firestore, transaction }, procedure)
}

export async function createJob(
  request: CreateJobRequest,
  context: MemberContext
): Promise<JobResponse> {
  const { jobId, procedureId, assigneeId, ...details } = request
  const { caller, firestore } = context
  const { orgId } = caller
  const recentDurationsSec = await readRecentDurationsSec(firestore, orgId, procedureId)

  const { state } = await commitJobChange(context, { orgId, jobId }, async (existing, scope) => {
    if (existing) {
      if (existing.job.createdBy === caller.id && existing.job.procedureId === procedureId)
        return existing
      throw new DomainError('common.id_conflict', `jobId (${jobId}) belongs to a different job`)
    }
    const record = createJobRecord({
      ...(await readJobSources(scope, orgId, procedureId)),
      id: jobId,
      details,
      creator: caller,
      createdAt: scope.nowMs,
      recentDurationsSec
    })
    const openJob = { ...record, entries: [] }
    if (assigneeId === null) return openJob
    const receiver = await requireStepHolder(scope, orgId, assigneeId)
    const payload = { type: 'jobAssigned', assigneeId } as const
    return applyAction(openJob, { payload, actor: caller, receiver }, scope.nowMs)
  })
  return { revision: state.revision }
}
