import { useState } from 'react'

import type { QueryDescription } from '@/lib/query/organisationQuery'
import { useNowMs } from '@/lib/time/useNowMs'
import type { Job } from '@domain/jobs/types'

import { type BoardFilters, describeOpenJobs } from './boardQuery'

export const BOARD_SEGMENTS = ['all', 'dueToday', 'urgent'] as const
export type BoardSegment = (typeof BOARD_SEGMENTS)[number]

const SEGMENT_FILTERS: Record<BoardSegment, BoardFilters> = {
  all: {},
  dueToday: { duePeriod: 'today' },
  urgent: { priority: 'urgent' }
}

export interface BoardFilterState {
  segment: BoardSegment
  filters: BoardFilters
  /** Clears the filter that `segment` replaces. */
  selectSegment(segment: BoardSegment): void
  /** Returns to the `all` segment. */
  setFilters(filters: BoardFilters): void
  describeSegment(segment: BoardSegment): QueryDescription<Job>
}

export function useBoardFilters(): BoardFilterState {
  const nowMs = useNowMs()
  const [segment, setSegment] = useState<BoardSegment>('all')
  const [filters, setFilters] = useState<BoardFilters>({})
  const [filteredAt, setFilteredAt] = useState(nowMs)

  return {
    segment,
    filters,
    selectSegment(nextSegment) {
      setSegment(nextSegment)
      if (nextSegment === 'dueToday') setFilters({ ...filters, duePeriod: undefined })
      if (nextSegment === 'urgent') setFilters({ ...filters, priority: undefined })
    },
    setFilters(nextFilters) {
      setSegment('all')
      setFilters(nextFilters)
      setFilteredAt(Date.now())
    },
    describeSegment(describedSegment) {
      const segmentFilters = { ...filters, ...SEGMENT_FILTERS[describedSegment] }
      // A bound that followed the clock would restart the query on every tick.
      const timeMs = segmentFilters.duePeriod === 'overdue' ? filteredAt : nowMs
      return describeOpenJobs(segmentFilters, timeMs)
    }
  }
}
