import { getSiteCoordinates } from '@/lib/equipment/getSiteCoordinates'
import type { HelpCall } from '@domain/calls/types'
import type { Coordinates } from '@domain/equipment/types'
import type { SiteMetrics } from '@domain/metrics/types'

/** The dashboard opens with this many of the busiest sites. */
export const MAX_MAP_SITE_COUNT = 12
const PREVIEW_ROW_COUNT = 4

export interface SiteCluster {
  /** The cluster is drawn at this site. */
  firstSite: SiteMetrics
  coordinates: Coordinates
  sites: SiteMetrics[]
}

/** Sites with a call come first, so that a live view is not behind "Show all". */
export function selectPreviewSiteIds(sites: SiteMetrics[], openCalls: HelpCall[]): string[] {
  const siteIds = sites.map(({ id }) => id)
  if (siteIds.length <= PREVIEW_ROW_COUNT) return siteIds
  const callSiteIds = openCalls.map(({ siteId }) => siteId)
  return [...new Set([...callSiteIds, ...siteIds])].slice(0, PREVIEW_ROW_COUNT)
}

/** Groups sites whose markers would overlap, and omits sites without a location. */
export function clusterSites(sites: SiteMetrics[], minDistanceDeg: number): SiteCluster[] {
  const clusters: SiteCluster[] = []
  for (const site of sites) {
    const coordinates = getSiteCoordinates(site)
    if (!coordinates) continue
    const nearbyCluster = clusters.find(({ coordinates: { lat, lng } }) => {
      return Math.hypot(lat - coordinates.lat, lng - coordinates.lng) < minDistanceDeg
    })
    if (nearbyCluster) nearbyCluster.sites.push(site)
    else clusters.push({ firstSite: site, coordinates, sites: [site] })
  }
  return clusters
}
