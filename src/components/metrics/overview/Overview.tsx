import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Screen } from '@/components/core/Screen'
import { ChartPanel } from '@/components/metrics/charts/ChartPanel'
import { FigureCards } from '@/components/metrics/charts/FigureCards'
import { Columns, MAIN_AND_SIDE_WEIGHTS } from '@/components/metrics/Columns'
import { useActiveCalls } from '@/lib/calls/callQueries'
import { useLayout } from '@/lib/layout/useLayout'
import { formatDateRange } from '@/lib/metrics/formatMetric'
import { useReport } from '@/lib/metrics/useReport'
import { getTimeZoneCity } from '@/lib/time/siteDate'
import { useNowMs } from '@/lib/time/useNowMs'
import type { SiteMetrics } from '@domain/metrics/types'

import { ActiveJobsPanel } from './ActiveJobsPanel'
import { AttentionPanel } from './AttentionPanel'
import { ExportButton, NewJobButton } from './OverviewActions'
import { PeoplePanel } from './PeoplePanel'
import { PeriodControl } from './PeriodControl'
import { SitesSection } from './SitesSection'
import { SlowStepsPanel } from './SlowStepsPanel'

/** Makes the chart as high as the list of steps beside it. */
const MAIN_PLOT_HEIGHT = 200

interface OverviewProps {
  /** Undefined for all sites. */
  site?: SiteMetrics
  /** `site`, or the busiest sites. Must be referentially stable. */
  sites: SiteMetrics[]
}

/** The dashboard of all sites, or of one. */
export function Overview({ site, sites }: OverviewProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const { isTablet, isWide } = useLayout()
  const nowMs = useNowMs()
  const siteId = site?.id
  const { period, report } = useReport({ siteId, sites, nowMs })
  const openCalls = useActiveCalls().data ?? []

  const dates = formatDateRange(period.range)
  const subtitle = site
    ? t('period.atSite', { dates, city: getTimeZoneCity(site.timeZone) })
    : t('period.atAllSites', { dates })
  const firstTimeRightChart = <ChartPanel name="firstTimeRight" report={report} />
  const actions = (
    <>
      {isWide && <PeriodControl period={period} className="w-[330px]" />}
      <ExportButton site={site} period={period} />
      {isTablet && <NewJobButton />}
    </>
  )

  return (
    <Screen
      isDestination={!site}
      title={site?.name ?? t('allSites')}
      subtitle={subtitle}
      offlineMessage={t('offline')}
      actions={actions}
      toolbar={!isWide && <PeriodControl period={period} />}
      footer={!isTablet && <NewJobButton />}
    >
      <View className="gap-3">
        <FigureCards report={report} />
        {site ? (
          <Columns>
            <AttentionPanel siteId={siteId} nowMs={nowMs} />
            <ActiveJobsPanel
              site={site}
              openCalls={openCalls.filter((call) => call.siteId === siteId)}
            />
          </Columns>
        ) : (
          <>
            <AttentionPanel siteId={siteId} nowMs={nowMs} hasColumns={isTablet} />
            <SitesSection sites={sites} openCalls={openCalls} />
          </>
        )}
        <Columns weights={MAIN_AND_SIDE_WEIGHTS}>
          <ChartPanel
            name="jobsCompleted"
            report={report}
            plotHeight={isTablet ? MAIN_PLOT_HEIGHT : undefined}
          />
          <SlowStepsPanel siteId={siteId} />
        </Columns>
        {!isWide && firstTimeRightChart}
        <Columns>
          {isWide && firstTimeRightChart}
          <ChartPanel name="averageStepTime" report={report} />
          <ChartPanel name="trainingCompletion" report={report} />
        </Columns>
        <PeoplePanel
          key={`${period.range.from}/${period.range.to}`}
          siteId={siteId}
          period={period}
        />
      </View>
    </Screen>
  )
}
