import type { Transaction } from 'firebase-admin/firestore'

import { DomainError } from '@domain/common/errors'
import { parseInput } from '@domain/common/schemas'
import { createSearchPrefixes } from '@domain/common/search'
import type {
  PublishProcedureRequest,
  PublishProcedureResponse
} from '@domain/procedures/callables'
import { findPublishProblems } from '@domain/procedures/findPublishProblems'
import {
  prerequisitesSchema,
  procedureTitleSchema,
  publishedStepSchema
} from '@domain/procedures/schemas'
import type { Procedure, ProcedureDraft } from '@domain/procedures/types'
import type { MemberContext } from '@functions/common/createCallable'
import { requireDocument } from '@functions/common/documents'
import { getEquipmentCollection } from '@functions/equipment/references'

import { assertAuthor } from './assertAuthor'
import { assertMediaPublishable } from './assertMediaPublishable'
import { readDraft } from './readDraft'
import { getProcedureReference, getProcedureVersionReference } from './references'

function assertCurrentDraft(
  { id, status, draftRevision }: Procedure,
  expectedRevision: number
): void {
  if (status === 'archived') {
    throw new DomainError('procedures.archived', `Procedure ${id} is archived`)
  }
  if (draftRevision !== expectedRevision) {
    throw new DomainError(
      'procedures.draft_changed',
      `expectedDraftRevision (${expectedRevision}) differs from draftRevision (${draftRevision})`
    )
  }
}

function assertPublishable(draft: ProcedureDraft): void {
  const [problem] = findPublishProblems(draft)
  if (!problem) return
  const { code, params, stepId } = problem
  throw new DomainError(code, `The draft is invalid: ${code} (stepId ${stepId})`, params)
}

async function requireSpatialMapId(
  transaction: Transaction,
  equipmentId: string,
  { firestore, caller }: MemberContext
): Promise<string> {
  const snapshot = await transaction.get(getEquipmentCollection(firestore).doc(equipmentId))
  const { spatialMapId } = requireDocument(snapshot, caller.orgId)
  if (!spatialMapId) {
    throw new DomainError('procedures.equipment_not_mapped', `Equipment ${equipmentId} has no map`)
  }
  return spatialMapId
}

export function publishProcedure(
  { procedureId, expectedDraftRevision, changeNote }: PublishProcedureRequest,
  context: MemberContext
): Promise<PublishProcedureResponse> {
  const { firestore, caller, getNowMs } = context
  const procedureReference = getProcedureReference(firestore, procedureId)

  return firestore.runTransaction(async (transaction) => {
    const procedure = requireDocument(await transaction.get(procedureReference), caller.orgId)
    assertAuthor(procedure, caller.id)
    if (procedure.publishedDraftRevision === expectedDraftRevision) {
      return { version: procedure.version }
    }
    assertCurrentDraft(procedure, expectedDraftRevision)

    const [spatialMapId, draft] = await Promise.all([
      requireSpatialMapId(transaction, procedure.equipmentId, context),
      readDraft(transaction, firestore, procedure)
    ])
    assertPublishable(draft)
    await assertMediaPublishable({ firestore, transaction }, caller.orgId, draft)

    const version = procedure.version + 1
    const publishedAt = getNowMs()
    const title = parseInput(procedureTitleSchema, draft.title)
    transaction.create(getProcedureVersionReference(firestore, procedureId, version), {
      orgId: caller.orgId,
      procedureId,
      version,
      equipmentId: procedure.equipmentId,
      spatialMapId,
      title,
      prerequisites: parseInput(prerequisitesSchema, draft.prerequisites),
      steps: draft.steps.map((step) => parseInput(publishedStepSchema, step)),
      changeNote,
      publishedBy: caller.id,
      publishedAt
    })
    transaction.update(procedureReference, {
      status: 'published',
      version,
      publishedDraftRevision: expectedDraftRevision,
      publishedSummary: { title, stepCount: draft.steps.length },
      searchPrefixes: createSearchPrefixes([title]),
      updatedAt: publishedAt
    })
    return { version }
  })
}
