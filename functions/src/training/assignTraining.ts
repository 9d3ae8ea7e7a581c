import { randomUUID } from 'node:crypto'

import type { EmptyObject } from '@domain/common/callable'
import { getDateInZone } from '@domain/common/dateRange'
import { DomainError } from '@domain/common/errors'
import type { User } from '@domain/team/types'
import { updatePassStatus } from '@domain/training/assignment'
import type { AssignTrainingRequest } from '@domain/training/callables'
import type { TrainingAssignment } from '@domain/training/types'
import type { MemberContext } from '@functions/common/createCallable'
import { requireDocument, type TransactionScope } from '@functions/common/documents'
import { readPublishedSources } from '@functions/procedures/readPublishedSources'
import { getProcedureReference } from '@functions/procedures/references'
import { getUsersCollection } from '@functions/team/references'

import { queryLatestAssignment } from './references'
import { createAssignment, updateAssignment } from './writeAssignment'

type AssignmentSubject = Pick<
  TrainingAssignment,
  'procedureTitle' | 'equipmentName' | 'tagCode' | 'coverMediaKey' | 'siteId' | 'siteTimeZone'
>

async function readSubject(
  scope: TransactionScope,
  orgId: string,
  procedureId: string
): Promise<AssignmentSubject> {
  const reference = getProcedureReference(scope.firestore, procedureId)
  const procedure = requireDocument(await scope.transaction.get(reference), orgId)
  if (procedure.status !== 'published') {
    throw new DomainError(
      'training.procedure_unavailable',
      `Procedure ${procedureId} has status ${procedure.status}`
    )
  }
  const { version, equipment, site } = await readPublishedSources(scope, procedure)
  return {
    procedureTitle: version.title,
    equipmentName: equipment.name,
    tagCode: equipment.tagCode,
    coverMediaKey: equipment.coverMediaKey,
    siteId: site.id,
    siteTimeZone: site.timeZone
  }
}

/** Throws unless `userId` is an active member of `orgId`. */
async function readAssignee(
  { firestore, transaction }: TransactionScope,
  { orgId, userId, procedureId }: Pick<TrainingAssignment, 'orgId' | 'userId' | 'procedureId'>
): Promise<{ user: User; latest: TrainingAssignment | null }> {
  const userSnapshot = await transaction.get(getUsersCollection(firestore).doc(userId))
  const user = requireDocument(userSnapshot, orgId)
  if (!user.active) {
    const params = { name: user.displayName }
    throw new DomainError('training.member_inactive', `User ${userId} is not active`, params)
  }
  const { docs } = await transaction.get(queryLatestAssignment(firestore, { userId, procedureId }))
  return { user, latest: docs[0]?.data() ?? null }
}

/** Changes a user's open assignment, or else creates one: after a pass, a refresher. */
export async function assignTraining(
  { userIds, ...terms }: AssignTrainingRequest,
  { caller, firestore, getNowMs }: MemberContext
): Promise<EmptyObject> {
  const { orgId } = caller
  const { procedureId, dueDate, requestId } = terms
  const nowMs = getNowMs()

  await firestore.runTransaction(async (transaction) => {
    const scope = { firestore, transaction }
    const subject = await readSubject(scope, orgId, procedureId)
    if (dueDate < getDateInZone(nowMs, subject.siteTimeZone)) {
      throw new DomainError('training.due_date_past', `dueDate (${dueDate}) is in the past`)
    }
    const assignees = await Promise.all(
      userIds.map((userId) => readAssignee(scope, { orgId, userId, procedureId }))
    )

    for (const { user, latest } of assignees) {
      if (latest?.status === 'open') {
        updateAssignment(scope, latest, updatePassStatus({ ...latest, ...terms }, nowMs))
      } else if (latest?.requestId !== requestId) {
        createAssignment(scope, {
          ...terms,
          ...subject,
          id: randomUUID(),
          orgId,
          userId: user.id,
          userName: user.displayName,
          status: 'open',
          bestScore: null,
          passedAt: null,
          previousId: latest?.id ?? null,
          isLatest: true,
          assignedByName: caller.displayName,
          assignedAt: nowMs
        })
      }
    }
  })
  return {}
}
