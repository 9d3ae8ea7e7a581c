import { randomUUID } from 'node:crypto'

import { type DocumentReference, GrpcStatus } from 'firebase-admin/firestore'

import type { ServerDependencies } from '@functions/common/dependencies'

import { applyMetricsUpdates } from './applyMetricsUpdates'
import { getMetricsLocksCollection, type MetricsLock, queryMetricsUpdates } from './references'

/** Shorter than the 10 s after which a crashed trigger is retried. */
export const LOCK_LIFETIME_MS = 5000

async function acquireLock(lock: DocumentReference<MetricsLock>, orgId: string): Promise<boolean> {
  const holderId = randomUUID()
  try {
    await lock.create({ orgId, holderId })
    return true
  } catch (error) {
    const isHeld =
      typeof error === 'object' &&
      error !== null &&
      'code' in error &&
      error.code === GrpcStatus.ALREADY_EXISTS
    if (!isHeld) throw error
    // The SDK repeats a commit whose response was lost, so the holder can be this call.
    return (await lock.get()).data()?.holderId === holderId
  }
}

/**
 * Runs for each new update. One call at a time holds the lock and applies the updates of all calls.
 * It checks the queue again after releasing the lock, so it misses none whose call found it held.
 */
export async function aggregateMetrics(
  { firestore, getNowMs }: Pick<ServerDependencies, 'firestore' | 'getNowMs'>,
  orgId: string
): Promise<void> {
  while (!(await queryMetricsUpdates(firestore, orgId).limit(1).get()).empty) {
    // The id changes with time, so the lock of a crashed call expires.
    const lockId = `${orgId}:${Math.floor(getNowMs() / LOCK_LIFETIME_MS)}`
    const lock = getMetricsLocksCollection(firestore).doc(lockId)
    if (!(await acquireLock(lock, orgId))) return
    try {
      await applyMetricsUpdates(firestore, orgId)
    } finally {
      await lock.delete()
    }
  }
}
