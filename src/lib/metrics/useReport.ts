import { millisecondsInMinute } from 'date-fns/constants'
import { useMemo } from 'react'

import { type Loadable, mapLoadable } from '@/lib/query/loadable'
import { useLiveQuery } from '@/lib/query/useLiveQuery'
import { countDays } from '@domain/common/dateRange'
import type { Site } from '@domain/equipment/types'
import { OUTERMOST_TIME_ZONES, type ReportPeriod, resolvePeriod } from '@domain/metrics/period'
import { createReport, type MetricsReport } from '@domain/metrics/report'

import { describeDailyMetrics } from './metricsQueries'
import { usePeriodStore } from './periodStore'

/** Every time zone's midnight is on a quarter of an hour. */
const DATE_CHANGE_INTERVAL_MS = 15 * millisecondsInMinute

interface ReportScope {
  /** Undefined for all sites. */
  siteId: string | undefined
  /** The sites that are loaded, which need not be all. Must be referentially stable. */
  sites: Site[]
  nowMs: number
}

export function useReport({ siteId, sites, nowMs }: ReportScope): {
  period: ReportPeriod
  report: Loadable<MetricsReport>
} {
  const selection = usePeriodStore((state) => state.selection)
  const intervalStartMs = nowMs - (nowMs % DATE_CHANGE_INTERVAL_MS)
  const widestPeriod = resolvePeriod(selection, OUTERMOST_TIME_ZONES, intervalStartMs)
  const loadable = useLiveQuery(describeDailyMetrics(siteId, widestPeriod), {
    maxCount: countDays(widestPeriod.range) + widestPeriod.dayCount
  })

  const report = useMemo(() => {
    const documents = loadable.data ?? []
    // The documents name the time zones of the sites that are not loaded.
    const days = siteId ? [] : documents.flatMap((document) => document.days)
    const timeZones = [...sites, ...days].map(({ timeZone }) => timeZone)
    return createReport(documents, resolvePeriod(selection, timeZones, intervalStartMs))
  }, [loadable.data, siteId, sites, selection, intervalStartMs])
  return { period: report.period, report: mapLoadable(loadable, () => report) }
}
