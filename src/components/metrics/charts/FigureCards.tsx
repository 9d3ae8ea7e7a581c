import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/core/Card'
import { LoadableView } from '@/components/core/LoadableView'
import { Sheet } from '@/components/core/Sheet'
import { Text } from '@/components/core/Text'
import { useLayout } from '@/lib/layout/useLayout'
import { getSampleCount } from '@/lib/metrics/chartModel'
import { describeChange, formatMetric } from '@/lib/metrics/formatMetric'
import { createSparklinePoints } from '@/lib/metrics/sparkline'
import type { Loadable } from '@/lib/query/loadable'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { calculateMetric, METRIC_NAMES, type MetricName } from '@domain/metrics/formulas'
import type { MetricsReport } from '@domain/metrics/report'

import { MetricChart } from './MetricChart'
import { Sparkline } from './Sparkline'

const SHEET_PLOT_HEIGHT = 190

function FigureValue({ name, report }: { name: MetricName; report: MetricsReport }): ReactNode {
  const { totals, buckets } = report
  const { difference, caption } = describeChange(name, report)
  const hasValue = calculateMetric(name, totals) !== null
  return (
    <>
      <View className="min-h-[34px] flex-row items-center justify-between gap-2">
        <Text
          variant={hasValue ? 'display' : 'title'}
          color={hasValue ? 'foreground' : 'foreground-muted'}
          className="shrink"
        >
          {formatMetric(name, totals)}
        </Text>
        {getSampleCount(name, totals) > 0 && (
          <Sparkline points={createSparklinePoints(name, buckets)} />
        )}
      </View>
      <View className="flex-row flex-wrap gap-x-1">
        {difference && (
          <Text variant="badge" color={difference.isImprovement ? 'success' : 'danger'}>
            {difference.text}
          </Text>
        )}
        <Text
          variant="caption"
          color="foreground-muted"
          className="shrink text-[12px] leading-[16px]"
        >
          {caption}
        </Text>
      </View>
    </>
  )
}

/** As high as `FigureValue`, so that nothing moves when another period has loaded. */
function FigureSkeleton(): ReactNode {
  const { t } = useTranslation()
  return (
    <View role="progressbar" aria-label={t('loading')} className="h-[54px] justify-around">
      <View className="h-6 w-1/2 rounded-lg bg-border" />
      <View className="h-3 w-3/4 rounded-full bg-surface-muted" />
    </View>
  )
}

/** The four figures. A tap on one opens its chart. */
export function FigureCards({ report }: { report: Loadable<MetricsReport> }): ReactNode {
  const { t } = useTranslation('dashboard')
  const { isTablet, isWide, isTextLarge } = useLayout()
  const [openName, setOpenName] = useState<MetricName | null>(null)

  if (report.status === 'offline' || report.status === 'error') {
    return (
      <Card className="p-0">
        <LoadableView loadable={report} />
      </Card>
    )
  }
  return (
    <View className="flex-row flex-wrap gap-3">
      {METRIC_NAMES.map((name) => (
        <Card
          key={name}
          accessibilityHint={t('chart.openHint')}
          className={mergeClasses(
            'grow gap-1 py-3',
            isTablet && !isTextLarge ? 'basis-1/5' : 'basis-2/5',
            !isTablet && isTextLarge && 'basis-full',
            !isWide && 'px-3'
          )}
          onPress={() => setOpenName(name)}
        >
          <Text variant="captionStrong" color="foreground-muted">
            {t(`metrics.${name}.title`)}
          </Text>
          {report.data ? <FigureValue name={name} report={report.data} /> : <FigureSkeleton />}
        </Card>
      ))}
      {openName && report.data && (
        <Sheet title={t(`metrics.${openName}.title`)} onClose={() => setOpenName(null)}>
          <Card className="px-0 pb-0">
            <MetricChart name={openName} report={report.data} plotHeight={SHEET_PLOT_HEIGHT} />
          </Card>
        </Sheet>
      )}
    </View>
  )
}
