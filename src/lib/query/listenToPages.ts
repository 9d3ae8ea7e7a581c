import {
  endAt,
  limit,
  query,
  type Query,
  type QueryDocumentSnapshot,
  startAfter,
  type Unsubscribe
} from 'firebase/firestore'

import { getSnapshotData, listenToSnapshots, type Observer } from './listeners'

export interface LoadedPages<Item> {
  items: Item[]
  hasNextPage: boolean
}

export interface PagesListener {
  loadNextPage(): void
  unsubscribe(): void
}

/**
 * Listens to `baseQuery` with one listener per page. Only the last page has a limit; an earlier
 * page ends at a fixed cursor, so an insertion or a removal never opens a gap between pages.
 */
export function listenToPages<Item>(
  baseQuery: Query<Item>,
  pageSize: number,
  { onData, onError }: Observer<LoadedPages<Item>>
): PagesListener {
  const pages: QueryDocumentSnapshot<Item>[][] = []
  const unsubscribes: Unsubscribe[] = []
  let remainderQuery = baseQuery

  function reportPages(): void {
    const lastPage = pages[unsubscribes.length - 1]
    // A document that moves between pages is briefly in both.
    const snapshotsById = new Map(pages.flat().map((snapshot) => [snapshot.id, snapshot]))
    onData({
      items: [...snapshotsById.values()].map(getSnapshotData),
      hasNextPage: !lastPage || lastPage.length === pageSize
    })
  }

  function listenToPage(pageIndex: number, pageQuery: Query<Item>): void {
    unsubscribes[pageIndex]?.()
    unsubscribes[pageIndex] = listenToSnapshots(pageQuery, {
      onData(snapshots) {
        pages[pageIndex] = snapshots
        reportPages()
      },
      onError
    })
  }

  listenToPage(0, query(remainderQuery, limit(pageSize)))

  return {
    loadNextPage() {
      const lastPageIndex = unsubscribes.length - 1
      const cursor = pages[lastPageIndex]?.[pageSize - 1]
      if (!cursor) return
      listenToPage(lastPageIndex, query(remainderQuery, endAt(cursor)))
      remainderQuery = query(baseQuery, startAfter(cursor))
      listenToPage(lastPageIndex + 1, query(remainderQuery, limit(pageSize)))
    },
    unsubscribe() {
      for (const unsubscribePage of unsubscribes.splice(0)) unsubscribePage()
    }
  }
}
