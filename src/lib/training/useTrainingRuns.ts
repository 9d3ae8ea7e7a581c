import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { type Loadable, mapLoadable } from '@/lib/query/loadable'
import type { QueryFilter } from '@/lib/query/organisationQuery'
import { useLiveQuery } from '@/lib/query/useLiveQuery'
import { usePendingPayloads } from '@/lib/sync/useSyncEngine'
import { findBestScore } from '@domain/training/score'
import type { TrainingRun } from '@domain/training/types'

import { TRAINING_RUN_CHANNEL } from './TrainingRecorder'
import { useTrainingState } from './useTrainingEngine'

const RECENT_RUN_COUNT = 10

function createRunFilters(userId: string, procedureId: string): QueryFilter<TrainingRun>[] {
  return [
    ['userId', '==', userId],
    ['procedureId', '==', procedureId]
  ]
}

/** This device's runs that the server's documents may not reflect yet. */
export function useLocalRuns(): TrainingRun[] {
  const sentRuns = useTrainingState((state) => state.sentRuns)
  return [...sentRuns, ...usePendingPayloads(TRAINING_RUN_CHANNEL)]
}

/** Latest first. Only a manager can read another user's runs. */
export function useRecentRuns(userId: string, procedureId: string): Loadable<TrainingRun[]> {
  const localRuns = useLocalRuns().filter(
    (run) => run.userId === userId && run.procedureId === procedureId
  )
  const serverRuns = useLiveQuery<TrainingRun>(
    {
      collectionPath: 'trainingRuns',
      filters: createRunFilters(userId, procedureId),
      order: [['completedAt', 'desc']]
    },
    { maxCount: RECENT_RUN_COUNT, isPersisted: true }
  )

  function addLocalRuns(runs: TrainingRun[]): TrainingRun[] {
    const runsById = new Map([...runs, ...localRuns].map((run) => [run.id, run]))
    return [...runsById.values()]
      .sort((first, second) => second.completedAt - first.completedAt)
      .slice(0, RECENT_RUN_COUNT)
  }

  if (serverRuns.status === 'offline' && localRuns.length > 0) {
    return { status: 'ready', data: addLocalRuns([]) }
  }
  return mapLoadable(serverRuns, addLocalRuns)
}

/** The user's best score of all time, or null while none is known. */
export function useBestScore(procedureId: string): number | null {
  const { id: userId } = useCurrentUser()
  const localRuns = useLocalRuns().filter((run) => run.procedureId === procedureId)
  const bestRuns = useLiveQuery<TrainingRun>(
    {
      collectionPath: 'trainingRuns',
      filters: [...createRunFilters(userId, procedureId), ['isFinished', '==', true]],
      order: [['score', 'desc']]
    },
    { maxCount: 1, isPersisted: true }
  )
  return findBestScore([...(bestRuns.data ?? []), ...localRuns])
}
