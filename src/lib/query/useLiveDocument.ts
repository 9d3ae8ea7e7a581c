import type { QueryKey } from '@tanstack/react-query'

import { useServices } from '@/services/services'
import { DomainError } from '@domain/common/errors'

import { getDocument } from './documents'
import { listenToRequiredDocument } from './listeners'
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

  return useSubscription<Data>(options, (observer) => {
    if (!id || id.includes('/')) {
      observer.onError(new DomainError('common.not_found', `id (${id}) is not a document id`))
      return () => undefined
    }
    return listenToRequiredDocument(getDocument<Data>(firestore, collectionPath, id), observer)
  })
}
