import type { Firestore, Transaction } from 'firebase-admin/firestore'

import { createDraftFromDocuments } from '@domain/procedures/draft'
import type { Procedure, ProcedureDraft } from '@domain/procedures/types'

import { getStepsCollection } from './references'

export async function readDraft(
  transaction: Transaction,
  firestore: Firestore,
  procedure: Procedure
): Promise<ProcedureDraft> {
  const { docs } = await transaction.get(getStepsCollection(firestore, procedure.id))
  const stepDocuments = docs.map((snapshot) => snapshot.data())
  return createDraftFromDocuments(procedure, stepDocuments)
}
