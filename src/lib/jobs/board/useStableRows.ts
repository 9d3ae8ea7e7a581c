import { useIsFocused } from 'expo-router'
import { useEffect, useReducer, useState } from 'react'

import type { LoadedPages } from '@/lib/query/listenToPages'
import { useDebouncedValue } from '@/lib/time/useDebouncedValue'
import type { Job } from '@domain/jobs/types'

import { areRowsOutdated, type BoardRow, countOmittedJobs, mergeRows } from './boardRows'

export const AUTO_REFRESH_DELAY_MS = 2000
export const PRESS_BLOCK_MS = 500

const NO_PAGES: LoadedPages<Job> = { items: [], hasNextPage: false }

export interface StableRows {
  rows: BoardRow[]
  newJobCount: number
  isOutdated: boolean
  refreshCount: number
  /** True just after a refresh, so that the second tap of a double tap accepts nothing. */
  isPressBlocked: boolean
  refreshRows(): void
}

/** Rows change position only on `refreshRows`, with a new `queryId`, or while out of focus. */
export function useStableRows(queryId: string, pages = NO_PAGES): StableRows {
  const isFocused = useIsFocused()
  const [refreshCount, refreshRows] = useReducer((count: number) => count + 1, 0)
  const isPressBlocked = useDebouncedValue(refreshCount, PRESS_BLOCK_MS) !== refreshCount
  const jobs = pages.items
  const layoutId = [queryId, refreshCount, isFocused].join()
  const [merged, setMerged] = useState(() => ({ layoutId, jobs, rows: mergeRows([], pages) }))

  let { rows } = merged
  if (merged.layoutId !== layoutId || merged.jobs !== jobs) {
    const fixedRows = isFocused && merged.layoutId === layoutId ? merged.rows : []
    rows = mergeRows(fixedRows, pages)
    setMerged({ layoutId, jobs, rows })
  }

  const hasOnlyGaps = rows.length > 0 && rows.every((row) => !row.isOpen)
  useEffect(() => {
    if (!hasOnlyGaps) return
    const timer = setTimeout(refreshRows, AUTO_REFRESH_DELAY_MS)
    return () => clearTimeout(timer)
  }, [hasOnlyGaps])

  return {
    rows,
    newJobCount: countOmittedJobs(rows, jobs),
    isOutdated: !hasOnlyGaps && areRowsOutdated(rows, jobs),
    refreshCount,
    isPressBlocked,
    refreshRows
  }
}
