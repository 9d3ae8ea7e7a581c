import { applyTrainingRun } from '@domain/training/assignment'
import type { TrainingRun } from '@domain/training/types'
import type { ServerDependencies } from '@functions/common/dependencies'

import { getAssignmentsCollection } from './references'
import { updateAssignment } from './writeAssignment'

/** Idempotent, because a trigger can be delivered more than once. */
export async function handleTrainingRunCreated(
  run: TrainingRun,
  { firestore, getNowMs }: ServerDependencies
): Promise<void> {
  if (run.assignmentId === null) return
  const reference = getAssignmentsCollection(firestore).doc(run.assignmentId)
  const completedAt = Math.min(run.completedAt, getNowMs())

  await firestore.runTransaction(async (transaction) => {
    const assignment = (await transaction.get(reference)).data()
    if (!assignment) return
    const updatedAssignment = applyTrainingRun(assignment, { ...run, completedAt })
    updateAssignment({ firestore, transaction }, assignment, updatedAssignment)
  })
}
