import { useQueryClient } from '@tanstack/react-query'

import { hasUnsyncedChanges } from '@/lib/procedures/drafts/localDraft'
import { useLocalDrafts } from '@/lib/procedures/drafts/useDrafts'
import type { Loadable } from '@/lib/query/loadable'
import { getDocumentQueryKey } from '@/lib/query/useLiveDocument'
import { type PagedItems, usePagedQuery } from '@/lib/query/usePagedQuery'
import { useIsOnline } from '@/state/connectionStore'
import type { Equipment } from '@domain/equipment/types'
import type { Procedure } from '@domain/procedures/types'

import { describeProcedures, matchesLocalDraft, type ProcedureFilters } from './procedureFilters'
import { useCanSeeUnpublished } from './useCanSeeUnpublished'
import { useProcedureSearch } from './useProcedureSearch'

export interface ProcedureListEntry {
  id: string
  equipmentId: string
  /** Absent for a draft on this device that the loaded pages do not contain. */
  procedure?: Procedure
}

const EMPTY_PAGE: PagedItems<Procedure> = {
  items: [],
  hasNextPage: false,
  loadNextPage: () => undefined
}

/** The server's procedures, after this device's unsent drafts; offline, after all of its drafts. */
export function useProcedureList(
  requestedFilters: ProcedureFilters
): Loadable<PagedItems<ProcedureListEntry>> {
  const queryClient = useQueryClient()
  const isOnline = useIsOnline()
  const localDrafts = useLocalDrafts()
  const status = useCanSeeUnpublished() ? requestedFilters.status : 'published'
  const filters = { ...requestedFilters, status }

  const searchResults = useProcedureSearch(filters)
  const livePages = usePagedQuery(
    describeProcedures(status, filters.equipmentId ? [filters.equipmentId] : undefined),
    { isEnabled: searchResults === null, isPersisted: true }
  )
  const serverList = searchResults ?? livePages

  const page = serverList.data ?? EMPTY_PAGE
  const listedIds = new Set(page.items.map(({ id }) => id))
  const localEntries = localDrafts
    .filter(
      (draft) => !listedIds.has(draft.procedureId) && (!isOnline || hasUnsyncedChanges(draft))
    )
    .filter((draft) => {
      const equipment = queryClient.getQueryData<Equipment>(
        getDocumentQueryKey('equipment', draft.equipmentId)
      )
      return matchesLocalDraft(draft, equipment, filters)
    })
    .map(({ procedureId, equipmentId }) => ({ id: procedureId, equipmentId }))

  if (serverList.status === 'error') return serverList
  if (serverList.status !== 'ready' && localEntries.length === 0) return serverList
  const serverEntries = page.items.map((procedure) => ({
    id: procedure.id,
    equipmentId: procedure.equipmentId,
    procedure
  }))
  return { status: 'ready', data: { ...page, items: [...localEntries, ...serverEntries] } }
}
