import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useIsOnline } from '@/state/connectionStore'
import type { Procedure } from '@domain/procedures/types'

import { useDraftRepository, useDraftsState } from './useDrafts'

/** Keeps the device's copy of `procedure` at the server's revision while it has no local changes. */
export function useFollowServer(procedure: Procedure | undefined): UseQueryResult<null> {
  const repository = useDraftRepository()
  const isOnline = useIsOnline()
  const isBehindServer = useDraftsState(() => !!procedure && repository.isBehindServer(procedure))

  return useQuery({
    queryKey: ['draftDownload', procedure?.id, procedure?.draftRevision, procedure?.authorId],
    enabled: isOnline && isBehindServer,
    gcTime: 0,
    async queryFn() {
      if (procedure) await repository.followServer(procedure)
      return null
    }
  })
}
