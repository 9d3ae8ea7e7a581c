import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/lib/feedback/toast'
import { useCallable } from '@/lib/query/useCallable'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import { setProcedureArchivedCallable } from '@domain/procedures/callables'

import { PROCEDURE_SEARCH_QUERY_KEY } from './useProcedureSearch'

interface ArchiveAction {
  isPending: boolean
  setArchived(isArchived: boolean): void
}

export function useArchiveProcedure(procedureId: string): ArchiveAction {
  const { t } = useTranslation('procedures', { keyPrefix: 'archive' })
  const queryClient = useQueryClient()
  const { outbox } = useSyncEngine()
  const { mutate, isPending } = useCallable(setProcedureArchivedCallable, {
    prepareRequest: () => outbox.flushStream(procedureId),
    onSuccess(_, { isArchived }) {
      void queryClient.invalidateQueries({ queryKey: [PROCEDURE_SEARCH_QUERY_KEY] })
      if (!isArchived) return showToast({ message: t('restored') })
      showToast({
        type: 'info',
        message: t('done'),
        action: { label: t('undo'), onPress: () => setArchived(false) }
      })
    }
  })

  function setArchived(isArchived: boolean): void {
    mutate({ procedureId, isArchived })
  }

  return { isPending, setArchived }
}
