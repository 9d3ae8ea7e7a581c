import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { type Loadable, mapLoadable } from '@/lib/query/loadable'
import type { QueryDescription } from '@/lib/query/organisationQuery'
import { useLiveQuery } from '@/lib/query/useLiveQuery'
import { applyTrainingRun } from '@domain/training/assignment'
import type { TrainingAssignment } from '@domain/training/types'

import { useTrainingState } from './useTrainingEngine'
import { useLocalRuns } from './useTrainingRuns'

const MAX_LISTED_ASSIGNMENT_COUNT = 500

function describeLatestAssignments(
  userId: string,
  procedureIds?: string[]
): QueryDescription<TrainingAssignment> {
  return {
    collectionPath: 'trainingAssignments',
    filters: [
      ['userId', '==', userId],
      ['isLatest', '==', true],
      ['procedureId', 'in', procedureIds]
    ]
  }
}

/** The user's latest assignment of each procedure, as the server has it: open first, by due date. */
export function useServerAssignments(): Loadable<TrainingAssignment[]> {
  const { id: userId } = useCurrentUser()
  const storedAssignments = useTrainingState((state) => state.storedAssignments)
  const assignments = useLiveQuery<TrainingAssignment>(
    {
      ...describeLatestAssignments(userId),
      order: [
        ['status', 'asc'],
        ['dueDate', 'asc']
      ]
    },
    { maxCount: MAX_LISTED_ASSIGNMENT_COUNT }
  )
  const isPending = assignments.status === 'loading' || assignments.status === 'offline'
  return isPending && storedAssignments ? { status: 'ready', data: storedAssignments } : assignments
}

/** With this device's runs applied, so that a pass shows at once and offline. */
export function useMyAssignments(): Loadable<TrainingAssignment[]> {
  const localRuns = useLocalRuns()
  return mapLoadable(useServerAssignments(), (assignments) =>
    assignments.map((assignment) => localRuns.reduce(applyTrainingRun, assignment))
  )
}

/** For managers. `procedureIds` has 1 to 30 items. */
export function useMemberAssignments(
  userId: string,
  procedureIds: string[]
): Loadable<TrainingAssignment[]> {
  return useLiveQuery(describeLatestAssignments(userId, procedureIds), {
    maxCount: procedureIds.length
  })
}
