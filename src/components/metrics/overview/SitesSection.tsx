import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Columns, MAIN_AND_SIDE_WEIGHTS } from '@/components/metrics/Columns'
import { DIVIDER_CLASSES, Panel, PanelButton } from '@/components/metrics/Panel'
import { openSiteDashboard } from '@/lib/metrics/dashboardRoutes'
import { MAX_MAP_SITE_COUNT, selectPreviewSiteIds } from '@/lib/metrics/siteLists'
import { useLiveDocument } from '@/lib/query/useLiveDocument'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { HelpCall } from '@domain/calls/types'
import type { SiteMetrics } from '@domain/metrics/types'

import { SiteMapCard } from './SiteMapCard'
import { SiteRow, type SiteRowProps } from './SiteRow'
import { SitesSheet } from './SitesSheet'

/** Loads a site that has a call but is not among the busiest. */
function CallSiteRow({
  siteId,
  ...props
}: Omit<SiteRowProps, 'site'> & { siteId: string }): ReactNode {
  const site = useLiveDocument<SiteMetrics>('siteMetrics', siteId).data
  return site && <SiteRow site={site} {...props} />
}

interface SitesSectionProps {
  /** Busiest first. */
  sites: SiteMetrics[]
  openCalls: HelpCall[]
}

/** The world map beside the list of sites. */
export function SitesSection({ sites, openCalls }: SitesSectionProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const previewSiteIds = selectPreviewSiteIds(sites, openCalls)

  function renderRow(siteId: string): ReactNode {
    const site = sites.find(({ id }) => id === siteId)
    const className = mergeClasses(previewSiteIds.length > 2 && 'grow', DIVIDER_CLASSES)
    const rowProps = { openCalls, className, onOpenSite: openSiteDashboard }
    return site ? (
      <SiteRow key={siteId} site={site} {...rowProps} />
    ) : (
      <CallSiteRow key={siteId} siteId={siteId} {...rowProps} />
    )
  }

  return (
    <>
      <Columns weights={MAIN_AND_SIDE_WEIGHTS}>
        <SiteMapCard
          sites={sites.slice(0, MAX_MAP_SITE_COUNT)}
          isPartial={sites.length > MAX_MAP_SITE_COUNT}
          openCalls={openCalls}
          onOpenSite={openSiteDashboard}
        />
        <Panel title={t('sites.title')}>
          {previewSiteIds.map(renderRow)}
          {sites.length > previewSiteIds.length && (
            <PanelButton label={t('showAll')} onPress={() => setIsSheetOpen(true)} />
          )}
        </Panel>
      </Columns>
      {isSheetOpen && <SitesSheet openCalls={openCalls} onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}
