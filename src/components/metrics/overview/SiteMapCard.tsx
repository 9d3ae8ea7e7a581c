import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/core/Card'
import { ListGroup } from '@/components/core/ListGroup'
import { Sheet } from '@/components/core/Sheet'
import { Text } from '@/components/core/Text'
import { WorldMap, type WorldMapMarker } from '@/components/equipment/WorldMap'
import { WORLD_SIZE } from '@/lib/equipment/worldProjection'
import { useViewSize } from '@/lib/layout/useViewSize'
import { clusterSites, type SiteCluster } from '@/lib/metrics/siteLists'
import type { HelpCall } from '@domain/calls/types'
import type { SiteMetrics } from '@domain/metrics/types'

import { SiteRow } from './SiteRow'

const MIN_MARKER_DISTANCE = 48

interface SiteMapCardProps {
  sites: SiteMetrics[]
  /** True if the organisation has more sites than `sites`. */
  isPartial: boolean
  openCalls: HelpCall[]
  onOpenSite(siteId: string): void
}

/** A marker that stands for several sites opens a list of them. */
export function SiteMapCard({
  sites,
  isPartial,
  openCalls,
  onOpenSite
}: SiteMapCardProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const { size, onLayout } = useViewSize()
  const [listedSiteIds, setListedSiteIds] = useState<string[] | null>(null)
  const clusters = size
    ? clusterSites(sites, (MIN_MARKER_DISTANCE / size.width) * WORLD_SIZE.width)
    : []
  const unlocatedCount = sites.filter(({ lat }) => lat === null).length
  const captions = [
    isPartial && t('sites.busiest', { limit: sites.length }),
    unlocatedCount > 0 && t('sites.withoutLocation', { count: unlocatedCount })
  ].filter((caption) => caption !== false)

  function createMarker({ firstSite, coordinates, sites: members }: SiteCluster): WorldMapMarker {
    const activeJobCount = members.reduce((sum, site) => sum + site.activeJobCount, 0)
    const accessibilityLabel = t('sites.markerLabel', {
      count: members.length,
      name: firstSite.name,
      jobs: t('sites.activeJobs', { count: activeJobCount })
    })
    return { id: firstSite.id, coordinates, label: String(activeJobCount), accessibilityLabel }
  }

  function selectCluster(firstSiteId: string): void {
    const members = clusters.find(({ firstSite }) => firstSite.id === firstSiteId)?.sites ?? []
    if (members.length > 1) setListedSiteIds(members.map(({ id }) => id))
    else onOpenSite(firstSiteId)
  }

  function openListedSite(siteId: string): void {
    setListedSiteIds(null)
    onOpenSite(siteId)
  }

  return (
    <Card className="grow justify-center gap-1 px-2">
      <View onLayout={onLayout}>
        <WorldMap markers={clusters.map(createMarker)} onMarkerPress={selectCluster} />
      </View>
      {captions.map((caption) => (
        <Text key={caption} variant="caption" color="foreground-muted" className="text-center">
          {caption}
        </Text>
      ))}
      {listedSiteIds && (
        <Sheet title={t('sites.title')} onClose={() => setListedSiteIds(null)}>
          <ListGroup>
            {sites
              .filter(({ id }) => listedSiteIds.includes(id))
              .map((site) => (
                <SiteRow
                  key={site.id}
                  site={site}
                  openCalls={openCalls}
                  onOpenSite={openListedSite}
                />
              ))}
          </ListGroup>
        </Sheet>
      )}
    </Card>
  )
}
