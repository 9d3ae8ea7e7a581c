import { useProcedureVersion } from '@/lib/procedures/useProcedureContent'
import { combineLoadables, type Loadable, mapLoadable } from '@/lib/query/loadable'
import { useLiveDocument } from '@/lib/query/useLiveDocument'
import { useSpatialMap } from '@/lib/spatial/useSpatialMap'
import { useIsOnline } from '@/state/connectionStore'
import type { Procedure, ProcedureVersion } from '@domain/procedures/types'
import type { SpatialMapFile } from '@domain/spatial/types'
import type { TrainingAssignment } from '@domain/training/types'

import { useMyAssignments } from './useAssignments'
import { useTrainingState } from './useTrainingEngine'

export interface TrainingContent {
  version: ProcedureVersion
  assignment: TrainingAssignment | null
  isArchived: boolean
}

export interface MappedTrainingContent extends TrainingContent {
  map: SpatialMapFile
}

/**
 * Uses the latest published version or, offline, the downloaded one. The data is null for a draft,
 * and for an archived procedure that is not assigned to the user.
 */
export function useTrainingContent(procedureId: string): Loadable<TrainingContent | null> {
  const isOnline = useIsOnline()
  const assignments = useMyAssignments()
  const storedVersion = useTrainingState((state) => state.storedProcedures[procedureId]?.version)
  const procedure = useLiveDocument<Procedure>('procedures', procedureId, { isPersisted: true })
  const isDraft = procedure.data?.version === 0
  const isArchived = procedure.data?.status === 'archived'
  const latestVersion = useProcedureVersion(
    procedureId,
    isDraft ? undefined : procedure.data?.version
  )
  if (isDraft) return { status: 'ready', data: null }

  const version: Loadable<ProcedureVersion> =
    storedVersion && !(isOnline && latestVersion.data)
      ? { status: 'ready', data: storedVersion }
      : mapLoadable(combineLoadables(procedure, latestVersion), ([, data]) => data)

  return mapLoadable(combineLoadables(version, assignments), ([loadedVersion, myAssignments]) => {
    const assignment = myAssignments.find((item) => item.procedureId === procedureId) ?? null
    return isArchived && !assignment ? null : { version: loadedVersion, assignment, isArchived }
  })
}

export function useMappedTrainingContent(
  procedureId: string
): Loadable<MappedTrainingContent | null> {
  const content = useTrainingContent(procedureId)
  const { data } = content
  const map = useSpatialMap(data?.version.spatialMapId)
  if (!data) return mapLoadable(content, () => null)
  return mapLoadable(map, (loadedMap) => ({ ...data, map: loadedMap }))
}
