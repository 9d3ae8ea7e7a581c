import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { useEquipment } from '@/lib/equipment/useEquipment'
import { useLocalDraft } from '@/lib/procedures/drafts/useDrafts'
import { combineLoadables, type Loadable, mapLoadable } from '@/lib/query/loadable'
import { useLiveDocument } from '@/lib/query/useLiveDocument'
import { useLiveQuery } from '@/lib/query/useLiveQuery'
import { useUnsentMap } from '@/lib/spatial/useSpatialMap'
import { createDraftFromDocuments } from '@domain/procedures/draft'
import { STEP_MAX_COUNT } from '@domain/procedures/limits'
import type {
  Procedure,
  ProcedureDraft,
  ProcedureVersion,
  StepDocument
} from '@domain/procedures/types'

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

/** The author's copy on this device if there is one, or else the server's. */
function useWorkingDraft(
  { id, authorId }: ProcedureSummary,
  isEnabled: boolean
): Loadable<ProcedureDraft> {
  const localDraft = useLocalDraft(id)
  const ownDraft = useCurrentUser().id === authorId ? localDraft?.draft : undefined
  const readsServer = isEnabled && !ownDraft
  const procedure = useLiveDocument<Procedure>('procedures', readsServer ? id : null)
  const steps = useLiveQuery<StepDocument>(
    { collectionPath: `procedures/${id}/steps` },
    { maxCount: STEP_MAX_COUNT, isEnabled: readsServer }
  )

  if (ownDraft) return { status: 'ready', data: ownDraft }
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
