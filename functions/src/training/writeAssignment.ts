import type { AssignmentFacts } from '@domain/metrics/contributions'
import type { TrainingAssignment } from '@domain/training/types'
import type { TransactionScope } from '@functions/common/documents'
import { writeTrainingMetrics } from '@functions/metrics/writeMetrics'

import { getAssignmentsCollection } from './references'

function getFacts(assignment: TrainingAssignment): AssignmentFacts {
  return { ...assignment, isPassed: assignment.status === 'passed' }
}

function setPreviousIsLatest(
  { firestore, transaction }: TransactionScope,
  { previousId }: TrainingAssignment,
  isLatest: boolean
): void {
  if (previousId === null) return
  transaction.update(getAssignmentsCollection(firestore).doc(previousId), { isLatest })
}

export function createAssignment(scope: TransactionScope, assignment: TrainingAssignment): void {
  scope.transaction.create(getAssignmentsCollection(scope.firestore).doc(assignment.id), assignment)
  setPreviousIsLatest(scope, assignment, false)
  writeTrainingMetrics(scope, assignment.orgId, { before: [], after: [getFacts(assignment)] })
}

/** The metrics change by the difference from `stored`, so that a retry never counts twice. */
export function updateAssignment(
  scope: TransactionScope,
  stored: TrainingAssignment,
  updated: TrainingAssignment
): void {
  if (updated === stored) return
  scope.transaction.set(getAssignmentsCollection(scope.firestore).doc(stored.id), updated)
  writeTrainingMetrics(scope, stored.orgId, {
    before: [getFacts(stored)],
    after: [getFacts(updated)]
  })
}

export function deleteAssignment(scope: TransactionScope, assignment: TrainingAssignment): void {
  scope.transaction.delete(getAssignmentsCollection(scope.firestore).doc(assignment.id))
  setPreviousIsLatest(scope, assignment, true)
  writeTrainingMetrics(scope, assignment.orgId, { before: [getFacts(assignment)], after: [] })
}
