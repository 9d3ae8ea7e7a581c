import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ListGroup } from '@/components/core/ListGroup'
import { Sheet } from '@/components/core/Sheet'
import { Columns, MAIN_AND_SIDE_WEIGHTS } from '@/components/metrics/Columns'
import {
  DIVIDER_CLASSES,
  Panel,
  PanelButton,
  PanelFootnote,
  PanelLoadState
} from '@/components/metrics/Panel'
import { openSiteDashboard } from '@/lib/metrics/dashboardRoutes'
import { MAX_SITE_COUNT, type SiteStatus } from '@/lib/metrics/siteStatus'
import type { Loadable } from '@/lib/query/loadable'
import { mergeClasses } from '@/lib/theme/mergeClasses'

import { SiteMapCard } from './SiteMapCard'
import { SiteRow } from './SiteRow'

const PREVIEW_ROW_COUNT = 4

/** Sites with a call come first, so that a live view is never behind "Show all". */
function selectPreviewStatuses(statuses: SiteStatus[]): SiteStatus[] {
  if (statuses.length <= PREVIEW_ROW_COUNT) return statuses
  return [...statuses]
    .sort((first, second) => second.openCalls.length - first.openCalls.length)
    .slice(0, PREVIEW_ROW_COUNT)
}

/** The world map beside the list of sites. */
export function SitesSection({
  siteStatuses
}: {
  siteStatuses: Loadable<SiteStatus[]>
}): ReactNode {
  const { t } = useTranslation('dashboard')
  const [sheetSiteIds, setSheetSiteIds] = useState<string[] | null>(null)
  const statuses = siteStatuses.data ?? []

  function openSite(siteId: string): void {
    setSheetSiteIds(null)
    openSiteDashboard(siteId)
  }

  function selectSites(siteIds: string[]): void {
    if (siteIds.length > 1) setSheetSiteIds(siteIds)
    else if (siteIds[0]) openSite(siteIds[0])
  }

  return (
    <>
      <Columns weights={MAIN_AND_SIDE_WEIGHTS}>
        <SiteMapCard statuses={statuses} onSelectSites={selectSites} />
        <Panel title={t('sites.title')}>
          <PanelLoadState loadable={siteStatuses} />
          {selectPreviewStatuses(statuses).map((status) => (
            <SiteRow
              key={status.site.id}
              status={status}
              className={mergeClasses(statuses.length > 2 && 'grow', DIVIDER_CLASSES)}
              onOpenSite={openSite}
            />
          ))}
          {statuses.length > PREVIEW_ROW_COUNT && (
            <PanelButton
              label={t('showAll')}
              onPress={() => selectSites(statuses.map(({ site }) => site.id))}
            />
          )}
          {statuses.length === MAX_SITE_COUNT && (
            <PanelFootnote text={t('sites.limit', { limit: MAX_SITE_COUNT })} />
          )}
        </Panel>
      </Columns>
      {sheetSiteIds && (
        <Sheet title={t('sites.title')} onClose={() => setSheetSiteIds(null)}>
          <ListGroup>
            {statuses
              .filter(({ site }) => sheetSiteIds.includes(site.id))
              .map((status) => (
                <SiteRow key={status.site.id} status={status} onOpenSite={openSite} />
              ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  )
}
