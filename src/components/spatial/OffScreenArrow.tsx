import ArrowUp02Icon from '@hugeicons/core-free-icons/ArrowUp02Icon'
import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { shallow } from 'zustand/shallow'

import { Icon } from '@/components/core/Icon'
import { Text } from '@/components/core/Text'
import type { ArSession } from '@/lib/spatial/useArSession'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { getMarkerDirection } from '@domain/spatial/projection'
import type { CameraView, Point3 } from '@domain/spatial/types'

const SAMPLE_INTERVAL_MS = 150
const ANGLE_STEP_DEG = 5

type Side = 'up' | 'right' | 'down' | 'left'

/** The arrow stays in the upper half, because panels cover the lower half. */
const SIDE_CLASSES: Record<Side, string> = {
  up: 'top-[24%] items-center',
  right: 'top-1/3 items-end',
  down: 'top-[40%] items-center',
  left: 'top-1/3 items-start'
}

interface Bearing {
  angleDeg: number
  distanceM: number
}

function getSide(angleDeg: number): Side {
  if (Math.abs(angleDeg) < 30) return 'up'
  if (Math.abs(angleDeg) > 150) return 'down'
  return angleDeg > 0 ? 'right' : 'left'
}

/** Rounded, so that a steady hand causes no render. Null while `target` is on screen. */
function calculateBearing(view: CameraView, target: Point3): Bearing | null {
  const { isOnScreen, angleDeg, distanceM } = getMarkerDirection(view, target)
  if (isOnScreen) return null
  return {
    angleDeg: Math.round(angleDeg / ANGLE_STEP_DEG) * ANGLE_STEP_DEG,
    distanceM: Math.round(distanceM * 10) / 10
  }
}

interface OffScreenArrowProps extends Pick<ArSession, 'getCameraView'> {
  /** In the tag frame. */
  target: Point3
}

export function OffScreenArrow({ getCameraView, target }: OffScreenArrowProps): ReactNode {
  const { t } = useTranslation('spatial')
  const [bearing, setBearing] = useState<Bearing | null>(null)

  useEffect(() => {
    const timer = setInterval(() => {
      const view = getCameraView()
      const nextBearing = view && calculateBearing(view, target)
      if (!shallow(bearing, nextBearing)) setBearing(nextBearing)
    }, SAMPLE_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [bearing, getCameraView, target])

  if (!bearing) return null
  const { angleDeg, distanceM } = bearing
  const side = getSide(angleDeg)
  return (
    <View className={mergeClasses('absolute inset-x-4', SIDE_CLASSES[side])}>
      <View
        accessible
        role="img"
        aria-label={t(`arrow.${side}`, { distanceM })}
        className={mergeClasses(
          'items-center rounded-full border border-border bg-panel p-1.5',
          side === 'right' ? 'flex-row-reverse' : 'flex-row'
        )}
      >
        <View
          className="h-11 w-11 items-center justify-center rounded-full bg-accent"
          style={{ transform: [{ rotate: `${angleDeg}deg` }] }}
        >
          <Icon icon={ArrowUp02Icon} size={28} color="on-accent" />
        </View>
        <Text variant="heading" className="px-2.5 text-[18px]">
          {t('arrow.distance', { distanceM })}
        </Text>
      </View>
    </View>
  )
}
