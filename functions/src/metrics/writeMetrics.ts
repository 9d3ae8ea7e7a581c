import { FieldValue } from 'firebase-admin/firestore'

import type { HelpCall } from '@domain/calls/types'
import type { JobChange } from '@domain/jobs/jobChange'
import type { JobRecord } from '@domain/jobs/jobDocument'
import { isJobClosed } from '@domain/jobs/selectors'
import type { Job } from '@domain/jobs/types'
import {
  type AssignmentFacts,
  createAssignmentContribution,
  createCallContribution,
  listJobContributions
} from '@domain/metrics/contributions'
import {
  calculateSiteIncrements,
  type ContributionChange,
  listDailyIncrements,
  listStepIncrements
} from '@domain/metrics/increments'
import type { TransactionScope } from '@functions/common/documents'

import {
  getDailyMetricsCollection,
  getSiteMetricsCollection,
  getStepMetricsCollection
} from './references'

function toIncrementFields(increments: object): Record<string, FieldValue> {
  return Object.fromEntries(
    Object.entries(increments).map(([name, amount]) => [name, FieldValue.increment(amount)])
  )
}

export function writeDailyMetrics(
  { firestore, transaction }: TransactionScope,
  orgId: string,
  change: ContributionChange
): void {
  for (const { siteId, date, userId, userName, totals } of listDailyIncrements(change)) {
    const fields = {
      orgId,
      date,
      totals: { [siteId]: { [userId]: toIncrementFields(totals) } },
      userNames: { [userId]: userName }
    }
    const documents = [
      { ...fields, id: `${orgId}:${date}`, siteId: null },
      { ...fields, id: `${orgId}:${date}:${siteId}`, siteId }
    ]
    for (const document of documents) {
      const reference = getDailyMetricsCollection(firestore).doc(document.id)
      transaction.set(reference, document, { merge: true })
    }
  }
}

function writeStepMetrics(
  { firestore, transaction }: TransactionScope,
  { orgId, siteId, procedureId, procedureTitle, tagCode }: Job,
  change: ContributionChange,
  updatedAt: number
): void {
  const increments = listStepIncrements(change)
  if (increments.length === 0) return

  const id = `${procedureId}:${siteId}`
  const steps = Object.fromEntries(
    increments.map(({ stepId, title, totals }) => {
      return [stepId, { title, totals: toIncrementFields(totals) }]
    })
  )
  transaction.set(
    getStepMetricsCollection(firestore).doc(id),
    { id, orgId, siteId, procedureId, procedureTitle, tagCode, updatedAt, steps },
    { merge: true }
  )
}

function getPendingDueAt(job: Job | null): number | null {
  return job === null || isJobClosed(job) ? null : job.dueAt
}

/** `jobBefore` or `jobAfter` is null if the job does not belong to the site on that side. */
function writeSiteMetrics(
  { firestore, transaction }: TransactionScope,
  job: Pick<Job, 'id' | 'orgId' | 'siteId'>,
  { jobBefore, jobAfter }: Record<'jobBefore' | 'jobAfter', Job | null>
): void {
  const increments = calculateSiteIncrements(jobBefore, jobAfter)
  const dueAt = getPendingDueAt(jobAfter)
  const hasCountChanged = Object.values(increments).some((amount) => amount !== 0)
  if (!hasCountChanged && dueAt === getPendingDueAt(jobBefore)) return

  const { orgId, siteId } = job
  const dueTimes = { [job.id]: dueAt ?? FieldValue.delete() }
  transaction.set(
    getSiteMetricsCollection(firestore).doc(siteId),
    { orgId, siteId, dueTimes, ...toIncrementFields(increments) },
    { merge: true }
  )
}

export function writeJobMetrics(
  scope: TransactionScope,
  { before, after, committedAt }: JobChange
): void {
  const change = {
    before: before ? listJobContributions(before) : [],
    after: listJobContributions(after)
  }
  writeDailyMetrics(scope, after.job.orgId, change)
  writeStepMetrics(scope, after.job, change, committedAt)
  if (before && before.job.siteId !== after.job.siteId) {
    writeSiteMetrics(scope, before.job, { jobBefore: before.job, jobAfter: null })
    writeSiteMetrics(scope, after.job, { jobBefore: null, jobAfter: after.job })
  } else {
    writeSiteMetrics(scope, after.job, { jobBefore: before?.job ?? null, jobAfter: after.job })
  }
}

/** Call it only in the transaction that creates `call`. */
export function writeCallMetrics(scope: TransactionScope, record: JobRecord, call: HelpCall): void {
  const change = { before: [], after: [createCallContribution(record, call)] }
  writeDailyMetrics(scope, call.orgId, change)
  writeStepMetrics(scope, record.job, change, call.startedAt)
}

/** A created assignment is only in `after`, and a deleted one only in `before`. */
export function writeTrainingMetrics(
  scope: TransactionScope,
  orgId: string,
  { before, after }: Record<'before' | 'after', AssignmentFacts[]>
): void {
  writeDailyMetrics(scope, orgId, {
    before: before.map(createAssignmentContribution),
    after: after.map(createAssignmentContribution)
  })
}
