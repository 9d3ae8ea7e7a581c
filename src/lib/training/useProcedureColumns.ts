import { useEffect, useState } from 'react'

import { type ProcedureListEntry, useProcedureList } from '@/lib/procedures/useProcedureList'
import { type Loadable, mapLoadable } from '@/lib/query/loadable'

export interface ProcedureColumns {
  entries: ProcedureListEntry[]
  /** The index of the first of `entries` in the whole list. */
  startIndex: number
  hasNextPage: boolean
  showPreviousPage(): void
  showNextPage(): void
}

/** Pages through the published procedures, `columnCount` at a time. */
export function useProcedureColumns(
  searchText: string,
  columnCount: number
): Loadable<ProcedureColumns> {
  const list = useProcedureList({ status: 'published', equipmentId: undefined, searchText })
  const [position, setPosition] = useState({ searchText, startIndex: 0 })
  const loadedCount = list.data?.items.length ?? 0
  const isPositionValid = position.searchText === searchText && position.startIndex < loadedCount
  const startIndex = isPositionValid ? position.startIndex : 0
  const endIndex = startIndex + columnCount

  useEffect(() => {
    if (list.data?.hasNextPage && loadedCount <= endIndex + columnCount) list.data.loadNextPage()
  }, [list.data, loadedCount, endIndex, columnCount])

  return mapLoadable(list, ({ items }) => ({
    entries: items.slice(startIndex, endIndex),
    startIndex,
    hasNextPage: endIndex < loadedCount,
    showPreviousPage: () =>
      setPosition({ searchText, startIndex: Math.max(0, startIndex - columnCount) }),
    showNextPage: () => setPosition({ searchText, startIndex: endIndex })
  }))
}
