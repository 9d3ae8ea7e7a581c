import {
  type CollectionReference,
  doc,
  type Firestore,
  getDocFromServer,
  getDocsFromServer,
  runTransaction,
  type Transaction
} from 'firebase/firestore'

import { getCollection, getDocument } from '@/lib/query/documents'
import { rejectAfterTimeout } from '@/lib/time/rejectAfterTimeout'
import { createSearchPrefixes } from '@domain/common/search'
import { createDraftFromDocuments } from '@domain/procedures/draft'
import type { Procedure, ProcedureDraft, StepDocument } from '@domain/procedures/types'
import type { User } from '@domain/team/types'

import type { LocalDraft } from './localDraft'

const SAVE_TIMEOUT_MS = 20_000

export type ConflictReason = 'edited_elsewhere' | 'author_changed'
export type SaveOutcome = { draftRevision: number } | { conflictReason: ConflictReason }

export interface DraftServer {
  saveDraft(localDraft: LocalDraft, saveId: string): Promise<SaveOutcome>
  /** Resolves to null if `procedure` was out of date by the time its steps were read. */
  fetchDraft(procedure: Procedure): Promise<ProcedureDraft | null>
}

function findConflictReason(
  procedure: Procedure,
  { baseRevision, unacknowledgedSaveIds }: LocalDraft,
  userId: string
): ConflictReason | null {
  if (procedure.authorId !== userId) return 'author_changed'
  const isOwnRevision =
    procedure.draftRevision === baseRevision || unacknowledgedSaveIds.includes(procedure.saveId)
  return isOwnRevision ? null : 'edited_elsewhere'
}

export function createDraftServer(
  firestore: Firestore,
  { id: userId, orgId }: Pick<User, 'id' | 'orgId'>
): DraftServer {
  function getStepsCollection(procedureId: string): CollectionReference<StepDocument> {
    return getCollection(firestore, `procedures/${procedureId}/steps`)
  }

  function writeDirtySteps(transaction: Transaction, localDraft: LocalDraft): void {
    const { procedureId, draft, dirtyStepIds } = localDraft
    const stepsById = new Map(draft.steps.map((step) => [step.id, step]))
    for (const stepId of dirtyStepIds) {
      const reference = doc(getStepsCollection(procedureId), stepId)
      const step = stepsById.get(stepId)
      if (step) transaction.set(reference, { ...step, orgId, procedureId })
      else transaction.delete(reference)
    }
  }

  async function writeDraft(
    transaction: Transaction,
    localDraft: LocalDraft,
    saveId: string
  ): Promise<SaveOutcome> {
    const { procedureId, equipmentId, draft } = localDraft
    const reference = getDocument<Procedure>(firestore, 'procedures', procedureId)
    const procedure = (await transaction.get(reference)).data()
    if (procedure?.saveId === saveId) return { draftRevision: procedure.draftRevision }
    const conflictReason = procedure && findConflictReason(procedure, localDraft, userId)
    if (conflictReason) return { conflictReason }

    const draftRevision = (procedure?.draftRevision ?? 0) + 1
    transaction.set(reference, {
      id: procedureId,
      orgId,
      equipmentId,
      authorId: userId,
      status: 'draft',
      version: 0,
      publishedDraftRevision: null,
      ...procedure,
      title: draft.title,
      prerequisites: draft.prerequisites,
      stepCount: draft.steps.length,
      searchPrefixes: createSearchPrefixes([draft.title, procedure?.publishedSummary?.title ?? '']),
      draftRevision,
      saveId,
      updatedAt: Date.now()
    })
    writeDirtySteps(transaction, localDraft)
    return { draftRevision }
  }

  return {
    saveDraft: (localDraft, saveId) =>
      rejectAfterTimeout(
        runTransaction(firestore, (transaction) => writeDraft(transaction, localDraft, saveId)),
        SAVE_TIMEOUT_MS
      ),

    async fetchDraft(procedure) {
      const stepSnapshots = await getDocsFromServer(getStepsCollection(procedure.id))
      const reference = getDocument<Procedure>(firestore, 'procedures', procedure.id)
      const latestProcedure = (await getDocFromServer(reference)).data()
      const isCurrent =
        latestProcedure?.draftRevision === procedure.draftRevision &&
        latestProcedure.authorId === procedure.authorId
      const stepDocuments = stepSnapshots.docs.map((snapshot) => snapshot.data())
      return isCurrent ? createDraftFromDocuments(procedure, stepDocuments) : null
    }
  }
}
