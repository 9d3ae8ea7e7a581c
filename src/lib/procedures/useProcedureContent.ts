import { useEquipment } from '@/lib/equipment/useEquipment'
import { useLocalDraft } from '@/lib/procedures/drafts/useDrafts'
import { useProcedureDocument } from '@/lib/procedures/drafts/useProcedureDocument'
import { combineLoadables, type Loadable, mapLoadable } from '@/lib/query/loadable'
import { useLiveDocument } from '@/lib/query/useLiveDocument'
import { useLiveQuery } from '@/lib/query/useLiveQuery'
import { useUnsentMap } from '@/lib/spatial/useSpatialMap'
import { createDraftFromDocuments } from '@domain/procedures/draft'
import { STEP_MAX_COUNT } from '@domain/procedures/limits'
import type { ProcedureDraft, ProcedureVersion, StepDocument } from '@domain/procedures/types'

import type { ProcedureSummary } from './procedureSummary'

/** A published version number, or the working draft. */
export type VersionSelection = number | 'draft'

export interface ProcedureContent extends ProcedureDraft {
  /** Null for a draft whose equipment has no map. */
  spatialMapId: string | null
}

/** Stays `loading` while `version` is absent. */
export function useProcedureVersion(
  procedureId: string,
  version: number | undefined
): Loadable<ProcedureVersion> {
  return useLiveDocument(`procedures/${procedureId}/versions`, version?.toString(), {
    isPersisted: true
  })
}

/** This device's copy, unless there is none or the server has a later revision. */
function useWorkingDraft(
  { id, isUnsent }: ProcedureSummary,
  isEnabled: boolean
): Loadable<ProcedureDraft> {
  const localDraft = useLocalDraft(id)
  const procedure = useProcedureDocument(id)
  const serverRevision = procedure.data?.draftRevision ?? 0
  const isLocalDraftCurrent =
    localDraft !== undefined && (isUnsent || localDraft.baseRevision >= serverRevision)
  const steps = useLiveQuery<StepDocument>(
    { collectionPath: `procedures/${id}/steps` },
    { maxCount: STEP_MAX_COUNT, isEnabled: isEnabled && !isLocalDraftCurrent }
  )

  if (isLocalDraftCurrent) return { status: 'ready', data: localDraft.draft }
  return mapLoadable(combineLoadables(procedure, steps), (documents) =>
    createDraftFromDocuments(...documents)
  )
}

/** A version has the map that it was published with; the draft has the equipment's latest map. */
export function useProcedureContent(
  summary: ProcedureSummary,
  selection: VersionSelection
): Loadable<ProcedureContent> {
  const isDraft = selection === 'draft'
  const version = useProcedureVersion(summary.id, isDraft ? undefined : selection)
  const draft = useWorkingDraft(summary, isDraft)
  const equipment = useEquipment(summary.equipmentId)
  const unsentMap = useUnsentMap(summary.equipmentId)

  if (!isDraft) return version
  return mapLoadable(combineLoadables(draft, equipment), ([content, { spatialMapId }]) => ({
    ...content,
    spatialMapId: unsentMap?.id ?? spatialMapId
  }))
}
