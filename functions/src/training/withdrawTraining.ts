import type { EmptyObject } from '@domain/common/callable'
import { DomainError } from '@domain/common/errors'
import type { WithdrawTrainingRequest } from '@domain/training/callables'
import type { MemberContext } from '@functions/common/createCallable'
import { findExistingDocument } from '@functions/common/documents'

import { getAssignmentsCollection } from './references'
import { deleteAssignment } from './writeAssignment'

/** Succeeds for a missing assignment, so that a retry succeeds. The user's runs are kept. */
export async function withdrawTraining(
  { assignmentId }: WithdrawTrainingRequest,
  { caller, firestore }: MemberContext
): Promise<EmptyObject> {
  const reference = getAssignmentsCollection(firestore).doc(assignmentId)
  await firestore.runTransaction(async (transaction) => {
    const assignment = findExistingDocument(await transaction.get(reference), caller.orgId)
    if (assignment?.status === 'passed') {
      throw new DomainError('training.already_passed', `Assignment ${assignmentId} is passed`)
    }
    if (assignment) deleteAssignment({ firestore, transaction }, assignment)
  })
  return {}
}
