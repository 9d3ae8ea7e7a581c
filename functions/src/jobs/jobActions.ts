import { randomUUID } from 'node:crypto'

import { DomainError } from '@domain/common/errors'
import type { JobResponse } from '@domain/jobs/callables'
import { type ActionEventPayload, SYSTEM_ACTOR_ID } from '@domain/jobs/events'
import { addParticipant } from '@domain/jobs/jobDocument'
import { decideAction } from '@domain/jobs/jobLog'
import { hasAnyRole, STEP_HOLDER_ROLES } from '@domain/team/roles'
import type { User } from '@domain/team/types'
import type { MemberContext } from '@functions/common/createCallable'
import { requireDocument } from '@functions/common/documents'
import { getUsersCollection } from '@functions/team/references'

import { changeExistingJob, type JobUpdate } from './commitJobChange'
import type { JobTransaction } from './jobTransaction'

interface JobAction {
  payload: ActionEventPayload
  /** Null for an action of the system. */
  actor: User | null
  /** The user to whom the action assigns or offers steps. */
  receiver?: User
}

/** Decides `action` on top of `update`, or throws its rejection. */
export function applyAction(update: JobUpdate, action: JobAction, nowMs: number): JobUpdate {
  const { payload, actor, receiver } = action
  const actorId = actor?.id ?? SYSTEM_ACTOR_ID
  const event = { ...payload, id: randomUUID(), actorId, occurredAt: nowMs }
  const { state, entries } = decideAction(update.state, event)
  if (entries.length === 0) return update
  const job = [actor, receiver].flatMap((user) => user ?? []).reduce(addParticipant, update.job)
  return { job, state, entries: [...update.entries, ...entries] }
}

/** Reads in the transaction, so that steps never go to a user who is being deactivated. */
export async function requireStepHolder(
  { firestore, transaction }: JobTransaction,
  orgId: string,
  userId: string
): Promise<User> {
  const user = requireDocument(
    await transaction.get(getUsersCollection(firestore).doc(userId)),
    orgId
  )
  if (!user.active || !hasAnyRole(user, STEP_HOLDER_ROLES)) {
    throw new DomainError(
      'jobs.holder_not_eligible',
      `User ${userId} is not an active operator or expert`,
      {
        name: user.displayName
      }
    )
  }
  return user
}

/** Commits one action of the caller on an existing job. */
export async function commitAction(
  context: MemberContext,
  jobId: string,
  payload: ActionEventPayload
): Promise<JobResponse> {
  const { caller } = context
  const { orgId } = caller
  const { state } = await changeExistingJob(context, { orgId, jobId }, async (current, scope) => {
    const receiver =
      'assigneeId' in payload
        ? await requireStepHolder(scope, orgId, payload.assigneeId)
        : undefined
    return applyAction(current, { payload, actor: caller, receiver }, scope.nowMs)
  })
  return { revision: state.revision }
}
