import { hashKey, replaceEqualDeep } from '@tanstack/react-query'
import { useEffect, useMemo, useRef, useState } from 'react'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { useServices } from '@/services/services'
import { useIsOnline } from '@/state/connectionStore'
import { matchesSearchTerms, parseSearchTerms } from '@domain/common/search'

import { listenToPages, type LoadedPages, type PagesListener } from './listenToPages'
import { type Loadable, mapLoadable } from './loadable'
import { createOrganisationQuery, type QueryDescription } from './organisationQuery'
import { sortNaturally } from './sortNaturally'
import { type SubscriptionOptions, useSubscription } from './useSubscription'

const PAGE_SIZE = 25

export interface PagedItems<Item> extends LoadedPages<Item> {
  loadNextPage(): void
}

interface PagedQueryOptions extends Omit<SubscriptionOptions, 'queryKey'> {
  /** Matches `searchPrefixes` across the whole collection. Debounce it first. */
  searchText?: string
}

/** A live list that loads one page at a time. */
export function usePagedQuery<Item extends { id: string; searchPrefixes?: string[] }>(
  { filters = [], ...baseDescription }: QueryDescription<Item>,
  { searchText = '', isPersisted, ...options }: PagedQueryOptions = {}
): Loadable<PagedItems<Item>> {
  const { firestore } = useServices()
  const { orgId } = useCurrentUser()
  const isOnline = useIsOnline()
  const listener = useRef<PagesListener>(null)
  const terms = useMemo(() => parseSearchTerms(searchText), [searchText])
  const description: QueryDescription<Item> = {
    ...baseDescription,
    filters: [...filters, ['searchPrefixes', 'array-contains', terms[0]]]
  }

  const queryKey = ['pages', description]
  const queryHash = hashKey(queryKey)
  // Lists with one description share a cache entry, although each has loaded its own number of
  // pages. A list therefore shows that entry only until its own listener reports.
  const [ownPages, setOwnPages] = useState<Record<string, LoadedPages<Item>>>({})

  const cachedPages = useSubscription<LoadedPages<Item>>(
    {
      queryKey,
      ...options,
      isPersisted: isPersisted && terms.length === 0
    },
    ({ onData, onError }) => {
      const baseQuery = createOrganisationQuery(firestore, orgId, description)
      const pagesListener = listenToPages(baseQuery, PAGE_SIZE, {
        onData(loadedPages) {
          // Only a list of one page is reordered, because a later page would move the shown rows.
          const isSinglePage = !loadedPages.hasNextPage && loadedPages.items.length <= PAGE_SIZE
          const nextPages = isSinglePage
            ? { ...loadedPages, items: sortNaturally(loadedPages.items, description) }
            : loadedPages
          onData(nextPages)
          setOwnPages((previous) => replaceEqualDeep(previous, { [queryHash]: nextPages }))
        },
        onError
      })
      listener.current = pagesListener
      return () => {
        pagesListener.unsubscribe()
        setOwnPages({})
      }
    }
  )
  const pages = mapLoadable(cachedPages, (data) => ownPages[queryHash] ?? data)

  const items = useMemo(
    () => pages.data?.items.filter((item) => matchesSearchTerms(item.searchPrefixes ?? [], terms)),
    [pages.data, terms]
  )

  // The server matches only the first term, so the others can leave less than a page to show.
  useEffect(() => {
    if (items && items.length < PAGE_SIZE) listener.current?.loadNextPage()
  }, [items])

  if (isOnline && pages.data?.hasNextPage && items?.length === 0) return { status: 'loading' }
  if (pages.status !== 'ready') return pages
  return {
    status: 'ready',
    data: {
      items: items ?? [],
      hasNextPage: isOnline && pages.data.hasNextPage,
      loadNextPage: () => listener.current?.loadNextPage()
    }
  }
}
