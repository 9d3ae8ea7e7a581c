import { useQuery } from '@tanstack/react-query'
import { type ReactNode, useEffect } from 'react'

import { showError, showToast } from '@/lib/feedback/toast'
import { i18n } from '@/lib/i18n/i18n'
import { useDownloadScheduler } from '@/lib/sync/useDownload'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import { loadTrainingEngine } from '@/lib/training/trainingEngine'
import { useServerAssignments } from '@/lib/training/useAssignments'
import { useTrainingContent } from '@/lib/training/useTrainingContent'
import { useOfflineProcedureIds, useTrainingDownload } from '@/lib/training/useTrainingDownload'
import { TrainingEngineContext, useTrainingEngine } from '@/lib/training/useTrainingEngine'
import { useServices } from '@/services/services'
import type { TrainingRun } from '@domain/training/types'

function reportRecoveredRuns(runs: TrainingRun[]): void {
  if (runs.every(({ isFinished }) => isFinished)) return
  showToast({
    type: 'info',
    message: i18n.t('training:run.interrupted'),
    description: i18n.t('training:run.interruptedDetail')
  })
}

function OfflineProcedureSync({ procedureId }: { procedureId: string }): ReactNode {
  const version = useTrainingContent(procedureId).data?.version
  useDownloadScheduler(useTrainingDownload(version), version ? String(version.version) : null)
  return null
}

function TrainingSync(): ReactNode {
  const { cache, recorder } = useTrainingEngine()
  const assignments = useServerAssignments().data
  const procedureIds = useOfflineProcedureIds()

  useEffect(() => {
    recorder.recoverRuns().then(reportRecoveredRuns, showError)
    return recorder.startSending()
  }, [recorder])

  useEffect(() => {
    if (assignments) cache.storeAssignments(assignments).catch(console.warn)
  }, [cache, assignments])

  useEffect(() => {
    if (procedureIds) cache.evictProcedures(procedureIds).catch(console.warn)
  }, [cache, procedureIds])

  return procedureIds?.map((id) => <OfflineProcedureSync key={id} procedureId={id} />)
}

/** Keeps the user's training on the device, and sends the runs that they record. */
export function TrainingProvider({ children }: { children: ReactNode }): ReactNode {
  const { firestore } = useServices()
  const syncEngine = useSyncEngine()
  const { data: engine } = useQuery({
    queryKey: ['trainingEngine'],
    queryFn: () => loadTrainingEngine(firestore, syncEngine),
    staleTime: 'static',
    throwOnError: true
  })
  if (!engine) return null

  return (
    <TrainingEngineContext value={engine}>
      <TrainingSync />
      {children}
    </TrainingEngineContext>
  )
}
