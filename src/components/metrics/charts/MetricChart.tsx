import Analytics01Icon from '@hugeicons/core-free-icons/Analytics01Icon'
import { type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconTile } from '@/components/core/IconTile'
import { Text } from '@/components/core/Text'
import { PanelFootnote } from '@/components/metrics/Panel'
import { useViewSize } from '@/lib/layout/useViewSize'
import { createChartModel, getSampleCount, listSeriesCounts } from '@/lib/metrics/chartModel'
import { formatDateRange, formatMetric } from '@/lib/metrics/formatMetric'
import type { MetricName } from '@domain/metrics/formulas'
import type { Bucket, MetricsReport } from '@domain/metrics/report'

import { BarPlot, getAxisWidth, PLOT_TOP_INSET } from './BarPlot'
import { BarSelector } from './BarSelector'
import { ChartLegend } from './ChartLegend'
import { DateAxis } from './DateAxis'

const DEFAULT_PLOT_HEIGHT = 132

export interface MetricChartProps {
  name: MetricName
  report: MetricsReport
  plotHeight?: number
}

function getBucketKey({ range }: Bucket): string {
  return `${range.from}/${range.to}`
}

function NoDataMessage({ name }: { name: MetricName }): ReactNode {
  const { t } = useTranslation('dashboard')
  return (
    <View className="grow items-center justify-center px-6 pb-8 pt-5">
      <IconTile icon={Analytics01Icon} className="mb-2" />
      <Text variant="heading">{t('noData')}</Text>
      <Text variant="caption" color="foreground-muted" className="text-center">
        {t(`metrics.${name}.empty`)}
      </Text>
    </View>
  )
}

/** A thin line, because a filled column would look like a taller bar. */
function SelectionCursor(): ReactNode {
  return (
    <>
      <View className="h-1.5 w-1.5 rounded-full bg-foreground" />
      <View className="w-px flex-1 bg-foreground" />
    </>
  )
}

function SelectableChart({
  name,
  report,
  plotHeight = DEFAULT_PLOT_HEIGHT
}: MetricChartProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const { size, onLayout } = useViewSize()
  const [selectedKey, setSelectedKey] = useState<string | null>(null)
  const model = useMemo(() => createChartModel(name, report), [name, report])
  const selectedIndex = report.buckets.findIndex((bucket) => getBucketKey(bucket) === selectedKey)
  const selectedBucket = report.buckets[selectedIndex]
  const { totals } = selectedBucket ?? report
  const valueText = formatMetric(name, totals)
  const rangeText = formatDateRange((selectedBucket ?? report.period).range)
  const plotStyle = { left: getAxisWidth(model) }
  const plotWidth = size && size.width - plotStyle.left

  function selectBucket(index: number): void {
    const bucket = report.buckets[index]
    setSelectedKey(bucket ? getBucketKey(bucket) : null)
  }

  return (
    <View className="gap-2 px-4 pb-3">
      <View role="status" className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="title">{valueText}</Text>
        <Text variant="caption" color={selectedBucket ? 'foreground' : 'foreground-muted'}>
          {rangeText}
        </Text>
      </View>
      <View>
        <View testID="plot" style={{ height: plotHeight + PLOT_TOP_INSET }} onLayout={onLayout}>
          <View className="absolute inset-y-0 right-0 flex-row" style={plotStyle}>
            {report.buckets.map((bucket) => (
              <View key={getBucketKey(bucket)} className="flex-1 items-center">
                {bucket === selectedBucket && <SelectionCursor />}
              </View>
            ))}
          </View>
          {plotWidth !== null && (
            <BarPlot model={model} plotWidth={plotWidth} plotHeight={plotHeight} />
          )}
          {plotWidth !== null && (
            <BarSelector
              label={t(`metrics.${name}.title`)}
              valueText={t('chart.valueLabel', { name: rangeText, value: valueText })}
              width={plotWidth}
              barCount={report.buckets.length}
              selectedIndex={selectedIndex}
              onSelect={selectBucket}
            />
          )}
        </View>
        <View className="h-6">
          {plotWidth !== null && <DateAxis buckets={report.buckets} width={plotWidth} />}
        </View>
      </View>
      <ChartLegend
        series={listSeriesCounts(name, totals)}
        hasPreviousLine={model.previousValue !== null}
      />
    </View>
  )
}

/** The chart of one metric and its definition, for a card without padding. */
export function MetricChart(props: MetricChartProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const { name, report } = props
  return (
    <>
      {getSampleCount(name, report.totals) > 0 ? (
        <SelectableChart {...props} />
      ) : (
        <NoDataMessage name={name} />
      )}
      <PanelFootnote text={t(`metrics.${name}.definition`)} />
    </>
  )
}
