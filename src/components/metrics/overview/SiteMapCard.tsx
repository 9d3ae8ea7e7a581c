import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/core/Card'
import { Text } from '@/components/core/Text'
import { WorldMap, type WorldMapMarker } from '@/components/equipment/WorldMap'
import { WORLD_SIZE } from '@/lib/equipment/worldProjection'
import { useViewSize } from '@/lib/layout/useViewSize'
import {
  clusterSites,
  type SiteCluster,
  type SiteStatus,
  sumJobCounts
} from '@/lib/metrics/siteStatus'

const MIN_MARKER_DISTANCE = 40

interface SiteMapCardProps {
  statuses: SiteStatus[]
  /** Receives every site that the pressed marker stands for. */
  onSelectSites(siteIds: string[]): void
}

export function SiteMapCard({ statuses, onSelectSites }: SiteMapCardProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const { size, onLayout } = useViewSize()
  const clusters = size
    ? clusterSites(statuses, (MIN_MARKER_DISTANCE / size.width) * WORLD_SIZE.width)
    : []
  const unlocatedCount = statuses.filter(({ site }) => site.lat === null).length

  function createMarker({
    firstSite,
    coordinates,
    statuses: members
  }: SiteCluster): WorldMapMarker {
    const activeJobCount = sumJobCounts(members, 'activeJobCount')
    const accessibilityLabel = t('sites.markerLabel', {
      count: members.length,
      name: firstSite.name,
      jobs: t('sites.activeJobs', { count: activeJobCount })
    })
    return { id: firstSite.id, coordinates, label: String(activeJobCount), accessibilityLabel }
  }

  function selectCluster(firstSiteId: string): void {
    const cluster = clusters.find(({ firstSite }) => firstSite.id === firstSiteId)
    if (cluster) onSelectSites(cluster.statuses.map(({ site }) => site.id))
  }

  return (
    <Card className="grow justify-center gap-1 px-2">
      <View onLayout={onLayout}>
        <WorldMap markers={clusters.map(createMarker)} onMarkerPress={selectCluster} />
      </View>
      {unlocatedCount > 0 && (
        <Text variant="caption" color="foreground-muted" className="text-center">
          {t('sites.withoutLocation', { count: unlocatedCount })}
        </Text>
      )}
    </Card>
  )
}
