import type { Firestore } from 'firebase-admin/firestore'

import { DomainError } from '@domain/common/errors'
import type { CreateJobRequest, JobResponse } from '@domain/jobs/callables'
import { createJobRecord } from '@domain/jobs/jobDocument'
import type { User } from '@domain/team/types'
import type { MemberContext } from '@functions/common/createCallable'
import { requireDocument } from '@functions/common/documents'
import {
  type PublishedSources,
  readPublishedSources
} from '@functions/procedures/readPublishedSources'
import { getProcedureReference } from '@functions/procedures/references'

import { commitJobChange, type JobUpdate } from './commitJobChange'
import { applyAction, requireStepHolder } from './jobActions'
import type { JobTransaction } from './jobTransaction'
import { getJobLogCollection, getJobsCollection } from './references'
import { applyJobDetails } from './updateJob'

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

function assignJob(
  update: JobUpdate,
  { actor, receiver }: Record<'actor' | 'receiver', User>,
  nowMs: number
): JobUpdate {
  const payload = { type: 'jobAssigned', assigneeId: receiver.id } as const
  return applyAction(update, { payload, actor, receiver }, nowMs)
}

/** Null if no manager has assigned the job. */
async function readAssignedUserId(
  { firestore, transaction }: JobTransaction,
  jobId: string
): Promise<string | null> {
  const assignments = getJobLogCollection(firestore, jobId).where('event.type', '==', 'jobAssigned')
  const event = (await transaction.get(assignments.limit(1))).docs[0]?.data().event
  return event?.type === 'jobAssigned' ? event.assigneeId : null
}

/** The form stays editable after a lost response, so `request` may differ from the first attempt. */
async function applyRetry(
  existing: JobUpdate,
  { request, actor }: { request: CreateJobRequest; actor: User },
  scope: JobTransaction
): Promise<JobUpdate> {
  const { jobId, procedureId, assigneeId, ...details } = request
  const { job } = existing
  if (job.createdBy !== actor.id) {
    throw new DomainError('common.id_conflict', `jobId (${jobId}) belongs to a different job`)
  }
  const canAssign = assigneeId !== null && job.status === 'open'
  const hasOtherAssignee = !canAssign && assigneeId !== (await readAssignedUserId(scope, jobId))
  if (job.procedureId !== procedureId || hasOtherAssignee) {
    throw new DomainError(
      'jobs.already_created',
      `Job ${jobId} has another procedureId or assigneeId`
    )
  }
  const edited = applyJobDetails(existing, { details, actor }, scope.nowMs)
  if (!canAssign) return edited
  const receiver = await requireStepHolder(scope, actor.orgId, assigneeId)
  return assignJob(edited, { actor, receiver }, scope.nowMs)
}

export async function createJob(
  request: CreateJobRequest,
  context: MemberContext
): Promise<JobResponse> {
  const { jobId, procedureId, assigneeId, ...details } = request
  const { caller, firestore } = context
  const { orgId } = caller

  const { state } = await commitJobChange(context, { orgId, jobId }, async (existing, scope) => {
    if (existing) return applyRetry(existing, { request, actor: caller }, scope)
    const [sources, recentDurationsSec, receiver] = await Promise.all([
      readJobSources(scope, orgId, procedureId),
      readRecentDurationsSec(firestore, orgId, procedureId),
      assigneeId === null ? null : requireStepHolder(scope, orgId, assigneeId)
    ])
    const record = createJobRecord({
      ...sources,
      id: jobId,
      details,
      creator: caller,
      createdAt: scope.nowMs,
      recentDurationsSec
    })
    const openJob = { ...record, entries: [] }
    return receiver ? assignJob(openJob, { actor: caller, receiver }, scope.nowMs) : openJob
  })
  return { revision: state.revision }
}
