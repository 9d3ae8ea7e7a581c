import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/core/Text'
import { formatShortDate } from '@/lib/metrics/formatMetric'
import type { Bucket } from '@domain/metrics/report'

const LABEL_WIDTH = 44
const MIN_LABEL_DISTANCE = 76

/** Replaces the chart library's labels, which it clips to the width of one bar. */
export function DateAxis({ buckets, width }: { buckets: Bucket[]; width: number }): ReactNode {
  const columnWidth = width / buckets.length
  const labelInterval = Math.ceil(MIN_LABEL_DISTANCE / columnWidth)

  return (
    <View aria-hidden className="flex-1 self-end" style={{ width }}>
      {buckets.map(({ range }, index) => {
        if ((buckets.length - 1 - index) % labelInterval !== 0) return null
        const left = Math.min((index + 0.5) * columnWidth - LABEL_WIDTH / 2, width - LABEL_WIDTH)
        return (
          <Text
            key={range.from}
            variant="caption"
            color="foreground-muted"
            allowFontScaling={false}
            numberOfLines={1}
            className="absolute bottom-0 text-center text-[12px]"
            style={{ left, width: LABEL_WIDTH }}
          >
            {formatShortDate(range.from)}
          </Text>
        )
      })}
    </View>
  )
}
