import { raiseAttention } from '@domain/jobs/attention'
import { getCurrentStep, isJobClosed } from '@domain/jobs/selectors'
import { ACTIVE_JOB_STATUSES } from '@domain/jobs/types'
import type { User } from '@domain/team/types'
import type { ServerDependencies } from '@functions/common/dependencies'
import { getHandoffsCollection } from '@functions/handoffs/references'

import { changeExistingJob, type JobUpdate } from './commitJobChange'
import { applyAction } from './jobActions'
import { getJobsCollection } from './references'

type UserKey = Pick<User, 'id' | 'orgId'>

async function listAffectedJobIds(
  { firestore }: ServerDependencies,
  user: UserKey
): Promise<string[]> {
  const [jobs, handoffs] = await Promise.all([
    getJobsCollection(firestore)
      .where('orgId', '==', user.orgId)
      .where('assigneeIds', 'array-contains', user.id)
      .where('status', 'in', ACTIVE_JOB_STATUSES)
      .select()
      .get(),
    getHandoffsCollection(firestore)
      .where('orgId', '==', user.orgId)
      .where('partyIds', 'array-contains', user.id)
      .where('status', '==', 'offered')
      .get()
  ])
  const offerJobIds = handoffs.docs.map((snapshot) => snapshot.data().jobId)
  return [...new Set([...jobs.docs.map(({ id }) => id), ...offerJobIds])]
}

function releaseJob(current: JobUpdate, userId: string, nowMs: number): JobUpdate {
  const { state } = current
  let update = current
  for (const offer of state.offers.filter(({ fromId, toId }) => [fromId, toId].includes(userId))) {
    update = applyAction(
      update,
      { payload: { type: 'handoffWithdrawn', offer }, actor: null },
      nowMs
    )
  }
  if (isJobClosed(state) || !state.steps.some((step) => step.holderId === userId)) return update
  const job = raiseAttention(update.job, {
    reason: 'holder_deactivated',
    raisedAt: nowMs,
    userId,
    stepOrder: getCurrentStep(state, userId)?.order ?? null,
    detail: null
  })
  return { ...update, job }
}

/**
 * Withdraws the open offers from and to a user who can no longer hold steps, and flags the
 * unfinished jobs in which they hold one. It is safe to repeat.
 */
export async function releaseUserWork(
  dependencies: ServerDependencies,
  user: UserKey
): Promise<void> {
  const jobIds = await listAffectedJobIds(dependencies, user)
  await Promise.all(
    jobIds.map((jobId) =>
      changeExistingJob(dependencies, { orgId: user.orgId, jobId }, (current, { nowMs }) =>
        releaseJob(current, user.id, nowMs)
      )
    )
  )
}
