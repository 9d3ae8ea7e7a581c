import type { EmptyObject } from '@domain/common/callable'
import { DomainError } from '@domain/common/errors'
import type { DuplicateProcedureRequest } from '@domain/procedures/callables'
import { createProcedureDocument } from '@domain/procedures/createProcedureDocument'
import type { Procedure, Step } from '@domain/procedures/types'
import type { MemberContext } from '@functions/common/createCallable'
import { findExistingDocument, requireDocument } from '@functions/common/documents'
import { getEquipmentCollection } from '@functions/equipment/references'

import { readDraft } from './readDraft'
import { getProcedureReference, getStepsCollection } from './references'

/** The other equipment's tag may be mounted elsewhere, and the close-up shows the wrong machine. */
function convertAnchorToSuggestion(step: Step): Step {
  return { ...step, isAnchorConfirmed: step.anchor === null, keyframe: null }
}

/** The form stays editable after a lost response. The title of an edited copy is not compared. */
function assertSameCopy(
  copy: Procedure,
  { equipmentId, title }: Pick<Procedure, 'equipmentId' | 'title'>
): void {
  if (copy.equipmentId === equipmentId && (copy.title === title || copy.draftRevision > 1)) return
  throw new DomainError(
    'procedures.already_duplicated',
    `Procedure ${copy.id} has another equipmentId or title`,
    { title: copy.title }
  )
}

/** Copies the working draft of the source into a new, unpublished procedure of the caller. */
export function duplicateProcedure(
  { sourceProcedureId, procedureId, equipmentId, title }: DuplicateProcedureRequest,
  { firestore, caller, getNowMs }: MemberContext
): Promise<EmptyObject> {
  const { orgId } = caller
  const sourceReference = getProcedureReference(firestore, sourceProcedureId)
  const copyReference = getProcedureReference(firestore, procedureId)
  const equipmentReference = getEquipmentCollection(firestore).doc(equipmentId)

  return firestore.runTransaction(async (transaction) => {
    const existingCopy = findExistingDocument(await transaction.get(copyReference), orgId)
    if (existingCopy?.authorId === caller.id) {
      assertSameCopy(existingCopy, { equipmentId, title })
      return {}
    }
    if (existingCopy) {
      throw new DomainError('common.id_conflict', `procedureId (${procedureId}) is in use`)
    }
    const source = requireDocument(await transaction.get(sourceReference), orgId)
    requireDocument(await transaction.get(equipmentReference), orgId)
    const { prerequisites, steps } = await readDraft(transaction, firestore, source)

    const copy = createProcedureDocument(
      {
        id: procedureId,
        orgId,
        equipmentId,
        authorId: caller.id,
        saveId: procedureId,
        updatedAt: getNowMs()
      },
      { title, prerequisites, steps }
    )
    transaction.create(copyReference, copy)
    const copiedSteps =
      equipmentId === source.equipmentId ? steps : steps.map(convertAnchorToSuggestion)
    for (const step of copiedSteps) {
      const stepReference = getStepsCollection(firestore, procedureId).doc()
      transaction.create(stepReference, { ...step, id: stepReference.id, orgId, procedureId })
    }
    return {}
  })
}
