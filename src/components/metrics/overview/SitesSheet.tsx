import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { PagedList } from '@/components/core/PagedList'
import { Sheet } from '@/components/core/Sheet'
import { openSiteDashboard } from '@/lib/metrics/dashboardRoutes'
import { BUSIEST_SITES_QUERY } from '@/lib/metrics/metricsQueries'
import { usePagedQuery } from '@/lib/query/usePagedQuery'
import type { HelpCall } from '@domain/calls/types'

import { SiteMapCard } from './SiteMapCard'
import { SiteRow } from './SiteRow'

interface SitesSheetProps {
  openCalls: HelpCall[]
  onClose(): void
}

/** Loads the sites page by page, and adds each page to the map. */
export function SitesSheet({ openCalls, onClose }: SitesSheetProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const list = usePagedQuery(BUSIEST_SITES_QUERY)

  function openSite(siteId: string): void {
    onClose()
    openSiteDashboard(siteId)
  }

  const map = (
    <SiteMapCard
      sites={list.data?.items ?? []}
      isPartial={list.data?.hasNextPage ?? false}
      openCalls={openCalls}
      onOpenSite={openSite}
    />
  )
  return (
    <Sheet title={t('sites.title')} isScrollable={false} onClose={onClose}>
      <PagedList
        list={list}
        header={list.data && map}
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
