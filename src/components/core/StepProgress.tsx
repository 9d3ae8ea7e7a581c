import type { ReactNode } from 'react'
import { View } from 'react-native'

import { mergeClasses } from '@/lib/theme/mergeClasses'

import type { StepVariant } from './StepNumber'

/** With more steps than this, neighbours in the same state share one segment. */
const MAX_SEPARATE_SEGMENT_COUNT = 25

const VARIANT_CLASSES: Record<StepVariant, string> = {
  pending: 'bg-foreground-muted opacity-30',
  current: 'bg-accent',
  done: 'bg-success',
  skipped: 'bg-caution'
}

function createSegments(variants: StepVariant[]): { variant: StepVariant; stepCount: number }[] {
  const canMerge = variants.length > MAX_SEPARATE_SEGMENT_COUNT
  const segments: ReturnType<typeof createSegments> = []
  for (const variant of variants) {
    const lastSegment = segments.at(-1)
    if (canMerge && lastSegment?.variant === variant) lastSegment.stepCount += 1
    else segments.push({ variant, stepCount: 1 })
  }
  return segments
}

/** Decorative: the text beside it states the progress. */
export function StepProgress({ variants }: { variants: StepVariant[] }): ReactNode {
  return (
    <View aria-hidden className="flex-row gap-[3px] overflow-hidden">
      {createSegments(variants).map(({ variant, stepCount }, index) => (
        <View
          key={index}
          style={{ flex: stepCount }}
          className={mergeClasses('h-1 rounded-full', VARIANT_CLASSES[variant])}
        />
      ))}
    </View>
  )
}
