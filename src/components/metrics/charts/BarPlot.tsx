import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import { BarChart } from 'react-native-gifted-charts'

import { overlayStyles } from '@/components/core/overlayStyles'
import type { ChartModel } from '@/lib/metrics/chartModel'
import { FONT_FAMILIES } from '@/lib/theme/tokens'
import { useTheme } from '@/lib/theme/useTheme'

/** The library draws the highest value this far below its top edge. */
export const PLOT_TOP_INSET = 10

const AXIS_FONT_SIZE = 12
const AXIS_CHARACTER_WIDTH = 7
const AXIS_PADDING = 10
const MAX_BAR_WIDTH = 40
const BAR_WIDTH_FRACTION = 0.68

export function getAxisWidth({ axis }: ChartModel): number {
  return Math.max(...axis.labels.map(({ length }) => length)) * AXIS_CHARACTER_WIDTH + AXIS_PADDING
}

interface BarPlotProps {
  model: ChartModel
  /** Excludes the value axis. */
  plotWidth: number
  plotHeight: number
}

/** The bars and the value axis, without interaction. Memoised, because a tap changes neither. */
export const BarPlot = memo(function BarPlot({
  model,
  plotWidth,
  plotHeight
}: BarPlotProps): ReactNode {
  const { colors } = useTheme()
  const { bars, axis, previousValue } = model
  const columnWidth = plotWidth / bars.length
  const barWidth = Math.min(columnWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH)
  const spacing = columnWidth - barWidth
  // Widens the value axis, because CSS applies the library's `initialSpacing` twice and Yoga once.
  const firstBarOffset = spacing / 2
  const chartWidth = plotWidth - firstBarOffset
  const cornerRadius = Math.min(barWidth / 3, 5)
  // The library needs one segment in each bar, and rounds a bar only if no segment of it is 0.
  const stackData = bars.map((segments) => {
    const stacks = segments
      .filter(({ value }) => value > 0)
      .map(({ value, color }) => ({ value, color: colors[color] }))
    return { stacks: stacks.length > 0 ? stacks : [{ value: 0 }] }
  })

  return (
    <View aria-hidden className="absolute inset-0" style={overlayStyles.ignoreTouches}>
      <BarChart
        stackData={stackData}
        width={chartWidth}
        height={plotHeight}
        barWidth={barWidth}
        spacing={spacing}
        initialSpacing={0}
        endSpacing={0}
        stackBorderTopLeftRadius={cornerRadius}
        stackBorderTopRightRadius={cornerRadius}
        maxValue={axis.maxValue}
        noOfSections={axis.labels.length - 1}
        yAxisLabelTexts={axis.labels}
        yAxisLabelWidth={getAxisWidth(model) + firstBarOffset}
        yAxisExtraHeight={PLOT_TOP_INSET}
        yAxisThickness={0}
        yAxisTextStyle={{
          color: colors['foreground-muted'],
          fontFamily: FONT_FAMILIES.sans,
          fontSize: AXIS_FONT_SIZE
        }}
        allowFontScaling={false}
        xAxisColor={colors.border}
        rulesType="solid"
        rulesColor={colors['surface-muted']}
        showReferenceLine1={previousValue !== null}
        referenceLine1Position={previousValue ?? 0}
        referenceLine1Config={{
          type: 'dashed',
          width: chartWidth,
          color: colors['foreground-muted'],
          dashWidth: 4,
          dashGap: 4
        }}
        disablePress
        disableScroll
      />
    </View>
  )
})
