import type { DocumentReference, Firestore } from 'firebase-admin/firestore'

import { groupItems } from '@domain/common/groupItems'
import {
  addDatedMetrics,
  addPersonMetrics,
  addSiteWorkload,
  addStepMetrics
} from '@domain/metrics/addIncrements'
import type { TransactionScope } from '@functions/common/documents'

import {
  type Aggregate,
  type AggregateName,
  getAggregateCollection,
  type MetricsUpdate,
  queryMetricsUpdates
} from './references'

export const UPDATE_BATCH_SIZE = 100

interface AggregateWrite {
  name: AggregateName
  document: Aggregate<AggregateName>
}

/** Reads the documents of the collection `name` that `updates` change, and returns their sums. */
async function calculateWrites<Name extends AggregateName>(
  { firestore, transaction }: TransactionScope,
  updates: MetricsUpdate[],
  name: Name,
  addIncrement: (stored: Aggregate<Name>, increment: Aggregate<Name>) => Aggregate<Name>
): Promise<AggregateWrite[]> {
  const increments = updates.flatMap((update): Aggregate<Name>[] => update.increments[name])
  if (increments.length === 0) return []

  const collection = getAggregateCollection(firestore, name)
  const ids = [...new Set(increments.map(({ id }) => id))]
  const snapshots = await transaction.getAll(...ids.map((id) => collection.doc(id)))
  const storedDocuments = snapshots.flatMap((snapshot) => snapshot.data() ?? [])
  return groupItems([...storedDocuments, ...increments], ({ id }) => id).map((addends) => ({
    name,
    document: addends.reduce(addIncrement)
  }))
}

/**
 * Deletes the updates in the transaction that adds them, so that each counts once. Returns false if
 * another run has applied all of them.
 */
async function applyBatch(
  scope: TransactionScope,
  references: DocumentReference<MetricsUpdate>[]
): Promise<boolean> {
  const { firestore, transaction } = scope
  const snapshots = await transaction.getAll(...references)
  const updates = snapshots.flatMap((snapshot) => snapshot.data() ?? [])
  if (updates.length === 0) return false

  const writes = await Promise.all([
    calculateWrites(scope, updates, 'dailyMetrics', addDatedMetrics),
    calculateWrites(scope, updates, 'personMetrics', addPersonMetrics),
    calculateWrites(scope, updates, 'stepMetrics', addStepMetrics),
    calculateWrites(scope, updates, 'siteMetrics', addSiteWorkload)
  ])
  for (const { name, document } of writes.flat()) {
    transaction.set(getAggregateCollection(firestore, name).doc(document.id), document)
  }
  for (const reference of references) transaction.delete(reference)
  return true
}

/** Adds the queued updates of `orgId` to its aggregates, oldest first. Runs may overlap. */
export async function applyMetricsUpdates(firestore: Firestore, orgId: string): Promise<void> {
  // Inside the transaction, this query would lock the range to which job events append.
  const { docs } = await queryMetricsUpdates(firestore, orgId).limit(UPDATE_BATCH_SIZE).get()
  if (docs.length === 0) return

  const references = docs.map(({ ref }) => ref)
  const hasApplied = await firestore.runTransaction((transaction) =>
    applyBatch({ firestore, transaction }, references)
  )
  // Of two runs that competed for a full batch, only the one that applied it continues.
  if (hasApplied && docs.length === UPDATE_BATCH_SIZE) await applyMetricsUpdates(firestore, orgId)
}
