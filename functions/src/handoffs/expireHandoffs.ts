import * as logger from 'firebase-functions/logger'

import type { Handoff } from '@domain/handoffs/types'
import type { ServerDependencies } from '@functions/common/dependencies'
import { changeExistingJob } from '@functions/jobs/commitJobChange'
import { applyAction } from '@functions/jobs/jobActions'

import { getHandoffsCollection } from './references'

/** The next run, a minute later, takes any remainder. */
const MAX_OFFERS_PER_RUN = 200

/** Does nothing if the offer has closed since `handoff` was read. */
export async function expireHandoff(
  dependencies: ServerDependencies,
  handoff: Handoff
): Promise<void> {
  await changeExistingJob(dependencies, handoff, (current, { nowMs }) => {
    const offer = current.state.offers.find(({ id }) => id === handoff.id)
    if (!offer) return current
    return applyAction(current, { payload: { type: 'handoffExpired', offer }, actor: null }, nowMs)
  })
}

/** Logs a failure for one offer, which the next run retries, and continues with the others. */
export async function expireHandoffs(dependencies: ServerDependencies): Promise<void> {
  const handoffs = await getHandoffsCollection(dependencies.firestore)
    .where('status', '==', 'offered')
    .where('expiresAt', '<=', dependencies.getNowMs())
    .limit(MAX_OFFERS_PER_RUN)
    .get()
  await Promise.all(
    handoffs.docs.map((snapshot) =>
      expireHandoff(dependencies, snapshot.data()).catch((error: unknown) =>
        logger.error(`Expiry of offer ${snapshot.id} failed`, error)
      )
    )
  )
}
