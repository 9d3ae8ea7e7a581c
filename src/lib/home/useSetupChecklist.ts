import { useQueryClient } from '@tanstack/react-query'
import Joi from 'joi'
import { useEffect, useEffectEvent } from 'react'

import { useHasRole } from '@/lib/auth/useCurrentUser'
import { showError } from '@/lib/feedback/toast'
import { DESTINATIONS } from '@/lib/navigation/destinations'
import { useFetchedData } from '@/lib/query/useFetchedData'
import { useLiveQuery } from '@/lib/query/useLiveQuery'
import type { RecordFormat } from '@/lib/sync/UserStorage'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import type { Equipment } from '@domain/equipment/types'
import type { Procedure } from '@domain/procedures/types'

const DISMISSAL_ID = 'setupChecklist'
/** @storedFormat */
export const DISMISSAL_FORMAT: RecordFormat<boolean> = {
  name: 'dismissals',
  version: 1,
  schema: Joi.boolean()
}

export interface SetupStep {
  name: 'site' | 'equipment' | 'map' | 'procedure' | 'job' | 'invite'
  isDone: boolean
  path: string
}

/** Reads at most two documents per step. Returns null while disabled or loading. */
function useSetupSteps(isEnabled: boolean): SetupStep[] | null {
  const options = { maxCount: 1, isEnabled }
  const sites = useLiveQuery({ collectionPath: 'sites' }, options).data
  const equipment = useLiveQuery<Equipment>({ collectionPath: 'equipment' }, options).data
  const maps = useLiveQuery({ collectionPath: 'spatialMaps' }, options).data
  const procedures = useLiveQuery<Procedure>(
    { collectionPath: 'procedures', filters: [['status', '==', 'published']] },
    options
  ).data
  const jobs = useLiveQuery({ collectionPath: 'jobs' }, options).data
  const invites = useLiveQuery({ collectionPath: 'invites' }, options).data
  const members = useLiveQuery({ collectionPath: 'users' }, { ...options, maxCount: 2 }).data
  if (!sites || !equipment || !maps || !procedures || !jobs || !invites || !members) return null

  // A job proves a publication even after its procedure is archived.
  const hasPublished = procedures.length > 0 || jobs.length > 0
  const equipmentPath = DESTINATIONS.equipment.path
  const firstEquipmentPath = equipment[0] ? `${equipmentPath}/${equipment[0].id}` : equipmentPath
  return [
    { name: 'site', isDone: sites.length > 0, path: equipmentPath },
    { name: 'equipment', isDone: equipment.length > 0, path: equipmentPath },
    { name: 'map', isDone: maps.length > 0, path: firstEquipmentPath },
    { name: 'procedure', isDone: hasPublished, path: DESTINATIONS.procedures.path },
    { name: 'job', isDone: jobs.length > 0, path: '/jobs/new' },
    {
      name: 'invite',
      isDone: invites.length > 0 || members.length > 1,
      path: DESTINATIONS.team.path
    }
  ]
}

export interface SetupChecklist {
  steps: SetupStep[]
  dismissChecklist(): void
}

/** Returns null unless the user is an admin who has an unfinished step and has not hidden the list. */
export function useSetupChecklist(): SetupChecklist | null {
  const isAdmin = useHasRole('admin')
  const queryClient = useQueryClient()
  const dismissals = useSyncEngine().storage.openStore(DISMISSAL_FORMAT)
  const queryKey = [DISMISSAL_FORMAT.name, DISMISSAL_ID]
  const dismissal = useFetchedData({ queryKey }, () => dismissals.readRecord(DISMISSAL_ID))
  const steps = useSetupSteps(isAdmin && dismissal.data === null)

  function dismissChecklist(): void {
    queryClient.setQueryData(queryKey, true)
    dismissals.writeRecord(DISMISSAL_ID, true).catch(showError)
  }

  // Dismissing a complete checklist closes its listeners, on later starts too.
  const isComplete = steps?.every((step) => step.isDone) ?? false
  const handleComplete = useEffectEvent(dismissChecklist)
  useEffect(() => {
    if (isComplete) handleComplete()
  }, [isComplete])

  return steps && !isComplete ? { steps, dismissChecklist } : null
}
