import { useQueryClient } from '@tanstack/react-query'
import { useEffect, useRef } from 'react'

import { COUNT_QUERY_KEY, useCount } from '@/lib/query/useCount'
import type { Job } from '@domain/jobs/types'

import type { BoardFilterState, BoardSegment } from './useBoardFilters'

export type SegmentCounts = Partial<Record<BoardSegment, number>>

/** Firestore has no live counts, so each change to the loaded `jobs` counts again. */
export function useSegmentCounts(
  { describeSegment }: BoardFilterState,
  jobs: Job[] | undefined
): SegmentCounts {
  const queryClient = useQueryClient()
  const previousJobs = useRef(jobs)

  useEffect(() => {
    const hasChanged = previousJobs.current !== undefined && jobs !== undefined
    previousJobs.current = jobs
    if (hasChanged) void queryClient.invalidateQueries({ queryKey: [COUNT_QUERY_KEY] })
  }, [jobs, queryClient])

  return {
    all: useCount(describeSegment('all')),
    dueToday: useCount(describeSegment('dueToday')),
    urgent: useCount(describeSegment('urgent'))
  }
}
