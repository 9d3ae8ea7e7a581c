import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { PagedList } from '@/components/core/PagedList'
import { Sheet } from '@/components/core/Sheet'
import { openSiteDashboard } from '@/lib/metrics/dashboardRoutes'
import { BUSIEST_SITES_QUERY } from '@/lib/metrics/metricsQueries'
import { mapLoadable } from '@/lib/query/loadable'
import { usePagedQuery } from '@/lib/query/usePagedQuery'
import type { HelpCall } from '@domain/calls/types'

import { SiteMapCard } from './SiteMapCard'
import { SiteRow } from './SiteRow'

interface SitesSheetProps {
  /** The sites of one marker, or undefined for all sites. */
  initialSiteIds: string[] | undefined
  openCalls: HelpCall[]
  onClose(): void
}

/** Loads the sites page by page, and adds each page to the map. */
export function SitesSheet({ initialSiteIds, openCalls, onClose }: SitesSheetProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const [siteIds, setSiteIds] = useState(initialSiteIds)
  const list = mapLoadable(usePagedQuery(BUSIEST_SITES_QUERY), (pages) => {
    if (!siteIds) return pages
    const items = pages.items.filter(({ id }) => siteIds.includes(id))
    return { items, hasNextPage: false, loadNextPage: () => undefined }
  })

  function openSite(siteId: string): void {
    onClose()
    openSiteDashboard(siteId)
  }

  const map = (
    <SiteMapCard
      sites={list.data?.items ?? []}
      isPartial={list.data?.hasNextPage ?? false}
      onOpenSite={openSite}
      onOpenCluster={setSiteIds}
    />
  )
  return (
    <Sheet title={t('sites.title')} isScrollable={false} onClose={onClose}>
      <PagedList
        list={list}
        header={siteIds ? undefined : map}
        emptyState={null}
        extraData={openCalls}
        renderItem={(site) => (
          <SiteRow
            site={site}
            openCalls={openCalls}
            className="rounded-card border border-border"
            onOpenSite={openSite}
          />
        )}
      />
    </Sheet>
  )
}
