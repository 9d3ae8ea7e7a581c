import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Panel, PanelLoadState } from '@/components/metrics/Panel'
import type { Loadable } from '@/lib/query/loadable'
import type { MetricsReport } from '@domain/metrics/report'

import { MetricChart, type MetricChartProps } from './MetricChart'

export interface ChartPanelProps extends Omit<MetricChartProps, 'report'> {
  report: Loadable<MetricsReport>
}

export function ChartPanel({ report, ...chartProps }: ChartPanelProps): ReactNode {
  const { t } = useTranslation('dashboard')
  return (
    <Panel title={t(`metrics.${chartProps.name}.title`)}>
      <PanelLoadState loadable={report} />
      {report.data && <MetricChart report={report.data} {...chartProps} />}
    </Panel>
  )
}
