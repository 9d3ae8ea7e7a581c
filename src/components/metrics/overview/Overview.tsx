import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Screen } from '@/components/core/Screen'
import { ChartPanel, type ChartPanelProps } from '@/components/metrics/charts/ChartPanel'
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

/** Makes a chart as high as the list of steps beside it. */
const TALL_PLOT_HEIGHT = 200
/** Ends the first chart at the fold of a window that is 820 high. */
const FIRST_PLOT_HEIGHT = 162

interface ChartWithSlowStepsProps extends ChartPanelProps {
  siteId: string | undefined
}

function ChartWithSlowSteps({ siteId, ...chartProps }: ChartWithSlowStepsProps): ReactNode {
  const { isTablet } = useLayout()
  return (
    <Columns weights={MAIN_AND_SIDE_WEIGHTS}>
      <ChartPanel plotHeight={isTablet ? TALL_PLOT_HEIGHT : undefined} {...chartProps} />
      <SlowStepsPanel siteId={siteId} />
    </Columns>
  )
}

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
        {site && (
          <Columns>
            <AttentionPanel siteId={siteId} nowMs={nowMs} />
            <ActiveJobsPanel
              site={site}
              openCalls={openCalls.filter((call) => call.siteId === siteId)}
            />
          </Columns>
        )}
        {!site && !isWide && <AttentionPanel siteId={siteId} nowMs={nowMs} hasColumns={isTablet} />}
        {!site && <SitesSection sites={sites} openCalls={openCalls} />}
        {!site && isWide ? (
          // A row of its own for `AttentionPanel` would push the first chart below the fold.
          <>
            <Columns weights={MAIN_AND_SIDE_WEIGHTS}>
              <ChartPanel name="jobsCompleted" report={report} plotHeight={FIRST_PLOT_HEIGHT} />
              <AttentionPanel siteId={siteId} nowMs={nowMs} />
            </Columns>
            <ChartWithSlowSteps name="firstTimeRight" report={report} siteId={siteId} />
          </>
        ) : (
          <>
            <ChartWithSlowSteps name="jobsCompleted" report={report} siteId={siteId} />
            <ChartPanel name="firstTimeRight" report={report} />
          </>
        )}
        <Columns>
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
