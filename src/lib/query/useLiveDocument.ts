import type { QueryKey } from '@tanstack/react-query'

import { useServices } from '@/services/services'
import { DomainError } from '@domain/common/errors'

import { getDocument } from './documents'
import { listenToDocument } from './listeners'
import type { Loadable } from './loadable'
import { useSubscription } from './useSubscription'

export function getDocumentQueryKey(collectionPath: string, id?: string | null): QueryKey {
  return ['document', collectionPath, id]
}

/** Stays `loading` while `id` is absent. A missing document is a `common.not_found` error. */
export function useLiveDocument<Data>(
  collectionPath: string,
  id: string | null | undefined,
  { isPersisted }: { isPersisted?: boolean } = {}
): Loadable<Data> {
  const { firestore } = useServices()
  const options = {
    queryKey: getDocumentQueryKey(collectionPath, id),
    isEnabled: !!id,
    isPersisted
  }

  return useSubscription<Data>(options, ({ onData, onError }) => {
    const notFoundError = new DomainError('common.not_found', `No ${collectionPath}/${id}`)
    if (!id || id.includes('/')) {
      onError(notFoundError)
      return () => undefined
    }
    return listenToDocument(getDocument<Data>(firestore, collectionPath, id), {
      onData: (data) => (data === null ? onError(notFoundError) : onData(data)),
      onError
    })
  })
}
