import { useActiveCalls } from '@/lib/calls/callQueries'
import { type Loadable, mapLoadable } from '@/lib/query/loadable'
import { useLiveQuery } from '@/lib/query/useLiveQuery'
import type { Site } from '@domain/equipment/types'

import { describeSiteMetrics } from './metricsQueries'
import { getSiteStatus, MAX_SITE_COUNT, type SiteStatus } from './siteStatus'

export function useSiteStatuses(
  siteId: string | undefined,
  sites: Site[],
  nowMs: number
): Loadable<SiteStatus[]> {
  const openCalls = useActiveCalls().data ?? []
  const metrics = useLiveQuery(describeSiteMetrics(siteId), { maxCount: MAX_SITE_COUNT })
  return mapLoadable(metrics, (siteMetrics) =>
    sites.map((site) => getSiteStatus(site, { siteMetrics, openCalls, nowMs }))
  )
}
