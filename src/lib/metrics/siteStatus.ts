import { getSiteCoordinates } from '@/lib/equipment/getSiteCoordinates'
import type { HelpCall } from '@domain/calls/types'
import type { Coordinates, Site } from '@domain/equipment/types'
import type { SiteCounts, SiteMetrics } from '@domain/metrics/types'

export const MAX_SITE_COUNT = 200

interface JobCounts extends SiteCounts {
  overdueJobCount: number
}

export interface SiteStatus extends JobCounts {
  site: Site
  openCalls: HelpCall[]
}

export interface SiteCluster {
  /** The cluster is drawn at this site. */
  firstSite: Site
  coordinates: Coordinates
  statuses: SiteStatus[]
}

interface LiveData {
  siteMetrics: SiteMetrics[]
  openCalls: HelpCall[]
  nowMs: number
}

export function getSiteStatus(site: Site, { siteMetrics, openCalls, nowMs }: LiveData): SiteStatus {
  const metrics = siteMetrics.find(({ siteId }) => siteId === site.id)
  return {
    site,
    activeJobCount: metrics?.activeJobCount ?? 0,
    flaggedJobCount: metrics?.flaggedJobCount ?? 0,
    overdueJobCount: Object.values(metrics?.dueTimes ?? {}).filter((dueAt) => dueAt <= nowMs)
      .length,
    openCalls: openCalls.filter(({ siteId }) => siteId === site.id)
  }
}

export function sumJobCounts(statuses: SiteStatus[], countName: keyof JobCounts): number {
  return statuses.reduce((sum, status) => sum + status[countName], 0)
}

/** Groups sites whose markers would overlap, and omits sites without a location. */
export function clusterSites(statuses: SiteStatus[], minDistanceDeg: number): SiteCluster[] {
  const clusters: SiteCluster[] = []
  for (const status of statuses) {
    const coordinates = getSiteCoordinates(status.site)
    if (!coordinates) continue
    const nearbyCluster = clusters.find(({ coordinates: { lat, lng } }) => {
      return Math.hypot(lat - coordinates.lat, lng - coordinates.lng) < minDistanceDeg
    })
    if (nearbyCluster) nearbyCluster.statuses.push(status)
    else clusters.push({ firstSite: status.site, coordinates, statuses: [status] })
  }
  return clusters
}
