import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon'
import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon'
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon'
import Target02Icon from '@hugeicons/core-free-icons/Target02Icon'
import type { ComponentProps, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { overlayStyles } from '@/components/core/overlayStyles'
import { StatusPill } from '@/components/core/StatusPill'
import { useDebouncedValue } from '@/lib/time/useDebouncedValue'
import type { ScanGuidance } from '@domain/spatial/scanGuidance'

/** Every new sector is `scan_here` for a moment, which would make the pill flicker. */
const GUIDANCE_DELAY_MS = 500

const PILL_PROPS = {
  walk_left: { icon: ArrowLeft01Icon, className: 'self-start' },
  walk_right: { icon: ArrowRight01Icon, className: 'flex-row-reverse self-end' },
  scan_here: { color: 'accent', className: 'self-center' },
  step_back: { icon: Alert02Icon, color: 'caution', className: 'self-center' },
  aim_at_center: { icon: Target02Icon, color: 'caution', className: 'self-center' }
} satisfies Record<string, Partial<ComponentProps<typeof StatusPill>>>

/** `ArView` gives the advice for the other types, which are tracking problems. */
function hasPill(type: ScanGuidance['type']): type is keyof typeof PILL_PROPS {
  return type in PILL_PROPS
}

export function GuidancePill({ guidance }: { guidance: ScanGuidance }): ReactNode {
  const { t } = useTranslation('spatial')
  const type = useDebouncedValue(guidance.type, GUIDANCE_DELAY_MS)
  if (!hasPill(type)) return null

  return (
    <View className="absolute inset-x-4 top-1/3" style={overlayStyles.ignoreTouches}>
      <StatusPill label={t(`mapping.guidance.${type}`)} {...PILL_PROPS[type]} />
    </View>
  )
}
