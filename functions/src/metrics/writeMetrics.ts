import { FieldValue } from 'firebase-admin/firestore'

import type { HelpCall } from '@domain/calls/types'
import type { Site } from '@domain/equipment/types'
import type { JobChange } from '@domain/jobs/jobChange'
import type { JobRecord } from '@domain/jobs/jobDocument'
import {
  type AssignmentFacts,
  createAssignmentContribution,
  createCallContribution,
  listJobContributions
} from '@domain/metrics/contributions'
import {
  type ContributionChange,
  listDailyIncrements,
  listPersonIncrements,
  listSiteIncrements,
  listStepIncrements
} from '@domain/metrics/increments'
import type { MetricsIncrements } from '@domain/metrics/types'
import type { TransactionScope } from '@functions/common/documents'

import { getAggregateCollection, getMetricsUpdatesCollection } from './references'

type JobIncrements = Partial<Pick<MetricsIncrements, 'stepMetrics' | 'siteMetrics'>>

/** Creates a new document and touches no aggregate, so it cannot conflict with other work. */
export function enqueueMetricsUpdate(
  { firestore, transaction }: TransactionScope,
  orgId: string,
  change: ContributionChange,
  { stepMetrics = [], siteMetrics = [] }: JobIncrements = {}
): void {
  const increments = {
    dailyMetrics: listDailyIncrements(orgId, change),
    personMetrics: listPersonIncrements(orgId, change),
    stepMetrics,
    siteMetrics
  }
  if (Object.values(increments).every(({ length }) => length === 0)) return
  transaction.create(getMetricsUpdatesCollection(firestore).doc(), {
    orgId,
    committedAt: FieldValue.serverTimestamp(),
    increments
  })
}

export function writeJobMetrics(
  scope: TransactionScope,
  { before, after, committedAt }: JobChange
): void {
  const change = {
    before: before ? listJobContributions(before) : [],
    after: listJobContributions(after)
  }
  enqueueMetricsUpdate(scope, after.job.orgId, change, {
    stepMetrics: listStepIncrements(after.job, change, committedAt),
    siteMetrics: listSiteIncrements(before?.job ?? null, after.job)
  })
}

/** Call it only in the transaction that creates `call`. */
export function writeCallMetrics(scope: TransactionScope, record: JobRecord, call: HelpCall): void {
  const change = { before: [], after: [createCallContribution(record, call)] }
  enqueueMetricsUpdate(scope, call.orgId, change, {
    stepMetrics: listStepIncrements(record.job, change, call.startedAt)
  })
}

/** A created assignment is only in `after`, and a deleted one only in `before`. */
export function writeTrainingMetrics(
  scope: TransactionScope,
  orgId: string,
  { before, after }: Record<'before' | 'after', AssignmentFacts[]>
): void {
  enqueueMetricsUpdate(scope, orgId, {
    before: before.map(createAssignmentContribution),
    after: after.map(createAssignmentContribution)
  })
}

/** Copies a saved `site`. The increment starts a new site's count at 0 and keeps an existing one. */
export function writeSiteMetrics({ firestore, transaction }: TransactionScope, site: Site): void {
  transaction.set(
    getAggregateCollection(firestore, 'siteMetrics').doc(site.id),
    { ...site, activeJobCount: FieldValue.increment(0) },
    { merge: true }
  )
}
