import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon'
import Location01Icon from '@hugeicons/core-free-icons/Location01Icon'
import MinusSignIcon from '@hugeicons/core-free-icons/MinusSignIcon'
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon'
import { HugeiconsIcon } from '@hugeicons/react-native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { IconSource } from '@/components/core/Icon'
import { overlayStyles } from '@/components/core/overlayStyles'
import { Text } from '@/components/core/Text'
import { getMarkerFontSize } from '@/lib/spatial/getMarkerFontSize'
import type { ViewerMarker, ViewPoint } from '@/lib/spatial/layOutMarkers'
import { MARKER_COLORS, MARKER_LABEL_COLOR } from '@/lib/theme/tokens'
import type { MarkerVariant } from '@domain/spatial/types'

const TOUCH_TARGET_SIZE = 48

/** Drawn below the label, so that colour is not the only sign of a status. */
const VARIANT_ICONS: Partial<Record<MarkerVariant, IconSource>> = {
  done: Tick02Icon,
  skipped: MinusSignIcon,
  danger: Alert02Icon,
  annotation: Location01Icon
}

interface MarkerHeadProps {
  marker: ViewerMarker
  center: ViewPoint
  radius: number
  iconScale: number
  onPress?(markerId: string): void
}

export function MarkerHead({
  marker,
  center,
  radius,
  iconScale,
  onPress
}: MarkerHeadProps): ReactNode {
  const { t } = useTranslation('viewer')
  const { id, label, variant } = marker
  const icon = VARIANT_ICONS[variant]
  const accessibilityLabel = marker.accessibilityLabel ?? t(`marker.${variant}`, { label })
  const frame = {
    left: center.x - TOUCH_TARGET_SIZE / 2,
    top: center.y - TOUCH_TARGET_SIZE / 2,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE
  }
  const labelStyle = { fontSize: getMarkerFontSize(label, radius), lineHeight: 1.25 * radius }

  const disc = (
    <View
      className="items-center justify-center rounded-full border-[1.5px] border-scrim"
      style={{ width: 2 * radius, height: 2 * radius, backgroundColor: MARKER_COLORS[variant] }}
    >
      {label ? (
        <Text
          variant="heading"
          color="on-accent"
          allowFontScaling={false}
          className={icon && '-mb-1'}
          style={labelStyle}
        >
          {label}
        </Text>
      ) : null}
      {icon && (
        <HugeiconsIcon
          icon={icon}
          size={(label ? 12 : 20) * iconScale}
          color={MARKER_LABEL_COLOR}
          strokeWidth={label ? 3 : 2.2}
        />
      )}
    </View>
  )

  if (!onPress) {
    return (
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        className="absolute items-center justify-center"
        style={[overlayStyles.ignoreTouches, frame]}
      >
        {disc}
      </View>
    )
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress(id)}
      // A radius gives the Android view a background. Without one, the surface below takes the tap.
      className="absolute items-center justify-center rounded-full active:opacity-70"
      style={frame}
    >
      {disc}
    </Pressable>
  )
}
