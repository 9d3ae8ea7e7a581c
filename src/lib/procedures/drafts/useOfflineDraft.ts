import { useQuery } from '@tanstack/react-query'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { useEquipment } from '@/lib/equipment/useEquipment'
import { describeAuthoredProcedures } from '@/lib/procedures/procedureFilters'
import { useLiveQuery } from '@/lib/query/useLiveQuery'
import { loadSpatialMap } from '@/lib/spatial/loadSpatialMap'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import { useServices } from '@/services/services'
import { useIsOnline } from '@/state/connectionStore'
import { listProcedureMediaKeys } from '@domain/procedures/draft'

import { sortByRecency } from './localDraft'
import { useDraftsState, useLocalDraft } from './useDrafts'
import { useFollowServer } from './useFollowServer'
import { useProcedureDocument } from './useProcedureDocument'

const RECENT_DRAFT_COUNT = 8
const PIN_RETRY_COUNT = 3

export function getDraftPinId(procedureId: string): string {
  return `draft-${procedureId}`
}

/** The author's latest procedures on the server, and the latest drafts on this device. */
export function useRecentDraftIds(): string[] {
  const { id: userId } = useCurrentUser()
  const { data: procedures = [] } = useLiveQuery(describeAuthoredProcedures(userId), {
    maxCount: RECENT_DRAFT_COUNT
  })
  const localIds = useDraftsState(({ localDraftsById }) =>
    sortByRecency(Object.values(localDraftsById))
      .slice(0, RECENT_DRAFT_COUNT)
      .map((localDraft) => localDraft.procedureId)
  )
  const serverIds = procedures.filter(({ status }) => status !== 'archived').map(({ id }) => id)
  return [...new Set([...serverIds, ...localIds])]
}

/** Keeps a draft on the device together with its documents, its equipment's map and its media. */
export function useOfflineDraft(procedureId: string): void {
  const engine = useSyncEngine()
  const { firestore } = useServices()
  const isOnline = useIsOnline()
  useFollowServer(useProcedureDocument(procedureId).data)
  const localDraft = useLocalDraft(procedureId)
  const equipment = useEquipment(localDraft?.equipmentId).data
  const spatialMapId = equipment?.spatialMapId
  const draftMediaKeys = localDraft ? listProcedureMediaKeys(localDraft.draft) : []

  useQuery({
    queryKey: ['draftMediaPin', procedureId, spatialMapId, draftMediaKeys],
    enabled: isOnline && equipment !== undefined,
    staleTime: Infinity,
    gcTime: 0,
    retry: PIN_RETRY_COUNT,
    async queryFn() {
      const map = spatialMapId ? await loadSpatialMap(engine, firestore, spatialMapId) : null
      const mediaKeys = [...(map?.mediaKeys ?? []), ...draftMediaKeys]
      await engine.mediaCache.pinMedia(getDraftPinId(procedureId), mediaKeys)
      return null
    }
  })
}
