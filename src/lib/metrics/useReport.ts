import { millisecondsInMinute } from 'date-fns/constants'
import { useMemo } from 'react'

import { type Loadable, mapLoadable } from '@/lib/query/loadable'
import { useLiveQuery } from '@/lib/query/useLiveQuery'
import { useNowMs } from '@/lib/time/useNowMs'
import { countDays } from '@domain/common/dateRange'
import type { Site } from '@domain/equipment/types'
import { type ReportPeriod, resolvePeriod } from '@domain/metrics/period'
import { createReport, type MetricsReport } from '@domain/metrics/report'

import { describeDailyMetrics } from './metricsQueries'
import { usePeriodStore } from './periodStore'

/** Every time zone's midnight is on a quarter of an hour. */
const DATE_CHANGE_INTERVAL_MS = 15 * millisecondsInMinute

/** `sites` must be referentially stable. */
export function useReportPeriod(sites: Site[]): ReportPeriod {
  const selection = usePeriodStore((state) => state.selection)
  const nowMs = useNowMs()
  const intervalStartMs = nowMs - (nowMs % DATE_CHANGE_INTERVAL_MS)
  return useMemo(
    () => resolvePeriod(selection, sites, intervalStartMs),
    [selection, sites, intervalStartMs]
  )
}

export function useReport(
  siteId: string | undefined,
  period: ReportPeriod
): Loadable<MetricsReport> {
  const documents = useLiveQuery(describeDailyMetrics(siteId, period), {
    maxCount: countDays(period.range) + period.dayCount
  })
  const report = useMemo(() => createReport(documents.data ?? [], period), [documents.data, period])
  return mapLoadable(documents, () => report)
}
