import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'

import { overlayStyles } from '@/components/core/overlayStyles'
import { MARKER_COLORS, MARKER_LABEL_COLOR } from '@/lib/theme/tokens'

const RETICLE_PATH = 'M36 14a22 22 0 1 0 0 44a22 22 0 1 0 0-44M36 4V20M36 52V68M4 36H20M52 36H68'

/** Marks the centre of its parent. The dark outline keeps it visible on bright surfaces. */
export function Reticle(): ReactNode {
  return (
    <View
      aria-hidden
      className="absolute inset-0 items-center justify-center"
      style={overlayStyles.ignoreTouches}
    >
      <Svg width={72} height={72} fill="none" strokeLinecap="round">
        <Path d={RETICLE_PATH} stroke={MARKER_LABEL_COLOR} strokeWidth={5} opacity={0.5} />
        <Path d={RETICLE_PATH} stroke={MARKER_COLORS.current} strokeWidth={2.5} />
        <Circle cx={36} cy={36} r={4} fill={MARKER_COLORS.current} stroke={MARKER_LABEL_COLOR} />
      </Svg>
    </View>
  )
}
