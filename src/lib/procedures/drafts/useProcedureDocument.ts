import type { Loadable } from '@/lib/query/loadable'
import { useLiveDocument } from '@/lib/query/useLiveDocument'
import type { Procedure } from '@domain/procedures/types'

import { isLocalOnly } from './localDraft'
import { useDraftsState } from './useDrafts'

/**
 * Stays `loading` while `procedureId` is null or its draft is only on this device. A listener that
 * started before the first save could still report `common.not_found` after it.
 */
export function useProcedureDocument(procedureId: string | null): Loadable<Procedure> {
  const isAwaitingFirstSave = useDraftsState(({ localDraftsById }) => {
    const localDraft = procedureId === null ? undefined : localDraftsById[procedureId]
    return localDraft !== undefined && isLocalOnly(localDraft)
  })
  return useLiveDocument<Procedure>('procedures', isAwaitingFirstSave ? null : procedureId, {
    isPersisted: true
  })
}
