import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { overlayStyles } from '@/components/core/overlayStyles'
import { DwellDetector } from '@/lib/handsFree/DwellDetector'
import { MARKER_COLORS } from '@/lib/theme/tokens'
import type { Ray } from '@domain/spatial/types'

const SAMPLE_INTERVAL_MS = 100
const RING_PATH = 'M36 14a22 22 0 1 1 0 44a22 22 0 1 1 0-44'
const RING_LENGTH = 2 * Math.PI * 22

interface DwellRingProps {
  getRay(): Ray | null
  onDwell(): void
}

/** Fills the reticle while the aim stays still. */
export function DwellRing({ getRay, onDwell }: DwellRingProps): ReactNode {
  const [detector] = useState(() => new DwellDetector())
  const [progress, setProgress] = useState(0)

  const sampleAim = useEffectEvent(() => {
    const ray = getRay()
    const nextProgress = ray ? detector.addSample(ray.direction, performance.now()) : 0
    setProgress(nextProgress)
    if (nextProgress === 1) onDwell()
  })

  useEffect(() => {
    const timer = setInterval(() => sampleAim(), SAMPLE_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [])

  if (progress === 0) return null
  return (
    <View
      aria-hidden
      className="absolute inset-0 items-center justify-center"
      style={overlayStyles.ignoreTouches}
    >
      <Svg width={72} height={72} fill="none">
        <Path
          d={RING_PATH}
          stroke={MARKER_COLORS.current}
          strokeWidth={7}
          strokeDasharray={[progress * RING_LENGTH, RING_LENGTH]}
        />
      </Svg>
    </View>
  )
}
