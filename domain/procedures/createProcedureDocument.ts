import { createSearchPrefixes } from '@domain/common/search'

import type { Procedure, ProcedureDraft } from './types'

/** The `procedures` document of the first revision of `draft`. Its steps are separate documents. */
export function createProcedureDocument(
  fields: Pick<Procedure, 'id' | 'orgId' | 'equipmentId' | 'authorId' | 'saveId' | 'updatedAt'>,
  { title, prerequisites, steps }: ProcedureDraft
): Procedure {
  return {
    ...fields,
    title,
    prerequisites,
    stepCount: steps.length,
    searchPrefixes: createSearchPrefixes([title]),
    status: 'draft',
    version: 0,
    draftRevision: 1,
    publishedDraftRevision: null
  }
}
