import type { CollectionReference, Firestore, Query, Timestamp } from 'firebase-admin/firestore'

import type { MetricsIncrements } from '@domain/metrics/types'
import { getCollection } from '@functions/common/documents'

export type AggregateName = keyof MetricsIncrements
export type Aggregate<Name extends AggregateName> = MetricsIncrements[Name][number]

/** The `metricsUpdates` document: increments that have not been added to the aggregates yet. */
export interface MetricsUpdate {
  orgId: string
  committedAt: Timestamp
  increments: MetricsIncrements
}

export function getMetricsUpdatesCollection(
  firestore: Firestore
): CollectionReference<MetricsUpdate> {
  return getCollection(firestore, 'metricsUpdates')
}

/** Oldest first. */
export function queryMetricsUpdates(firestore: Firestore, orgId: string): Query<MetricsUpdate> {
  return getMetricsUpdatesCollection(firestore).where('orgId', '==', orgId).orderBy('committedAt')
}

/** The `metricsLocks` document. It exists while a function applies the updates of `orgId`. */
export interface MetricsLock {
  orgId: string
  holderId: string
}

export function getMetricsLocksCollection(firestore: Firestore): CollectionReference<MetricsLock> {
  return getCollection(firestore, 'metricsLocks')
}

export function getAggregateCollection<Name extends AggregateName>(
  firestore: Firestore,
  name: Name
): CollectionReference<Aggregate<Name>> {
  return getCollection(firestore, name)
}
