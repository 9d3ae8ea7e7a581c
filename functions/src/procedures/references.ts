import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore'

import type { Procedure, ProcedureVersion, StepDocument } from '@domain/procedures/types'
import { getCollection } from '@functions/common/documents'

export function getProcedureReference(
  firestore: Firestore,
  procedureId: string
): DocumentReference<Procedure> {
  return getCollection<Procedure>(firestore, 'procedures').doc(procedureId)
}

/** The steps of the working draft. */
export function getStepsCollection(
  firestore: Firestore,
  procedureId: string
): CollectionReference<StepDocument> {
  return getCollection(firestore, `procedures/${procedureId}/steps`)
}

export function getProcedureVersionReference(
  firestore: Firestore,
  procedureId: string,
  version: number
): DocumentReference<ProcedureVersion> {
  const versions = getCollection<ProcedureVersion>(firestore, `procedures/${procedureId}/versions`)
  return versions.doc(String(version))
}
