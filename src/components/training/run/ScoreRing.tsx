import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import { Text } from '@/components/core/Text'
import type { ColorToken } from '@/lib/theme/tokens'
import { useTheme } from '@/lib/theme/useTheme'
import { MAX_SCORE } from '@domain/training/score'

const SIZE = 148
const CENTER = SIZE / 2
const STROKE_WIDTH = 11
const RADIUS = CENTER - STROKE_WIDTH / 2
const CIRCUMFERENCE = 2 * Math.PI * RADIUS
const RING = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH }

export function ScoreRing({ score, color }: { score: number; color: ColorToken }): ReactNode {
  const { t } = useTranslation('training')
  const { colors } = useTheme()
  return (
    <View accessible role="img" aria-label={t('score', { score })}>
      <Svg width={SIZE} height={SIZE} fill="none">
        <Circle {...RING} stroke={colors['surface-muted']} />
        {score > 0 && (
          <Circle
            {...RING}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * score) / MAX_SCORE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text variant="display" allowFontScaling={false} className="text-[44px] leading-[50px]">
          {score}
        </Text>
        <Text variant="caption" color="foreground-muted" allowFontScaling={false}>
          {t('result.outOf', { score: MAX_SCORE })}
        </Text>
      </View>
    </View>
  )
}
