import type { Firestore, Transaction } from 'firebase-admin/firestore'

import { DomainError } from '@domain/common/errors'
import { createEvidence, createStepRun } from '@domain/jobs/documents'
import { type JobChange, listChangedSteps } from '@domain/jobs/jobChange'
import { applyDecisionToJob, type JobRecord } from '@domain/jobs/jobDocument'
import type { JobDecision } from '@domain/jobs/jobLog'
import type { JobKey } from '@domain/jobs/types'
import { listJobNotifications } from '@domain/push/jobNotifications'
import type { ServerDependencies } from '@functions/common/dependencies'
import { readDocumentPair, requireDocument } from '@functions/common/documents'
import { writeHandoffs } from '@functions/handoffs/writeHandoffs'
import { writeJobMetrics } from '@functions/metrics/writeMetrics'
import { enqueuePush } from '@functions/push/enqueuePush'

import type { JobTransaction } from './jobTransaction'
import {
  getEvidenceCollection,
  getJobLogCollection,
  getJobsCollection,
  getJobStateReference,
  getStepRunsCollection
} from './references'

/** The commit derives the fields of `job` that follow from `state` and `entries`. */
export type JobUpdate = JobRecord & JobDecision

/** Runs once per attempt. It may read in the transaction and then write documents of its own. */
type DecideUpdate<Current, Update> = (
  current: Current,
  scope: JobTransaction
) => Update | Promise<Update>

async function readJobRecord(
  firestore: Firestore,
  transaction: Transaction,
  { orgId, jobId }: JobKey
): Promise<JobRecord | null> {
  const [jobSnapshot, stateSnapshot] = await readDocumentPair(
    transaction,
    getJobsCollection(firestore).doc(jobId),
    getJobStateReference(firestore, jobId)
  )
  if (!jobSnapshot.exists) return null
  return { job: requireDocument(jobSnapshot, orgId), state: requireDocument(stateSnapshot, orgId) }
}

function writeJobChange(scope: JobTransaction, change: JobChange): void {
  const { firestore, transaction } = scope
  const { job, state } = change.after
  transaction.set(getJobsCollection(firestore).doc(job.id), job)
  transaction.set(getJobStateReference(firestore, job.id), state)
  for (const step of listChangedSteps(change)) {
    const stepRun = createStepRun(state, step)
    transaction.set(getStepRunsCollection(firestore, job.id).doc(stepRun.id), stepRun)
  }
  for (const entry of change.entries) {
    transaction.create(getJobLogCollection(firestore, job.id).doc(entry.id), entry)
    if (entry.event?.type === 'evidenceAdded') {
      const evidence = createEvidence(state, entry.event, entry.rejectionReason)
      transaction.create(getEvidenceCollection(firestore).doc(evidence.id), evidence)
    }
  }
  writeHandoffs(scope, change)
  writeJobMetrics(scope, change)
  for (const notification of listJobNotifications(change)) {
    enqueuePush(scope, job.orgId, notification)
  }
}

/**
 * The only transaction that writes a job and the documents derived from it. `decideUpdate` gets the
 * stored job with no entries, or null if there is none; returning that argument writes nothing.
 */
export function commitJobChange<Update extends JobUpdate>(
  { firestore, getNowMs }: ServerDependencies,
  key: JobKey,
  decideUpdate: DecideUpdate<JobUpdate | null, Update>
): Promise<Update> {
  return firestore.runTransaction(async (transaction) => {
    const before = await readJobRecord(firestore, transaction, key)
    const scope = { firestore, transaction, nowMs: getNowMs() }
    const update = await decideUpdate(before && { ...before, entries: [] }, scope)
    if (update.job !== before?.job || update.entries.length > 0) {
      const after = { job: applyDecisionToJob(update.job, update), state: update.state }
      writeJobChange(scope, { before, after, entries: update.entries, committedAt: scope.nowMs })
    }
    return update
  })
}

/** Runs `commitJobChange` for a job that must exist. */
export function changeExistingJob<Update extends JobUpdate>(
  dependencies: ServerDependencies,
  key: JobKey,
  decideUpdate: DecideUpdate<JobUpdate, Update>
): Promise<Update> {
  return commitJobChange(dependencies, key, (current, scope) => {
    if (!current)
      throw new DomainError('common.not_found', `Document jobs/${key.jobId} does not exist`)
    return decideUpdate(current, scope)
  })
}
