import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/core/Card'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { WarningLevel } from '@domain/procedures/types'

import { StepWarningBanner } from './StepWarningBanner'

const BORDER_CLASSES: Record<WarningLevel, string> = {
  none: 'border-primary',
  caution: 'border-caution',
  danger: 'border-danger'
}

interface StepCardFrameProps {
  warning: WarningLevel
  /** Fills the card's width, above `children`. */
  photo?: ReactNode
  children: ReactNode
}

/** The card of the shown step, framed in the colour of its warning. */
export function StepCardFrame({ warning, photo, children }: StepCardFrameProps): ReactNode {
  return (
    <Card className={mergeClasses('overflow-hidden border-2 p-0', BORDER_CLASSES[warning])}>
      <StepWarningBanner warning={warning} />
      {photo}
      <View className="gap-2.5 px-3.5 pb-3.5">{children}</View>
    </Card>
  )
}
