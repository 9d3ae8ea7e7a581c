import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/core/Text'
import type { SeriesCount } from '@/lib/metrics/chartModel'
import { useTheme } from '@/lib/theme/useTheme'

interface ChartLegendProps {
  series: SeriesCount[]
  hasPreviousLine: boolean
}

export function ChartLegend({ series, hasPreviousLine }: ChartLegendProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const { colors } = useTheme()
  return (
    <View role="list" className="flex-row flex-wrap gap-x-4 gap-y-1">
      {series.map(({ name, color, count }) => (
        <View key={name} accessible role="listitem" className="flex-row items-center gap-1.5">
          <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: colors[color] }} />
          <Text variant="caption" color="foreground-muted">
            {t(`chart.series.${name}`)}
          </Text>
          <Text variant="captionStrong">{t('units.count', { value: count })}</Text>
        </View>
      ))}
      {hasPreviousLine && (
        <View role="listitem" className="flex-row items-center gap-[3px]">
          <View className="h-px w-1.5 bg-foreground-muted" />
          <View className="h-px w-1.5 bg-foreground-muted" />
          <Text variant="caption" color="foreground-muted" className="shrink pl-[3px]">
            {t('chart.previousAverage')}
          </Text>
        </View>
      )}
    </View>
  )
}
