import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useStore } from 'zustand'

import type { ArController } from '@/lib/spatial/ArController'
import { useTheme } from '@/lib/theme/useTheme'

const BRACKETS_PATH =
  'M2 22V12A10 10 0 0 1 12 2H22M78 2H88A10 10 0 0 1 98 12V22' +
  'M98 78V88A10 10 0 0 1 88 98H78M22 98H12A10 10 0 0 1 2 88V78'
const OUTLINE_PATH =
  'M22 2H88A10 10 0 0 1 98 12V88A10 10 0 0 1 88 98H12A10 10 0 0 1 2 88V12A10 10 0 0 1 12 2Z'
const OUTLINE_LENGTH = 4 * 76 + 2 * Math.PI * 10

/** Corner brackets that close into a frame as the alignment progresses. */
export function TagViewfinder({ controller }: { controller: ArController }): ReactNode {
  const { t } = useTranslation('spatial')
  const { colors } = useTheme()
  const progress = useStore(controller.store, (state) => state.alignmentState.progress)

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('alignmentProgress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      className="mb-24 h-1/2 max-h-[260px] w-2/3 max-w-[260px]"
    >
      <Svg width="100%" height="100%" viewBox="0 0 100 100" fill="none">
        <Path d={BRACKETS_PATH} stroke={colors.accent} strokeWidth={2} strokeLinecap="round" />
        {progress > 0 && (
          <Path
            d={OUTLINE_PATH}
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinecap="round"
            strokeDasharray={[progress * OUTLINE_LENGTH, OUTLINE_LENGTH]}
          />
        )}
      </Svg>
    </View>
  )
}
