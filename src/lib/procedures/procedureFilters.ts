import { isLocalOnly, type LocalDraft } from '@/lib/procedures/drafts/localDraft'
import type { QueryDescription } from '@/lib/query/organisationQuery'
import { createSearchPrefixes, matchesSearchTerms, parseSearchTerms } from '@domain/common/search'
import type { Equipment } from '@domain/equipment/types'
import type { Procedure, ProcedureStatus } from '@domain/procedures/types'

export const STATUS_FILTERS = ['active', 'published', 'draft', 'archived'] as const
export type StatusFilter = (typeof STATUS_FILTERS)[number]

const ACTIVE_STATUSES: ProcedureStatus[] = ['draft', 'published']

export interface ProcedureFilters {
  status: StatusFilter
  equipmentId: string | undefined
  searchText: string
}

export function describeProcedures(
  status: StatusFilter,
  equipmentIds?: string[]
): QueryDescription<Procedure> {
  return {
    collectionPath: 'procedures',
    filters: [
      ['status', 'in', status === 'active' ? ACTIVE_STATUSES : [status]],
      ['equipmentId', 'in', equipmentIds]
    ],
    order: [['updatedAt', 'desc']]
  }
}

export function describeAuthoredProcedures(authorId: string): QueryDescription<Procedure> {
  return {
    collectionPath: 'procedures',
    filters: [['authorId', '==', authorId]],
    order: [['updatedAt', 'desc']]
  }
}

/** Each term may match the title or the equipment, so that "seal P-101" finds one procedure. */
export function matchesProcedureSearch(
  title: string,
  equipment: Pick<Equipment, 'searchPrefixes'> | undefined,
  terms: string[]
): boolean {
  return matchesSearchTerms(
    [...createSearchPrefixes([title]), ...(equipment?.searchPrefixes ?? [])],
    terms
  )
}

/** A local copy does not record its status, so only a local-only one is known to be a draft. */
export function matchesLocalDraft(
  localDraft: LocalDraft,
  equipment: Equipment | undefined,
  { status, equipmentId, searchText }: ProcedureFilters
): boolean {
  return (
    (status === 'active' || (status === 'draft' && isLocalOnly(localDraft))) &&
    (equipmentId === undefined || equipmentId === localDraft.equipmentId) &&
    matchesProcedureSearch(localDraft.draft.title, equipment, parseSearchTerms(searchText))
  )
}
