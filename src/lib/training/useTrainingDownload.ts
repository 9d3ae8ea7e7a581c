import { useMemo } from 'react'

import { type DownloadView, WAITING_DOWNLOAD } from '@/lib/sync/download'
import { useDownloadView } from '@/lib/sync/useDownload'
import type { ProcedureVersion } from '@domain/procedures/types'

import { selectDownload } from './trainingStore'
import { useServerAssignments } from './useAssignments'
import { useTrainingEngine, useTrainingState } from './useTrainingEngine'

const MAX_AUTOMATIC_DOWNLOAD_COUNT = 20

/** The procedures of the open assignments that are due first; undefined until they are known. */
export function useAutomaticDownloadIds(): string[] | undefined {
  const assignments = useServerAssignments().data
  return useMemo(
    () =>
      assignments
        ?.filter(({ status }) => status === 'open')
        .slice(0, MAX_AUTOMATIC_DOWNLOAD_COUNT)
        .map(({ procedureId }) => procedureId),
    [assignments]
  )
}

/** Every procedure to keep on the device; undefined until the assignments are known. */
export function useOfflineProcedureIds(): string[] | undefined {
  const automaticIds = useAutomaticDownloadIds()
  const storedProcedures = useTrainingState((state) => state.storedProcedures)
  return useMemo(() => {
    const manualIds = Object.values(storedProcedures)
      .filter(({ isManual }) => isManual)
      .map(({ procedureId }) => procedureId)
    return automaticIds && [...new Set([...automaticIds, ...manualIds])]
  }, [automaticIds, storedProcedures])
}

/** For one of `useOfflineProcedureIds`. */
export function useTrainingDownload(version: ProcedureVersion | undefined): DownloadView {
  const { cache } = useTrainingEngine()
  const download = useTrainingState((state) =>
    version ? selectDownload(state, version) : WAITING_DOWNLOAD
  )
  return useDownloadView(download, () => {
    if (version) void cache.downloadVersion(version)
  })
}
