import { setTimeout } from 'node:timers/promises'

import { type DocumentReference, GrpcStatus } from 'firebase-admin/firestore'

import type { ServerDependencies } from '@functions/common/dependencies'

import { applyMetricsUpdates } from './applyMetricsUpdates'
import { getMetricsLocksCollection } from './references'

/** Keeps each aggregate below the one write a second that a Firestore document sustains. */
export const AGGREGATION_INTERVAL_MS = 2000

async function acquireLock(lock: DocumentReference, orgId: string): Promise<boolean> {
  try {
    await lock.create({ orgId })
    return true
  } catch (error) {
    const isHeld =
      typeof error === 'object' &&
      error !== null &&
      'code' in error &&
      error.code === GrpcStatus.ALREADY_EXISTS
    if (isHeld) return false
    throw error
  }
}

/**
 * Runs for each new update. The first call of an interval waits for its end and applies the updates
 * of all calls. It releases the lock first, so it sees the update of every call that found it held.
 */
export async function aggregateMetrics(
  { firestore, getNowMs }: Pick<ServerDependencies, 'firestore' | 'getNowMs'>,
  orgId: string
): Promise<void> {
  const nowMs = getNowMs()
  const delayMs = AGGREGATION_INTERVAL_MS - (nowMs % AGGREGATION_INTERVAL_MS)
  // The id names the interval, so the lock of a crashed call blocks no later one.
  const lock = getMetricsLocksCollection(firestore).doc(`${orgId}:${nowMs + delayMs}`)
  if (!(await acquireLock(lock, orgId))) return

  await setTimeout(delayMs)
  await lock.delete()
  await applyMetricsUpdates(firestore, orgId)
}
