import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore'

import type { TrainingAssignment, TrainingRun } from '@domain/training/types'
import { getCollection } from '@functions/common/documents'

export function getAssignmentsCollection(
  firestore: Firestore
): CollectionReference<TrainingAssignment> {
  return getCollection(firestore, 'trainingAssignments')
}

export function getTrainingRunsCollection(firestore: Firestore): CollectionReference<TrainingRun> {
  return getCollection(firestore, 'trainingRuns')
}

export function queryLatestAssignment(
  firestore: Firestore,
  { userId, procedureId }: Pick<TrainingAssignment, 'userId' | 'procedureId'>
): Query<TrainingAssignment> {
  return getAssignmentsCollection(firestore)
    .where('userId', '==', userId)
    .where('procedureId', '==', procedureId)
    .where('isLatest', '==', true)
    .limit(1)
}
